import { MS_PER_MINUTE, MS_PER_SECOND } from '@/services/pump/clock';
import { SLOTS, type Slot } from '@/services/pump/slots';
import { groupBy } from '@/utils/groupBy';

import { flowingLabel } from '../flow';
import { gapsOf, type Gap } from '../gaps';
import type { Run } from '../run';
import { lengthMs, totalMs, type ChannelState } from '../stretches';
import type { Finding, Severity } from './finding';

/** Where no Gap check sets a limit, a stop that outlasts a SILENCE is worth talking about. */
const LONG_GAP_MS = 2 * MS_PER_MINUTE;

/** Channels that share an order stand in for each other. */
function sharingGroups({ courses }: Run): Slot[][] {
  const left = new Set<Slot>(SLOTS);
  const shared = courses.map(({ prescription }) => prescription.slots).filter((s) => s.length > 1);
  return [...shared, ...SLOTS.map((slot) => [slot])]
    .map((slots) => slots.filter((slot) => left.delete(slot)))
    .filter((slots) => slots.length > 0);
}

/** With no order to keep to, an infusion that is complete, held or switched off is simply over. */
function isOver({ orders, reading }: ChannelState): boolean {
  const hasEnded = reading.run === null || reading.run === 'held' || reading.segment === 'kvo';
  return !orders.primary && hasEnded;
}

/** Every time that the patient went without something that had been running. */
export function allGaps(run: Run): Gap[] {
  return sharingGroups(run).flatMap((slots) => gapsOf(run, slots, isOver));
}

function severityOf(run: Run, gaps: readonly Gap[], { before, byInstructor }: Gap): Severity {
  const check = run.scenario?.checks
    .filter((each) => each.kind === 'gap')
    .find(({ slots }) => slots.includes(before.slot));
  const outlasts = (limitMs: number): boolean => gaps.some((gap) => lengthMs(gap) > limitMs);
  if (check && !byInstructor) return outlasts(check.maxSec * MS_PER_SECOND) ? 'error' : 'note';
  return outlasts(LONG_GAP_MS) ? 'risk' : 'note';
}

export function gapFindings(run: Run, gaps: readonly Gap[]): Finding[] {
  const alike = groupBy(gaps, ({ before, cause, byInstructor }) => [
    before.slot,
    flowingLabel(before.reading)?.name,
    cause,
    byInstructor,
  ]);
  return alike.map((group) => {
    const [first] = group;
    return {
      severity: severityOf(run, group, first),
      atMs: first.fromMs,
      slots: [first.before.slot],
      detail: {
        code: 'gap',
        label: flowingLabel(first.before.reading),
        cause: first.cause,
        times: group.length,
        ms: totalMs(group),
        planted: false,
        open: group.some((gap) => gap.open),
      },
    };
  });
}
