import { MS_PER_SECOND } from '@/services/pump/clock';
import type { Moment } from '@/services/scenario/checkSchema';
import type { SessionEvent } from '@/services/session/eventLog';

import type { Run } from './run';

export interface Deadline {
  /** Pump time. */
  atMs: number;
  /** The learner has had all the time that the scenario gives. */
  passed: boolean;
  /** Where the time counts from a new order, what was over before that order does not answer it. */
  orderSeq: number;
}

function anchorOf(run: Run, moment: Moment): SessionEvent | undefined {
  if (moment.after === 'step') {
    return run.events.find(
      ({ detail }) => detail.code === 'stepApplied' && detail.stepId === moment.stepId,
    );
  }
  if (moment.after !== 'action') return run.events[0];
  return run.events.find(
    ({ detail, moduleSlot }) =>
      detail.code === moment.action && moduleSlot === (moment.slot ?? moduleSlot),
  );
}

/** Null when the step or the action that the moment counts from never came. */
export function deadlineOf(run: Run, moment: Moment): Deadline | null {
  const isComplete = run.ending === 'completed';
  if (moment.after === 'end') {
    return { atMs: run.endMs, passed: isComplete || run.ending === 'skipped', orderSeq: 0 };
  }
  const anchor = anchorOf(run, moment);
  if (!anchor) return null;
  const atMs = anchor.pumpMs + moment.plusSec * MS_PER_SECOND;
  const reachedEndStep = isComplete && run.events.at(-1)?.detail.code === 'scenarioEnded';
  const step = run.scenario?.steps.find(
    ({ id }) => moment.after === 'step' && id === moment.stepId,
  );
  const followsOrder = moment.plusSec > 0 && Boolean(step?.orders.length);
  return {
    atMs,
    passed: reachedEndStep || run.endMs >= atMs,
    orderSeq: followsOrder ? anchor.seq : 0,
  };
}
