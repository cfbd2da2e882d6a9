import type { Range } from '@/services/clinical/ranges';

import type { Locale } from './locale';
import { issueMessages } from './messages/issues';
import { translator } from './translator';

const CODES = ['required', 'tooLong', 'notPositive', 'notWhole', 'outOfRange'] as const;

/** Words a schema's issue code. With the field's range, `outOfRange` gives both ends. */
export function issueInWords(code: string, locale: Locale, range?: Range): string {
  const t = translator(issueMessages, locale);
  if (code === 'outOfRange' && range) return t('between', { ...range });
  return t(CODES.find((known) => known === code) ?? 'invalid');
}
