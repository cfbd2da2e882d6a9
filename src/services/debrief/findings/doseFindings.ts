import { roundDose, roundRate } from '@/services/clinical/dose';
import { MS_PER_MINUTE } from '@/services/pump/clock';
import type { Mismatch } from '@/services/pump/mismatch';
import { groupBy, type Group } from '@/utils/groupBy';
import { divide, multiply } from '@/utils/ratio';
import { sumOf } from '@/utils/sumOf';

import type { CheckResult } from '../checks/checkResult';
import { isGivenInFull, type Course, type Phase } from '../courses';
import { isDeclined } from '../expectations';
import { flowingLabel, isFromWrongBag } from '../flow';
import type { Run } from '../run';
import { totalMs, type ChannelState } from '../stretches';
import { isSameQuantity, shownDoseOf, trueDose } from '../trueDose';
import type { DoseFinding, Extent, Finding, Severity } from './finding';

/** Nobody carries out an order at once. Up to this long, the old rate is no finding. */
export const TIME_TO_FOLLOW_MS = 5 * MS_PER_MINUTE;

/** The phases in which what ran before a new order simply went on. */
export function phasesAtOldRate({ phases, atMs }: Course): Phase[] {
  const changed = phases.findIndex(
    ({ carriers }) => carriers.length === 0 || carriers.some((each) => each.sinceMs >= atMs),
  );
  return changed < 0 ? phases : phases.slice(0, changed);
}

function nextDelivery({ phases }: Course, after: Phase): Phase | undefined {
  let index = after.index + 1;
  while (phases[index]?.standing === 'none') index += 1;
  return phases[index];
}

function altersDose(mismatch: Mismatch): boolean {
  return mismatch.field !== 'syringeSize' && mismatch.programmed !== null;
}

function doseDetail(
  { prescription }: Course,
  { share, carriers }: Phase,
  carrier: ChannelState,
): Omit<DoseFinding, keyof Extent> {
  const asWritten = { value: prescription.dose, unit: prescription.unit };
  const rateMlH = sumOf(carriers, ({ reading }) => reading.flowMlH);
  const figures =
    prescription.kind === 'continuous'
      ? {
          delivered: { ...asWritten, value: roundDose(multiply(prescription.dose, share)) },
          ordered: asWritten,
        }
      : {
          delivered: { value: roundRate(rateMlH), unit: 'mL/h' },
          ordered: { value: roundRate(divide(rateMlH, share)), unit: 'mL/h' },
        };
  const mismatches = carriers.flatMap(({ reading }) => reading.mismatches.filter(altersDose));
  const shown = mismatches.length > 0 ? shownDoseOf(carrier) : null;
  let reason: DoseFinding['reason'] = null;
  if (carriers.length > 1) reason = 'overlap';
  else if (isFromWrongBag(carrier.reading)) reason = 'wrongBag';
  else if (isSameQuantity(shown, asWritten)) reason = 'mismatch';
  return { code: 'dose', prescription, share, ...figures, mismatches, shown, reason };
}

/** The right dose from a pump that still has the wrong weight or strength only hides the error. */
function isPutRight({ standing, carriers }: Phase): boolean {
  const isHidden = carriers.some(({ reading }) => reading.mismatches.some(altersDose));
  return standing === 'right' && !isHidden;
}

/** The first or last drops of a secondary, which run at the primary's slower rate. */
function isSlowRemnant(course: Course, phases: Group<Phase>): boolean {
  if (course.prescription.segment !== 'secondary' || phases[0].standing !== 'low') return false;
  const partIn = ({ index, givenBefore }: Phase): number =>
    (course.phases[index + 1]?.givenBefore ?? course.given) - givenBefore;
  return isGivenInFull(phases.reduce((rest, phase) => rest - partIn(phase), course.given));
}

function deviation(run: Run, course: Course, phases: Group<Phase>, isOld: boolean): Finding | null {
  const [first] = phases;
  const carrier = first.carriers.find(({ share }) => share === null) ?? first.carriers[0];
  if (!carrier) return null;
  const last = phases.at(-1) ?? first;
  const next = nextDelivery(course, last);
  const extent: Extent = {
    ms: totalMs(phases),
    planted: !isOld && first.carriers.every(({ by }) => by === 'scenario' || by === 'instructor'),
    open: course.inForceAtEnd && last === course.phases.at(-1),
    correctedAtMs:
      next && isPutRight(next) && first.carriers.length === 1 ? next.fromMs : undefined,
  };
  const isBrief = isOld && extent.ms <= TIME_TO_FOLLOW_MS;
  if (isBrief && !extent.open) return null;
  const severity: Severity = isBrief && run.ending !== 'completed' ? 'note' : 'error';
  const place = { severity, atMs: first.fromMs, slots: first.carriers.map(({ slot }) => slot) };

  if (first.standing === 'wrongDrug') {
    const { prescription } = course;
    const given = { label: flowingLabel(carrier.reading), delivered: trueDose(run, carrier) };
    return { ...place, detail: { code: 'wrongDrug', prescription, isOld, ...given, ...extent } };
  }
  const detail = { ...doseDetail(course, first, carrier), ...extent };
  return { ...place, detail: isOld ? { ...detail, reason: 'oldRate' } : detail };
}

/** A changeover needs an overlap, and the scenario's Excess check says how long it may be. */
function isAllowedOverlap({ detail, slots }: Finding, checks: readonly CheckResult[]): boolean {
  if (detail.code !== 'dose' || detail.reason !== 'overlap') return false;
  return checks.some(
    ({ check, verdict }) =>
      check.kind === 'excess' &&
      verdict === 'met' &&
      slots.every((slot) => check.slots.includes(slot)),
  );
}

/** Each wrong dose or drug that ran against an order, once, with all the time that it ran. */
export function doseFindings(run: Run, course: Course, checks: readonly CheckResult[]): Finding[] {
  const old = new Set(phasesAtOldRate(course));
  const astray = course.phases.filter(
    ({ standing }) => standing !== 'right' && standing !== 'none',
  );
  const alike = groupBy(astray, (phase) => [
    old.has(phase),
    phase.carriers.map(({ slot, share, reading }) => [slot, share, reading.flowMlH]),
  ]);
  return alike
    .filter(([first]) => !(old.has(first) && isDeclined(run, course)))
    .filter((phases) => !isSlowRemnant(course, phases))
    .flatMap((phases) => deviation(run, course, phases, old.has(phases[0])) ?? [])
    .map((found) => (isAllowedOverlap(found, checks) ? { ...found, severity: 'note' } : found));
}
