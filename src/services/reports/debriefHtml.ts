import type { Locale } from '@/services/i18n/locale';

import { chartHtml } from './chartHtml';
import type { CheckLine, DebriefPage, FindingLine } from './debriefPage';
import type { Cell, Table } from './debriefTables';
import { wordingIn } from './debriefWording';
import { html, type Content, type Markup } from './html';
import { printedPage } from './printedPage';

const STYLE = `
  .notice { font-style: italic; }
  .finding { margin: 5pt 0; padding: 1pt 0 1pt 8pt; border-left: 1pt solid #788c96; }
  .finding.error { border-left: 5pt solid #a11c19; }
  .finding.risk { border-left: 4pt double #664a00; }
  .finding.first { margin-top: 9pt; }
  .finding.first b { font-size: 12pt; }
  .finding b { display: block; }
  .figures { display: flex; gap: 6pt; margin-top: 9pt; }
  .figures div { flex: 1; padding: 4pt 8pt; border: 0.5pt solid #aebdc5; border-radius: 6pt; }
  .figures b { display: block; font-size: 14pt; }
  .truths { table-layout: fixed; }
  small + .truths { margin-top: 6pt; }
  .truths th:first-child { width: 16%; }
  .chart svg { display: block; width: 100%; margin-top: -8pt; }
  .legend { display: flex; flex-wrap: wrap; gap: 2pt 10pt; font-size: 8pt; color: #40545e; }
  .legend svg { vertical-align: middle; }
  .pins { font-size: 8pt; }
  .checks { table-layout: fixed; }
  .checks th { width: 16%; }
  .checks td:nth-child(3) { width: 34%; }
  .checks .notRated, .checks .notReached { font-weight: normal; }
  .observed { columns: 2; }
  .observed table { border-collapse: separate; border-spacing: 0; }
  .observed .checks th { width: 34%; }
  .signatures { display: flex; gap: 24pt; margin-top: 24pt; }
  .signatures div { flex: 1; border-top: 0.75pt solid; }
`;

const VERDICT_SIGNS = { met: '✓', notMet: '✗', notReached: '–', notRated: '☐' };

function findingHtml({ severity, tag, sentence, more }: FindingLine, index: number): Markup {
  return html`<div class="whole finding ${severity} ${index === 0 && 'first'}">
    <b>${sentence}</b>${more} <small>${tag && `(${tag})`}</small>
  </div>`;
}

function cellHtml({ text, differs }: Cell): Markup {
  return differs ? html`<td class="wrong">≠ ${text}</td>` : html`<td>${text}</td>`;
}

function tableHtml({ caption, corner, columns, rows }: Table, className = ''): Markup {
  const body = rows.map(
    ({ head, note, cells }) =>
      html`<tr>
        <th scope="row">${head}${note && html`<br /><small>${note}</small>`}</th>
        ${cells.map(cellHtml)}
      </tr>`,
  );
  return html`<table class="${className}">
      <thead>
        <tr>
          ${[corner, ...columns].map((head) => html`<th scope="col">${head}</th>`)}
        </tr>
      </thead>
      <tbody>
        ${body}
      </tbody>
    </table>
    <small>${caption}</small>`;
}

function checksHtml(lines: readonly CheckLine[]): Markup {
  const rows = lines.map(
    ({ verdict, verdictText, text, evidence }) =>
      html`<tr>
        <th scope="row" class="${verdict === 'notMet' ? 'wrong' : verdict}">
          ${VERDICT_SIGNS[verdict]} ${verdictText}
        </th>
        <td>${text}</td>
        ${evidence && html`<td class="quiet">${evidence}</td>`}
      </tr>`,
  );
  return html`<table class="checks">
    ${rows}
  </table>`;
}

function section(title: string, aside: string, content: Content): Markup {
  return html`<h2>${title} <small>${aside}</small></h2>
    ${content}`;
}

function talkHtml({ objective, questions, keyPoint }: DebriefPage, locale: Locale): Content {
  const t = wordingIn(locale).pageText;
  if (!objective && !keyPoint && questions.length === 0) return null;
  const content = [
    objective && html`<p><b>${t('objective')}:</b> ${objective}</p>`,
    html`<ol>
      ${questions.map((question) => html`<li>${question}</li>`)}
    </ol>`,
    keyPoint && html`<p><b>${t('keyPoint')}:</b> ${keyPoint}</p>`,
  ];
  return html`<div class="whole">${section(t('talk'), '', content)}</div>`;
}

/** The debrief as a document to print. */
export function debriefHtml(page: DebriefPage, locale: Locale): string {
  const t = wordingIn(locale).pageText;
  const { title, byline, alarms, checks, observed, moments } = page;
  const figures = page.figures.map(({ value, label }) => html`<div><b>${value}</b>${label}</div>`);
  // Where there are several tables, those in which all agrees would only add pages.
  const hasOneTable = page.channels.flatMap(({ tables }) => tables).length === 1;
  const channels = page.channels.map((channel) => {
    const tables = channel.tables
      .filter(({ disagree }) => disagree || hasOneTable)
      .map((table) => tableHtml(table, 'truths'));
    const top = section(channel.title, channel.reached, tables);
    return html`<div class="whole">${top}</div>
      ${chartHtml(channel, locale)}`;
  });
  const notes = moments.map(({ at, text }) => html`<p><b>${at}</b> ${text}</p>`);
  const ticks = html`<div class="observed">${checksHtml(observed)}</div>`;
  const body = [
    page.notices.map((notice) => html`<p class="notice">${notice}</p>`),
    page.findings.map(findingHtml),
    html`<div class="whole figures">${figures}</div>`,
    channels,
    alarms.rows.length > 0 && section(t('alarms'), '', tableHtml(alarms)),
    checks.length > 0 && section(t('checks'), page.score, checksHtml(checks)),
    observed.length > 0 && html`<div class="whole">${section(t('observed'), '', ticks)}</div>`,
    moments.length > 0 && section(t('moments'), '', notes),
    talkHtml(page, locale),
    html`<div class="whole signatures quiet">
      <div>${t('instructor')}</div>
      <div>${t('learner')}</div>
    </div>`,
  ];
  return printedPage({ title, byline, body, style: STYLE }, locale);
}
