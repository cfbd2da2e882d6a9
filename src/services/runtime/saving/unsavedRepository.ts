import { builtInCareAreas, builtInDrugs } from '@/services/clinical/builtInLibrary';
import type { Repository } from '@/services/records/repository';
import { asStored, filterDrugs, selectDrugs } from '@/services/records/selection';

/** What the pump runs on when it has no database: the built-in library, and no writes. */
export function createUnsavedRepository(): Repository {
  const drugs = builtInDrugs();
  const none = async (): Promise<never[]> => [];
  const missing = async (): Promise<null> => null;
  return {
    commit: () => Promise.reject(new Error('There is no database to save to')),
    scrub: async () => undefined,
    listCareAreas: async () => builtInCareAreas().map(asStored),
    listDrugs: async (query) => selectDrugs(drugs, query).map(asStored),
    countDrugs: async (filter) => filterDrugs(drugs, filter).length,
    getDrug: async (id) => drugs.filter((drug) => drug.id === id).map(asStored)[0] ?? null,
    listScenarios: none,
    listScenarioSummaries: none,
    getScenario: missing,
    listSessions: none,
    getSession: missing,
    listEvents: none,
    listSettings: none,
    getDocument: missing,
    getCheckpoint: missing,
  };
}
