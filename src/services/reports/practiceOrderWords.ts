import { wristbandWeight } from '@/services/clinical/weight';
import { prescribedDoseInWords } from '@/services/i18n/clinicalWords';
import { formatter } from '@/services/i18n/format';
import type { Locale } from '@/services/i18n/locale';
import { clinicalMessages } from '@/services/i18n/messages/clinical';
import { practiceMessages } from '@/services/i18n/messages/practice';
import { practiceFeedbackMessages } from '@/services/i18n/messages/practiceFeedback';
import { setWorkMessages } from '@/services/i18n/messages/setWork';
import { translator } from '@/services/i18n/translator';
import { answerTo, doseStep, type Brief } from '@/services/practice/brief';
import { moduleTypeFor, syringeFor } from '@/services/practice/entryUses';
import { alarmTwistOf, DRILLS } from '@/services/practice/orders/alarms';
import { ERROR_TWISTS } from '@/services/practice/skills';
import { joinFacts } from '@/utils/joinFacts';

/** `Heparin: increase by 2 units/kg/h` */
export function briefInWords(brief: Brief, locale: Locale): string {
  const t = translator(practiceMessages, locale);
  const format = formatter(locale);
  const { prescription, twist } = brief;
  const { segment, drugName, dose, unit } = prescription;
  const drug = format.text(drugName);
  const step = doseStep(brief);
  if (step === 0) {
    return t(`order.${segment}`, { drug, dose: prescribedDoseInWords(prescription, locale) });
  }
  const isByStep = twist === 'byStep';
  return t(`order.${step > 0 ? 'up' : 'down'}.${isByStep ? 'by' : 'to'}`, {
    drug,
    dose: format.quantity(isByStep ? Math.abs(step) : dose, unit),
  });
}

/** `Bag: 4 mg/250 mL` */
function supplyInWords({ entry }: Brief, locale: Locale): string {
  const t = translator(practiceMessages, locale);
  const strength = formatter(locale).strength(entry);
  const size = syringeFor(entry);
  return size ? t('supply.syringe', { size, strength }) : t('supply.bag', { strength });
}

/** The supply as the learner may know it beforehand. */
export function supplyHint(brief: Brief, locale: Locale): string {
  if (brief.twist !== 'lookAlike') return supplyInWords(brief, locale);
  return translator(practiceMessages, locale)(`supply.choose.${moduleTypeFor(brief.entry)}`);
}

/** `Adult, 176 lb` */
export function patientInWords({ patient }: Brief, locale: Locale): string {
  const format = formatter(locale);
  const weight = format.quantity(wristbandWeight(patient), patient.weightUnit);
  return `${format.text(patient.details)}, ${weight}`;
}

/** `Adult, 176 lb · Bag: 4 mg/250 mL` */
export function givensInWords(brief: Brief, locale: Locale): string {
  const { fromDose, prescription } = brief;
  const dose = fromDose && formatter(locale).quantity(fromDose, prescription.unit);
  const running = dose && translator(practiceMessages, locale)('wasRunning', { dose });
  return joinFacts([patientInWords(brief, locale), supplyInWords(brief, locale), running]);
}

/** The soft limits, as a drug reference would give them. Null unless the entry has both. */
export function usualInWords({ entry, prescription }: Brief, locale: Locale): string | null {
  const t = translator(practiceMessages, locale);
  const bolus = prescription.segment === 'bolus' ? entry.bolus : null;
  const { softMin: min, softMax } = bolus ?? entry;
  if (!min || !softMax) return null;
  const max = formatter(locale).quantity(softMax, bolus?.unit ?? entry.doseUnit);
  return t('usual', { range: min === softMax ? max : t('range', { min, max }) });
}

/** What was wrong with a running pump, or what its alarm called for. Null in the other skills. */
export function troubleInWords({ skill, twist }: Brief, locale: Locale): string | null {
  const t = translator(practiceFeedbackMessages, locale);
  const alarm = alarmTwistOf(twist);
  if (alarm) {
    const name = translator(clinicalMessages, locale)(`alarm.${DRILLS[alarm].alarm}`);
    return `${name}. ${t(`drill.${alarm}`)}`;
  }
  const error = skill === 'findError' && ERROR_TWISTS.find((each) => each === twist);
  return error ? t(`planted.${error}`) : null;
}

/** `0.1 mcg/kg/min · 30 mL/h` */
export function answerInWords(brief: Brief, locale: Locale): string {
  if (brief.twist === 'unsafe') return translator(setWorkMessages, locale)('answerQuestion');
  const { quantity } = formatter(locale);
  const { dose, rateMlH, volumeMl } = answerTo(brief);
  const rate = quantity(rateMlH, 'mL/h');
  const vtbi = `${translator(clinicalMessages, locale)('field.vtbi')} ${quantity(volumeMl, 'mL')}`;
  const figures = dose ? `${quantity(dose.value, dose.unit)} · ${rate}` : `${rate} · ${vtbi}`;
  return troubleInWords(brief, locale) ?? figures;
}
