import type { AlarmKind } from '@/services/pump/alarmPolicy';
import type { Slot } from '@/services/pump/slots';

import { isGivenInFull } from './courses';
import { dryWindows, isOrderedStop } from './expectations';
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
  /** The instructor stopped it by hand, or its module was detached. */
  byInstructor: boolean;
  /** Delivery had not come back when the run ended. */
  open: boolean;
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
    const byInstructor = stopped.by === 'instructor' || stopped.detached;
    if (delivering || isOrdered || finished.has(stopped) || isOver(stopped)) {
      current = null;
    } else if (current && current.byInstructor === byInstructor) {
      current.toMs = toMs;
    } else {
      current = { fromMs, toMs, cause: causeOf(stopped), before, byInstructor, open: false };
      gaps.push(current);
    }
  }
  if (current) current.open = true;
  const dry = slots.flatMap((slot) => dryWindows(run, slot));
  return gaps.filter(
    (gap) => !dry.some(({ fromMs, toMs }) => fromMs <= gap.fromMs && gap.toMs <= toMs),
  );
}
