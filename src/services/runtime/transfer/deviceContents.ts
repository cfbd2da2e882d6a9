import { joinPages, type Listing } from '@/services/records/parseRecords';
import type { Scenario } from '@/services/scenario/scenarioShape';
import type { StoredLibrary } from '@/services/transfer/merge/libraryContents';

import { createSavedScenarios } from '../data/savedScenarios';
import { defaultCareAreaOf } from '../live/careAreaFollower';
import type { Runtime } from '../runtime';

/** `unreadable` counts the records that are left out, with the drugs of an unreadable care area. */
export async function readLibrary(
  runtime: Runtime,
): Promise<{ library: StoredLibrary; unreadable: number }> {
  await runtime.loaded;
  const stored = await runtime.library.allDrugs();
  const areas = runtime.library.careAreas.getState();
  const areaIds = new Set(areas.items.map(({ id }) => id));
  const drugs = stored.items.filter(({ careAreaId }) => areaIds.has(careAreaId));
  const orphans = stored.items.length - drugs.length;
  return {
    library: {
      careAreas: areas.items,
      drugs,
      defaultCareAreaId: defaultCareAreaOf(runtime.library, runtime.settings.store).id,
    },
    unreadable: areas.unreadable.length + stored.unreadable.length + orphans,
  };
}

export function readScenarios({ storage }: Runtime): Promise<Listing<Scenario>> {
  return joinPages(createSavedScenarios(storage).pages());
}
