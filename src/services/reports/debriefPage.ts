import type { CheckResult, Verdict } from '@/services/debrief/checks/checkResult';
import type { Debrief } from '@/services/debrief/debrief';
import type { Severity } from '@/services/debrief/findings/finding';
import { describeEvent } from '@/services/i18n/describeEvent';
import type { Locale } from '@/services/i18n/locale';
import type { Check } from '@/services/scenario/checkSchema';
import type { Scenario } from '@/services/scenario/scenarioShape';
import type { SessionEvent } from '@/services/session/eventLog';
import { joinFacts } from '@/utils/joinFacts';

import { channelPage, type ChannelPage } from './channelPage';
import { describeCheck } from './checkWords';
import { alarmsTable, type Table } from './debriefTables';
import { capitalised, wordingIn } from './debriefWording';
import { describeEvidence } from './evidenceWords';
import { describeFinding } from './findingWords';

/** What the events themselves cannot say of a session. */
interface SessionFacts {
  label: string;
  startedAt: number;
  isLive: boolean;
  unreadableEvents: number;
}

export interface FindingLine {
  severity: Severity;
  /** `Affected the patient · Channel A · 2:20` */
  tag: string;
  sentence: string;
  more: string;
}

export interface CheckLine {
  check: Check;
  verdict: Verdict;
  verdictText: string;
  text: string;
  evidence: string;
}

/** A debrief in words. The screen and the printed page both show this. */
export interface DebriefPage {
  title: string;
  byline: string;
  notices: string[];
  isEmpty: boolean;
  findings: FindingLine[];
  figures: { value: string; label: string }[];
  channels: ChannelPage[];
  alarms: Table;
  checks: CheckLine[];
  score: string;
  observed: CheckLine[];
  moments: EventLine[];
  objective: string;
  questions: string[];
  keyPoint: string;
}

export interface EventLine {
  seq: number;
  at: string;
  text: string;
}

export function eventLine(event: SessionEvent, locale: Locale): EventLine {
  const at = wordingIn(locale).clock(event.pumpMs);
  return { seq: event.seq, at, text: describeEvent(event, locale) };
}

export function checkLine(result: CheckResult, scenario: Scenario, locale: Locale): CheckLine {
  const { check, verdict } = result;
  return {
    check,
    verdict,
    verdictText: wordingIn(locale).checkText(`verdict.${verdict}`),
    text: describeCheck(check, scenario, locale),
    evidence: capitalised(describeEvidence(result, scenario, locale)),
  };
}

function bylineOf(
  { scenario, pumpMs, realMs }: Debrief,
  facts: SessionFacts,
  locale: Locale,
): string {
  const { pageText: t, format, duration } = wordingIn(locale);
  const patient = scenario?.initialState.patient;
  const [real, pump] = [duration(realMs), duration(pumpMs)];
  return joinFacts([
    facts.label,
    format.dateTime(facts.startedAt),
    real === pump ? real : t('pumpTime', { real, pump }),
    patient && `${format.text(patient.name)}, ${format.quantity(patient.weightKg, 'kg')}`,
  ]);
}

function noticesOf(
  { ending, pumpMs, rewinds }: Debrief,
  facts: SessionFacts,
  locale: Locale,
): string[] {
  const { pageText: t, clock } = wordingIn(locale);
  const at = clock(pumpMs);
  return [
    facts.unreadableEvents > 0 && t('notice.unreadable', { count: facts.unreadableEvents }),
    ending === 'open' && t(facts.isLive ? 'notice.live' : 'notice.cutShort', { at }),
    ending === 'stopped' && t('notice.stopped', { at }),
    rewinds > 0 && t('notice.rewound', { count: rewinds }),
  ].filter((notice) => notice !== false);
}

function findingLines({ findings, scenario, checks }: Debrief, locale: Locale): FindingLine[] {
  const { findingText: t, pageText, term, clock } = wordingIn(locale);
  const lines = findings.map((finding) => {
    const { severity, slots, atMs } = finding;
    const channel = slots.length > 0 && term('channel', { slot: slots.join(' + ') });
    const isTimed = severity !== 'good' && finding.detail.code !== 'check';
    const tag = [t(`severity.${severity}`), channel, isTimed && clock(atMs)];
    const words = describeFinding(finding, scenario, locale);
    return { severity, tag: joinFacts(tag), ...words };
  });
  const isFaultless =
    !findings.some(({ severity }) => severity === 'error' || severity === 'risk') &&
    !findings.some(
      ({ detail }) => detail.code === 'notStarted' || ('open' in detail && detail.open),
    ) &&
    !checks.some(({ check, verdict }) => check.kind !== 'observed' && verdict === 'notMet');
  if (!isFaultless) return lines;
  return [{ severity: 'good', tag: '', sentence: pageText('noFindings'), more: '' }, ...lines];
}

function figuresOf({ figures }: Debrief, locale: Locale): DebriefPage['figures'] {
  const { pageText: t, format, duration } = wordingIn(locale);
  const { wrongDoseMs, longestGapMs, overrides, hardLimitBlocks } = figures;
  return [
    ...(wrongDoseMs === null
      ? []
      : [{ value: duration(wrongDoseMs), label: t('figure.wrongDose') }]),
    { value: duration(longestGapMs), label: t('figure.gap') },
    { value: format.number(overrides), label: t('figure.overrides', { count: overrides }) },
    {
      value: format.number(hardLimitBlocks),
      label: t('figure.hardLimits', { count: hardLimitBlocks }),
    },
  ];
}

export function debriefPage(debrief: Debrief, facts: SessionFacts, locale: Locale): DebriefPage {
  const { pageText: t, format } = wordingIn(locale);
  const { scenario, channels, alarms, findings, moments } = debrief;
  const lines = scenario ? debrief.checks.map((result) => checkLine(result, scenario, locale)) : [];
  const checks = lines.filter(({ check }) => check.kind !== 'observed');
  const tally = (verdict: Verdict): number =>
    checks.filter((line) => line.verdict === verdict).length;
  return {
    title: scenario ? format.text(scenario.name) : t('noScenario'),
    byline: bylineOf(debrief, facts, locale),
    notices: noticesOf(debrief, facts, locale),
    isEmpty: !scenario && [channels, alarms, findings, moments].every(({ length }) => length === 0),
    findings: findingLines(debrief, locale),
    figures: figuresOf(debrief, locale),
    channels: channels.map((channel) => channelPage(channel, debrief, locale)),
    alarms: alarmsTable(alarms, locale),
    checks,
    score: t('score', { met: tally('met'), judged: tally('met') + tally('notMet') }),
    observed: lines.filter(({ check }) => check.kind === 'observed'),
    moments: moments.map((event) => eventLine(event, locale)),
    objective: scenario ? format.text(scenario.objective) : '',
    questions: scenario?.questions.map(format.text) ?? [],
    keyPoint: scenario ? format.text(scenario.keyPoint) : '',
  };
}
