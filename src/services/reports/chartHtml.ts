import type { Drawing, Ink, Pin } from '@/services/debrief/chart/chart';
import type { Locale } from '@/services/i18n/locale';

import type { ChannelPage } from './channelPage';
import { eventLine } from './debriefPage';
import { wordingIn } from './debriefWording';
import { html, type Markup } from './html';

const SIZE = { width: 760, plotHeight: 110 };
const EVENTS_PER_PIN = 10;

/** Far enough apart in lightness to be told apart in grey. */
const INKS: Record<Ink | 'none', string> = {
  ink: '#14232b',
  quiet: '#40545e',
  grid: '#c9d3d8',
  band: '#edf0f2',
  delivered: '#2b97a6',
  alarm: '#a11c19',
  astray: '#f3d0ce',
  none: 'none',
};

function svgOf({ width, height, shapes, captions }: Drawing, pins: readonly Pin[] = []): Markup {
  const paths = shapes.map(
    ({ d, fill, stroke, strokeWidth = 1, dash = 'none' }) =>
      html`<path
        d="${d}"
        fill="${INKS[fill ?? 'none']}"
        stroke="${INKS[stroke ?? 'none']}"
        stroke-width="${strokeWidth}"
        stroke-dasharray="${dash}"
      />`,
  );
  const texts = captions.map(
    ({ text, x, y, anchor, ink }) =>
      html`<text x="${x}" y="${y}" text-anchor="${anchor}" fill="${INKS[ink]}">${text}</text>`,
  );
  const numbers = pins.map(
    ({ number, x, y }) =>
      html`<circle cx="${x}" cy="${y + 4}" r="9" fill="none" stroke="${INKS.ink}" />
        <text x="${x}" y="${y + 8}" text-anchor="middle" font-weight="bold">${number}</text>`,
  );
  return html`<svg viewBox="0 0 ${width} ${height}" width="${width}" font-size="12">
    ${paths}${texts}${numbers}
  </svg>`;
}

function pinItem({ marks }: Pin, locale: Locale): Markup {
  const lines = marks.slice(0, EVENTS_PER_PIN).map(({ event }) => eventLine(event, locale));
  const count = marks.length - lines.length;
  const events = lines.map(
    ({ at, text }, index) =>
      html`${index > 0 && ' | '}${at !== lines[index - 1]?.at && html`<b>${at}</b> `}${text}`,
  );
  return html`<li>${events} ${count > 0 && wordingIn(locale).pageText('andMore', { count })}</li>`;
}

/** A channel's timeline, its legend and, since paper cannot be tapped, the events of each number. */
export function chartHtml({ timeline }: ChannelPage, locale: Locale): Markup | null {
  if (!timeline) return null;
  const chart = timeline.draw(SIZE);
  return html`<div class="whole">
      <h3>${timeline.title}</h3>
      <div class="chart" role="img" aria-label="${timeline.summary}">
        ${svgOf(chart, chart.pins)}
      </div>
      <div class="legend">
        ${chart.legend.map(({ label, sample }) => html`<span>${svgOf(sample)} ${label}</span>`)}
      </div>
    </div>
    <ol class="pins">
      ${chart.pins.map((pin) => pinItem(pin, locale))}
    </ol>`;
}
