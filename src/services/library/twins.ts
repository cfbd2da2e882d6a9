import type { CareArea, Drug } from '@/services/clinical/drugSchema';

import { entryKeys, indexBy, nameKeys } from './identity';

/** Twins are two entries that neither a learner nor an import could tell apart. */
type TwinFinder<Entry> = (entry: Entry) => Entry | undefined;

function twinIn<Entry extends { id: string }>(
  entries: readonly Entry[],
  keysOf: (entry: Entry) => string[],
): TwinFinder<Entry> {
  const sharing = indexBy(entries, keysOf);
  return (entry) => sharing(keysOf(entry)).find(({ id }) => id !== entry.id);
}

export function twinDrugIn(drugs: readonly Drug[]): TwinFinder<Drug> {
  return twinIn(drugs, entryKeys);
}

export function twinCareAreaIn(areas: readonly CareArea[]): TwinFinder<CareArea> {
  return twinIn(areas, ({ name }) => nameKeys(name));
}
