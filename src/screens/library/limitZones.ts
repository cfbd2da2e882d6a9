import { LIMIT_NAMES, limitCrossed, type Limits } from '@/services/clinical/limits';

export const ZONE_KINDS = ['accepted', 'asks', 'refused'] as const;
export type ZoneKind = (typeof ZONE_KINDS)[number];

interface LimitZones {
  /** From left to right. Shares are of the band's width, and add up to 1. */
  zones: { kind: ZoneKind; share: number }[];
  /** Where a limit lies, from 0 to 1. */
  placeOf: (limit: number) => number;
}

/** The share of the band that lies beyond the lowest limit, and beyond the highest. */
const MARGIN = 0.18;

function kindAt(value: number, limits: Limits): ZoneKind {
  if (limitCrossed(value, limits, 'hard')) return 'refused';
  return limitCrossed(value, limits, 'soft') ? 'asks' : 'accepted';
}

/** Lays limits out on a logarithmic scale, where a tenfold slip moves any limit equally far. */
export function limitZones(limits: Limits): LimitZones {
  const edges = [...new Set(LIMIT_NAMES.flatMap((name) => limits[name] ?? []))].sort(
    (a, b) => a - b,
  );
  const lowest = Math.min(...edges);
  const span = Math.log(Math.max(...edges) / lowest);
  const placeOf = (limit: number): number =>
    span > 0 ? MARGIN + ((1 - 2 * MARGIN) * Math.log(limit / lowest)) / span : 0.5;

  const zones = [0, ...edges].map((from, index) => {
    const to = edges[index];
    const start = index === 0 ? 0 : placeOf(from);
    return to === undefined
      ? { kind: kindAt(from * 2, limits), share: 1 - start }
      : { kind: kindAt((from + to) / 2, limits), share: placeOf(to) - start };
  });
  return { zones, placeOf };
}
