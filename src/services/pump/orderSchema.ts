import { z } from 'zod';

import {
  idSchema,
  MAX_NAME_LENGTH,
  positiveSchema,
  rangeSchema,
} from '@/services/clinical/drugSchema';
import { DURATION_RANGE_MIN, WEIGHT_RANGE_KG } from '@/services/clinical/ranges';
import { BOLUS_UNITS, DOSE_UNITS } from '@/services/clinical/units';
import { WEIGHT_UNITS } from '@/services/clinical/weight';
import { hasText } from '@/utils/bilingual';
import { optionalText, requiredText } from '@/utils/bilingualSchema';

import { SEGMENT_KINDS, SLOTS } from './slots';

export const MAX_TEXT_LENGTH = 2000;

export const patientSchema = z.object({
  name: requiredText(60),
  /** Age and sex, as on the wristband. */
  details: optionalText(MAX_NAME_LENGTH),
  weightKg: rangeSchema(WEIGHT_RANGE_KG),
  weightUnit: z.enum(WEIGHT_UNITS),
});

const prescribedFields = {
  /** The drug's name as its label gives it. */
  drugName: requiredText(MAX_NAME_LENGTH),
  /** The channels that may carry it: two, where one syringe takes over from another. */
  slots: z.array(z.enum(SLOTS)).min(1, 'required'),
  segment: z.enum(SEGMENT_KINDS),
  dose: positiveSchema,
};

export const prescriptionSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('continuous'), ...prescribedFields, unit: z.enum(DOSE_UNITS) }),
  z.object({
    /** An amount over a time: 1000 mL over 8 h, 2 g over 30 min, 80 units/kg over 10 min. */
    kind: z.literal('timed'),
    ...prescribedFields,
    unit: z.enum(BOLUS_UNITS),
    minutes: rangeSchema(DURATION_RANGE_MIN),
  }),
]);

export const orderSchema = z
  .object({
    id: idSchema,
    /** The figures that delivery is judged against. Null for an instruction in words alone. */
    prescription: prescriptionSchema.nullable(),
    /** Keeps the figures off the card: the learner works them out from a protocol. */
    figuresHidden: z.boolean(),
    text: optionalText(MAX_TEXT_LENGTH),
  })
  .refine((order) => order.prescription !== null || hasText(order.text), {
    message: 'required',
    path: ['text'],
  });

export type Patient = z.infer<typeof patientSchema>;
export type Prescription = z.infer<typeof prescriptionSchema>;
export type Order = z.infer<typeof orderSchema>;
