import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  careAreaSchema,
  drugSchema,
  type CareArea,
  type Drug,
} from '@/services/clinical/drugSchema';
import { entriesToRestore } from '@/services/library/restore';
import {
  joinPages,
  pagesOf,
  parseRecord,
  parseRecords,
  type Found,
  type Listing,
} from '@/services/records/parseRecords';
import type { DrugFilter, DrugQuery } from '@/services/records/repository';

import type { SaveResult, Storage } from '../saving/storage';

/** Small enough that parsing one page never holds up a key press. */
const DRUG_PAGE = 250;

export interface Library {
  /** Care areas are few, so all are in memory. Drugs are read as they are needed. */
  careAreas: StoreApi<Listing<CareArea>>;
  listDrugs(query: DrugQuery): Promise<Listing<Drug>>;
  countDrugs(filter?: DrugFilter): Promise<number>;
  /** By English name and then id, so every device with this library gets the same order. */
  allDrugs(filter?: DrugFilter): Promise<Listing<Drug>>;
  getDrug(id: string): Promise<Found<Drug>>;
  /** Built-in entries and deleted care areas return as shipped, unless the user has a twin of one. */
  restoreBuiltIns(): Promise<SaveResult>;
}

export function createLibrary({ repository, revisions, commit, onCommitted }: Storage): Library {
  const careAreas = createStore<Listing<CareArea>>(() => ({
    items: [],
    unreadable: [],
    hasMore: false,
  }));

  onCommitted(async ({ topics }) => {
    if (!topics.has('library')) return;
    careAreas.setState(parseRecords(await (await repository).listCareAreas(), careAreaSchema));
  });

  async function listDrugs(query: DrugQuery): Promise<Listing<Drug>> {
    return parseRecords(await (await repository).listDrugs(query), drugSchema, query.limit);
  }

  async function allDrugs(filter: DrugFilter = {}): Promise<Listing<Drug>> {
    const revision = revisions.getState().library;
    const pages = pagesOf(DRUG_PAGE, (page) => listDrugs({ ...filter, ...page, language: 'en' }));
    const drugs = await joinPages(pages);
    // A save between two pages would have shifted the later ones.
    return revision === revisions.getState().library ? drugs : allDrugs(filter);
  }

  return {
    careAreas,
    listDrugs,
    allDrugs,
    countDrugs: async (filter = {}) => (await repository).countDrugs(filter),
    getDrug: async (id) => parseRecord(await (await repository).getDrug(id), drugSchema),
    restoreBuiltIns: () =>
      allDrugs().then(
        ({ items }) =>
          commit(entriesToRestore({ careAreas: careAreas.getState().items, drugs: items })),
        (error: unknown) => ({ saved: false, error }),
      ),
  };
}
