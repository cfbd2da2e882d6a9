import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  afterForgotPin,
  afterWrongPin,
  freshRecord,
  mayTry,
  pinRecordOf,
  recordAt,
  type PinRecord,
} from '@/services/lock/pinRules';
import type { DeviceServices } from '@/services/ports';
import { createQueue } from '@/utils/queue';

import { hashNewPin, hashPin } from './pinHash';
import type { SettingsStore } from './settings';

export type PinVerdict = 'right' | 'wrong' | 'mustWait' | 'failed';

export interface Lock {
  /** Held in memory only, so the app always starts locked. */
  phase: 'locked' | 'asking' | 'unlocked';
  /** Unlocks, or asks for the PIN if one is set. */
  request(): void;
  lock(): void;
  tryPin(pin: string): Promise<PinVerdict>;
  /** Null removes the PIN. This and the next two resolve to whether the change was saved. */
  setPin(pin: string | null): Promise<boolean>;
  forgetPin(): Promise<boolean>;
  dismissPinCleared(): Promise<boolean>;
}

export function createLock(
  { secrets, clock }: Pick<DeviceServices, 'secrets' | 'clock'>,
  settings: SettingsStore,
  loaded: Promise<void>,
): StoreApi<Lock> {
  const save = async (change: Partial<PinRecord>): Promise<boolean> =>
    (await settings.save(change)).saved;

  async function currentRecord(): Promise<PinRecord> {
    // Until the settings are read, no PIN seems to be set.
    await loaded;
    const stored = pinRecordOf(settings.store.getState());
    const current = recordAt(stored, clock.wallMs());
    if (current !== stored) await save(current);
    return current;
  }

  async function request(): Promise<void> {
    const { pinHash } = await currentRecord();
    if (store.getState().phase === 'unlocked') return;
    store.setState({ phase: pinHash === null ? 'unlocked' : 'asking' });
  }

  async function judge(pin: string): Promise<PinVerdict> {
    const record = await currentRecord();
    if (!mayTry(record, clock.wallMs())) return 'mustWait';
    if ((await hashPin(pin, secrets)) !== record.pinHash) {
      await save(afterWrongPin(record, clock.wallMs()));
      return 'wrong';
    }
    if (record.wrongPins > 0 || record.pinForgottenAt !== null)
      await save(freshRecord(record.pinHash));
    if (store.getState().phase === 'asking') store.setState({ phase: 'unlocked' });
    return 'right';
  }

  async function setPin(pin: string | null): Promise<boolean> {
    return save(freshRecord(pin === null ? null : await hashNewPin(pin, secrets)));
  }

  // Tries take turns, so that quick ones are all counted.
  const inTurn = createQueue();

  const store: StoreApi<Lock> = createStore<Lock>((set) => ({
    phase: 'locked',
    request: () => void request(),
    lock: () => set({ phase: 'locked' }),
    tryPin: (pin) => inTurn(() => judge(pin)).catch(() => 'failed'),
    setPin: (pin) => setPin(pin).catch(() => false),
    forgetPin: async () => save(afterForgotPin(await currentRecord(), clock.wallMs())),
    dismissPinCleared: () => save({ pinClearedAt: null }),
  }));
  return store;
}
