import type { Repository } from '@/services/records/repository';

export const MOST_FULL_WRITES = 100;

/**
 * When a browser's storage is full, expo-sqlite's file layer throws straight through SQLite, and
 * each throw loses some of its memory. A few hundred of them crash it, reads included. So writing
 * stops well short of that, until the page is loaded again.
 */
export function limitFullWrites(repository: Repository): Repository {
  let fullWrites = 0;
  return {
    ...repository,
    async commit(changes) {
      if (fullWrites >= MOST_FULL_WRITES) throw new Error('Storage has been full too often');
      try {
        await repository.commit(changes);
      } catch (error) {
        if (String(error).includes('QuotaExceededError')) fullWrites += 1;
        throw error;
      }
    },
  };
}
