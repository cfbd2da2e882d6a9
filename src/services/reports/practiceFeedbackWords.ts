import { POUNDS_PER_KG } from '@/services/clinical/weight';
import { standingAt } from '@/services/debrief/flow';
import { breachInWords } from '@/services/i18n/clinicalWords';
import { formatter } from '@/services/i18n/format';
import type { Locale } from '@/services/i18n/locale';
import { actionMessages } from '@/services/i18n/messages/actions';
import { clinicalMessages } from '@/services/i18n/messages/clinical';
import { practiceMessages } from '@/services/i18n/messages/practice';
import { practiceFeedbackMessages } from '@/services/i18n/messages/practiceFeedback';
import { translator } from '@/services/i18n/translator';
import { answerTo, sensibleVtbi, type Brief } from '@/services/practice/brief';
import { syringeFor } from '@/services/practice/entryUses';
import type { Feedback, Field, Slip } from '@/services/practice/feedbackSchema';
import { objectionTo } from '@/services/practice/safety';
import { roundSignificant } from '@/utils/ratio';

import { answerInWords, troubleInWords } from './practiceOrderWords';

type Sentence = string | false | null;

function safetyInWords({ brief, questioned }: Feedback, locale: Locale): Sentence[] {
  const t = translator(practiceFeedbackMessages, locale);
  const objection = brief.twist === 'unsafe' && objectionTo(brief);
  if (!objection) return questioned ? [t('safe'), t('getsNothing')] : [];
  const breach = breachInWords(objection.breach, objection.kind, locale);
  return [t(questioned ? 'unsafe.questioned' : 'unsafe.missed', { breach })];
}

function isWrongIn({ fields }: Feedback, wanted: Field): boolean {
  return fields.some(({ field, isRight }) => field === wanted && !isRight);
}

/** An alarm is about the line, unless the learner changed the program too. */
export function isAboutFigures({ brief, fields }: Feedback): boolean {
  return brief.skill !== 'alarms' || fields.some(({ isRight }) => !isRight);
}

function givenInWords(feedback: Feedback, locale: Locale): Sentence[] {
  const { given, verdict, brief } = feedback;
  if (!given || (verdict !== 'right' && !isAboutFigures(feedback))) return [];
  const t = translator(practiceFeedbackMessages, locale);
  // The true dose would follow from the two barrels' bores, which the model does not have.
  if (isWrongIn(feedback, 'syringeSize')) return [t('doseUnknown')];
  const format = formatter(locale);
  const amount = format.quantity(given.dose, given.unit);
  const time = given.minutes !== null && format.duration(Math.round(given.minutes * 60));
  const figures = time ? translator(clinicalMessages, locale)('over', { amount, time }) : amount;
  const words = { given: `${format.text(given.drugName)} ${figures}` };
  if (verdict === 'right' || verdict === 'caught') return [t('gets', words)];
  if (given.share === null) return [t('wouldGet', words)];

  const doseShare = given.dose / brief.prescription.dose;
  const measure = standingAt(doseShare) === 'right' ? 'rate' : 'dose';
  const share = measure === 'dose' ? doseShare : given.share;
  const standing = standingAt(share);
  const size = { times: roundSignificant(share, 2), percent: roundSignificant(share * 100, 2) };
  return [t('wouldGet', words), standing !== 'right' && t(`share.${measure}.${standing}`, size)];
}

/** What a primary's wrong VTBI leads to, where the dose does not show it. */
function vtbiInWords(feedback: Feedback, locale: Locale): Sentence {
  const { programmed, brief } = feedback;
  const { kind, segment } = brief.prescription;
  if (!programmed || segment !== 'primary' || !isWrongIn(feedback, 'vtbi')) return null;
  const t = translator(practiceFeedbackMessages, locale);
  if (programmed.vtbiMl > brief.entry.diluentMl) return !syringeFor(brief.entry) && t('vtbi.long');
  const time = formatter(locale).duration(Math.round(programmed.minutes * 60));
  return kind === 'continuous' && t('vtbi.short', { time });
}

export function missedInWords({ missedAction }: Feedback, locale: Locale): string | null {
  const action = missedAction && translator(actionMessages, locale)(missedAction);
  return action && translator(practiceFeedbackMessages, locale)('missedAction', { action });
}

/** What happened, and what it meant for the patient. */
export function outcomeInWords(feedback: Feedback, locale: Locale): string {
  const t = translator(practiceFeedbackMessages, locale);
  const { quantity } = formatter(locale);
  const { brief, blocked } = feedback;
  const values = [...new Set(blocked.map(({ value, unit }) => quantity(value, unit)))].join('; ');
  const sentences = [
    ...safetyInWords(feedback, locale),
    troubleInWords(brief, locale),
    missedInWords(feedback, locale),
    ...givenInWords(feedback, locale),
    vtbiInWords(feedback, locale),
    values && t('blocked', { values }),
  ];
  const outcome = sentences.filter(Boolean).join(' ');
  return outcome || t('theAnswer', { answer: answerInWords(brief, locale) });
}

export function slipInWords(slip: Slip, locale: Locale): { title: string; tip: string } {
  const t = translator(practiceFeedbackMessages, locale);
  return {
    title: t('likelySlip', { name: t(`slip.${slip}`) }),
    tip: t(`tip.${slip}`, { factor: POUNDS_PER_KG }),
  };
}

function valuesOf(
  programmed: NonNullable<Feedback['programmed']>,
  locale: Locale,
): Record<Field, string> {
  const { quantity, drug, duration, text } = formatter(locale);
  const basic = translator(clinicalMessages, locale)('basicInfusion');
  return {
    hanging: text(programmed.hanging),
    drug: programmed.drug ? drug(programmed.drug) : basic,
    syringeSize: quantity(programmed.syringeSizeMl ?? 0, 'mL'),
    weight: quantity(programmed.weightKg ?? 0, 'kg'),
    dose: quantity(programmed.doseValue ?? 0, programmed.doseUnit),
    duration: duration(Math.round(programmed.minutes * 60)),
    rate: quantity(programmed.rateMlH, 'mL/h'),
    vtbi: quantity(programmed.vtbiMl, 'mL'),
  };
}

function rightValuesOf(brief: Brief, locale: Locale): Record<Field, string> {
  const { entry, patient, prescription } = brief;
  const { dose, rateMlH, volumeMl } = answerTo(brief);
  const vtbi = sensibleVtbi(brief) ?? { min: volumeMl, max: volumeMl };
  const right = {
    hanging: prescription.drugName,
    drug: entry,
    syringeSizeMl: syringeFor(entry),
    weightKg: patient.weightKg,
    doseValue: dose?.value ?? rateMlH,
    doseUnit: dose?.unit ?? 'mL/h',
    rateMlH,
    vtbiMl: vtbi.max,
    minutes: prescription.kind === 'timed' ? prescription.minutes : 0,
  };
  const values = valuesOf(right, locale);
  const range = translator(practiceMessages, locale)('range', { min: vtbi.min, max: values.vtbi });
  return { ...values, vtbi: range };
}

export interface FieldWords {
  label: string;
  typed: string;
  /** Null where what was typed is right. */
  correction: string | null;
}

export function fieldsInWords(
  { brief, programmed, fields }: Feedback,
  locale: Locale,
): FieldWords[] {
  if (!programmed) return [];
  const t = translator(practiceFeedbackMessages, locale);
  const term = translator(clinicalMessages, locale);
  const typed = valuesOf(programmed, locale);
  const right = rightValuesOf(brief, locale);
  return fields.map(({ field, isRight }) => ({
    label:
      field === 'hanging' || field === 'drug' || field === 'syringeSize'
        ? t(`field.${field}`)
        : term(`field.${field}`),
    typed: typed[field],
    correction: isRight ? null : t('shouldBe', { value: right[field] }),
  }));
}
