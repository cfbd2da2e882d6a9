import type { Strength } from '@/services/clinical/dose';
import type { Drug } from '@/services/clinical/drugSchema';
import { canConvert, convertAmount, DRUG_UNITS } from '@/services/clinical/units';
import { foldText, type Bilingual } from '@/utils/bilingual';
import { roundHalfUp } from '@/utils/ratio';
import { remembered } from '@/utils/remembered';

type Identified = Pick<Drug, 'careAreaId' | 'doseUnit'> & Strength & { name: Partial<Bilingual> };

const fold = remembered(foldText);

/** Each unit as so many of the smallest unit of its measure. */
const IN_SMALLEST_UNIT = new Map(
  DRUG_UNITS.map((unit) => {
    const smallest = DRUG_UNITS.find((other) => canConvert(unit, other)) ?? unit;
    return [unit, { smallest, size: roundHalfUp(convertAmount(1, unit, smallest), 0) }];
  }),
);

/** `1 g` and `1000 mg` are one amount. */
function amountKey({ concentrationAmount, concentrationUnit }: Strength): string {
  const unit = concentrationUnit && IN_SMALLEST_UNIT.get(concentrationUnit);
  if (concentrationAmount === null || !unit) return '';
  const amount = concentrationAmount * unit.size;
  return `${Number.isInteger(amount) ? amount : Number(amount.toPrecision(13))}${unit.smallest}`;
}

/** The different spellings of a name, folded, in a fixed order. */
export function nameKeys({ en = '', es = '' }: Partial<Bilingual>): string[] {
  const [first, second] = [fold(en), fold(es)];
  if (!first || !second || first === second) return first || second ? [first || second] : [];
  return first < second ? [first, second] : [second, first];
}

/** Care area, name, strength and dose unit together identify an entry: a key for each name. */
export function entryKeys(entry: Identified): string[] {
  const rest = `${entry.careAreaId}|${amountKey(entry)}|${entry.diluentMl}|${entry.doseUnit}`;
  return nameKeys(entry.name).map((name) => `${rest}|${name}`);
}

/** Gives the records that share any of the keys asked for. */
export function indexBy<Item>(
  items: readonly Item[],
  keysOf: (item: Item) => string[],
): (keys: string[]) => Item[] {
  const index = new Map<string, Item[]>();
  for (const item of items) {
    for (const key of keysOf(item)) {
      const sharing = index.get(key);
      if (sharing) sharing.push(item);
      else index.set(key, [item]);
    }
  }
  return ([first = '', second]) => {
    const found = index.get(first) ?? [];
    return second === undefined ? found : [...new Set([...found, ...(index.get(second) ?? [])])];
  };
}

/**
 * Pairs each incoming record with at most one stored record. The tests are tried in order over
 * all of them, so that a loose match never takes what another record matches exactly.
 */
export function pairUp<Incoming, Stored>(
  incoming: readonly Incoming[],
  candidatesOf: (item: Incoming) => Stored[],
  tests: ((item: Incoming, stored: Stored) => boolean)[],
): Map<Incoming, Stored> {
  const pairs = new Map<Incoming, Stored>();
  const claimed = new Set<Stored>();
  let waiting = incoming
    .map((item) => ({ item, candidates: candidatesOf(item) }))
    .filter(({ candidates }) => candidates.length > 0);
  for (const test of tests) {
    waiting = waiting.filter(({ item, candidates }) => {
      const match = candidates.find((stored) => !claimed.has(stored) && test(item, stored));
      if (match === undefined) return true;
      pairs.set(item, match);
      claimed.add(match);
      return false;
    });
  }
  return pairs;
}
