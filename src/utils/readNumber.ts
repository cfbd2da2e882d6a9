export type DecimalMark = '.' | ',';

export type NumberReading =
  | { kind: 'empty' }
  | { kind: 'invalid' }
  /** `decimalMark` is the convention that the text proves: none for `12`, a comma for `7,5`. */
  | { kind: 'number'; value: number; decimalMark: DecimalMark | null }
  /** Text such as `1,000`, with its value under each decimal mark. */
  | { kind: 'ambiguous'; valueWith: Record<DecimalMark, number> };

/** Digits are either ungrouped, or grouped in threes by one mark throughout. */
const PATTERNS: Record<DecimalMark, RegExp> = {
  '.': /^([+-]?)(\d*|[1-9]\d{0,2}(?:(?:,\d{3})+|(?:\s\d{3})+))(?:\.(\d*))?$/,
  ',': /^([+-]?)(\d*|[1-9]\d{0,2}(?:(?:\.\d{3})+|(?:\s\d{3})+))(?:,(\d*))?$/,
};

function readWith(text: string, decimalMark: DecimalMark): number | null {
  const match = PATTERNS[decimalMark].exec(text);
  if (!match) return null;
  const [, sign = '', whole = '', fraction = ''] = match;
  const value = Number(`${sign}${whole.replace(/\D/g, '')}.${fraction}`);
  return Number.isFinite(value) ? value : null;
}

/** Reads a number as people type it, with either decimal mark, and never guesses. */
export function readNumber(typed: string): NumberReading {
  const text = typed.trim();
  if (text === '') return { kind: 'empty' };
  const withPoint = readWith(text, '.');
  const withComma = readWith(text, ',');
  if (withPoint !== null && withComma !== null) {
    return withPoint === withComma
      ? { kind: 'number', value: withPoint, decimalMark: null }
      : { kind: 'ambiguous', valueWith: { '.': withPoint, ',': withComma } };
  }
  if (withPoint !== null) return { kind: 'number', value: withPoint, decimalMark: '.' };
  if (withComma !== null) return { kind: 'number', value: withComma, decimalMark: ',' };
  return { kind: 'invalid' };
}

/**
 * For text typed on this device, where `1.605` with the region's own mark is a decimal. `1.500`
 * stays ambiguous: a trailing zero belongs to a thousand more often than to a dose.
 */
export function readNumberInRegion(typed: string, decimalMark: DecimalMark): NumberReading {
  const reading = readNumber(typed);
  const text = typed.trim();
  if (reading.kind === 'ambiguous' && text.includes(decimalMark) && !text.endsWith('0')) {
    return { kind: 'number', value: reading.valueWith[decimalMark], decimalMark };
  }
  return reading;
}
