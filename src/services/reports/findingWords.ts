import type { CheckResult } from '@/services/debrief/checks/checkResult';
import type {
  DoseFinding,
  Extent,
  Finding,
  FindingDetail,
} from '@/services/debrief/findings/finding';
import type { GapCause } from '@/services/debrief/gaps';
import {
  breachInWords,
  prescribedDoseInWords,
  prescriptionInWords,
} from '@/services/i18n/clinicalWords';
import type { Locale } from '@/services/i18n/locale';
import { MS_PER_SECOND } from '@/services/pump/clock';
import { roundSignificant } from '@/utils/ratio';

import { describeCheck, type CheckContext } from './checkWords';
import { capitalised, mismatchClause, nameOnLabel, wordingIn } from './debriefWording';
import { describeEvidence } from './evidenceWords';

/** The finding itself, and then what more there is to say. None has a full stop yet. */
type Sentences = [string, ...(string | false | null)[]];

const NO_SCENARIO: CheckContext = { drugs: [], steps: [] };

function lasted(ms: number, locale: Locale): string | false {
  const { findingText: t, duration } = wordingIn(locale);
  return ms >= MS_PER_SECOND && t('lasted', { time: duration(ms) });
}

function doseSentences(detail: DoseFinding, { slots }: Finding, locale: Locale): Sentences {
  const { findingText: t, format, amount, duration } = wordingIn(locale);
  const { prescription, reason, share, shown, ms } = detail;
  const form = reason === 'overlap' || reason === 'oldRate' ? reason : prescription.kind;
  const effect = t(`dose.${form}`, {
    drug: format.text(prescription.drugName),
    delivered: amount(detail.delivered),
    ordered: amount(detail.ordered),
    order: prescribedDoseInWords(prescription, locale),
    slots: slots.join(' + '),
  });
  const cause = detail.mismatches.map((mismatch) => mismatchClause(mismatch, locale)).join('; ');
  const measure = share > 1 ? 'dose.times' : 'dose.percent';
  return [
    reason === 'mismatch' ? t('so', { cause, effect }) : effect,
    t(ms < MS_PER_SECOND ? `${measure}.now` : measure, {
      times: roundSignificant(share, 2),
      percent: roundSignificant(share * 100, 2),
      time: duration(ms),
    }),
    reason !== 'mismatch' && cause,
    reason === 'wrongBag' && t('dose.wrongBag'),
    shown && t('dose.shown', { shown: amount(shown) }),
  ];
}

function gapCause(cause: GapCause, locale: Locale): string {
  const { findingText: t, term } = wordingIn(locale);
  if (cause === 'paused' || cause === 'held' || cause === 'off' || cause === 'blocked') {
    return t(`gap.${cause}`);
  }
  return t('gap.alarm', { alarm: term(`alarm.${cause}`) });
}

function orderSentences(
  detail: Exclude<Extract<FindingDetail, { prescription: object }>, DoseFinding>,
  locale: Locale,
): Sentences {
  const { findingText: t, format, amount, duration } = wordingIn(locale);
  const drug = format.text(detail.prescription.drugName);
  const dose = prescribedDoseInWords(detail.prescription, locale);
  const order = prescriptionInWords(detail.prescription, locale);
  switch (detail.code) {
    case 'wrongDrug': {
      const ran = { given: nameOnLabel(detail.label, locale), delivered: amount(detail.delivered) };
      const form = detail.isOld ? 'wrongDrug.old' : 'wrongDrug';
      return [t(form, { ...ran, drug, order }), lasted(detail.ms, locale)];
    }
    case 'amount':
      return [t('amount', { drug, amount: amount(detail.given), order: dose })];
    case 'orderFollowed':
      return [t('orderFollowed', { order, time: duration(detail.afterMs) })];
    case 'heldAsOrdered':
      return [
        t('heldAsOrdered', { drug, dose, after: duration(detail.afterMs) }),
        lasted(detail.ms, locale),
      ];
    default:
      return [t(detail.code, { order })];
  }
}

function checkSentences(
  result: CheckResult,
  given: string,
  context: CheckContext,
  locale: Locale,
): Sentences {
  const { findingText: t, term, action, format, clock } = wordingIn(locale);
  const { check, evidence } = result;
  const proof = describeEvidence(result, context, locale);
  const expected = t('check.expected', { check: describeCheck(check, context, locale) });
  if (check.kind === 'action') {
    return [`${action(check.action)}${evidence.code === 'done' ? '' : ':'} ${proof}`];
  }
  if (check.kind === 'sequence') {
    const alarm = term(`alarm.${check.alarm}`);
    const steps = check.actions.map((each) => action(each)).join(', ');
    if (evidence.code === 'inOrder') return [t('check.inOrder', { alarm }), steps];
    return [t('check.outOfOrder', { alarm }), proof, t('check.expected', { check: steps })];
  }
  if (evidence.code === 'early' || evidence.code === 'late') {
    const due = clock(evidence.code === 'early' ? evidence.opensMs : evidence.dueMs);
    return [t(`check.${evidence.code}`, { given, at: clock(evidence.atMs), due })];
  }
  if (evidence.code !== 'volume') return [t('check.differs'), proof, expected];
  return [t('check.volume', { volume: format.quantity(evidence.volumeMl, 'mL') }), expected];
}

function sentencesOf(finding: Finding, context: CheckContext, locale: Locale): Sentences {
  const { findingText: t, term, format, amount, duration } = wordingIn(locale);
  const { detail } = finding;
  if (detail.code === 'dose') return doseSentences(detail, finding, locale);
  if ('prescription' in detail) return orderSentences(detail, locale);
  switch (detail.code) {
    case 'mismatch':
      return [
        mismatchClause(detail.mismatch, locale),
        detail.delivered && t('reallyGot', { delivered: amount(detail.delivered) }),
        lasted(detail.ms, locale),
      ];
    case 'mismatchCaught':
      return [mismatchClause(detail.mismatch, locale), t('mismatchCaught')];
    case 'wrongBag':
    case 'unordered': {
      const volume = format.quantity(detail.volumeMl, 'mL');
      const ran = { volume, given: nameOnLabel(detail.label, locale) };
      if (detail.code === 'unordered')
        return [t(detail.isBolus ? 'unordered.bolus' : 'unordered', ran)];
      return [
        t('wrongBag', { ...ran, counted: format.text(detail.counted) }),
        t('wrongBag.why'),
        lasted(detail.ms, locale),
      ];
    }
    case 'gap':
      if (detail.cause === 'holdEnded') {
        return [
          t('gap.afterHold', {
            given: nameOnLabel(detail.label, locale),
            time: duration(detail.ms),
          }),
        ];
      }
      return [
        t(detail.open && detail.ms < MS_PER_SECOND ? 'gap.now' : 'gap', {
          given: nameOnLabel(detail.label, locale),
          count: detail.times,
          time: duration(Math.max(detail.ms, MS_PER_SECOND)),
        }),
        gapCause(detail.cause, locale),
      ];
    case 'restartRefused':
      return [
        t('restartRefused', { count: detail.times }),
        t('pumpSaid', { cause: term(`cause.${detail.cause}`) }),
      ];
    case 'alarmLeft': {
      const alarm = term(`alarm.${detail.kind}`);
      return [t(detail.silenced ? 'alarmLeft.silenced' : 'alarmLeft.ignored', { alarm })];
    }
    case 'check':
      return checkSentences(detail.result, nameOnLabel(detail.label, locale), context, locale);
    default:
      return [
        t(detail.code, { drug: format.text(detail.drugName) }),
        breachInWords(detail.breach, detail.code === 'hardLimit' ? 'hard' : 'soft', locale),
      ];
  }
}

/** A finding as one plain sentence, and the sentences that go under it. */
export function describeFinding(
  finding: Finding,
  scenario: CheckContext | null,
  locale: Locale,
): { sentence: string; more: string } {
  const { findingText: t, clock } = wordingIn(locale);
  const { detail } = finding;
  const extent: Partial<Extent> = 'planted' in detail ? detail : {};
  const [sentence = '', ...more] = [
    ...sentencesOf(finding, scenario ?? NO_SCENARIO, locale),
    extent.planted && t('planted'),
    extent.open && t('open'),
    extent.correctedAtMs && t('corrected', { at: clock(extent.correctedAtMs) }),
  ].flatMap((each) => (each ? `${capitalised(each)}.` : []));
  return { sentence, more: more.join(' ') };
}
