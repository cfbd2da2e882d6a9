import type { CareArea, Drug } from '@/services/clinical/drugSchema';
import { entryKeys, indexBy, nameKeys, pairUp } from '@/services/library/identity';
import { groupBy } from '@/utils/groupBy';

import type { StatedEntry } from '../entries/readEntry';
import type { StatedRow } from '../entries/readRows';
import { skippedRow, type SkippedRow, type SkipReason } from '../entries/rowFault';
import type { TableRow } from '../layout/findTables';
import { forEachPaced, stage, type Pace } from '../pace';
import { areaResolver } from './areaResolver';
import { compareById, isSame, type LibraryComparison, type StoredLibrary } from './libraryContents';
import { blankEntry, entryFault, mergeEntry } from './mergeEntry';
import { newIdentities } from './newIdentities';

interface PlacedRow {
  row: TableRow;
  entry: StatedEntry;
  area: CareArea;
  keys: string[];
  /** The stored entries that it may be. */
  candidates: Drug[];
}

type Skip = (stated: Pick<StatedRow, 'row' | 'entry'>, reason: SkipReason) => void;

/** Rows that give one name each are the same entry if the library knows both names as one. */
function sameEntryKey({ entry, keys, candidates: [stored] }: PlacedRow): string {
  const hasOneName = entry.name.en === undefined || entry.name.es === undefined;
  return `${entry.copy}\n${hasOneName && stored ? stored.id : keys.join('\n')}`;
}

/** Keeps the first of equal rows. Of rows for one entry that disagree, none can be trusted. */
function withoutRepeats(placed: PlacedRow[], skip: Skip): PlacedRow[] {
  const kept: PlacedRow[] = [];
  for (const [first, ...later] of groupBy(placed, sameEntryKey)) {
    const agrees = ({ entry }: PlacedRow): boolean =>
      isSame([entry.limits, entry.bolus], [first.entry.limits, first.entry.bolus]);
    const rival = later.find((each) => !agrees(each));
    if (!rival) kept.push(first);
    for (const each of rival ? [first, ...later] : later) {
      const { row } = rival && agrees(each) ? rival : first;
      skip(each, { code: rival ? 'conflict' : 'repeated', params: { row: String(row.number) } });
    }
  }
  return kept;
}

function pairWithStored(rows: PlacedRow[]): Map<PlacedRow, Drug> {
  const hasSameNames = ({ entry }: PlacedRow, stored: Drug): boolean =>
    isSame(nameKeys(entry.name), nameKeys(stored.name));
  const changesNothing = ({ entry, candidates }: PlacedRow, stored: Drug): boolean =>
    candidates.length > 1 && isSame(mergeEntry(entry, stored), stored);
  return pairUp(rows, ({ candidates }) => candidates, [changesNothing, hasSameNames, () => true]);
}

/** Matches the rows of a file with the stored library. It changes nothing. */
export async function compareRows(
  rows: StatedRow[],
  library: StoredLibrary,
  batchId: string,
  pace: Pace,
): Promise<LibraryComparison & { skipped: SkippedRow[] }> {
  const identities = newIdentities(library, batchId);
  const areaOf = areaResolver(rows, library, identities);
  const storedWith = indexBy(library.drugs, entryKeys);
  const areas = new Map<string, CareArea>();
  const skipped: SkippedRow[] = [];
  const skip: Skip = ({ row, entry }, reason) => {
    skipped.push(skippedRow(row, entry?.name.en || entry?.name.es || '', reason));
  };

  const placed: PlacedRow[] = [];
  await forEachPaced(rows, stage(pace, 0, 0.4), (stated) => {
    const { row, entry } = stated;
    const area = areaOf(stated.area);
    const maximums = ['maxWeightKg', 'maxRateMlH'] as const;
    if (maximums.some((name) => (stated.area[name] ?? area[name]) !== area[name])) {
      skip(stated, { code: 'areaConflict', params: {} });
    } else if (entry) {
      const { name, doseUnit, strength } = entry;
      const keys = entryKeys({ name, doseUnit, careAreaId: area.id, ...strength });
      placed.push({ row, entry, area, keys, candidates: storedWith(keys) });
    } else {
      areas.set(area.id, area);
    }
  });

  const distinct = withoutRepeats(placed, skip);
  const pairs = pairWithStored(distinct);
  const drugs: Drug[] = [];
  await forEachPaced(distinct, stage(pace, 0.4, 1), (each) => {
    const { entry, area, keys } = each;
    const stored = pairs.get(each) ?? blankEntry(entry, area.id, identities.forDrug(keys));
    const drug = mergeEntry(entry, stored);
    const fault = entryFault(drug, entry);
    if (fault) return skip(each, fault);
    drugs.push(drug);
    areas.set(area.id, area);
  });

  return {
    careAreas: compareById([...areas.values()], library.careAreas),
    drugs: compareById(drugs, library.drugs),
    skipped,
  };
}
