import { MS_PER_SECOND } from '@/services/pump/clock';
import type { Slot } from '@/services/pump/slots';
import type { Moment } from '@/services/scenario/checkSchema';
import type { AwaitedAction } from '@/services/scenario/learnerActions';
import type { SessionEvent } from '@/services/session/eventLog';

import type { Run } from './run';
import { firstAction, scriptedMs, skipsAfter, type Skip } from './skips';
import { hasCode } from './standingEvents';

export interface Deadline {
  /** Pump time. */
  atMs: number;
  /** When the scenario clock reached it. Next brings that forward. */
  scriptedMs: number;
  /** The learner has had all the time that the scenario gives. */
  passed: boolean;
  /** Where the time counts from a new order, what was over before that order does not answer it. */
  orderSeq: number;
  /** What the time counts from. Null for the end of the run. */
  anchor: SessionEvent | null;
  /** The presses of Next since the time began to count. */
  skips: Skip[];
}

function anchorOf(run: Run, moment: Moment): SessionEvent | undefined {
  if (moment.after === 'step') {
    return run.events.find(
      ({ detail }) => detail.code === 'stepApplied' && detail.stepId === moment.stepId,
    );
  }
  return moment.after === 'action' ? firstAction(run.events, moment) : run.events[0];
}

/** Null when the step or the action that the moment counts from never came. */
export function deadlineOf(run: Run, moment: Moment): Deadline | null {
  const { endMs, skips } = run;
  const isComplete = run.ending === 'completed';
  if (moment.after === 'end') {
    const passed = isComplete || run.ending === 'skipped';
    return { atMs: endMs, scriptedMs: endMs, passed, orderSeq: 0, anchor: null, skips };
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
    scriptedMs: scriptedMs(skips, anchor, moment.plusSec),
    passed: reachedEndStep || endMs >= atMs,
    orderSeq: followsOrder ? anchor.seq : 0,
    anchor,
    skips: skipsAfter(skips, anchor),
  };
}

/** The sequence number of this action on this channel, if the time counts on from it. Else 0. */
export function countsFrom(
  { anchor, atMs }: Deadline,
  action: AwaitedAction,
  slot: Slot | null,
): number {
  const isAnchor = anchor?.detail.code === action && anchor.moduleSlot === slot;
  return isAnchor && atMs > anchor.pumpMs ? anchor.seq : 0;
}

/**
 * Whether the instructor took away the time for an answer, or for one that never came: Next brought
 * the end before the deadline, or a clock that they sped up ran through it.
 */
export function wasHurried(run: Run, due: Deadline, answer = run.events.at(-1)): boolean {
  const { anchor, atMs, skips } = due;
  if (!anchor || !answer) return false;
  if (run.endMs < atMs && skips.length > 0) return true;
  const change = run.events.filter(hasCode('speedSet')).findLast(({ pumpMs }) => pumpMs < atMs);
  if (!change || change.detail.speed === 1) return false;
  const wasEarly = change.by === 'instructor' || skips.some(({ event }) => event.seq < change.seq);
  const since = change.seq > anchor.seq ? change : anchor;
  return wasEarly && answer.realMs - since.realMs <= atMs - since.pumpMs;
}
