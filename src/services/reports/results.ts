import type { CheckResult } from '@/services/debrief/checks/checkResult';
import type { Locale } from '@/services/i18n/locale';
import { historyMessages } from '@/services/i18n/messages/history';
import { translator } from '@/services/i18n/translator';
import type { Scenario } from '@/services/scenario/scenarioShape';

import { describeCheck } from './checkWords';
import { csvFile, csvRows, type CsvRow } from './csv';
import { checkLine } from './debriefPage';
import { wordingIn } from './debriefWording';

/** One run of a scenario, judged. */
export interface SessionResult {
  id: string;
  startedAt: number;
  label: string;
  scenario: Scenario;
  checks: CheckResult[];
}

type Results = AsyncIterable<SessionResult> | Iterable<SessionResult>;

const COLUMNS = [
  'started',
  'label',
  'scenario',
  'number',
  'kind',
  'check',
  'result',
  'score',
  'evidence',
  'session',
] as const;
const SCORE = { met: 1, notMet: 0, notReached: null, notRated: null };

function rowsOf(
  { id, startedAt, label, scenario, checks }: SessionResult,
  locale: Locale,
): CsvRow[] {
  const { checkText, format } = wordingIn(locale);
  return checks.map((result, index) => {
    const line = checkLine(result, scenario, locale);
    return [
      format.isoDateTime(startedAt),
      label,
      format.text(scenario.name),
      index + 1,
      checkText(`kind.${result.check.kind}`),
      line.text,
      line.verdictText,
      SCORE[result.verdict],
      line.evidence,
      id,
    ];
  });
}

/** A row for each session and check, a session at a time. */
export async function* resultsCsv(results: Results, locale: Locale): AsyncGenerator<string> {
  const t = translator(historyMessages, locale);
  yield csvFile([COLUMNS.map((column) => t(`column.${column}`))], locale.decimalMark);
  for await (const result of results) yield csvRows(rowsOf(result, locale), locale.decimalMark);
}

export interface MissedCheck {
  text: string;
  missed: number;
  /** The runs in which it was Met or Not met. */
  judged: number;
}

/** The checks that were ever missed, most often first. A check that was edited counts as another. */
export async function mostMissed(results: Results, locale: Locale): Promise<MissedCheck[]> {
  const tallies = new Map<string, MissedCheck>();
  for await (const { scenario, checks } of results) {
    for (const { check, verdict } of checks) {
      if (verdict !== 'met' && verdict !== 'notMet') continue;
      const text = describeCheck(check, scenario, locale);
      const tally = tallies.get(text) ?? { text, missed: 0, judged: 0 };
      tallies.set(text, tally);
      tally.judged += 1;
      if (verdict === 'notMet') tally.missed += 1;
    }
  }
  return [...tallies.values()]
    .filter(({ missed }) => missed > 0)
    .sort((a, b) => b.missed - a.missed || a.judged - b.judged);
}
