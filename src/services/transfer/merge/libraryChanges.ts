import type { Changes } from '@/services/records/repository';

import type { Pace } from '../pace';
import { incomingOf, type Comparison, type LibraryComparison } from './libraryContents';

const DRUGS_IN_PART = 500;

/** `keep` only adds. `update` also takes the file's version. `replace` also removes the rest. */
export type MergeMode = 'keep' | 'update' | 'replace';

/** A transaction, and the one that takes it back. */
export interface Reversible {
  apply: Changes;
  undo: Changes;
}

interface Writes<Item> {
  save: Item[];
  remove: string[];
}

export function writesFor<Item extends { id: string }>(
  { added, changed, absent }: Comparison<Item>,
  mode: MergeMode,
): Record<keyof Reversible, Writes<Item>> {
  const updated = mode === 'keep' ? [] : changed;
  const removed = mode === 'replace' ? absent : [];
  return {
    apply: { save: [...added, ...updated.map(({ after }) => after)], remove: idsOf(removed) },
    undo: { save: [...removed, ...updated.map(({ before }) => before)], remove: idsOf(added) },
  };
}

function idsOf(items: { id: string }[]): string[] {
  return items.map(({ id }) => id);
}

/** `wantedDefaultId` gives way to one of the file's care areas if it would be removed. */
export function libraryChanges(
  comparison: LibraryComparison,
  mode: MergeMode,
  defaultId: string,
  wantedDefaultId = defaultId,
): Reversible {
  const areas = writesFor(comparison.careAreas, mode);
  const drugs = writesFor(comparison.drugs, mode);
  const newDefaultId = areas.apply.remove.includes(wantedDefaultId)
    ? (incomingOf(comparison.careAreas)[0]?.id ?? defaultId)
    : wantedDefaultId;

  const changes = (side: keyof Reversible, defaultCareAreaId: string): Changes => ({
    deleteDrugs: drugs[side].remove,
    deleteCareAreas: areas[side].remove,
    careAreas: areas[side].save,
    drugs: drugs[side].save,
    settings: { defaultCareAreaId },
  });
  return { apply: changes('apply', newDefaultId), undo: changes('undo', defaultId) };
}

/** The same transaction as a stream, so that storing thousands of entries shows progress. */
export async function* inParts(changes: Changes, pace: Pace): AsyncGenerator<Changes> {
  const { drugs = [], ...rest } = changes;
  yield rest;
  for (let start = 0; start < drugs.length; start += DRUGS_IN_PART) {
    await pace(start / drugs.length);
    yield { drugs: drugs.slice(start, start + DRUGS_IN_PART) };
  }
}
