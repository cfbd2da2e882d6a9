import { str as crc32 } from 'crc-32';

import type { CareArea, Drug } from '@/services/clinical/drugSchema';
import { labelOf } from '@/services/clinical/label';
import { LIMIT_NAMES, type Limits } from '@/services/clinical/limits';
import { foldText, LANGUAGES, textIn, type Bilingual } from '@/utils/bilingual';
import { compareText } from '@/utils/compareText';
import { groupBy } from '@/utils/groupBy';

import { isDrip, isFluid, moduleTypeFor } from './entryUses';

/** A library entry, with those of its care area that it could be taken for. */
export interface Stock {
  entry: Drug;
  area: CareArea;
  /** The entries whose containers bear the same name, itself among them. */
  namesakes: readonly Drug[];
  lookAlike: Drug | null;
  /** The area's normal saline, for a secondary to run on. */
  saline: Drug | null;
}

/** The library in an order, and with a fingerprint, that follow from its content alone. */
interface Shelf {
  stock: Stock[];
  fingerprint: number;
}

const spelled = (name: Bilingual): string[] =>
  LANGUAGES.map((language) => foldText(textIn(name, language)));

const limitsOf = (limits: Limits): (number | null)[] => LIMIT_NAMES.map((name) => limits[name]);

const labelName = (entry: Drug): string => foldText(textIn(labelOf(entry).name, 'en'));

function contentOf(entry: Drug, area: CareArea): string {
  const { bolus } = entry;
  return JSON.stringify([
    [spelled(area.name), area.maxWeightKg, area.maxRateMlH],
    [spelled(entry.name), spelled(labelOf(entry).name)],
    [entry.concentrationAmount, entry.concentrationUnit, entry.diluentMl],
    [entry.doseUnit, limitsOf(entry)],
    bolus && [bolus.unit, limitsOf(bolus), bolus.cap?.amount, bolus.cap?.unit, bolus.shortestMin],
  ]);
}

/** Closest first: norepinephrine and EPINEPHrine, DOBUTamine and DOPamine, then a shared start. */
const LIKENESSES: ((word: string) => string)[] = [
  (word) => word.slice(-9),
  (word) => `${word.slice(0, 2)} ${word.slice(-4)}`,
  (word) => word.slice(-7),
  (word) => word.slice(0, 4),
];

function lookAlikesAmong(entries: readonly Drug[]): Map<Drug, Drug> {
  const named = entries
    .filter(isDrip)
    .map((entry) => ({ entry, word: labelName(entry).split(' ')[0] ?? '' }));
  const found = new Map<Drug, Drug>();
  for (const likeness of LIKENESSES) {
    const groups = groupBy(named, ({ entry, word }) => [likeness(word), moduleTypeFor(entry)]);
    for (const group of groups) {
      const [first] = group;
      const other = group.find(({ word }) => word !== first.word);
      for (const { entry, word } of group) {
        const alike = word === first.word ? other : first;
        if (alike && !found.has(entry)) found.set(entry, alike.entry);
      }
    }
  }
  return found;
}

function stockOf(area: CareArea, entries: readonly Drug[]): Stock[] {
  const lookAlikes = lookAlikesAmong(entries);
  const isSaline = (entry: Drug): boolean =>
    isFluid(entry) && entry.concentrationUnit === null && /0[.,]9/.test(labelName(entry));
  const saline = entries.find(isSaline) ?? null;
  return groupBy(entries, labelName).flatMap((namesakes) =>
    namesakes.map((entry) => {
      const lookAlike = lookAlikes.get(entry) ?? null;
      return { entry, area, namesakes, lookAlike, saline };
    }),
  );
}

export function shelve(careAreas: readonly CareArea[], drugs: readonly Drug[]): Shelf {
  const areas = new Map(careAreas.map((area) => [area.id, area]));
  const listed = drugs
    .flatMap((entry) => {
      const area = areas.get(entry.careAreaId);
      return area ? { entry, area, content: contentOf(entry, area) } : [];
    })
    .sort((a, b) => compareText(a.content, b.content));
  const stock = groupBy(listed, ({ area }) => area.id).flatMap((group) => {
    const entries = group.map(({ entry }) => entry);
    return stockOf(group[0].area, entries);
  });
  return { stock, fingerprint: listed.reduce((sum, { content }) => crc32(content, sum), 0) };
}
