export const DIGITS = ['0', '1', '2', '3', '4', '5', '6', '7', '8', '9'] as const;
export type Digit = (typeof DIGITS)[number];

export function isDigit(key: string): key is Digit {
  return DIGITS.some((digit) => digit === key);
}

export const ENTRY_FIELDS = ['weight', 'dose', 'rate', 'vtbi', 'duration', 'hold'] as const;
export type EntryField = (typeof ENTRY_FIELDS)[number];

export type EntryFault = 'secondPoint' | 'leadingZero' | 'tooManyDigits';

/** An entry of this length is already invalid, so refusing a further key hides no slip. */
export const MAX_ENTRY_LENGTH = 12;

/** One whole digit more than any valid value has, so that a tenfold slip is told its range. */
const MAX_DIGITS: Record<EntryField, { whole: number; decimals: number }> = {
  weight: { whole: 4, decimals: 3 },
  dose: { whole: 7, decimals: 4 },
  rate: { whole: 4, decimals: 2 },
  vtbi: { whole: 5, decimals: 2 },
  duration: { whole: 5, decimals: 2 },
  hold: { whole: 5, decimals: 1 },
};
const MAX_FIGURES = 8;

/** Every key is kept, a wrong one too: dropping it is how tenfold errors happen. */
export function appendKey(entry: string, key: Digit | 'point'): string {
  if (key !== 'point') return entry + key;
  return entry === '' ? '0.' : `${entry}.`;
}

export function entryFault(entry: string, field: EntryField): EntryFault | null {
  const [whole = '', decimals = '', ...rest] = entry.split('.');
  if (rest.length > 0) return 'secondPoint';
  if (/^0\d/.test(whole)) return 'leadingZero';
  // From 100 mL/h the pump runs in steps of 0.1.
  const coarse = field === 'rate' && Number(whole) >= 100;
  const tooMany =
    whole.length > MAX_DIGITS[field].whole ||
    decimals.length > (coarse ? 1 : MAX_DIGITS[field].decimals) ||
    whole.length + decimals.length > MAX_FIGURES;
  return tooMany ? 'tooManyDigits' : null;
}

/** The number typed so far, or null while there is none or it is invalid. */
export function entryValue(entry: string, field: EntryField): number | null {
  return entry === '' || entryFault(entry, field) ? null : Number(entry);
}
