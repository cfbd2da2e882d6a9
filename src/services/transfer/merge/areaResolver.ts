import type { CareArea } from '@/services/clinical/drugSchema';
import { blankCareArea } from '@/services/library/entries';
import { indexBy, nameKeys, pairUp } from '@/services/library/identity';

import type { StatedArea } from '../entries/readEntry';
import type { StatedRow } from '../entries/readRows';
import type { StoredLibrary } from './libraryContents';
import { mergeName } from './mergeEntry';
import type { NewIdentities } from './newIdentities';

function areaKey({ name }: { name: StatedArea['name'] }): string {
  return nameKeys(name).join('|');
}

/** The first spelling of each name, with the first maximums that any of its rows gives. */
function distinctAreas(rows: StatedRow[]): Map<string, StatedArea> {
  const areas = new Map<string, StatedArea>();
  for (const { area } of rows) {
    const key = areaKey(area);
    const first = areas.get(key) ?? { ...area };
    first.maxWeightKg ??= area.maxWeightKg;
    first.maxRateMlH ??= area.maxRateMlH;
    areas.set(key, first);
  }
  return areas;
}

/** It has a name of our own only where the row names none and the library has no care area. */
function blankArea(stated: StatedArea, identities: NewIdentities): CareArea {
  const keys = nameKeys(stated.name);
  const { id, builtIn } = identities.forArea(keys);
  const area = { ...blankCareArea(id), builtIn };
  return keys.length > 0 ? area : { ...area, name: { en: 'General', es: 'General' } };
}

/** Gives the care area of a row as it would be stored. With no name, that is the default one. */
export function areaResolver(
  rows: StatedRow[],
  { careAreas, defaultCareAreaId }: StoredLibrary,
  identities: NewIdentities,
): (stated: StatedArea) => CareArea {
  const distinct = distinctAreas(rows);
  const named = indexBy(careAreas, ({ name }) => nameKeys(name));
  const pairs = pairUp([...distinct.values()], ({ name }) => named(nameKeys(name)), [
    (stated, stored) => areaKey(stated) === areaKey(stored),
    (stated) => nameKeys(stated.name).length > 1,
  ]);
  const fallback = careAreas.find(({ id }) => id === defaultCareAreaId) ?? careAreas[0];

  const resolve = (stated: StatedArea): CareArea => {
    const keys = nameKeys(stated.name);
    // One sheet may call a care area by its English name here and by its Spanish name there.
    const byOneName = keys.length === 1 ? named(keys)[0] : undefined;
    const stored = keys.length === 0 ? fallback : (pairs.get(stated) ?? byOneName);
    const base = stored ?? blankArea(stated, identities);
    return {
      ...base,
      name: keys.length === 0 ? base.name : mergeName(stated.name, base.name),
      maxWeightKg: stated.maxWeightKg ?? base.maxWeightKg,
      maxRateMlH: stated.maxRateMlH ?? base.maxRateMlH,
    };
  };
  const resolved = new Map([...distinct].map(([key, stated]) => [key, resolve(stated)]));
  return (stated) => resolved.get(areaKey(stated)) ?? resolve(stated);
}
