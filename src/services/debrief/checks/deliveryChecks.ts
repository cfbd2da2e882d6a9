import { MS_PER_SECOND } from '@/services/pump/clock';
import type { ChannelReading } from '@/services/pump/reading';
import type { SegmentKind, Slot } from '@/services/pump/slots';
import { fromMl, toMl, type Volume } from '@/services/pump/volume';
import { sumOf } from '@/utils/sumOf';

import type { Course, Phase } from '../courses';
import { HIGHEST_SHARE, isDelivering, roundShare } from '../flow';
import { gapsOf } from '../gaps';
import { deadlineOf, type Deadline } from '../moments';
import type { Run } from '../run';
import { lengthMs, totalMs } from '../stretches';
import { metIf, notReached, type CheckOf, type Judgement } from './checkResult';

const VOLUME_TOLERANCE = fromMl(0.1);

function hasStarted(run: Run, slots: readonly Slot[]): boolean {
  return run.stretches.some(({ channels }) =>
    slots.some((slot) => isDelivering(channels[slot].reading)),
  );
}

export function judgeGap(run: Run, { slots, maxSec }: CheckOf<'gap'>): Judgement {
  if (!hasStarted(run, slots)) return notReached({ code: 'neverStarted' });
  const gaps = gapsOf(run, slots);
  const ms = gaps.reduce((most, gap) => Math.max(most, gap.byInstructor ? 0 : lengthMs(gap)), 0);
  const instructorMs = totalMs(gaps.filter((gap) => gap.byInstructor));
  return metIf(ms <= maxSec * MS_PER_SECOND, { code: 'gap', ms, limitSec: maxSec, instructorMs });
}

/** The instructor hung another bag, or lowered the order under a rate that has not changed since. */
function isInstructorsExcess(course: Course, { carriers }: Phase): boolean {
  const atOrder = course.phases[0]?.carriers ?? [];
  const isOldRate = carriers.every(({ slot, share }) =>
    atOrder.some((old) => old.slot === slot && old.share === share),
  );
  return (course.by === 'instructor' && isOldRate) || carriers.some((c) => c.by === 'instructor');
}

export function judgeExcess(run: Run, { slots, maxSec }: CheckOf<'excess'>): Judgement {
  const courses = run.courses.filter(({ prescription }) =>
    prescription.slots.some((slot) => slots.includes(slot)),
  );
  if (courses.length === 0) return notReached({ code: 'noOrder' });
  if (!hasStarted(run, slots)) return notReached({ code: 'neverStarted' });
  let ms = 0;
  let instructorMs = 0;
  let isEverHigh = false;
  for (const course of courses) {
    for (const phase of course.phases) {
      const carriers = phase.carriers.filter(({ slot }) => slots.includes(slot));
      const share = sumOf(carriers, (carrier) => carrier.share ?? 0);
      if (roundShare(share) <= HIGHEST_SHARE) continue;
      if (isInstructorsExcess(course, phase)) {
        instructorMs += lengthMs(phase);
      } else {
        ms += lengthMs(phase);
        isEverHigh = true;
      }
    }
  }
  const isWithin = maxSec === 0 ? !isEverHigh : ms <= maxSec * MS_PER_SECOND;
  return metIf(isWithin, { code: 'excess', ms, limitSec: maxSec, instructorMs });
}

function isFrom(reading: ChannelReading, source: SegmentKind | null): boolean {
  return source === null || source === (source === 'bolus' ? reading.segment : reading.source);
}

/** What really reached the patient through a slot: from a bag, as a bolus or (null) at all. */
export function volumeDelivered(
  run: Run,
  slot: Slot,
  source: SegmentKind | null = null,
  window = { fromMs: 0, toMs: run.endMs },
): Volume {
  let volume = 0;
  for (const stretch of run.stretches) {
    const insideMs = Math.min(stretch.toMs, window.toMs) - Math.max(stretch.fromMs, window.fromMs);
    if (insideMs <= 0 || !isFrom(stretch.channels[slot].reading, source)) continue;
    volume += Math.round(stretch.volumes[slot] * (insideMs / lengthMs(stretch)));
  }
  return volume;
}

/** Next moves no fluid, so it can bring the end while a volume is still on its way. */
function isStillToCome(run: Run, { slot, source }: CheckOf<'volume'>, due: Deadline): boolean {
  const reading = run.stretches.at(-1)?.channels[slot].reading;
  if (!reading?.run || !isFrom(reading, source)) return false;
  return due.skips.some(({ ms }) => ms > 0) && run.endMs <= due.atMs;
}

export function judgeVolume(run: Run, check: CheckOf<'volume'>): Judgement {
  const due = deadlineOf(run, check.by);
  const opens = check.from && deadlineOf(run, check.from);
  if (check.from && !opens) return notReached({ code: 'neverCame', moment: check.from });
  if (!due) return notReached({ code: 'neverCame', moment: check.by });

  // A time in which nothing is due is over once the instructor has skipped past its end.
  const toMs = check.maxMl === 0 ? due.scriptedMs : due.atMs;
  const window = { fromMs: opens?.atMs ?? 0, toMs };
  const volume = volumeDelivered(run, check.slot, check.source, window);
  const isOver = volume > fromMl(check.maxMl) + VOLUME_TOLERANCE;
  const isShort = volume < fromMl(check.minMl) - VOLUME_TOLERANCE;
  // That nothing was given proves nothing until the window has closed.
  const isSettled = due.passed || isOver || (!isShort && check.minMl > 0);
  if (!isSettled || (isShort && isStillToCome(run, check, due))) {
    return notReached({ code: 'endedEarly' });
  }
  return metIf(!isOver && !isShort, { code: 'volume', volumeMl: toMl(volume, 2) });
}
