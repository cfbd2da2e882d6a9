import { builtInCareAreas, builtInDrugs } from '@/services/clinical/builtInLibrary';
import type { CareArea, Drug } from '@/services/clinical/drugSchema';

import { twinCareAreaIn, twinDrugIn } from './twins';

interface Entries {
  careAreas: readonly CareArea[];
  drugs: readonly Drug[];
}

/** What to save to bring the built-in entries back. A user's own twin of one takes its place. */
export function entriesToRestore(library: Entries): Entries {
  const twinArea = twinCareAreaIn(library.careAreas);
  const ownTwin = twinDrugIn(library.drugs.filter(({ builtIn }) => !builtIn));
  const deletedAreas = builtInCareAreas().filter(
    ({ id }) => !library.careAreas.some((area) => area.id === id),
  );
  const replacedBy = new Map(deletedAreas.map((area) => [area.id, twinArea(area)?.id]));

  return {
    careAreas: deletedAreas.filter((area) => !twinArea(area)),
    drugs: builtInDrugs()
      .map((drug) => ({ ...drug, careAreaId: replacedBy.get(drug.careAreaId) ?? drug.careAreaId }))
      .filter((drug) => !ownTwin(drug)),
  };
}
