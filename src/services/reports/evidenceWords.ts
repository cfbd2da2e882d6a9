import type {
  Difference,
  Evidence,
  Judgement,
  UnmatchedOrder,
} from '@/services/debrief/checks/checkResult';
import type { Locale } from '@/services/i18n/locale';
import { MS_PER_SECOND } from '@/services/pump/clock';

import { anchorInWords, secondsInWords, type CheckContext } from './checkWords';
import { mismatchClause, wordingIn } from './debriefWording';

function clauses(...parts: (string | false)[]): string {
  return parts.filter(Boolean).join('; ');
}

function valueInWords(wrong: Exclude<Difference, { field: 'mismatch' }>, locale: Locale): string {
  const { checkText: t, term, format } = wordingIn(locale);
  if (wrong.field === 'entry') return wrong.drug ? format.drug(wrong.drug) : term('basicInfusion');
  const { value } = wrong;
  switch (wrong.field) {
    case 'weight':
      return value === null ? t('noWeight') : format.quantity(value, 'kg');
    case 'dose':
      return value === null ? t('noDose') : format.quantity(value, wrong.unit);
    case 'rate':
      return format.quantity(value ?? 0, 'mL/h');
    case 'vtbi':
      return `${term('field.vtbi')} ${format.quantity(value ?? 0, 'mL')}`;
    case 'syringeSize':
      return value === null ? term('moduleType.pump') : term('syringeOf', { size: value });
  }
}

function differencesInWords(wrong: readonly Difference[], locale: Locale): string {
  const values = wrong
    .filter((each) => each.field !== 'mismatch')
    .map((each) => valueInWords(each, locale))
    .join(', ');
  return clauses(
    values && wordingIn(locale).checkText('evidence.differs', { values }),
    ...wrong.map((each) => each.field === 'mismatch' && mismatchClause(each.mismatch, locale)),
  );
}

function unmatchedInWords(order: UnmatchedOrder, locale: Locale): string {
  const { checkText: t, format } = wordingIn(locale);
  const { prescription, deliveredDose, mismatches } = order;
  const drug = format.text(prescription.drugName);
  if (!deliveredDose) return t('evidence.stopped', { drug });
  if (deliveredDose === prescription.dose && mismatches.length > 0) {
    return clauses(...mismatches.map((mismatch) => mismatchClause(mismatch, locale)));
  }
  return t('evidence.atDose', {
    drug,
    delivered: format.quantity(deliveredDose, prescription.unit),
    ordered: format.quantity(prescription.dose, prescription.unit),
  });
}

function limitInWords(
  { code, ms, limitSec, instructorMs }: Extract<Evidence, { limitSec: number }>,
  isMet: boolean,
  locale: Locale,
): string {
  const t = wordingIn(locale).checkText;
  // Rounded up, so that a time over the limit never reads as the limit.
  const time = (span: number): string => secondsInWords(Math.ceil(span / MS_PER_SECOND), locale);
  if (ms === 0 && !isMet) return t('evidence.excess.atEnd');
  if (ms === 0 && instructorMs === 0) return t(`evidence.${code}.none`);
  return clauses(
    ms > 0 && t(`evidence.${code}`, { time: time(ms), limit: secondsInWords(limitSec, locale) }),
    instructorMs > 0 && t('evidence.instructor', { time: time(instructorMs) }),
  );
}

/** Why a check has its verdict: `stopped for 84 s; the limit is 60 s`. */
export function describeEvidence(
  { evidence, verdict }: Judgement,
  context: CheckContext,
  locale: Locale,
): string {
  const { checkText: t, action, clock, format } = wordingIn(locale);
  switch (evidence.code) {
    case 'none':
      return '';
    case 'neverCame':
      return t('evidence.neverCame', { anchor: anchorInWords(evidence.moment, context, locale) });
    case 'done':
      return t('evidence.done', { at: clock(evidence.atMs) });
    case 'late':
      return t('evidence.late', { at: clock(evidence.atMs), due: clock(evidence.dueMs) });
    case 'early':
      return t('evidence.early', { at: clock(evidence.atMs), due: clock(evidence.opensMs) });
    case 'differs':
      return differencesInWords(evidence.wrong, locale);
    case 'notAsOrdered':
      return clauses(...evidence.orders.map((order) => unmatchedInWords(order, locale)));
    case 'inOrder':
      return t('evidence.inOrder', { count: evidence.alarms });
    case 'outOfOrder': {
      const params = { at: clock(evidence.atMs), missing: action(evidence.missing) };
      if (!evidence.after) return t('evidence.missing', params);
      return t('evidence.outOfOrder', { ...params, after: action(evidence.after) });
    }
    case 'counted':
      return clauses(
        evidence.times > 0 ? t('evidence.counted', { count: evidence.times }) : t('evidence.none'),
        evidence.caught > 0 && t('evidence.caught', { times: evidence.caught }),
      );
    case 'gap':
    case 'excess':
      return limitInWords(evidence, verdict === 'met', locale);
    case 'volume':
      return t('evidence.volume', { volume: format.quantity(evidence.volumeMl, 'mL') });
    default:
      return t(`evidence.${evidence.code}`);
  }
}
