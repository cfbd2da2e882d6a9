import type { Limits } from '@/services/clinical/limits';
import { inRange, type Range } from '@/services/clinical/ranges';

/** The keypad takes a dose to four decimals. */
const EXPONENTS = [-4, -3, -2, -1, 0, 1, 2, 3, 4, 5];

function scaled(figures: readonly number[]): number[] {
  const values = EXPONENTS.flatMap((power) => figures.map((each) => Number(`${each}e${power}`)));
  return [...new Set(values)].sort((a, b) => a - b);
}

const STEPS = scaled([1, 2, 5]);
const USUAL_STARTS = scaled([1, 2, 5, 25]);
/** The figures that prescribers write. */
const ROUND_FIGURES = scaled([
  ...Array.from({ length: 20 }, (_, index) => index + 1),
  ...[25, 35, 45, 75, 125],
]);

export function isRoundFigure(dose: number): boolean {
  return ROUND_FIGURES.includes(dose);
}

function isMultiple(value: number, step: number): boolean {
  return Math.round(value * 1e4) % Math.round(step * 1e4) === 0;
}

/** The soft limits. Where one is missing, the range keeps well clear of the hard one. */
function usualRange({ hardMin, softMin, softMax, hardMax }: Limits): Range | null {
  const max = softMax ?? (hardMax && Math.max(hardMax / 2, softMin ?? hardMin ?? 0));
  return max ? { min: softMin ?? Math.max(hardMin ?? 0, max / 10), max } : null;
}

/** The round doses inside the soft limits, lowest first. None without an upper limit. */
export function roundDoses(limits: Limits): number[] {
  const range = usualRange(limits);
  if (!range) return [];
  const { min, max } = range;
  // A narrow range is climbed in steps of its lowest dose: 2.5, 5, 7.5.
  const isNarrow = max <= 10 * min && USUAL_STARTS.includes(min);
  const steps = isNarrow ? [min] : STEPS.filter((step) => step > max / 30).slice(0, 2);
  return ROUND_FIGURES.filter((dose) => dose >= min && dose <= max).filter(
    (dose) => dose === max || steps.some((step) => isMultiple(dose, step)),
  );
}

export const ROUND_MINUTES = [5, 10, 15, 20, 30, 45, 60, 90, 120, 180, 240, 360];

/** The round times for the whole bag of an intermittent drug. None without a limit. */
export function roundTimes({ hardMin, softMin, softMax, hardMax }: Limits): number[] {
  const longest = softMax ?? hardMax;
  const min = softMin ?? hardMin ?? (longest && longest / 2);
  if (!min) return [];
  const max = softMax ?? Math.min(2 * min, hardMax ?? Infinity);
  return ROUND_MINUTES.filter((minutes) => inRange(minutes, { min, max }));
}
