import { z } from 'zod';

import { optionalText, requiredText } from '@/utils/bilingualSchema';

import { canDose } from './dose';
import { limitsOutOfOrder } from './limits';
import {
  DURATION_RANGE_MIN,
  RATE_RANGE_ML_H,
  VTBI_RANGE_ML,
  WEIGHT_RANGE_KG,
  type Range,
} from './ranges';
import { AMOUNT_UNITS, BOLUS_UNITS, DOSE_UNITS, DRUG_UNITS } from './units';

// The message of each issue is a code, which the screen words in the user's language.

export const MAX_NAME_LENGTH = 120;

export const idSchema = z.string().min(1, 'required').max(200, 'tooLong');
export const positiveSchema = z.number('required').positive('notPositive').max(1e9, 'outOfRange');

export function rangeSchema({ min, max }: Range): z.ZodNumber {
  return z.number('required').min(min, 'outOfRange').max(max, 'outOfRange');
}

export const careAreaSchema = z.object({
  id: idSchema,
  name: requiredText(MAX_NAME_LENGTH),
  maxWeightKg: rangeSchema(WEIGHT_RANGE_KG),
  maxRateMlH: rangeSchema(RATE_RANGE_ML_H),
  builtIn: z.boolean(),
});

const limitFields = {
  hardMin: positiveSchema.nullable(),
  softMin: positiveSchema.nullable(),
  softMax: positiveSchema.nullable(),
  hardMax: positiveSchema.nullable(),
};

const bolusRuleSchema = z.object({
  unit: z.enum(BOLUS_UNITS, 'required'),
  ...limitFields,
  /** The most that one bolus may hold, whatever the weight. */
  cap: z.object({ amount: positiveSchema, unit: z.enum(AMOUNT_UNITS, 'required') }).nullable(),
  shortestMin: rangeSchema(DURATION_RANGE_MIN).nullable(),
});

/** One entry of the drug library: a drug at one strength, with its limits in one care area. */
export const drugSchema = z
  .object({
    id: idSchema,
    careAreaId: idSchema,
    name: requiredText(MAX_NAME_LENGTH),
    /** The name on the bag, where the entry's says more: "Heparin" for "Heparin by weight". */
    labelName: optionalText(MAX_NAME_LENGTH),
    concentrationAmount: positiveSchema.nullable(),
    concentrationUnit: z.enum(DRUG_UNITS, 'required').nullable(),
    diluentMl: rangeSchema(VTBI_RANGE_ML),
    /** `minutes` marks an intermittent drug: its limits are on the duration of the whole bag. */
    doseUnit: z.enum([...DOSE_UNITS, 'minutes'], 'required'),
    ...limitFields,
    bolus: bolusRuleSchema.nullable(),
    builtIn: z.boolean(),
  })
  .superRefine((drug, context) => {
    const report = (message: string, ...path: string[]): void =>
      context.addIssue({ code: 'custom', message, path });

    if (drug.concentrationAmount !== null && drug.concentrationUnit === null) {
      report('required', 'concentrationUnit');
    } else if (drug.concentrationAmount === null && drug.concentrationUnit !== null) {
      report('required', 'concentrationAmount');
    }
    if (drug.doseUnit !== 'minutes' && !canDose(drug, drug.doseUnit)) {
      report('unitsDoNotConvert', 'doseUnit');
    }
    for (const name of limitsOutOfOrder(drug)) report('limitOutOfOrder', name);

    const { bolus } = drug;
    if (!bolus) return;
    if (drug.doseUnit === 'minutes') report('bolusOnIntermittent', 'bolus', 'unit');
    if (!canDose(drug, bolus.unit)) report('unitsDoNotConvert', 'bolus', 'unit');
    if (bolus.cap && !canDose(drug, bolus.cap.unit)) {
      report('unitsDoNotConvert', 'bolus', 'cap', 'unit');
    }
    for (const name of limitsOutOfOrder(bolus)) report('limitOutOfOrder', 'bolus', name);
  });

export type CareArea = z.infer<typeof careAreaSchema>;
export type BolusRule = z.infer<typeof bolusRuleSchema>;
export type Drug = z.infer<typeof drugSchema>;
