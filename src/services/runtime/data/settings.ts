import { createStore, type StoreApi } from 'zustand/vanilla';

import { DEFAULT_CARE_AREA_ID } from '@/services/clinical/builtInLibrary';
import type { DeviceLocale } from '@/services/ports';
import type { Settings } from '@/services/records/settingsSchema';

import type { SaveResult, Storage } from '../saving/storage';

/** A lesson needs these, and so does the lock, so they hold until the app closes even if unsaved. */
const HELD_UNSAVED: ReadonlySet<string> = new Set<keyof Settings>([
  'language',
  'volume',
  'disclaimerAccepted',
  'clickerEnabled',
  'wrongPins',
  'lastWrongPinAt',
]);

export interface SettingsStore {
  store: StoreApi<Settings>;
  /** The store changes once the write is over. */
  save(change: Partial<Settings>): Promise<SaveResult>;
}

export function createSettings(storage: Storage, locale: DeviceLocale): SettingsStore {
  const store = createStore<Settings>(() => ({
    language: locale.language === 'es' ? 'es' : 'en',
    volume: 0.8,
    disclaimerAccepted: false,
    defaultCareAreaId: DEFAULT_CARE_AREA_ID,
    practiceEnabled: true,
    clickerEnabled: false,
    pinHash: null,
    wrongPins: 0,
    lastWrongPinAt: null,
    pinForgottenAt: null,
    pinClearedAt: null,
  }));

  storage.onCommitted(({ settings }) => {
    if (Object.keys(settings).length > 0) store.setState(settings);
  });

  return {
    store,
    async save(change) {
      const result = await storage.commit({ settings: change });
      if (!result.saved) {
        const held = Object.entries(change).filter(([name]) => HELD_UNSAVED.has(name));
        store.setState(Object.fromEntries(held));
      }
      return result;
    },
  };
}
