import type { DrugLabel } from '@/services/clinical/label';
import type { LimitBreach } from '@/services/pump/guardrails';
import type { Container } from '@/services/pump/line';
import type { Order, Prescription } from '@/services/pump/orderSchema';
import type { Program } from '@/services/pump/program';
import type { RangedField, Refusal } from '@/services/pump/refusals';
import { joinFacts } from '@/utils/joinFacts';

import { formatter } from './format';
import type { Locale } from './locale';
import { clinicalMessages } from './messages/clinical';
import { refusalMessages } from './messages/refusals';
import { translator } from './translator';

const UNIT_OF_FIELD: Record<RangedField, string> = {
  weight: 'kg',
  rate: 'mL/h',
  vtbi: 'mL',
  bolusVolume: 'mL',
  duration: 'minutes',
  hold: 'minutes',
};

/** `0.5 mcg/kg/min is above the soft limit of 0.3 mcg/kg/min` */
export function breachInWords(breach: LimitBreach, kind: 'soft' | 'hard', locale: Locale): string {
  const { quantity } = formatter(locale);
  return translator(clinicalMessages, locale)(`breach.${kind}.${breach.side}`, {
    value: quantity(breach.value, breach.unit),
    limit: quantity(breach.limit, breach.unit),
  });
}

/** A whole sentence, such as `Stop the channel first.` */
export function refusalInWords(refusal: Refusal, locale: Locale): string {
  const t = translator(refusalMessages, locale);
  const term = translator(clinicalMessages, locale);
  const { quantity } = formatter(locale);
  switch (refusal.code) {
    case 'outOfRange':
      return t('outOfRange', {
        field: term(`field.${refusal.field}`),
        value: quantity(refusal.value, UNIT_OF_FIELD[refusal.field]),
        min: refusal.min,
        max: quantity(refusal.max, UNIT_OF_FIELD[refusal.field]),
      });
    case 'hardLimit':
      return t('hardLimit', { breach: breachInWords(refusal.breach, 'hard', locale) });
    case 'bolusTooLarge':
      return t('bolusTooLarge', {
        volume: quantity(refusal.volumeMl, 'mL'),
        left: quantity(refusal.leftMl, 'mL'),
      });
    case 'stillWrong':
      return `${term(`cause.${refusal.cause}`)}.`;
    default:
      return t(refusal.code);
  }
}

/** `Norepinephrine 4 mg/250 mL`, or `IV fluid` for a container with no label. */
export function labelInWords(label: DrugLabel | null, locale: Locale): string {
  if (label) return formatter(locale).drug(label);
  return translator(clinicalMessages, locale)('unnamedFluid');
}

/** The label, and for a syringe its size: `Morphine 50 mg/50 mL, 50 mL syringe`. */
export function containerInWords(
  { label, syringeSizeMl }: Pick<Container, 'label' | 'syringeSizeMl'>,
  locale: Locale,
): string {
  const words = labelInWords(label, locale);
  if (syringeSizeMl === null) return words;
  return `${words}, ${translator(clinicalMessages, locale)('syringeOf', { size: syringeSizeMl })}`;
}

/** `Norepinephrine 4 mg/250 mL · 80 kg · 0.1 mcg/kg/min · 30 mL/h · VTBI 250 mL` */
export function programInWords(program: Program, locale: Locale): string {
  const term = translator(clinicalMessages, locale);
  const format = formatter(locale);
  const { drug, weightKg, doseValue, doseUnit, rateMlH, vtbiMl } = program;
  const parts = [
    drug ? format.drug(drug) : term('basicInfusion'),
    weightKg !== null && format.quantity(weightKg, 'kg'),
    doseValue !== null && format.quantity(doseValue, doseUnit),
    format.quantity(rateMlH, 'mL/h'),
    `${term('field.vtbi')} ${format.quantity(vtbiMl, 'mL')}`,
  ];
  return joinFacts(parts);
}

/** `0.1 mcg/kg/min`, or `2 g over 30 min`. */
export function prescribedDoseInWords(prescription: Prescription, locale: Locale): string {
  const format = formatter(locale);
  const amount = format.quantity(prescription.dose, prescription.unit);
  if (prescription.kind === 'continuous') return amount;
  const time = format.duration(prescription.minutes * 60);
  return translator(clinicalMessages, locale)('over', { amount, time });
}

/** `Norepinephrine 0.1 mcg/kg/min` */
export function prescriptionInWords(prescription: Prescription, locale: Locale): string {
  const name = formatter(locale).text(prescription.drugName);
  return `${name} ${prescribedDoseInWords(prescription, locale)}`;
}

/** The figures and the text. It is for the instructor, so hidden figures are in it too. */
export function orderInWords({ prescription, text }: Order, locale: Locale): string {
  const figures = prescription && prescriptionInWords(prescription, locale);
  return [figures, formatter(locale).text(text)].filter(Boolean).join('. ');
}
