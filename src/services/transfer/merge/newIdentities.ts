import { builtInCareAreas, builtInDrugs } from '@/services/clinical/builtInLibrary';
import { entryKeys, indexBy, nameKeys } from '@/services/library/identity';

import type { LibraryContents } from './libraryContents';

export interface Identity {
  id: string;
  builtIn: boolean;
}

/** Each takes the keys of a record that the device does not have. */
export interface NewIdentities {
  forArea(keys: string[]): Identity;
  forDrug(keys: string[]): Identity;
}

let shipped: Record<'areas' | 'drugs', (keys: string[]) => Identity[]> | undefined;

/**
 * `batchId` is random, so that ids made from it are new. A deleted built-in record that comes
 * back in a file gets its own id again, or "Restore built-in entries" would double it.
 */
export function newIdentities(stored: LibraryContents, batchId: string): NewIdentities {
  const { areas, drugs } = (shipped ??= {
    areas: indexBy(builtInCareAreas(), ({ name }) => nameKeys(name)),
    drugs: indexBy(builtInDrugs(), entryKeys),
  });
  const used = new Set([...stored.careAreas, ...stored.drugs].map(({ id }) => id));
  let count = 0;
  const claim = (builtIns: Identity[]): Identity => {
    const free = builtIns.find(({ id }) => !used.has(id));
    if (!free) return { id: `${batchId}-${++count}`, builtIn: false };
    used.add(free.id);
    return { id: free.id, builtIn: true };
  };
  return { forArea: (keys) => claim(areas(keys)), forDrug: (keys) => claim(drugs(keys)) };
}
