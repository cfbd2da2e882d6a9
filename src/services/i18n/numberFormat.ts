import { toRatio } from '@/utils/ratio';
import type { DecimalMark } from '@/utils/readNumber';

/** Where the decimal mark is a comma, `25.000` could be read as 25, so a narrow space groups. */
const GROUP_MARK: Record<DecimalMark, string> = { '.': ',', ',': '\u202f' };

function withoutExponent(value: number): string {
  const text = String(value);
  if (!text.includes('e')) return text;
  const { numerator, denominator } = toRatio(Math.abs(value));
  const decimals = String(denominator).length - 1;
  const digits = decimals === 0 ? `${numerator}` : `0.${String(numerator).padStart(decimals, '0')}`;
  return value < 0 ? `-${digits}` : digits;
}

/** Every digit of the value, ungrouped: a leading zero, no trailing zero and no rounding. */
export function plainNumber(value: number, decimalMark: DecimalMark): string {
  return withoutExponent(value).replace('.', decimalMark);
}

export function groupedNumber(value: number, decimalMark: DecimalMark): string {
  const text = plainNumber(value, decimalMark);
  if (Math.abs(value) < 1000) return text;
  return text.replace(/\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, GROUP_MARK[decimalMark]));
}
