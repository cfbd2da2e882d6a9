import type { Language } from '@/utils/bilingual';
import type { DecimalMark } from '@/utils/readNumber';

/** The decimal mark follows the device's region, not the language: Mexico 0.5, Spain 0,5. */
export interface Locale {
  language: Language;
  decimalMark: DecimalMark;
}

export const DEFAULT_LOCALE: Locale = { language: 'en', decimalMark: '.' };

/** Builds a value once for each locale, so that equal locales share one identity. */
export function oncePerLocale<Value>(build: (locale: Locale) => Value): (locale: Locale) => Value {
  const built: Record<Language, Partial<Record<DecimalMark, Value>>> = { en: {}, es: {} };
  return (locale) => (built[locale.language][locale.decimalMark] ??= build(locale));
}
