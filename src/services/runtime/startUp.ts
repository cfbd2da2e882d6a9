import { builtInCareAreas, builtInDrugs } from '@/services/clinical/builtInLibrary';
import { careAreaSchema, type CareArea } from '@/services/clinical/drugSchema';
import type { Services } from '@/services/ports';
import { parseRecords, type Listing } from '@/services/records/parseRecords';
import type { Changes, Repository, StoredRecord } from '@/services/records/repository';
import { parseSettings, type Settings } from '@/services/records/settingsSchema';

import type { StorageProblem } from './storage';
import { createUnsavedRepository } from './unsavedRepository';

const SEEDED_KEY = 'librarySeeded';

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

/** Opens the database, or leaves it untouched and says why not. */
export async function startUp(
  { storageConditions, openRepository }: Services,
  onOpenElsewhere: () => void,
): Promise<Loaded> {
  try {
    const access = await storageConditions.claim();
    if (access === 'openElsewhere') {
      onOpenElsewhere();
      await storageConditions.claimWhenFree();
    } else if (access !== 'granted') {
      return await withoutSaving(access);
    }
    const repository = await openRepository();
    if (repository === 'newerVersion') return await withoutSaving(repository);
    if (!(await repository.getDocument(SEEDED_KEY))) await repository.commit([seedChanges()]);
    return await load(repository, null);
  } catch (error) {
    console.warn('The database did not open', error);
    return withoutSaving('wontOpen');
  }
}
