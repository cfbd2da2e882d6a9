import { z } from 'zod';

import { drugSchema, positiveSchema } from '@/services/clinical/drugSchema';
import type { DrugLabel } from '@/services/clinical/label';
import { BOLUS_UNITS, DOSE_UNITS, DRUG_UNITS } from '@/services/clinical/units';
import { ALARM_KINDS } from '@/services/pump/alarmPolicy';
import type { LimitBreach } from '@/services/pump/guardrails';
import { LINE_PLACES, type Container } from '@/services/pump/line';
import type { Basis, Program } from '@/services/pump/program';
import { HOOKS, SEGMENT_KINDS } from '@/services/pump/slots';
import { syringeSizeSchema } from '@/services/scenario/checkSchema';

// The parts that events and the checkpoint share. Each schema is typed by the core's own type, so
// the compiler refuses one that falls behind it.

export const textSchema = z.object({ en: z.string(), es: z.string() });
export const amountSchema = z.number().nonnegative();
export const alarmKindSchema = z.enum(ALARM_KINDS);
export const hookSchema = z.enum(HOOKS);
export const placeSchema = z.enum(LINE_PLACES);
export const segmentKindSchema = z.enum(SEGMENT_KINDS);
export const runSchema = z.enum(['running', 'paused', 'held', 'stopped']);

export const labelSchema: z.ZodType<DrugLabel> = z.object({
  name: textSchema,
  concentrationAmount: positiveSchema.nullable(),
  concentrationUnit: z.enum(DRUG_UNITS).nullable(),
  diluentMl: positiveSchema,
});

export const containerSchema: z.ZodType<Container> = z.object({
  label: labelSchema.nullable(),
  syringeSizeMl: syringeSizeSchema.nullable(),
  full: amountSchema,
  remaining: amountSchema,
  followsProgram: z.boolean(),
});

export const basisSchema: z.ZodType<Basis> = z.discriminatedUnion('field', [
  z.object({ field: z.literal('dose'), dose: amountSchema }),
  z.object({ field: z.literal('rate'), rateMlH: amountSchema }),
  z.object({ field: z.literal('duration'), minutes: positiveSchema, volumeMl: amountSchema }),
]);

export const programSchema: z.ZodType<Program> = z.object({
  drug: drugSchema.nullable(),
  weightKg: positiveSchema.nullable(),
  basis: basisSchema,
  doseValue: amountSchema.nullable(),
  doseUnit: z.enum([...DOSE_UNITS, ...BOLUS_UNITS]),
  rateMlH: positiveSchema,
  vtbiMl: amountSchema,
  overridden: z.boolean(),
});

export const breachSchema: z.ZodType<LimitBreach> = z.object({
  side: z.enum(['above', 'below']),
  limit: amountSchema,
  value: amountSchema,
  unit: z.enum([...DOSE_UNITS, ...BOLUS_UNITS, 'minutes']),
});
