import { BEATS_PER_REAL_MS, beatsPerPumpMs } from '@/services/pump/clock';
import { msUntilPumpEvent, runFor, settle } from '@/services/pump/pump';

import {
  unchanged,
  withPumpOutcome,
  withState,
  type Outcome,
  type SessionState,
} from './sessionState';
import { applyDueSteps, msUntilStepFires } from './stepping';

function msUntilEvent(state: SessionState): number {
  return Math.min(msUntilPumpEvent(state.pump), msUntilStepFires(state));
}

export function realMsUntilEvent(state: SessionState): number {
  return msUntilEvent(state) / state.pump.clock.speed;
}

/** Whether time can pass with nothing to show for it, so that no ticker is needed. */
export function isAtRest(state: SessionState): boolean {
  return msUntilEvent(state) === Infinity;
}

/**
 * The one time loop. It runs to the earliest event, applies it and repeats, so its cost follows
 * the number of events and its result does not depend on how time is cut into ticks.
 */
export function elapse(state: SessionState, realMs: number): Outcome {
  let outcome = unchanged(state);
  let beats = state.spareBeats + Math.round(realMs * BEATS_PER_REAL_MS);
  for (;;) {
    const { pump, run } = outcome.state;
    const dueInMs = msUntilEvent(outcome.state);
    const pumpMs = Math.min(dueInMs, Math.floor(beats / beatsPerPumpMs(pump.clock)));
    beats -= pumpMs * beatsPerPumpMs(pump.clock);
    outcome = withState(outcome, {
      pump: runFor(pump, pumpMs),
      run: run?.status === 'running' ? { ...run, clockMs: run.clockMs + pumpMs } : run,
      spareBeats: beats,
    });
    if (pumpMs < dueInMs) return outcome;
    outcome = applyDueSteps(withPumpOutcome(outcome, 'pump', settle(outcome.state.pump, pump)));
  }
}
