import type { HardwareKeysPort } from '@/services/ports';

export interface ScriptedKeys extends HardwareKeysPort {
  /** Returns whether the app used the key. */
  press(key: string): boolean;
}

export function createScriptedKeys(): ScriptedKeys {
  const listeners = new Set<(key: string) => boolean>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    press: (key) => [...listeners].some((listener) => listener(key)),
  };
}
