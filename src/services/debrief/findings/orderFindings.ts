import { roundDose } from '@/services/clinical/dose';

import type { CheckResult } from '../checks/checkResult';
import { isGivenInFull, type Course, type Phase } from '../courses';
import { isDeclined, isOrderedStop } from '../expectations';
import { believedSegment, HIGHEST_SHARE, roundShare } from '../flow';
import type { Run } from '../run';
import { totalMs } from '../stretches';
import { doseFindings, phasesAtOldRate, TIME_TO_FOLLOW_MS } from './doseFindings';
import type { Finding, FindingDetail, Severity } from './finding';

function about(course: Course, severity: Severity, detail: FindingDetail): Finding {
  return { severity, atMs: course.atMs, slots: course.prescription.slots, detail };
}

function amountFinding(course: Course, severity: Severity): Finding {
  const { prescription } = course;
  const value = roundDose(roundShare(prescription.dose * course.given));
  const given = { value, unit: prescription.unit };
  return about(course, severity, { code: 'amount', prescription, given });
}

/** A timed order that got more than its amount, or that was given up short of it. */
function isWrongAmount({ prescription, given, phases, inForceAtEnd }: Course): boolean {
  if (prescription.kind !== 'timed' || given === 0) return false;
  const isStillSet = phases
    .at(-1)
    ?.channels.some(
      ({ reading }) => reading.programs[prescription.segment] && reading.segment !== 'kvo',
    );
  const isOver = inForceAtEnd && !isStillSet && phases.at(-1)?.standing === 'none';
  return roundShare(given) > HIGHEST_SHARE || (isOver && !isGivenInFull(given));
}

/** How an order was carried out, where nothing went wrong with it. */
function praise(run: Run, course: Course, firstRight: Phase): Finding {
  const { prescription, atMs, phases } = course;
  if (isGivenInFull(course.given)) return amountFinding(course, 'good');
  const held = phases.filter(
    ({ fromMs, channels }) =>
      fromMs < firstRight.fromMs &&
      channels.every((channel) => channel.reading.run === 'held' && isOrderedStop(run, channel)),
  );
  const afterMs = (held[0] ?? firstRight).fromMs - atMs;
  if (held.length > 0) {
    return about(course, 'good', {
      code: 'heldAsOrdered',
      prescription,
      afterMs,
      ms: totalMs(held),
    });
  }
  const wasNeeded = atMs > 0 && !phasesAtOldRate(course).includes(firstRight);
  if (wasNeeded) return about(course, 'good', { code: 'orderFollowed', prescription, afterMs });
  return about(course, 'good', { code: 'ranAsOrdered', prescription });
}

/** A dose that was right but early, late, mislabelled, of the wrong volume or without its hold. */
function failsItsCheck({ prescription, atMs }: Course, checks: readonly CheckResult[]): boolean {
  return checks.some(({ check, verdict }) => {
    const isOnChannel = 'slot' in check && prescription.slots.some((slot) => slot === check.slot);
    if (verdict !== 'notMet' || !isOnChannel) return false;
    if (check.kind === 'volume') return check.source === prescription.segment;
    if (check.kind === 'action') return check.action === 'holdStarted' && atMs > 0;
    return check.kind === 'set';
  });
}

/** A primary that waits behind a bolus, a secondary or a hold that is going as ordered. */
function awaitsItsTurn(run: Run, course: Course, checks: readonly CheckResult[]): boolean {
  if (course.prescription.segment !== 'primary') return false;
  return (course.phases.at(-1)?.channels ?? []).some((channel) => {
    const { reading } = channel;
    if (believedSegment(reading) !== 'primary') return true;
    return reading.run === 'held' && isOrderedStop(run, channel) && !failsItsCheck(course, checks);
  });
}

function courseFindings(run: Run, course: Course, checks: readonly CheckResult[]): Finding[] {
  const { prescription, phases } = course;
  const deviations = doseFindings(run, course, checks);
  if (isWrongAmount(course)) {
    // A bolus of the wrong size runs at the wrong rate too, which says nothing more.
    return [
      amountFinding(course, 'error'),
      ...(prescription.segment === 'bolus' ? [] : deviations),
    ];
  }
  const firstRight = phases.find(({ standing }) => standing === 'right');
  if (deviations.length > 0) return deviations;
  if (firstRight) {
    const isLearners = firstRight.carriers.some(({ by }) => by === 'learner');
    return isLearners && !failsItsCheck(course, checks) ? [praise(run, course, firstRight)] : [];
  }
  const wasMissed = totalMs(phases) > TIME_TO_FOLLOW_MS && failsItsCheck(course, checks);
  if (!(course.inForceAtEnd || wasMissed) || isDeclined(run, course)) return [];
  if (awaitsItsTurn(run, course, checks)) return [];
  const severity = run.ending === 'completed' ? 'error' : 'note';
  return [about(course, severity, { code: 'notStarted', prescription })];
}

/** What became of each order. */
export function orderFindings(run: Run, checks: readonly CheckResult[]): Finding[] {
  return run.courses.flatMap((course) => courseFindings(run, course, checks));
}
