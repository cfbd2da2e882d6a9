import { useContext } from 'react';

import type { Language } from '@/utils/bilingual';

import type { Messages } from './catalogue';
import { formatter, type Format } from './format';
import type { Locale } from './locale';
import { LocaleContext } from './LocaleProvider';
import { translator, type Translator } from './translator';

export function useLocale(): Locale {
  return useContext(LocaleContext);
}

/** The result keeps its identity until the locale changes. */
export function useTranslator<C extends Record<Language, Messages>>(catalogue: C): Translator<C> {
  return translator(catalogue, useLocale());
}

/** The result keeps its identity until the locale changes. */
export function useFormat(): Format {
  return formatter(useLocale());
}
