import { z } from 'zod';

import { drugSchema } from '@/services/clinical/drugSchema';
import { LEARNER_ACTIONS } from '@/services/scenario/learnerActions';

import { briefSchema } from './brief';

export const SLIPS = [
  'otherDrug',
  'basicInfusion',
  'otherConcentration',
  'otherSyringe',
  'poundsForKilograms',
  'doseAsRate',
  'rateAsDose',
  'stepAsDose',
  'notConverted',
  'tenfold',
  'minutesForHours',
  'mgForMcg',
  'thousandfold',
  'otherSegment',
  'restartedEarly',
] as const;
export type Slip = (typeof SLIPS)[number];

export const FIELDS = [
  'hanging',
  'drug',
  'syringeSize',
  'weight',
  'dose',
  'duration',
  'rate',
  'vtbi',
] as const;
export type Field = (typeof FIELDS)[number];

/** What became of one order. It is plain data, so a set's results outlive any change of library. */
export const feedbackSchema = z.object({
  brief: briefSchema,
  /** `caught`: it ended right, but only after the pump had blocked a value. */
  verdict: z.enum(['right', 'caught', 'wrong', 'skipped']),
  questioned: z.boolean(),
  /** The ordered segment as it was left. Null if it never ran. */
  programmed: z
    .object({
      hanging: drugSchema.shape.name,
      drug: drugSchema.nullable(),
      syringeSizeMl: z.number().nullable(),
      weightKg: z.number().nullable(),
      doseValue: z.number().nullable(),
      doseUnit: z.string(),
      rateMlH: z.number(),
      vtbiMl: z.number(),
      minutes: z.number(),
    })
    .nullable(),
  fields: z.array(z.object({ field: z.enum(FIELDS), isRight: z.boolean() })),
  /** What the patient would have had, written as an order. Null for nothing. */
  given: z
    .object({
      drugName: drugSchema.shape.name,
      dose: z.number(),
      unit: z.string(),
      minutes: z.number().nullable(),
      /** 1 is at the ordered rate. Null for another drug. */
      share: z.number().nullable(),
    })
    .nullable(),
  /** The values that a hard limit refused. */
  blocked: z.array(z.object({ value: z.number(), unit: z.string() })),
  slips: z.array(z.enum(SLIPS)),
  /** The first step of an alarm's drill that was left out. */
  missedAction: z.enum(LEARNER_ACTIONS).nullable(),
});

export type Feedback = z.infer<typeof feedbackSchema>;
