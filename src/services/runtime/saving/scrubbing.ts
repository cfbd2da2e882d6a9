import type { ClockPort, Unsubscribe } from '@/services/ports';

import type { Storage } from './storage';

/** A scrub holds up every read and write, so one serves a whole run of deletions. */
const SCRUB_DELAY_MS = 10_000;

/** Scrubs after history is deleted, and at launch in case the app was closed first. */
export function scrubDeletedHistory(storage: Storage, clock: ClockPort): Unsubscribe {
  let cancel: Unsubscribe | undefined;

  function scrub(): void {
    // With no room to rebuild the file, the scrub stays owed.
    storage.repository.then((repository) => repository.scrub()).catch(() => undefined);
  }

  storage.onCommitted(({ deletedSessions }) => {
    if (deletedSessions.length === 0) return;
    cancel?.();
    cancel = clock.after(SCRUB_DELAY_MS, scrub);
  });
  scrub();
  return () => cancel?.();
}
