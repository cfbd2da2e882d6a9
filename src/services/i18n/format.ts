import type { Strength } from '@/services/clinical/dose';
import type { DrugLabel } from '@/services/clinical/label';
import { textIn, type Bilingual, type Language } from '@/utils/bilingual';

import { oncePerLocale, type Locale } from './locale';
import { groupedNumber, plainNumber } from './numberFormat';
import {
  clockText,
  dateText,
  durationText,
  isoDateText,
  timeText,
  timeWithSecondsText,
} from './timeFormat';

/** How figures are written. No number is rounded here: hand in the decimal that is to be shown. */
export interface Format {
  /** `25,000`, `0.5` */
  number: (value: number) => string;
  /** `25000`, for a field or a spreadsheet cell */
  plainNumber: (value: number) => string;
  /** Keypad text such as `1.0`, with the region's decimal mark and nothing else changed */
  typed: (keys: string) => string;
  /** `units/kg/h` is `unidades/kg/h` in Spanish, and `minutes` is `min` */
  unit: (unit: string) => string;
  /** `0.1 mcg/kg/min` */
  quantity: (value: number, unit: string) => string;
  /** `4 mg/250 mL`, or `1,000 mL` for a plain fluid */
  strength: (strength: Strength) => string;
  /** `Norepinephrine 4 mg/250 mL` */
  drug: (drug: DrugLabel) => string;
  /** The text in this language, or else in the other */
  text: (text: Bilingual) => string;
  /** `4 h 37 min` */
  duration: (seconds: number) => string;
  /** `6:42` */
  clock: (seconds: number) => string;
  /** `7 Jan 2027` */
  date: (wallTime: number) => string;
  /** `10:20` */
  time: (wallTime: number) => string;
  /** `10:20:05` */
  timeWithSeconds: (wallTime: number) => string;
  /** `7 Jan 2027, 10:20` */
  dateTime: (wallTime: number) => string;
  /** `2027-01-07` */
  isoDate: (wallTime: number) => string;
  /** `2027-01-07 10:20:05`, which a spreadsheet reads in any region */
  isoDateTime: (wallTime: number) => string;
}

/** The parts of a unit that are words. Symbols such as `mcg` are the same in both languages. */
const UNIT_WORDS: Record<Language, Record<string, { one: string; other: string }>> = {
  en: {
    units: { one: 'unit', other: 'units' },
    milliunits: { one: 'milliunit', other: 'milliunits' },
    minutes: { one: 'min', other: 'min' },
  },
  es: {
    units: { one: 'unidad', other: 'unidades' },
    milliunits: { one: 'miliunidad', other: 'miliunidades' },
    minutes: { one: 'min', other: 'min' },
    day: { one: 'día', other: 'día' },
  },
};

function unitText(unit: string, language: Language, form: 'one' | 'other'): string {
  return unit
    .split('/')
    .map((part) => UNIT_WORDS[language][part]?.[form] ?? part)
    .join('/');
}

function createFormat({ language, decimalMark }: Locale): Format {
  const number = (value: number): string => groupedNumber(value, decimalMark);
  const quantity = (value: number, unit: string): string =>
    `${number(value)} ${unitText(unit, language, value === 1 ? 'one' : 'other')}`;
  const strength = ({ concentrationAmount, concentrationUnit, diluentMl }: Strength): string => {
    const volume = quantity(diluentMl, 'mL');
    if (concentrationAmount === null || concentrationUnit === null) return volume;
    return `${quantity(concentrationAmount, concentrationUnit)}/${volume}`;
  };

  return {
    number,
    plainNumber: (value) => plainNumber(value, decimalMark),
    typed: (keys) => keys.replace(/\./g, decimalMark),
    unit: (unit) => unitText(unit, language, 'other'),
    quantity,
    strength,
    drug: (drug) => `${textIn(drug.name, language)} ${strength(drug)}`,
    text: (text) => textIn(text, language),
    duration: durationText,
    clock: clockText,
    date: (wallTime) => dateText(wallTime, language),
    time: timeText,
    timeWithSeconds: timeWithSecondsText,
    dateTime: (wallTime) => `${dateText(wallTime, language)}, ${timeText(wallTime)}`,
    isoDate: isoDateText,
    isoDateTime: (wallTime) => `${isoDateText(wallTime)} ${timeWithSecondsText(wallTime)}`,
  };
}

export const formatter: (locale: Locale) => Format = oncePerLocale(createFormat);
