import type { MessageKey } from '@/services/i18n/catalogue';
import type { Locale } from '@/services/i18n/locale';
import { importFaultMessages } from '@/services/i18n/messages/importFaults';
import { translator, type MessageParams } from '@/services/i18n/translator';
import type { SkipReason } from '@/services/transfer/entries/rowFault';
import { FileProblem } from '@/services/transfer/fileProblem';

type FaultKey = MessageKey<typeof importFaultMessages>;

function faultInWords(key: FaultKey, params: MessageParams, locale: Locale): string {
  return translator(importFaultMessages, locale)(key, params);
}

export function problemInWords(error: unknown, locale: Locale): string {
  if (!(error instanceof FileProblem)) return faultInWords('file.unreadable', {}, locale);
  return faultInWords(`file.${error.code}`, error.params, locale);
}

export function skipInWords({ code, params }: SkipReason, locale: Locale): string {
  return faultInWords(`row.${code}`, params, locale);
}
