import { z } from 'zod';

import {
  doseFromRate,
  doseFromVolume,
  rateFromDose,
  rateFromDuration,
  roundDose,
  roundRate,
  volumeFromDose,
} from '@/services/clinical/dose';
import { drugSchema } from '@/services/clinical/drugSchema';
import type { Range } from '@/services/clinical/ranges';
import { LOWEST_SHARE } from '@/services/debrief/flow';
import { patientSchema, prescriptionSchema } from '@/services/pump/orderSchema';
import { doseUnitOf, isDosed } from '@/services/pump/program';
import { multiply, roundHalfUp, subtract } from '@/utils/ratio';

import { SKILLS, TWISTS } from './skills';

/** An order and all that its answer follows from. */
export const briefSchema = z.object({
  skill: z.enum(SKILLS),
  twist: z.enum(TWISTS),
  entry: drugSchema,
  patient: patientSchema,
  prescription: prescriptionSchema,
  /** In a titration, the dose that is running. */
  fromDose: z.number().nullable(),
});

export type Brief = z.infer<typeof briefSchema>;

/** What the pump shows when the order is programmed as written. */
interface Answer {
  /** In the entry's unit. Null where the entry has no dose. */
  dose: { value: number; unit: string } | null;
  rateMlH: number;
  /** The ordered volume, or else all that hangs. */
  volumeMl: number;
}

export function answerTo({ entry, patient, prescription }: Brief): Answer {
  const given = { strength: entry, weightKg: patient.weightKg };
  if (prescription.kind === 'continuous') {
    const rate = rateFromDose(prescription.dose, { ...given, unit: prescription.unit });
    const unit = doseUnitOf(entry);
    const value = roundDose(doseFromRate(rate, { ...given, unit }));
    const dose = isDosed(entry) ? { value, unit } : null;
    return { dose, rateMlH: roundRate(rate), volumeMl: entry.diluentMl };
  }
  const volume = volumeFromDose(prescription.dose, { ...given, unit: prescription.unit });
  const volumeMl = roundHalfUp(volume, 3);
  const unit = prescription.segment === 'bolus' && entry.bolus?.unit;
  return {
    dose: unit ? { value: roundDose(doseFromVolume(volume, { ...given, unit })), unit } : null,
    rateMlH: roundRate(rateFromDuration(volumeMl, prescription.minutes)),
    volumeMl,
  };
}

/** A fluid is often set short so that the bag does not run dry, and a secondary long, to flush it. */
const VTBI_SHARES = { primary: { min: 0.9, max: 1 }, secondary: { min: LOWEST_SHARE, max: 1.2 } };

/** The VTBIs that a nurse might well set. A bolus has none to type. */
export function sensibleVtbi(brief: Brief): Range | null {
  const { kind, segment } = brief.prescription;
  if (segment === 'bolus') return null;
  const { rateMlH, volumeMl } = answerTo(brief);
  const part = (share: number): number => roundHalfUp(multiply(volumeMl, share), 2);
  if (kind === 'continuous') {
    const anHour = Math.floor(rateMlH) || rateMlH;
    return { min: Math.min(anHour, part(0.5)), max: volumeMl };
  }
  return { min: part(VTBI_SHARES[segment].min), max: part(VTBI_SHARES[segment].max) };
}

/** By how much a titration changes the dose. Negative for a decrease. */
export function doseStep({ prescription, fromDose }: Brief): number {
  return fromDose === null ? 0 : roundHalfUp(subtract(prescription.dose, fromDose), 4);
}
