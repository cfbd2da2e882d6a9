import type { ClockPort, Unsubscribe } from '@/services/ports';
import { SCRUB_OWED } from '@/services/records/repository';

import type { Storage } from './storage';

/** One scrub serves a whole run of deletions. */
const SCRUB_DELAY_MS = 10_000;

/**
 * Scrubs after history is deleted, or after launch if the app was closed first. A scrub holds up
 * every read and write, so it waits while the pump is in use.
 */
export function scrubDeletedHistory(
  storage: Storage,
  clock: ClockPort,
  isPumpInUse: () => boolean,
): Unsubscribe {
  let cancel: Unsubscribe | undefined;

  function scrubLater(): void {
    cancel?.();
    cancel = clock.after(SCRUB_DELAY_MS, () => {
      if (isPumpInUse()) return scrubLater();
      // With no room to rebuild the file, the scrub stays owed.
      storage.repository.then((repository) => repository.scrub()).catch(() => undefined);
    });
  }

  storage.onCommitted(({ deletedSessions }) => {
    if (deletedSessions.length > 0) scrubLater();
  });
  storage.repository
    .then((repository) => repository.getDocument(SCRUB_OWED))
    .then((owed) => owed && scrubLater())
    .catch(() => undefined);
  return () => cancel?.();
}
