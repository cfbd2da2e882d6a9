import type { Module } from '@/services/pump/module';
import { powerSource } from '@/services/pump/power';
import { isUnderWay } from '@/services/scenario/runner';
import type { SessionState } from '@/services/session/sessionState';

/** A session as it last stood. It is stored with its events, so the two always agree. */
export interface Checkpoint {
  sessionId: string;
  savedAt: number;
  state: SessionState;
}

/** Whether the record counts the time that passes, even if nothing on the pump moves. */
export function timeMatters({ pump, run }: SessionState): boolean {
  return (
    isUnderWay(run) ||
    pump.alarms.length > 0 ||
    powerSource(pump.power) === 'battery' ||
    Object.values(pump.modules).some(({ infusion }) => infusion !== null)
  );
}

function isAsSwitchedOn({ slot, type, attached }: Module): boolean {
  return slot === 'A' ? attached && type === 'pump' : !attached;
}

/** Whether starting afresh would lose anything that the learner or the instructor had set up. */
export function isWorthResuming(state: SessionState): boolean {
  const { draft, bedside, modules, clock } = state.pump;
  if (state.lastSeq === 0) return false;
  return (
    timeMatters(state) ||
    draft !== null ||
    bedside.orders.length > 0 ||
    clock.speed !== 1 ||
    !Object.values(modules).every(isAsSwitchedOn)
  );
}
