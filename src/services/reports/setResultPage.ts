import { formatter } from '@/services/i18n/format';
import type { Locale } from '@/services/i18n/locale';
import { practiceMessages } from '@/services/i18n/messages/practice';
import { practiceFeedbackMessages } from '@/services/i18n/messages/practiceFeedback';
import { setWorkMessages } from '@/services/i18n/messages/setWork';
import { translator } from '@/services/i18n/translator';
import type { Feedback } from '@/services/practice/feedbackSchema';
import { countRight, type SetRecord } from '@/services/practice/progress';
import { spacedCode } from '@/services/practice/setWork';
import { joinFacts } from '@/utils/joinFacts';

import { html, type Markup } from './html';
import { fieldsInWords, missedInWords } from './practiceFeedbackWords';
import { answerInWords, briefInWords, givensInWords } from './practiceOrderWords';
import { printedPage } from './printedPage';

const COLUMNS = ['order', 'answer', 'given', 'result'] as const;

const STYLE = `
  h2 { font-size: 15pt; }
  table { table-layout: fixed; font-size: 9pt; line-height: 1.25; }
  th, td { padding-block: 3pt; }
  th:nth-child(1) { width: 4%; } th:nth-child(2) { width: 35%; } th:nth-child(5) { width: 17%; }
  td small { display: block; font-size: 8pt; }
`;

/** `7 of 10 right` */
export function setScoreInWords(set: SetRecord, locale: Locale): string {
  const score = { right: countRight(set), tried: set.answers.length };
  return translator(practiceMessages, locale)('score', score);
}

/** `Code 123 456 7890 · 7 Jan 2027, 10:20 · Attempt 1 on this device` */
export function setByline({ code, answeredAt, attempt }: SetRecord, locale: Locale): string {
  const t = translator(setWorkMessages, locale);
  const date = formatter(locale).dateTime(answeredAt);
  return [t('code', { code: spacedCode(code) }), date, t('attempt', { attempt })].join(' · ');
}

/** The wrong fields where there are any, and else the dose and the rate. */
function givenAnswer(feedback: Feedback, locale: Locale): string {
  const { questioned, programmed, verdict } = feedback;
  if (questioned) return translator(setWorkMessages, locale)('answerQuestion');
  const missed = verdict !== 'skipped' && missedInWords(feedback, locale);
  if (missed) return missed;
  if (!programmed || verdict === 'skipped') return '–';
  const wrong = fieldsInWords(feedback, locale).filter(({ correction }) => correction);
  if (wrong.length > 0) return wrong.map(({ label, typed }) => `${label} ${typed}`).join(' · ');
  if (feedback.brief.skill === 'alarms') return translator(setWorkMessages, locale)('stepsDone');
  const { quantity } = formatter(locale);
  const { doseValue, doseUnit, rateMlH } = programmed;
  const figures = [doseValue && quantity(doseValue, doseUnit), quantity(rateMlH, 'mL/h')];
  return joinFacts(figures);
}

function rowOf(feedback: Feedback, index: number, locale: Locale): Markup {
  const t = translator(practiceFeedbackMessages, locale);
  const { brief, verdict, slips } = feedback;
  const skill = translator(practiceMessages, locale)(`skill.${brief.skill}`);
  return html`<tr>
    <td>${index + 1}</td>
    <td>
      <b>${briefInWords(brief, locale)}</b>
      <small>${skill} · ${givensInWords(brief, locale)}</small>
    </td>
    <td>${answerInWords(brief, locale)}</td>
    <td>${givenAnswer(feedback, locale)}</td>
    <td class="${verdict !== 'right' && 'wrong'}">
      ${t(`verdict.${verdict}`)}
      <small>${slips.map((slip) => t(`slip.${slip}`)).join('; ')}</small>
    </td>
  </tr>`;
}

/** A finished set on one page, to hand in. */
export function setResultHtml(set: SetRecord, name: string, locale: Locale): string {
  const t = translator(setWorkMessages, locale);
  const heading = [name.trim(), setScoreInWords(set, locale)].filter(Boolean).join(': ');
  const body = html`<h2>${heading}</h2>
    <table>
      <thead>
        <tr>
          <th>#</th>
          ${COLUMNS.map((column) => html`<th>${t(`column.${column}`)}</th>`)}
        </tr>
      </thead>
      <tbody>
        ${set.answers.map((answer, index) => rowOf(answer, index, locale))}
      </tbody>
    </table>`;
  const page = { title: t('result'), byline: setByline(set, locale), body, style: STYLE };
  return printedPage(page, locale);
}
