import { createContext, useContext } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import type { Refusal } from '@/services/pump/refusals';
import type { Hook, Slot } from '@/services/pump/slots';

/** Something at the bedside that the learner has picked up to read. */
export type Reading =
  { kind: 'wristband' | 'orders' } | { kind: 'container'; slot: Slot; hook: Hook };

/** What the screen holds apart from the pump. It outlives a turn of the device. */
interface ScreenState {
  /** Why the unit refused the last key. */
  refusal: Refusal | null;
  reading: Reading | null;
  /** The row of the drug list that a letter key last asked for. */
  soughtRow: { index: number } | null;
}

export function createScreenStore(): StoreApi<ScreenState> {
  return createStore<ScreenState>(() => ({ refusal: null, reading: null, soughtRow: null }));
}

export const ScreenStoreContext = createContext<StoreApi<ScreenState> | null>(null);

export function useScreenStore(): StoreApi<ScreenState> {
  const store = useContext(ScreenStoreContext);
  if (!store) throw new Error('This belongs inside the Pump screen');
  return store;
}

export function useScreenState<Part>(select: (state: ScreenState) => Part): Part {
  return useStore(useScreenStore(), select);
}
