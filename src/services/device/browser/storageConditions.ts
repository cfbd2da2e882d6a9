import type { Persistence, StorageAccess, StorageConditionsPort } from '@/services/ports';

import { completeFilePool, filePoolFreed } from './filePool';

const LOCK_NAME = 'infudojo.database';
/** After a reload, the page that was there before may hold the lock a moment longer. */
const HANDOVER_MS = 1000;

async function findObstacle(): Promise<(StorageAccess & Persistence) | null> {
  if (!isSecureContext) return 'insecureOrigin';
  try {
    await navigator.storage.getDirectory();
    return null;
  } catch {
    return 'unavailable';
  }
}

/** SQLite's files can be open in one tab only, and a Web Lock settles which. */
export function createBrowserStorageConditions(): StorageConditionsPort {
  let held = false;
  let queued: Promise<void> | undefined;

  function request(options: LockOptions): Promise<void> {
    return new Promise((answered, failed) => {
      function onAnswer(lock: Lock | null): Promise<never> | null {
        held ||= lock !== null;
        answered();
        // The lock lasts as long as this promise is pending, which is until the page closes.
        return lock && new Promise(() => {});
      }
      navigator.locks.request(LOCK_NAME, options, onAnswer).catch(failed);
    });
  }

  async function lockWhenFree(): Promise<void> {
    if (!held) await (queued ??= request({}));
  }

  return {
    async claim() {
      const obstacle = await findObstacle();
      if (obstacle) return obstacle;
      await completeFilePool();
      await request({ ifAvailable: true });
      await Promise.race([lockWhenFree(), new Promise((late) => setTimeout(late, HANDOVER_MS))]);
      if (!held) return 'openElsewhere';
      await filePoolFreed();
      return 'granted';
    },
    claimWhenFree: () => lockWhenFree().then(filePoolFreed),
    async requestPersistence() {
      const obstacle = await findObstacle();
      if (obstacle) return obstacle;
      return (await navigator.storage.persist()) ? 'persistent' : 'declined';
    },
  };
}
