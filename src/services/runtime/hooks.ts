import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { CareArea, Drug } from '@/services/clinical/drugSchema';
import type { Services } from '@/services/ports';
import type { PumpState } from '@/services/pump/pumpState';
import type { Settings } from '@/services/records/settingsSchema';
import type { SessionState } from '@/services/session/sessionState';

import type { Live, LiveSession } from './live/liveSession';
import type { PracticeView } from './practiceView';
import type { Runtime } from './runtime';
import type { StorageStatus } from './saving/storage';

// A component renders again only when its selector's result changes. A selector that builds an
// object or an array goes through zustand's `useShallow`.

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('No runtime was handed to the app');
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}

export function useDispatch(): LiveSession['dispatch'] {
  return useRuntime().session.dispatch;
}

export function useLive<Part>(select: (live: Live) => Part): Part {
  return useStore(useRuntime().session.store, select);
}

export function useSession<Part>(select: (state: SessionState) => Part): Part {
  return useLive(({ state }) => select(state));
}

export function usePump<Part>(select: (pump: PumpState) => Part): Part {
  return useLive(({ state }) => select(state.pump));
}

/** The entries of the pump's care area, by name. Null while they are being read. */
export function usePumpDrugs(): Drug[] | null {
  return useStore(useRuntime().pumpDrugs).drugs;
}

export function useCareAreas(): CareArea[] {
  return useStore(useRuntime().library.careAreas).items;
}

export function useSettings<Part>(select: (settings: Settings) => Part): Part {
  return useStore(useRuntime().settings.store, select);
}

export function useStorageStatus<Part>(select: (status: StorageStatus) => Part): Part {
  return useStore(useRuntime().storage.status, select);
}

export function usePracticeView<Part>(select: (view: PracticeView) => Part): Part {
  return useStore(useRuntime().practiceView, select);
}
