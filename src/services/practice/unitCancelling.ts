import { compare, divide, multiply, roundSignificant, type Exact } from '@/utils/ratio';

/** An exact figure and its unit, such as `mcg/kg/min`. */
export interface Measure {
  value: Exact;
  unit: string;
}

/** What stands above or below the line of a fraction. */
export interface Term {
  value: number | null;
  units: { unit: string; cancelled: boolean }[];
}

export interface Fraction {
  top: Term;
  bottom: Term | null;
}

export type Purpose =
  'newDose' | 'kilograms' | 'forPatient' | 'perKg' | 'time' | 'amount' | 'volume' | 'overTime';

/** One line of a worked calculation. */
export interface WorkedLine {
  purpose: Purpose;
  operands: Fraction[];
  operator: '×' | '+' | '−';
  result: Measure;
  /** The result as it is written. */
  shown: number;
}

/** Whole if it ends within six figures, and else rounded to four. */
function written(value: Exact): number {
  const long = roundSignificant(value, 6);
  return compare(value, long) === 0 ? long : roundSignificant(value, 4);
}

export function isRounded({ result, shown }: WorkedLine): boolean {
  return compare(result.value, shown) !== 0;
}

function termOf(value: Exact | null, units: string[]): Term {
  return {
    value: value === null ? null : written(value),
    units: units.filter(Boolean).map((unit) => ({ unit, cancelled: false })),
  };
}

/** A measure, or one measure over another: 250 mL over 4 mg. */
export type Factor = [top: Measure, bottom?: Measure];

export function fractionOf([top, bottom]: Factor): Fraction {
  const [above = '', ...below] = top.unit.split('/');
  const under = termOf(bottom?.value ?? null, bottom ? [bottom.unit] : below);
  return { top: termOf(top.value, [above]), bottom: under.units.length > 0 ? under : null };
}

/** Multiplies the factors, striking out each unit that stands both above and below the line. */
export function product(purpose: Purpose, ...factors: Factor[]): WorkedLine {
  const operands = factors.map(fractionOf);
  const above = operands.flatMap(({ top }) => top.units);
  const below = operands.flatMap(({ bottom }) => bottom?.units ?? []);
  for (const upper of above) {
    const lower = below.find(({ unit, cancelled }) => unit === upper.unit && !cancelled);
    if (!lower) continue;
    upper.cancelled = true;
    lower.cancelled = true;
  }
  // A dose is written per kg and then per time.
  below.sort((a, b) => Number(b.unit === 'kg') - Number(a.unit === 'kg'));
  const left = [...above, ...below].filter(({ cancelled }) => !cancelled);
  const value = multiply(...factors.map(([top, bottom]) => divide(top.value, bottom?.value ?? 1)));
  const result = { value, unit: left.map(({ unit }) => unit).join('/') };
  return { purpose, operands, operator: '×', result, shown: written(value) };
}
