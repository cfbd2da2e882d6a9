import { MS_PER_MINUTE, MS_PER_SECOND } from '@/services/pump/clock';

import { lengthMs } from '../stretches';
import { captionWidth, type Caption, type ChartWords, type Frame, type Shape } from './chart';
import type { Pace } from './timeAxis';

const HOUR_MS = 60 * MS_PER_MINUTE;
const TIME_STEPS_MS = [
  ...[1, 5, 10, 30].map((seconds) => seconds * MS_PER_SECOND),
  ...[1, 2, 5, 10, 30].map((minutes) => minutes * MS_PER_MINUTE),
  ...[1, 2, 6, 12, 24, 168].map((hours) => hours * HOUR_MS),
];
const LEAST_TICK_SPACING = 64;

/** `highest`, and the round values below it that leave its caption room. */
export function valueTicks(highest: number): number[] {
  if (highest === 0) return [0, 1];
  const magnitude = 10 ** Math.floor(Math.log10(highest / 3));
  const step = magnitude * ([1, 2, 5].find((each) => each * magnitude * 4 >= highest) ?? 10);
  const round = Array.from({ length: Math.floor(highest / step) + 1 }, (_, index) =>
    Number((index * step).toPrecision(3)),
  );
  return [...round.filter((value) => value < highest * 0.84), highest];
}

function roundTimesIn(pace: Pace, frame: Frame): number[] {
  const msPerPoint = lengthMs(pace) / (frame.x(pace.toMs) - frame.x(pace.fromMs));
  // From an hour on, a time is written to the minute.
  const leastMs = Math.max(
    LEAST_TICK_SPACING * msPerPoint,
    pace.toMs > HOUR_MS ? MS_PER_MINUTE : 0,
  );
  const step = TIME_STEPS_MS.find((each) => each >= leastMs);
  const times: number[] = [];
  if (!step) return times;
  for (let ms = Math.ceil(pace.fromMs / step) * step; ms <= pace.toMs; ms += step) times.push(ms);
  return times;
}

function timeCaptions(paces: readonly Pace[], frame: Frame, words: ChartWords): Caption[] {
  // Where two would collide, the one in the slower stretch stays.
  const slowFirst = [...paces].sort((a, b) => a.speed - b.speed);
  const captions: Caption[] = [];
  const roundTimes = slowFirst.flatMap((pace) => roundTimesIn(pace, frame));
  for (const ms of [0, ...roundTimes, ...paces.map(({ fromMs }) => fromMs)]) {
    const text = ms === 0 ? '0' : words.time(ms);
    const x = frame.x(ms);
    const collides = captions.some(
      (other) => Math.abs(other.x - x) < (captionWidth(text) + captionWidth(other.text)) / 2 + 4,
    );
    const overhangs = x + captionWidth(text) / 2 > frame.right + 22;
    if (collides || overhangs) continue;
    captions.push({ text, x, y: frame.bottom + 19, anchor: 'middle', ink: 'quiet' });
  }
  return captions;
}

export function axesOf(
  frame: Frame,
  values: readonly number[],
  paces: readonly Pace[],
  words: ChartWords,
): { shapes: Shape[]; captions: Caption[] } {
  const { left, right, bottom, x, y } = frame;
  const times = timeCaptions(paces, frame, words);
  const fast = paces.filter(({ speed }) => speed > 1);
  const bracket = ({ fromMs, toMs }: Pace): string =>
    `M${x(fromMs)} ${bottom + 24}v4H${x(toMs)}v-4`;
  const valueCaption = (value: number): Caption => ({
    text: words.number(value),
    x: left - 8,
    y: y(value) + 4,
    anchor: 'end',
    ink: 'quiet',
  });
  const speedCaption = ({ fromMs, toMs, speed }: Pace): Caption => ({
    text: `${speed}x`,
    x: (x(fromMs) + x(toMs)) / 2,
    y: bottom + 41,
    anchor: 'middle',
    ink: 'quiet',
  });
  return {
    shapes: [
      { d: values.map((value) => `M${left} ${y(value)}H${right}`).join(''), stroke: 'grid' },
      { d: times.map((time) => `M${time.x} ${bottom}v5`).join(''), stroke: 'quiet' },
      { d: fast.map(bracket).join(''), stroke: 'quiet' },
    ],
    captions: [
      ...values.map(valueCaption),
      ...times,
      ...fast.filter(({ fromMs, toMs }) => x(toMs) - x(fromMs) > 12).map(speedCaption),
    ],
  };
}
