import type { Reason } from '@/services/scenario/validation/fault';

import { breachInWords, refusalInWords } from './clinicalWords';
import { issueInWords } from './issueWords';
import type { Locale } from './locale';
import { scenarioFaultMessages } from './messages/scenarioFaults';
import { translator } from './translator';

/** A whole sentence, such as `Must be less than the VTBI.` */
export function faultInWords(reason: Reason, locale: Locale): string {
  const t = translator(scenarioFaultMessages, locale);
  if ('limit' in reason) return t(reason.code, { limit: reason.limit });
  if ('slot' in reason) return t(reason.code, { slot: reason.slot });
  if ('position' in reason) return t(reason.code, { position: reason.position });
  switch (reason.code) {
    case 'required':
    case 'notPositive':
    case 'notWhole':
      return issueInWords(reason.code, locale);
    case 'secondaryOnSyringe':
    case 'secondaryOnDrug':
    case 'secondaryNotIntermittent':
      return refusalInWords({ code: reason.code }, locale);
    case 'hardLimit':
      return `${breachInWords(reason.breach, 'hard', locale)}.`;
    case 'rateTooFine':
      return t(reason.code, { nearest: reason.nearest });
    case 'rateOutOfRange':
      return t(reason.code, { rate: reason.rate, min: reason.min, max: reason.max });
    default:
      return t(reason.code);
  }
}
