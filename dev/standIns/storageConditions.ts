import type { Persistence, StorageAccess, StorageConditionsPort } from '@/services/ports';

export interface ScriptedStorageConditions extends StorageConditionsPort {
  access: StorageAccess;
  persistence: Persistence;
  closeOtherWindow(): void;
}

export function createScriptedStorageConditions(): ScriptedStorageConditions {
  const waiting: (() => void)[] = [];
  const conditions: ScriptedStorageConditions = {
    access: 'granted',
    persistence: 'persistent',
    claim: async () => conditions.access,
    async claimWhenFree() {
      if (conditions.access === 'granted') return;
      await new Promise<void>((resolve) => waiting.push(resolve));
    },
    requestPersistence: async () => conditions.persistence,
    closeOtherWindow() {
      conditions.access = 'granted';
      waiting.splice(0).forEach((resolve) => resolve());
    },
  };
  return conditions;
}
