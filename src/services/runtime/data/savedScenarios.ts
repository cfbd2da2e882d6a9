import {
  pagesOf,
  parseRecord,
  parseRecords,
  type Found,
  type Listing,
} from '@/services/records/parseRecords';
import type { Page } from '@/services/records/repository';
import type { ScenarioSummary } from '@/services/records/scenarioSummary';
import { scenarioSchema } from '@/services/scenario/scenarioSchema';
import { scenarioShape, type Scenario } from '@/services/scenario/scenarioShape';

import type { SaveResult, Storage } from '../saving/storage';

const SCENARIO_PAGE = 25;

const summarySchema = scenarioShape.pick({
  id: true,
  name: true,
  builtIn: true,
  updatedAt: true,
  level: true,
  lengthMin: true,
  objective: true,
});

/** Each scenario has its own draft, so that opening one never costs the work on another. */
export function draftKey(scenarioId: string | undefined): string {
  return scenarioId ? `scenarioDraft:${scenarioId}` : 'newScenarioDraft';
}

/** The instructor's own scenarios, last changed first. The built-in ones are never stored. */
export interface SavedScenarios {
  list(page?: Page): Promise<Listing<ScenarioSummary>>;
  pages(): AsyncIterable<Listing<Scenario>>;
  get(id: string): Promise<Found<Scenario>>;
  save(scenario: Scenario): Promise<SaveResult>;
  remove(id: string): Promise<SaveResult>;
}

export function createSavedScenarios({ repository, commit }: Storage): SavedScenarios {
  async function listWhole(page: Page): Promise<Listing<Scenario>> {
    return parseRecords(await (await repository).listScenarios(page), scenarioSchema, page.limit);
  }

  return {
    async list(page = {}) {
      const records = await (await repository).listScenarioSummaries(page);
      return parseRecords(records, summarySchema, page.limit);
    },
    pages: () => pagesOf(SCENARIO_PAGE, listWhole),
    get: async (id) => parseRecord(await (await repository).getScenario(id), scenarioSchema),
    save: (scenario) => commit({ scenarios: [scenario] }),
    remove: (id) => commit({ deleteScenarios: [id], deleteDocuments: [draftKey(id)] }),
  };
}
