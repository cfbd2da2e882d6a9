import { SLOTS, type Slot } from '@/services/pump/slots';
import type { Volume } from '@/services/pump/volume';
import type { Scenario } from '@/services/scenario/scenarioShape';
import type { SessionEvent } from '@/services/session/eventLog';
import { sumOf } from '@/utils/sumOf';

import type { AlarmResponse } from './alarmResponses';
import { markedMoments, marksOn, type Mark } from './chart/marks';
import { pacesOf, type Pace } from './chart/timeAxis';
import { timelineOf, type Timeline } from './chart/timeline';
import { tally } from './checks/actionChecks';
import type { CheckResult } from './checks/checkResult';
import { judgeChecks, ratingsOf } from './checks/checks';
import { volumeDelivered } from './checks/deliveryChecks';
import { channelFindings } from './findings/channelFindings';
import { conductFindings } from './findings/conductFindings';
import { worstFirst, type Finding, type FindingDetail } from './findings/finding';
import { allGaps, gapFindings } from './findings/gapFindings';
import { orderFindings } from './findings/orderFindings';
import type { Gap } from './gaps';
import { readRun, type Ending, type Run } from './run';
import { hasCode } from './standingEvents';
import { lengthMs } from './stretches';
import { truthsOf, type Truths } from './truths';

export interface ChannelDebrief extends Timeline {
  slot: Slot;
  /** All that really reached the patient. */
  delivered: Volume;
  truths: Truths[];
  marks: Mark[];
}

export interface KeyFigures {
  /** The longest that any order was met with the wrong dose or drug. Null with no orders. */
  wrongDoseMs: number | null;
  longestGapMs: number;
  overrides: number;
  hardLimitBlocks: number;
}

export interface Debrief {
  scenario: Scenario | null;
  ending: Ending;
  pumpMs: number;
  realMs: number;
  /** How often Previous was used. What it undid is left out of everything here. */
  rewinds: number;
  /** Worst first. */
  findings: Finding[];
  figures: KeyFigures;
  /** Those that ran or had an order. */
  channels: ChannelDebrief[];
  paces: Pace[];
  alarms: AlarmResponse[];
  checks: CheckResult[];
  moments: SessionEvent[];
}

function findingsOf(run: Run, checks: readonly CheckResult[], gaps: readonly Gap[]): Finding[] {
  const aboutOrders = orderFindings(run, checks);
  return [
    ...aboutOrders,
    ...channelFindings(run, aboutOrders),
    ...gapFindings(run, gaps),
    ...conductFindings(run, checks),
  ].sort(worstFirst);
}

/** An overdose that came of the wrong bag is the same time told twice. */
function wrongMs(detail: FindingDetail): number {
  if (detail.code === 'dose') return detail.reason === 'wrongBag' ? 0 : detail.ms;
  return detail.code === 'wrongDrug' || detail.code === 'wrongBag' ? detail.ms : 0;
}

function wrongDoseMsOn(slot: Slot, findings: readonly Finding[]): number {
  return sumOf(
    findings.filter(({ severity, slots }) => severity === 'error' && slots.includes(slot)),
    ({ detail }) => wrongMs(detail),
  );
}

function figuresOf(run: Run, findings: readonly Finding[], gaps: readonly Gap[]): KeyFigures {
  const wrongDoseMs = Math.max(...SLOTS.map((slot) => wrongDoseMsOn(slot, findings)));
  return {
    wrongDoseMs: run.courses.length > 0 ? wrongDoseMs : null,
    longestGapMs: gaps.reduce((longest, gap) => Math.max(longest, lengthMs(gap)), 0),
    overrides: tally(run, 'override').times,
    hardLimitBlocks: tally(run, 'hardLimitBlock').times,
  };
}

function wasUsed({ stretches }: Run, slot: Slot): boolean {
  return stretches.some(
    ({ channels }) => channels[slot].reading.run !== null || channels[slot].orders.primary,
  );
}

/** What the patient really got, and how the learner did, from a session's events alone. */
export function debriefOf(log: readonly SessionEvent[]): Debrief {
  const run = readRun(log);
  const checks = judgeChecks(run, ratingsOf(log));
  const gaps = allGaps(run);
  const findings = findingsOf(run, checks, gaps);
  const moments = markedMoments(log, run.endMs);
  return {
    scenario: run.scenario,
    ending: run.ending,
    pumpMs: run.endMs,
    realMs: run.events.at(-1)?.realMs ?? 0,
    rewinds: log.filter(hasCode('rewound')).length,
    findings,
    figures: figuresOf(run, findings, gaps),
    channels: SLOTS.filter((slot) => wasUsed(run, slot)).map((slot) => ({
      slot,
      delivered: volumeDelivered(run, slot),
      truths: truthsOf(run, slot),
      marks: marksOn(slot, run.events, moments),
      ...timelineOf(run, slot, gaps),
    })),
    paces: pacesOf(run.events, run.endMs),
    alarms: run.alarms,
    checks,
    moments,
  };
}
