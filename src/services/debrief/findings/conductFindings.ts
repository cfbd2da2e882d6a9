import { groupBy } from '@/utils/groupBy';

import type { CheckResult } from '../checks/checkResult';
import { flowingLabel } from '../flow';
import type { Run } from '../run';
import type { Slip } from '../slips';
import { hasCode, type EventOf } from '../standingEvents';
import type { Finding, Severity } from './finding';

type Place = Pick<Finding, 'atMs' | 'slots'>;

function placeOf({ pumpMs, moduleSlot }: Run['events'][number]): Place {
  return { atMs: pumpMs, slots: moduleSlot ? [moduleSlot] : [] };
}

/** An override is right when the dose that it lets through is the ordered one. */
function wasOrdered(run: Run, { moduleSlot, pumpMs, detail }: EventOf<'override'>): boolean {
  const courses = run.courses.filter(
    ({ prescription: { segment, slots }, atMs }) =>
      segment === detail.segment && slots.some((slot) => slot === moduleSlot) && atMs <= pumpMs,
  );
  const prescription = courses.at(-1)?.prescription;
  if (!prescription) return false;
  const { value, unit } = detail.breach;
  if (unit === 'minutes') return prescription.kind === 'timed' && prescription.minutes === value;
  return prescription.unit === unit && prescription.dose === value;
}

function slipFinding(run: Run, { event, reachedPatient }: Slip): Finding | null {
  const { detail } = event;
  const place = placeOf(event);
  if (detail.code === 'labelMismatch') {
    // One that was delivered is told with what the patient got.
    if (reachedPatient) return null;
    return { severity: 'caught', ...place, detail: { ...detail, code: 'mismatchCaught' } };
  }
  if (!reachedPatient) {
    return { severity: 'caught', ...place, detail: { ...detail, code: 'overrideCaught' } };
  }
  return wasOrdered(run, { ...event, detail })
    ? { severity: 'note', ...place, detail: { ...detail, code: 'overrideAsOrdered' } }
    : { severity: 'risk', ...place, detail };
}

function hardLimitFindings({ events }: Run): Finding[] {
  return events.filter(hasCode('hardLimitBlock')).map((event) => ({
    severity: 'risk',
    ...placeOf(event),
    detail: { ...event.detail, code: 'hardLimit' },
  }));
}

function restartFindings({ events }: Run): Finding[] {
  const refused = events.filter(hasCode('restartRefused'));
  return groupBy(refused, ({ moduleSlot, detail }) => [moduleSlot, detail.cause]).map((alike) => ({
    severity: 'risk',
    ...placeOf(alike[0]),
    detail: { ...alike[0].detail, times: alike.length },
  }));
}

/** A warning that delivery will stop. An alarm that did stop it is told as a gap. */
function unheededAlarmFindings(run: Run): Finding[] {
  const left = run.alarms.filter(({ kind, fixedAfterMs, silencedAfterMs, ended }) => {
    const hadTheChance = ended !== null || run.ending === 'completed';
    const wasOnlySilenced = silencedAfterMs !== null && ended === null && kind !== 'nearEnd';
    return fixedAfterMs === null && ((kind === 'lowBattery' && hadTheChance) || wasOnlySilenced);
  });
  return left.map(({ raised, kind, silencedAfterMs }) => ({
    severity: 'risk',
    ...placeOf(raised),
    detail: { code: 'alarmLeft', kind, silenced: silencedAfterMs !== null },
  }));
}

/** A check is a finding only where no finding about delivery tells the same. */
function severityOf({ check, verdict, evidence }: CheckResult): Severity | null {
  const isAboutActions = check.kind === 'action' || check.kind === 'sequence';
  // A hold is praised with its order, once it has also been ended well.
  const isHold = check.kind === 'action' && check.action === 'holdStarted';
  if (verdict === 'met') return isAboutActions && !isHold ? 'good' : null;
  if (verdict !== 'notMet') return null;
  if (evidence.code === 'early' || (check.kind === 'volume' && check.maxMl === 0)) return 'error';
  const isOnlyVtbi =
    evidence.code === 'differs' && evidence.wrong.every(({ field }) => field === 'vtbi');
  return isAboutActions || isOnlyVtbi || evidence.code === 'late' ? 'risk' : null;
}

function checkFinding(run: Run, result: CheckResult): Finding | null {
  const severity = severityOf(result);
  if (!severity) return null;
  const atMs = 'atMs' in result.evidence ? result.evidence.atMs : run.endMs;
  const slot = 'slot' in result.check ? result.check.slot : null;
  const stretch = run.stretches.find(({ toMs }) => toMs > atMs) ?? run.stretches.at(-1);
  const label = slot && stretch ? flowingLabel(stretch.channels[slot].reading) : null;
  return { severity, atMs, slots: slot ? [slot] : [], detail: { code: 'check', result, label } };
}

/** How the learner went about it, whatever reached the patient. */
export function conductFindings(run: Run, checks: readonly CheckResult[]): Finding[] {
  const findings = [
    ...run.slips.flatMap((slip) => slipFinding(run, slip) ?? []),
    ...hardLimitFindings(run),
    ...restartFindings(run),
    ...unheededAlarmFindings(run),
    ...checks.flatMap((result) => checkFinding(run, result) ?? []),
  ];
  return groupBy(findings, ({ slots, detail }) => [slots, detail]).map(([first]) => first);
}
