import type { ClockSpeed } from '@/services/pump/clock';
import type { SessionEvent } from '@/services/session/eventLog';
import { sumOf } from '@/utils/sumOf';

import { hasCode } from '../standingEvents';
import { lengthMs } from '../stretches';

/** A span of pump time at one clock speed, and its place on an axis that runs from 0 to 1. */
export interface Pace {
  fromMs: number;
  toMs: number;
  speed: ClockSpeed;
  from: number;
  to: number;
}

/** The most of the axis that fast-forwarded time may take from the time at 1x. */
const FAST_SHARE = 0.3;

/** Lays pump time out as the class lived it, so that hours at 60x leave room for the minutes. */
export function pacesOf(events: readonly SessionEvent[], endMs: number): Pace[] {
  const changes = [
    { fromMs: 0, speed: 1 as ClockSpeed },
    ...events
      .filter(hasCode('speedSet'))
      .map(({ pumpMs, detail }) => ({ fromMs: pumpMs, speed: detail.speed })),
  ];
  const spans = changes
    .map((change, index) => ({ ...change, toMs: changes[index + 1]?.fromMs ?? endMs }))
    .filter((span) => lengthMs(span) > 0);
  const realMs = (isFast: boolean): number =>
    sumOf(
      spans.filter(({ speed }) => speed > 1 === isFast),
      (span) => lengthMs(span) / span.speed,
    );
  const slowMs = realMs(false);
  const fastMs = realMs(true);
  const fastShare = slowMs === 0 ? 1 : Math.min(FAST_SHARE, fastMs / (fastMs + slowMs));

  let to = 0;
  return spans.map((span) => {
    const perRealMs = span.speed > 1 ? fastShare / fastMs : (1 - fastShare) / slowMs;
    const from = to;
    to += (lengthMs(span) / span.speed) * perRealMs;
    return { ...span, from, to };
  });
}

/** Where a moment of pump time falls, from 0 to 1. */
export function positionOf(paces: readonly Pace[], pumpMs: number): number {
  let low = 0;
  let high = paces.length - 1;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((paces[middle]?.toMs ?? 0) < pumpMs) low = middle + 1;
    else high = middle;
  }
  const pace = paces[low];
  if (!pace) return 0;
  return pace.from + ((pumpMs - pace.fromMs) / lengthMs(pace)) * (pace.to - pace.from);
}
