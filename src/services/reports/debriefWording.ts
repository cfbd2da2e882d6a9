import type { DrugLabel } from '@/services/clinical/label';
import { formatter } from '@/services/i18n/format';
import { oncePerLocale, type Locale } from '@/services/i18n/locale';
import { actionMessages } from '@/services/i18n/messages/actions';
import { checkMessages } from '@/services/i18n/messages/checks';
import { clinicalMessages } from '@/services/i18n/messages/clinical';
import { debriefMessages } from '@/services/i18n/messages/debrief';
import { findingMessages } from '@/services/i18n/messages/findings';
import { translator } from '@/services/i18n/translator';
import { MS_PER_SECOND } from '@/services/pump/clock';
import type { Mismatch } from '@/services/pump/mismatch';

/** The catalogues and formats that a debrief is worded from. */
export const wordingIn = oncePerLocale((locale) => {
  const format = formatter(locale);
  return {
    format,
    term: translator(clinicalMessages, locale),
    action: translator(actionMessages, locale),
    checkText: translator(checkMessages, locale),
    findingText: translator(findingMessages, locale),
    pageText: translator(debriefMessages, locale),
    clock: (ms: number): string => format.clock(ms / MS_PER_SECOND),
    duration: (ms: number): string => format.duration(ms / MS_PER_SECOND),
    amount: ({ value, unit }: { value: number; unit: string }): string =>
      format.quantity(value, unit),
  };
});

/** A word that has capitals of its own keeps its case: niCARdipine is not NiCARdipine. */
export function capitalised(text: string): string {
  const [firstWord = ''] = text.split(' ');
  if (firstWord !== firstWord.toLowerCase()) return text;
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function nameOnLabel(label: DrugLabel | null, locale: Locale): string {
  const { format, term } = wordingIn(locale);
  return label ? format.text(label.name) : term('unnamedFluid');
}

/** `the pump had 154 kg for a 70 kg patient` */
export function mismatchClause(mismatch: Mismatch, locale: Locale): string {
  const { findingText: t, format } = wordingIn(locale);
  if (mismatch.field === 'concentration') {
    const [programmed, actual] = [mismatch.programmed, mismatch.actual];
    return t('had.label', {
      programmed: format.strength(programmed),
      actual: format.strength(actual),
    });
  }
  if (mismatch.field !== 'drug') return t(`had.${mismatch.field}`, { ...mismatch });
  const actual = format.text(mismatch.actual);
  if (!mismatch.programmed) return t('had.basic', { actual });
  return t(`had.${mismatch.against}`, { programmed: format.text(mismatch.programmed), actual });
}
