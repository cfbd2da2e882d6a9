import type { Locale } from '@/services/i18n/locale';
import { commonMessages } from '@/services/i18n/messages/common';
import { translator } from '@/services/i18n/translator';

import { html, type Content } from './html';

// No paper size is set, so that A4 and Letter both work. Nothing relies on colour or on a
// background, which printers leave out.
const STYLE = `
  @page { margin: 12mm; }
  * { box-sizing: border-box; }
  body { margin: 0; color: #14232b; overflow-wrap: anywhere; font-variant-numeric: tabular-nums;
    font: 9.5pt/1.35 'IBM Plex Sans', -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif; }
  header { display: flex; justify-content: space-between; gap: 12pt; align-items: baseline; }
  h1 { font-size: 18pt; margin: 0; }
  h2 { font-size: 11.5pt; margin: 12pt 0 4pt; break-after: avoid; }
  h3 { font-size: 9.5pt; margin: 8pt 0 0; break-after: avoid; }
  h2 small { font-size: 9pt; font-weight: normal; margin-left: 6pt; }
  p { margin: 3pt 0; }
  ol, ul { margin: 3pt 0; padding-left: 16pt; }
  table { width: 100%; border-collapse: collapse; overflow-wrap: break-word; }
  th, td { padding: 2pt 6pt 2pt 0; text-align: left; vertical-align: top;
    border-bottom: 0.5pt solid #aebdc5; }
  thead th, small, .quiet { color: #40545e; }
  small { font-size: 8.5pt; font-weight: normal; }
  tr, li, footer, .whole { break-inside: avoid; }
  .brand { color: #0b6b78; font-size: 13pt; line-height: 0.9; text-align: right; flex: none; }
  .wrong { color: #a11c19; font-weight: bold; }
  footer { margin-top: 10pt; font-size: 8pt; color: #40545e; }
  footer b { text-transform: uppercase; letter-spacing: 0.04em; }
`;

interface PrintedPage {
  title: string;
  byline: string;
  body: Content;
  /** CSS for what is particular to the page. */
  style?: string;
}

/** A whole document to print, with the app's name and the training disclaimer. */
export function printedPage(
  { title, byline, body, style = '' }: PrintedPage,
  locale: Locale,
): string {
  const t = translator(commonMessages, locale);
  return html`<!doctype html>
    <html lang="${locale.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · InfuDojo</title>
        ${{ markup: `<style>${STYLE}${style}</style>` }}
      </head>
      <body>
        <header>
          <div>
            <h1>${title}</h1>
            <p class="quiet">${byline}</p>
          </div>
          <div class="brand"><b>InfuDojo</b><br /><small>${t('disclaimerTitle')}</small></div>
        </header>
        ${body}
        <footer><b>${t('trainingOnly')}</b><br />${t('disclaimer')}</footer>
      </body>
    </html>`.markup;
}
