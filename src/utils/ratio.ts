/** An exact fraction. The denominator is positive. */
export interface Ratio {
  readonly numerator: bigint;
  readonly denominator: bigint;
}

/** A number stands for the decimal that prints it: 0.1 is one tenth, not the nearest double. */
export type Exact = Ratio | number;

const DECIMAL = /^(-?\d+)(?:\.(\d+))?(?:e([+-]\d+))?$/;

function powerOfTen(exponent: number): bigint {
  return BigInt('1'.padEnd(exponent + 1, '0'));
}

export function toRatio(value: Exact): Ratio {
  if (typeof value !== 'number') return value;
  if (Number.isSafeInteger(value)) return { numerator: BigInt(value), denominator: 1n };
  const match = DECIMAL.exec(String(value));
  if (!match) throw new RangeError(`Not a finite number: ${value}`);
  const [, whole, fraction = '', exponent = '0'] = match;
  const digits = BigInt(`${whole}${fraction}`);
  const shift = Number(exponent) - fraction.length;
  return shift >= 0
    ? { numerator: digits * powerOfTen(shift), denominator: 1n }
    : { numerator: digits, denominator: powerOfTen(-shift) };
}

export function multiply(...factors: Exact[]): Ratio {
  let numerator = 1n;
  let denominator = 1n;
  for (const factor of factors.map(toRatio)) {
    numerator *= factor.numerator;
    denominator *= factor.denominator;
  }
  return { numerator, denominator };
}

export function divide(dividend: Exact, divisor: Exact): Ratio {
  const { numerator, denominator } = toRatio(divisor);
  if (numerator === 0n) throw new RangeError('Division by zero');
  const sign = numerator < 0n ? -1n : 1n;
  return multiply(dividend, { numerator: denominator * sign, denominator: numerator * sign });
}

export function add(left: Exact, right: Exact): Ratio {
  const a = toRatio(left);
  const b = toRatio(right);
  return {
    numerator: a.numerator * b.denominator + b.numerator * a.denominator,
    denominator: a.denominator * b.denominator,
  };
}

export function subtract(left: Exact, right: Exact): Ratio {
  return add(left, multiply(right, -1));
}

export function compare(left: Exact, right: Exact): -1 | 0 | 1 {
  const { numerator } = subtract(left, right);
  if (numerator === 0n) return 0;
  return numerator < 0n ? -1 : 1;
}

/** The one place that rounds. A half goes away from zero. */
export function roundHalfUp(value: Exact, decimals: number): number {
  const { numerator, denominator } = toRatio(value);
  const sign = numerator < 0n ? -1n : 1n;
  const doubled = numerator * sign * powerOfTen(decimals) * 2n;
  const steps = (doubled + denominator) / (denominator * 2n);
  return Number(`${steps * sign}e-${decimals}`);
}

/** Rounds to at least `figures` significant figures. Whole digits are never rounded away. */
export function roundSignificant(value: Exact, figures: number): number {
  const { numerator, denominator } = toRatio(value);
  if (numerator === 0n) return 0;
  const smallest = powerOfTen(figures - 1) * denominator;
  let decimals = 0;
  for (let scaled = numerator < 0n ? -numerator : numerator; scaled < smallest; scaled *= 10n) {
    decimals += 1;
  }
  return roundHalfUp(value, decimals);
}
