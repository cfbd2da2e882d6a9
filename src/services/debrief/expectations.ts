import { MS_PER_MINUTE } from '@/services/pump/clock';
import type { Slot } from '@/services/pump/slots';
import type { LearnerAction } from '@/services/scenario/learnerActions';

import type { Course } from './courses';
import { deadlineOf } from './moments';
import type { Run } from './run';
import type { ChannelState } from './stretches';

// An order cannot say "hold" or "refuse this" in figures, so these read it from the script.

/** Whether a step waits for this action, or a check asks for it. */
function isAskedFor({ scenario }: Run, action: LearnerAction, slot: Slot | null): boolean {
  const asked = [
    ...(scenario?.checks.filter((check) => check.kind === 'action') ?? []),
    ...(scenario?.steps.flatMap((step) => step.waitFor ?? []) ?? []),
  ];
  return asked.some(
    (each) => each.action === action && (!each.slot || !slot || each.slot === slot),
  );
}

/** A hold, a pause or a switching off that the scenario calls for. */
export function isOrderedStop(run: Run, { slot, reading }: ChannelState): boolean {
  if (reading.run === 'held') return isAskedFor(run, 'holdStarted', slot);
  if (reading.run === 'paused') return isAskedFor(run, 'paused', slot);
  return reading.run === null && isAskedFor(run, 'channelOff', slot);
}

/** The times in which a Volume check wants nothing from a channel. */
export function dryWindows(run: Run, slot: Slot): { fromMs: number; toMs: number }[] {
  return (run.scenario?.checks ?? []).flatMap((check) => {
    if (check.kind !== 'volume' || check.slot !== slot || check.maxMl > 0 || check.source)
      return [];
    const opens = check.from ? deadlineOf(run, check.from) : { atMs: 0 };
    const closes = deadlineOf(run, check.by);
    return opens && closes ? { fromMs: opens.atMs, toMs: closes.atMs } : [];
  });
}

/** When Next brings the end, an order or an alarm younger than this has not had its chance. */
export const LEAST_TIME_TO_ANSWER_MS = MS_PER_MINUTE;

export function hadNoTime(run: Run, { atMs, by }: Course): boolean {
  const isInstructors = run.ending === 'skipped' || by === 'instructor';
  return isInstructors && run.endMs - atMs < LEAST_TIME_TO_ANSWER_MS;
}

/** An order that the learner questioned, as the scenario wanted, and did not carry out. */
export function isDeclined(run: Run, { atMs, phases }: Course): boolean {
  return (
    isAskedFor(run, 'orderQuestioned', null) &&
    !phases.some(({ standing }) => standing === 'right') &&
    run.events.some(({ detail, pumpMs }) => detail.code === 'orderQuestioned' && pumpMs >= atMs)
  );
}
