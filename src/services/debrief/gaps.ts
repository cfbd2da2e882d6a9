import type { AlarmKind } from '@/services/pump/alarmPolicy';
import type { Slot } from '@/services/pump/slots';
import type { LearnerAction } from '@/services/scenario/learnerActions';
import type { Scenario } from '@/services/scenario/scenarioShape';

import { isGivenInFull } from './courses';
import { isDelivering } from './flow';
import type { Run } from './run';
import type { ChannelState } from './stretches';

export type GapCause = AlarmKind | 'paused' | 'held' | 'off' | 'blocked';

/** A time in which channels that had been delivering were all stopped. */
export interface Gap {
  fromMs: number;
  toMs: number;
  cause: GapCause;
  /** The last channel to stop, as it was just before. */
  before: ChannelState;
  byInstructor: boolean;
  /** Delivery had not come back when the run ended. */
  open: boolean;
}

/** Whether the script waits for this action, or a check asks for it. */
function isAskedFor(scenario: Scenario | null, action: LearnerAction, slot: Slot): boolean {
  const asked = [
    ...(scenario?.checks.filter((check) => check.kind === 'action') ?? []),
    ...(scenario?.steps.flatMap((step) => step.waitFor ?? []) ?? []),
  ];
  return asked.some((each) => each.action === action && (each.slot ?? slot) === slot);
}

/** A hold, a pause or a switching off that the scenario calls for. */
export function isOrderedStop(run: Run, { slot, reading }: ChannelState): boolean {
  if (reading.run === 'held') return isAskedFor(run.scenario, 'holdStarted', slot);
  if (reading.run === 'paused') return isAskedFor(run.scenario, 'paused', slot);
  return reading.run === null && isAskedFor(run.scenario, 'channelOff', slot);
}

function causeOf({ reading, alarm }: ChannelState): GapCause {
  if (reading.run === 'running') return reading.flowMlH > 0 ? 'complete' : 'blocked';
  if (reading.run === 'stopped') return alarm ?? 'blocked';
  return reading.run ?? 'off';
}

/** The states of channels whose timed order had been given in full. */
function finishedStates(run: Run): Set<ChannelState> {
  const primaries = run.courses.filter(({ prescription }) => prescription.segment === 'primary');
  const phases = primaries.flatMap((course) => course.phases);
  return new Set(
    phases.flatMap((phase) => (isGivenInFull(phase.givenBefore) ? phase.channels : [])),
  );
}

/** `isOver` says when a channel is not expected to run, beyond what the scenario says. */
export function gapsOf(
  run: Run,
  slots: readonly Slot[],
  isOver: (channel: ChannelState) => boolean = () => false,
): Gap[] {
  const finished = finishedStates(run);
  const gaps: Gap[] = [];
  let before: ChannelState | undefined;
  let current: Gap | null = null;
  for (const { fromMs, toMs, channels } of run.stretches) {
    const delivering = slots.map((slot) => channels[slot]).find((c) => isDelivering(c.reading));
    before = delivering ?? before;
    if (!before) continue;
    const stopped = channels[before.slot];
    // Switching the old syringe off is asked for in a changeover, but not before the new one runs.
    const isOrdered = slots.every((slot) => isOrderedStop(run, channels[slot]));
    if (delivering || isOrdered || stopped.detached || finished.has(stopped) || isOver(stopped)) {
      current = null;
    } else if (current) {
      current.toMs = toMs;
    } else {
      const byInstructor = stopped.by === 'instructor';
      current = { fromMs, toMs, cause: causeOf(stopped), before, byInstructor, open: false };
      gaps.push(current);
    }
  }
  if (current) current.open = true;
  return gaps;
}
