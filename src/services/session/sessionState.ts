import { realMsOf } from '@/services/pump/clock';
import type { PumpCommand } from '@/services/pump/commands';
import { applyPumpCommand, type PumpOutcome } from '@/services/pump/pump';
import type { PumpState } from '@/services/pump/pumpState';
import type { Refusal } from '@/services/pump/refusals';
import type { ScenarioRun } from '@/services/scenario/runner';

import { TYPE_OF_CODE, type Actor, type EventDetail, type SessionEvent } from './eventLog';

/** All of one session, as plain JSON. */
export interface SessionState {
  pump: PumpState;
  run: ScenarioRun | null;
  /** The sequence number of the last event. */
  lastSeq: number;
  /** The pump time that Previous has undone. */
  rewoundMs: number;
  /** Real time that has passed but is short of one pump ms. */
  spareBeats: number;
}

export interface Outcome {
  state: SessionState;
  events: SessionEvent[];
  refusal: Refusal | null;
}

export function sessionOn(pump: PumpState, run: ScenarioRun | null): SessionState {
  return { pump, run, lastSeq: 0, rewoundMs: 0, spareBeats: 0 };
}

export function unchanged(state: SessionState, refusal: Refusal | null = null): Outcome {
  return { state, events: [], refusal };
}

export function withState(outcome: Outcome, change: Partial<SessionState>): Outcome {
  return { ...outcome, state: { ...outcome.state, ...change } };
}

/** Numbers and stamps events, and adds them to an outcome. */
export function record(
  outcome: Outcome,
  by: Actor,
  happened: readonly Pick<SessionEvent, 'moduleSlot' | 'detail'>[],
): Outcome {
  if (happened.length === 0) return outcome;
  const { pump, lastSeq, rewoundMs } = outcome.state;
  const { pumpMs } = pump.clock;
  const events = happened.map(({ moduleSlot, detail }, index) => ({
    seq: lastSeq + index + 1,
    simTime: pumpMs + rewoundMs,
    pumpMs,
    realMs: realMsOf(pump.clock),
    by,
    type: TYPE_OF_CODE[detail.code],
    moduleSlot,
    detail,
  }));
  const numbered = withState(outcome, { lastSeq: lastSeq + events.length });
  return { ...numbered, events: [...outcome.events, ...events] };
}

/** Records something that belongs to no channel. */
export function note(outcome: Outcome, by: Actor, detail: EventDetail): Outcome {
  return record(outcome, by, [{ moduleSlot: null, detail }]);
}

export function withPumpOutcome(outcome: Outcome, by: Actor, result: PumpOutcome): Outcome {
  return record(withState(outcome, { pump: result.pump }), by, result.events);
}

/** Runs scripted commands. One that the pump refuses, as on a released module, does nothing. */
export function withCommands(outcome: Outcome, by: Actor, commands: PumpCommand[]): Outcome {
  return commands.reduce(
    (sofar, command) => withPumpOutcome(sofar, by, applyPumpCommand(sofar.state.pump, command)),
    outcome,
  );
}
