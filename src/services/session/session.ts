import type { CareArea } from '@/services/clinical/drugSchema';
import type { PumpCommand } from '@/services/pump/commands';
import { isInstructorCommand } from '@/services/pump/instructorCommands';
import { newModule } from '@/services/pump/module';
import { applyPumpCommand, readingEvent, settle } from '@/services/pump/pump';
import { newPump } from '@/services/pump/pumpState';
import { isUnderWay, newRun, noteActions } from '@/services/scenario/runner';
import type { Scenario } from '@/services/scenario/scenarioShape';
import { stagePump } from '@/services/scenario/staging';
import type { Bilingual } from '@/utils/bilingual';

import { elapse } from './elapse';
import type { Actor } from './eventLog';
import {
  note,
  record,
  sessionOn,
  unchanged,
  withCommands,
  withPumpOutcome,
  withState,
  type Outcome,
  type SessionState,
} from './sessionState';
import { applyDueSteps, forceNextStep, rewindStep, stopScenario } from './stepping';

export type Command =
  | PumpCommand
  | { type: 'elapse'; realMs: number }
  | { type: 'nextStep' }
  | { type: 'previousStep' }
  | { type: 'stopScenario' }
  | { type: 'mark'; note: string }
  | { type: 'observe'; checkId: string; text: Bilingual; met: boolean | null }
  /** Brings the record up to this moment, for the debrief of a session that goes on. */
  | { type: 'takeReadings' }
  /** Closes the record before another session takes its place. */
  | { type: 'endSession' };

/** The session that the app opens with. It logs nothing. */
export function newSession(careArea: CareArea): SessionState {
  return sessionOn(newPump(careArea), null);
}

/** A new session on the same modules: nothing programmed, no alarms, on mains, at 1x. */
export function newPatient(previous: SessionState, careArea: CareArea): Outcome {
  const pump = newPump(careArea);
  for (const { slot, type, attached } of Object.values(previous.pump.modules)) {
    pump.modules[slot] = newModule(slot, type, attached);
  }
  return note(unchanged(sessionOn(pump, null)), 'instructor', { code: 'newPatient' });
}

/** A new session that runs a valid scenario. */
export function startScenario(scenario: Scenario): Outcome {
  const staged = unchanged(sessionOn(stagePump(scenario), newRun(scenario)));
  const started = note(staged, 'instructor', { code: 'scenarioStarted', scenario });
  const settled = withPumpOutcome(started, 'scenario', settle(started.state.pump));
  const ordered = withCommands(
    takeReadings(settled, 'scenario'),
    'scenario',
    scenario.initialState.orders.map((order) => ({ type: 'giveOrder', order })),
  );
  return applyDueSteps(ordered);
}

function takeReadings(outcome: Outcome, by: Actor): Outcome {
  const { pump } = outcome.state;
  const inUse = Object.values(pump.modules).filter(
    ({ infusion, line }) => infusion ?? line.primary ?? line.secondary,
  );
  return record(
    outcome,
    by,
    inUse.map(({ slot }) => readingEvent(pump, slot)),
  );
}

function applyToPump(state: SessionState, command: PumpCommand): Outcome {
  const result = applyPumpCommand(state.pump, command);
  const by = isInstructorCommand(command) ? 'instructor' : 'learner';
  const outcome = withPumpOutcome(unchanged(state, result.refusal), by, result);
  if (!state.run || !isUnderWay(state.run) || result.events.length === 0) return outcome;
  return applyDueSteps(withState(outcome, { run: noteActions(state.run, result.events) }));
}

/** A command goes in; the next state and its events come out. */
export function applyCommand(state: SessionState, command: Command): Outcome {
  switch (command.type) {
    case 'elapse':
      return elapse(state, command.realMs);
    case 'nextStep':
      return forceNextStep(state);
    case 'previousStep':
      return rewindStep(state);
    case 'stopScenario':
      return stopScenario(state);
    case 'mark':
      return note(unchanged(state), 'instructor', { code: 'marked', note: command.note });
    case 'observe': {
      const { checkId, text, met } = command;
      return note(unchanged(state), 'instructor', { code: 'observed', checkId, text, met });
    }
    case 'takeReadings':
      return takeReadings(unchanged(state), 'pump');
    case 'endSession':
      // A session in which nothing happened leaves no record.
      if (state.lastSeq === 0) return unchanged(state);
      return note(takeReadings(unchanged(state), 'pump'), 'instructor', { code: 'sessionEnded' });
    default:
      return applyToPump(state, command);
  }
}
