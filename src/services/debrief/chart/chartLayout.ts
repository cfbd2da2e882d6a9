import type { ChannelDebrief } from '../debrief';
import {
  box,
  captionWidth,
  type Caption,
  type Chart,
  type ChartWords,
  type Frame,
  type Shape,
} from './chart';
import { axesOf, valueTicks } from './chartAxes';
import { kindsAmong, PIN_SPACING, pinShapes, pinsOf, signOf } from './chartPins';
import { positionOf, type Pace } from './timeAxis';
import type { Band, Level } from './timeline';

const PLOT_TOP = 62;
/** Kept free above the highest value, for the bands' captions. */
const HEADROOM = 20;
const LEAST_BAND_WIDTH = 3;
const HATCH_SPACING = 6;

const ORDERED = { stroke: 'ink', strokeWidth: 1.5, dash: '6 4' } as const;
const DELIVERED = { stroke: 'delivered', strokeWidth: 3 } as const;
const HATCH = { stroke: 'alarm', strokeWidth: 0.6 } as const;

function tenths(value: number): number {
  return Math.round(value * 10) / 10;
}

function stepLine(levels: readonly Level[], series: 'ordered' | 'delivered', frame: Frame): string {
  const steps = levels.map((level, index) => {
    const value = level[series];
    if (value === null) return '';
    const isJoined = typeof levels[index - 1]?.[series] === 'number';
    const start = isJoined ? 'V' : `M${frame.x(level.fromMs)} `;
    return `${start}${frame.y(value)}H${frame.x(level.toMs)}`;
  });
  return steps.join('');
}

function astrayArea(levels: readonly Level[], { x, y }: Frame): string {
  return levels
    .filter(({ isAstray, delivered }) => isAstray && delivered)
    .map((each) => box(x(each.fromMs), y(each.ordered ?? 0), x(each.toMs), y(each.delivered ?? 0)))
    .join('');
}

function edgesOf({ fromMs, toMs }: Band, { x }: Frame): [left: number, right: number] {
  return [x(fromMs), Math.max(x(toMs), x(fromMs) + LEAST_BAND_WIDTH)];
}

/** Diagonal lines, cut to a box. */
function hatch(left: number, top: number, right: number, bottom: number): string {
  let d = '';
  for (let start = left - (bottom - top); start < right; start += HATCH_SPACING) {
    const from = Math.max(start, left);
    const length = tenths(Math.min(start + bottom - top, right) - from);
    d += `M${tenths(from)} ${tenths(bottom - (from - start))}l${length} ${-length}`;
  }
  return d;
}

function bandShapes(bands: readonly Band[], frame: Frame): Shape[] {
  const drawn = (draw: typeof box, ...kinds: Band['kind'][]): string =>
    bands
      .filter(({ kind }) => kinds.includes(kind))
      .map((band) => edgesOf(band, frame))
      .map(([left, right]) => draw(left, frame.top, right, frame.bottom))
      .join('');
  return [
    { d: drawn(box, 'hold', 'bolus', 'secondary', 'overlap'), fill: 'band' },
    { d: drawn(box, 'wrongBag', 'wrongDrug'), fill: 'astray' },
    { d: drawn((left, top, ...rest) => hatch(left, top + HEADROOM, ...rest), 'gap'), ...HATCH },
  ];
}

/** A caption may run on past a narrow band, but never into the next caption. */
function bandCaptions(bands: readonly Band[], frame: Frame, words: ChartWords): Caption[] {
  let freeFrom = 0;
  return bands
    .filter(({ kind }) => kind !== 'gap')
    .flatMap((band) => {
      const text = words.band(band.kind);
      const x = Math.min(frame.x(band.fromMs) + 4, frame.right - captionWidth(text));
      if (x < freeFrom) return [];
      freeFrom = x + captionWidth(text);
      return { text, x, y: frame.top + 14, anchor: 'start', ink: 'ink' } as const;
    });
}

function legendOf({ levels, bands, marks }: ChannelDebrief, words: ChartWords): Chart['legend'] {
  const entry = (label: string, width: number, shape: Shape): Chart['legend'] => [
    { label, sample: { width, height: 14, shapes: [shape], captions: [] } },
  ];
  const hasOrder = levels.some(({ ordered }) => ordered !== null);
  const hasGap = bands.some(({ kind }) => kind === 'gap');
  return [
    ...entry(words.delivered, 22, { d: 'M0 7H22', ...DELIVERED }),
    ...(hasOrder ? entry(words.ordered, 26, { d: 'M0 7H26', ...ORDERED }) : []),
    ...(hasGap ? entry(words.band('gap'), 22, { d: hatch(0, 0, 22, 14), ...HATCH }) : []),
    ...kindsAmong(marks).flatMap((kind) => entry(words.mark(kind), 12, signOf(kind, 6, 7))),
  ];
}

/** A channel's timeline as paths and captions, which the screen and the printed page both draw. */
export function chartOf(
  channel: ChannelDebrief,
  paces: readonly Pace[],
  { width, plotHeight }: { width: number; plotHeight: number },
  words: ChartWords,
): Chart {
  const { levels, bands, marks } = channel;
  const highest = levels.reduce(
    (most, each) => Math.max(most, each.ordered ?? 0, each.delivered ?? 0),
    0,
  );
  const values = valueTicks(highest);
  const left = 12 + Math.max(12, ...values.map((value) => captionWidth(words.number(value))));
  const right = width - PIN_SPACING / 2;
  const bottom = PLOT_TOP + plotHeight;
  const frame: Frame = {
    left,
    right,
    top: PLOT_TOP,
    bottom,
    x: (pumpMs) => tenths(left + positionOf(paces, pumpMs) * (right - left)),
    y: (value) => tenths(bottom - (value / (highest || 1)) * (plotHeight - HEADROOM)),
  };

  const axes = axesOf(frame, values, paces, words);
  const pins = pinsOf(marks, frame);
  const shapes: Shape[] = [
    ...bandShapes(bands, frame),
    { d: astrayArea(levels, frame), fill: 'astray' },
    ...axes.shapes,
    ...pins.flatMap((pin) => pinShapes(pin, frame)),
    { d: stepLine(levels, 'delivered', frame), ...DELIVERED },
    { d: stepLine(levels, 'ordered', frame), ...ORDERED },
  ];
  return {
    width,
    height: bottom + (paces.some(({ speed }) => speed > 1) ? 46 : 24),
    shapes: shapes.filter(({ d }) => d !== ''),
    captions: [...axes.captions, ...bandCaptions(bands, frame, words)],
    pins,
    legend: legendOf(channel, words),
  };
}
