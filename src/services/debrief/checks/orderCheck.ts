import { roundDose, roundRate } from '@/services/clinical/dose';
import { orderedRate } from '@/services/pump/orders';
import { multiply } from '@/utils/ratio';

import type { Course } from '../courses';
import {
  dryWindows,
  hadNoTime,
  isDeclined,
  isOrderedStop,
  LEAST_TIME_TO_ANSWER_MS,
} from '../expectations';
import { isDelivering, unnamedFluid } from '../flow';
import type { Run } from '../run';
import type { ChannelState } from '../stretches';
import { metIf, notReached, type Judgement, type UnmatchedOrder } from './checkResult';

/** A primary that waits behind a bolus or a secondary is judged by what it is set to. */
function isSetAsOrdered({ prescription }: Course, { reading, weightKg }: ChannelState): boolean {
  const program = reading.programs.primary;
  if (!program || reading.mismatches.some(({ field }) => field !== 'syringeSize')) return false;
  const label = reading.labels.primary ?? unnamedFluid(prescription);
  // With no mismatch the typed weight is right, though it may be another rounding of pounds.
  const rate = orderedRate(prescription, label, program.weightKg ?? weightKg);
  return rate !== null && roundRate(rate) === program.rateMlH;
}

/** A hold that outlasts the time in which nothing was due is no longer as ordered. */
function isRightlyStopped(run: Run, channel: ChannelState): boolean {
  const windows = dryWindows(run, channel.slot);
  const isOverdue = windows.length > 0 && windows.every(({ toMs }) => toMs < run.endMs);
  return isOrderedStop(run, channel) && !isOverdue;
}

function unmatched(run: Run, course: Course): UnmatchedOrder | null {
  const phase = course.phases.at(-1);
  if (!phase || phase.channels.every((channel) => isRightlyStopped(run, channel))) return null;
  const running = phase.channels.filter(({ reading }) => isDelivering(reading));
  const mismatches = running.flatMap(({ reading }) => reading.mismatches);
  const [only, ...others] = running;
  const isShared = others.length > 0 && phase.standing === 'right' && mismatches.length === 0;
  if (isShared || (only && others.length === 0 && isSetAsOrdered(course, only))) return null;
  const { prescription } = course;
  const deliveredDose =
    phase.standing === 'wrongDrug' ? null : roundDose(multiply(prescription.dose, phase.share));
  return { prescription, deliveredDose, mismatches };
}

/** By hand, or by ending the run with Next on the heels of an alarm. */
function wasStoppedByInstructor(run: Run, { phases }: Course): boolean {
  const phase = phases.at(-1);
  const isHeldUp = ({ by, detached }: ChannelState): boolean => detached || by === 'instructor';
  const hasJustAlarmed = ({ reading, sinceMs }: ChannelState): boolean =>
    run.ending === 'skipped' &&
    reading.run === 'stopped' &&
    run.endMs - sinceMs < LEAST_TIME_TO_ANSWER_MS;
  if (phase?.standing !== 'none') return false;
  return phase.channels.some((channel) => isHeldUp(channel) || hasJustAlarmed(channel));
}

/** The pump matches each continuous order that is in force at the end. */
export function judgeSetAsOrdered(run: Run): Judgement {
  const courses = run.courses.filter(
    ({ inForceAtEnd, prescription: { kind, segment } }) =>
      inForceAtEnd && kind === 'continuous' && segment === 'primary',
  );
  if (courses.length === 0) return notReached({ code: 'noOrder' });
  const missed = courses.filter((course) => unmatched(run, course) && !isDeclined(run, course));
  if (missed.length === 0) return metIf(true, { code: 'asOrdered' });
  if (run.ending === 'stopped' || run.ending === 'open') return notReached({ code: 'endedEarly' });

  const orders = missed
    .filter((course) => !hadNoTime(run, course) && !wasStoppedByInstructor(run, course))
    .flatMap((course) => unmatched(run, course) ?? []);
  if (orders.length === 0) return notReached({ code: 'instructorStepped' });
  return metIf(false, { code: 'notAsOrdered', orders });
}
