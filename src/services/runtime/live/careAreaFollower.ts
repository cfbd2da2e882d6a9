import type { StoreApi } from 'zustand/vanilla';

import { DEFAULT_CARE_AREA_ID } from '@/services/clinical/builtInLibrary';
import builtIn from '@/services/clinical/builtInLibrary.json';
import type { CareArea } from '@/services/clinical/drugSchema';
import type { DraftStep } from '@/services/pump/draft';
import type { Settings } from '@/services/records/settingsSchema';
import type { SessionState } from '@/services/session/sessionState';

import type { Library } from '../data/library';
import type { LiveSession } from './liveSession';

const BEFORE_LIMITS: DraftStep[] = ['load', 'syringeSize', 'drug'];

/** For the moments before the library is read, and for a library with no care area left. */
function shippedCareArea(): CareArea {
  const area = builtIn.careAreas.find(({ id }) => id === DEFAULT_CARE_AREA_ID);
  if (!area) throw new Error('The built-in library lacks its default care area');
  return { ...area, builtIn: true };
}

export function defaultCareAreaOf(library: Library, settings: StoreApi<Settings>): CareArea {
  const { items } = library.careAreas.getState();
  const { defaultCareAreaId } = settings.getState();
  return items.find(({ id }) => id === defaultCareAreaId) ?? items[0] ?? shippedCareArea();
}

function isIdle({ pump, run }: SessionState): boolean {
  // A channel may be selected before the stored care area is known. No limit applies to it yet.
  const isProgramming = pump.draft !== null && !BEFORE_LIMITS.includes(pump.draft.step);
  return !run && !isProgramming && Object.values(pump.modules).every(({ infusion }) => !infusion);
}

/** Outside a scenario, the pump takes an edited care area or a new default as soon as it is idle. */
export function followCareAreas(
  session: LiveSession,
  library: Library,
  settings: StoreApi<Settings>,
): void {
  let defaultChanged = false;

  function follow(): void {
    const { state } = session.store.getState();
    if (!isIdle(state)) return;
    const current = state.pump.careArea;
    const stored = library.careAreas.getState().items.find(({ id }) => id === current.id);
    const wanted = stored && !defaultChanged ? stored : defaultCareAreaOf(library, settings);
    defaultChanged = false;
    if (JSON.stringify(wanted) !== JSON.stringify(current)) session.followCareArea(wanted);
  }

  session.store.subscribe(follow);
  library.careAreas.subscribe(follow);
  settings.subscribe((now, before) => {
    defaultChanged ||= now.defaultCareAreaId !== before.defaultCareAreaId;
    const isKnown = defaultCareAreaOf(library, settings).id === now.defaultCareAreaId;
    // A restored backup names its default a moment before its care areas are read back.
    if (isKnown) follow();
  });
}
