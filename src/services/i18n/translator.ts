import { I18n } from 'i18n-js';

import type { Language } from '@/utils/bilingual';
import { oncePer } from '@/utils/oncePer';

import type { MessageKey, Messages, Plural } from './catalogue';
import { oncePerLocale, type Locale } from './locale';
import { groupedNumber } from './numberFormat';

/** A number is written in the locale's format. */
export type MessageParams = Record<string, string | number>;

type Placeholder<Message> = Message extends Plural
  ? 'count' | Placeholder<Message['other']>
  : Message extends `${string}%{${infer Name}}${infer Rest}`
    ? Name | Placeholder<Rest>
    : never;

type ParamsOf<Message> = Message extends unknown
  ? [Placeholder<Message>] extends [never]
    ? [params?: MessageParams]
    : [params: Record<Placeholder<Message>, string | number> & MessageParams]
  : never;

type AnyCatalogue = Record<Language, Messages>;
type AnyTranslator = (key: string, params?: MessageParams) => string;

/** For example `Translator<typeof commonMessages>`. */
export type Translator<C extends AnyCatalogue> = <Key extends MessageKey<C>>(
  key: Key,
  ...params: ParamsOf<C['en'][Key]>
) => string;

const PLACEHOLDER = /%\{(\w+)\}/g;

function createTranslator(catalogue: AnyCatalogue, locale: Locale): AnyTranslator {
  const { language, decimalMark } = locale;
  const messages = catalogue[language];
  // The library is slow to start, and the pump's first screen has no plural to choose.
  let i18n: I18n | undefined;

  function messageOf(key: string, count: number | undefined): string {
    const message = messages[key];
    if (typeof message === 'string') return message;
    if (!i18n) {
      i18n = new I18n({ [language]: messages }, { locale: language, defaultSeparator: '\0' });
      i18n.interpolate = (_i18n, chosen) => chosen;
    }
    return i18n.t(key, { count });
  }

  return (key, params) => {
    const message = messageOf(key, params?.count as number | undefined);
    if (!params) return message;
    // One pass, so that a placeholder inside text that a user typed stays text.
    return message.replace(PLACEHOLDER, (placeholder, name: string) => {
      const value = params[name] ?? placeholder;
      return typeof value === 'number' ? groupedNumber(value, decimalMark) : value;
    });
  };
}

const translatorsOf = oncePer((catalogue: AnyCatalogue) =>
  oncePerLocale((locale) => createTranslator(catalogue, locale)),
);

/** The same catalogue and an equal locale always give the same function. */
export function translator<C extends AnyCatalogue>(catalogue: C, locale: Locale): Translator<C> {
  return translatorsOf(catalogue)(locale) as Translator<C>;
}
