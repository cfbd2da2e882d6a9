import { builtInCareAreas, builtInDrugs } from '@/services/clinical/builtInLibrary';
import { careAreaSchema, type CareArea } from '@/services/clinical/drugSchema';
import type { Services } from '@/services/ports';
import { parseRecords, type Listing } from '@/services/records/parseRecords';
import type {
  Changes,
  OpenRepository,
  Repository,
  StoredRecord,
} from '@/services/records/repository';
import { parseSettings, type Settings } from '@/services/records/settingsSchema';

import type { StorageProblem } from './storage';
import { createUnsavedRepository } from './unsavedRepository';

const SEEDED_KEY = 'librarySeeded';
const LONGEST_OPENING_MS = 60_000;

/** All that start-up reads. None of it grows with the library or the history. */
export interface Loaded {
  repository: Repository;
  problem: StorageProblem | null;
  settings: Partial<Settings>;
  careAreas: Listing<CareArea>;
  checkpoint: StoredRecord | null;
}

/** What the first launch stores. */
export function seedChanges(): Changes {
  return {
    careAreas: builtInCareAreas(),
    drugs: builtInDrugs(),
    documents: { [SEEDED_KEY]: true },
  };
}

async function load(repository: Repository, problem: StorageProblem | null): Promise<Loaded> {
  return {
    repository,
    problem,
    settings: parseSettings(await repository.listSettings()),
    careAreas: parseRecords(await repository.listCareAreas(), careAreaSchema),
    checkpoint: await repository.getCheckpoint(),
  };
}

function withoutSaving(problem: StorageProblem): Promise<Loaded> {
  return load(createUnsavedRepository(), problem);
}

/** In a browser, opening never answers if SQLite's worker fails to load. */
function openInTime({ openRepository, clock }: Services): ReturnType<OpenRepository> {
  return new Promise((resolve, reject) => {
    const cancel = clock.after(LONGEST_OPENING_MS, () => reject(new Error('No answer')));
    openRepository().finally(cancel).then(resolve, reject);
  });
}

/** Opens the database, or leaves it untouched and says why not. */
export async function startUp(services: Services, onOpenElsewhere: () => void): Promise<Loaded> {
  const { storageConditions } = services;
  try {
    const access = await storageConditions.claim();
    if (access === 'openElsewhere') {
      onOpenElsewhere();
      await storageConditions.claimWhenFree();
    } else if (access !== 'granted') {
      return await withoutSaving(access);
    }
    const repository = await openInTime(services);
    if (repository === 'newerVersion') return await withoutSaving(repository);
    if (!(await repository.getDocument(SEEDED_KEY))) await repository.commit([seedChanges()]);
    return await load(repository, null);
  } catch (error) {
    console.warn('The database did not open', error);
    return withoutSaving('wontOpen');
  }
}
