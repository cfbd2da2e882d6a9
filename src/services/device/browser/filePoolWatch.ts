/** A worker, as only a worker can ask for a file as SQLite does. It answers once all are free. */
import { poolFolder } from './poolFolder';

const RETRY_MS = 100;
const MOST_TRIES = 100;

/** TypeScript's types for a page leave this out. */
type PoolFile = FileSystemFileHandle & { createSyncAccessHandle(): Promise<{ close(): void }> };

async function isHeld(): Promise<boolean> {
  try {
    for await (const file of (await poolFolder()).values()) {
      (await (file as PoolFile).createSyncAccessHandle()).close();
    }
    return false;
  } catch (error) {
    // Any other fault is met again, and reported, when the database is opened.
    return (error as Error).name === 'NoModificationAllowedError';
  }
}

async function answerWhenFree(): Promise<void> {
  for (let tries = 0; tries < MOST_TRIES && (await isHeld()); tries += 1) {
    await new Promise((later) => setTimeout(later, RETRY_MS));
  }
  postMessage(null);
}

void answerWhenFree();
