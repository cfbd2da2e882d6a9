import { NOT_AVAILABLE } from '@/services/pump/refusals';
import { canRewind, isUnderWay, msUntilNextStep, nextStep } from '@/services/scenario/runner';
import { stepCommands } from '@/services/scenario/stepCommands';

import {
  note,
  unchanged,
  withCommands,
  withState,
  type Outcome,
  type SessionState,
} from './sessionState';

function applyNextStep(outcome: Outcome, forced: boolean): Outcome {
  const { pump, run, lastSeq } = outcome.state;
  const step = run && nextStep(run);
  if (!run || !step) return { ...outcome, refusal: NOT_AVAILABLE };

  const { clockMs, firstActions } = run;
  const snapshots = [...run.snapshots, { pump, clockMs, firstActions, lastSeq }];
  const skippedMs = msUntilNextStep(run);
  const ends = step.event === 'end';
  const moved = withState(outcome, {
    run: {
      ...run,
      snapshots,
      status: ends ? 'ended' : 'running',
      clockMs: clockMs + (Number.isFinite(skippedMs) ? skippedMs : 0),
    },
  });
  const noted = note(moved, forced ? 'instructor' : 'scenario', {
    code: 'stepApplied',
    stepId: step.id,
    position: snapshots.length,
    cue: step.cue,
    forced,
  });
  const applied = withCommands(noted, 'scenario', stepCommands(run.scenario, step));
  return ends ? note(applied, 'scenario', { code: 'scenarioEnded' }) : applied;
}

/** Scenario time until a step fires by itself. */
export function msUntilStepFires({ run }: SessionState): number {
  return run?.status === 'running' ? msUntilNextStep(run) : Infinity;
}

export function applyDueSteps(outcome: Outcome): Outcome {
  let applied = outcome;
  while (msUntilStepFires(applied.state) === 0) applied = applyNextStep(applied, false);
  return applied;
}

/** Next moves the scenario clock alone, so it delivers no volume. */
export function forceNextStep(state: SessionState): Outcome {
  return applyDueSteps(applyNextStep(unchanged(state), true));
}

/** Previous rewinds the world, never the log. */
export function rewindStep(state: SessionState): Outcome {
  const { run } = state;
  const snapshot = run?.snapshots.at(-1);
  if (!run || !snapshot || !canRewind(run)) return unchanged(state, NOT_AVAILABLE);
  const { pump, clockMs, firstActions, lastSeq } = snapshot;
  const rewound = withState(unchanged(state), {
    pump,
    run: { ...run, status: 'held', clockMs, firstActions, snapshots: run.snapshots.slice(0, -1) },
    rewoundMs: state.rewoundMs + state.pump.clock.pumpMs - pump.clock.pumpMs,
  });
  const position = run.snapshots.length;
  return note(rewound, 'instructor', { code: 'rewound', position, toSeq: lastSeq });
}

/** Stop ends the script, sets 1x and leaves the pump as it is. */
export function stopScenario(state: SessionState): Outcome {
  const { run } = state;
  if (!run || !isUnderWay(run)) return unchanged(state, NOT_AVAILABLE);
  const stopped = withState(unchanged(state), { run: { ...run, status: 'stopped' } });
  const slowed = withCommands(stopped, 'instructor', [{ type: 'setSpeed', speed: 1 }]);
  return note(slowed, 'instructor', { code: 'scenarioStopped' });
}
