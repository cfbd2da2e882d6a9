import type { StorageConditionsPort } from '@/services/ports';

/** An installed app runs once, and the system never clears its documents. */
export const nativeStorageConditions: StorageConditionsPort = {
  claim: async () => 'granted',
  claimWhenFree: async () => {},
  requestPersistence: async () => 'persistent',
};
