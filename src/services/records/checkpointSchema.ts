import { z } from 'zod';

import { careAreaSchema, drugSchema, idSchema } from '@/services/clinical/drugSchema';
import { CLOCK_SPEEDS } from '@/services/pump/clock';
import type { Draft } from '@/services/pump/draft';
import { ENTRY_FIELDS } from '@/services/pump/entry';
import type { Line } from '@/services/pump/line';
import type { Module } from '@/services/pump/module';
import { orderSchema, patientSchema } from '@/services/pump/orderSchema';
import type { Bedside, PumpState } from '@/services/pump/pumpState';
import { MODULE_TYPES } from '@/services/pump/slots';
import { awaitedSchema, slotSchema, syringeSizeSchema } from '@/services/scenario/checkSchema';
import type { ScenarioRun } from '@/services/scenario/runner';
import { scenarioShape } from '@/services/scenario/scenarioShape';

import type { Checkpoint } from './checkpoint';
import {
  alarmKindSchema,
  amountSchema as amount,
  basisSchema,
  breachSchema,
  containerSchema,
  hookSchema,
  placeSchema,
  programSchema,
  runSchema,
  segmentKindSchema,
  textSchema,
} from './pumpPartSchemas';

const line: z.ZodType<Line> = z.object({
  primary: containerSchema.nullable(),
  secondary: containerSchema.nullable(),
  clampOpen: z.boolean(),
  secondaryClampOpen: z.boolean(),
  secondaryRaised: z.boolean(),
  air: z.boolean(),
  blockages: z.array(
    z.object({
      kind: z.enum(['occlusionUp', 'occlusionDown']),
      place: placeSchema.nullable(),
      sinceRealMs: amount,
    }),
  ),
  pushedAgainstBlock: amount,
});

const segment = z.object({
  kind: segmentKindSchema,
  program: programSchema,
  remaining: amount,
  nearEndWarned: z.boolean(),
});

const pumpModule: z.ZodType<Module> = z.object({
  slot: slotSchema,
  type: z.enum(MODULE_TYPES),
  attached: z.boolean(),
  doorOpen: z.boolean(),
  loaded: z.boolean(),
  switchedOff: z.boolean(),
  syringeSizeMl: syringeSizeSchema.nullable(),
  infusion: z
    .object({
      run: runSchema,
      bolus: segment.nullable(),
      secondary: segment.nullable(),
      primary: segment,
      complete: z.boolean(),
      holdUntil: amount.nullable(),
      infused: amount,
    })
    .nullable(),
  counted: amount,
  delivered: amount,
  line,
});

const draftValues = z.object({
  weightKg: amount.nullable(),
  basis: basisSchema.nullable(),
  vtbiMl: amount.nullable(),
  bolusDose: amount.nullable(),
});

const draft: z.ZodType<Draft> = draftValues.extend({
  slot: slotSchema,
  segment: segmentKindSchema,
  isTitration: z.boolean(),
  step: z.enum(['load', 'syringeSize', 'drug', ...ENTRY_FIELDS, 'review', 'ready']),
  entry: z.string().nullable(),
  syringeSizeMl: syringeSizeSchema.nullable(),
  drug: drugSchema.nullable(),
  typedField: z.enum(['dose', 'rate', 'duration']),
  durationUnit: z.enum(['min', 'h']),
  prompt: z.object({ breach: breachSchema, values: draftValues.partial() }).nullable(),
  overridden: z.boolean(),
  touched: z.boolean(),
});

const bedside: z.ZodType<Bedside> = z.object({
  patient: patientSchema.nullable(),
  handover: textSchema,
  orders: z.array(orderSchema),
  cues: z.array(textSchema),
  seen: z.object({ orders: amount, cues: amount }),
  spares: z.array(containerSchema),
  checkLineDelaySec: amount,
  task: z
    .discriminatedUnion('kind', [
      z.object({ kind: z.literal('traceLine'), slot: slotSchema, looked: z.array(placeSchema) }),
      z.object({ kind: z.literal('chooseSpare'), slot: slotSchema, hook: hookSchema }),
    ])
    .nullable(),
});

const pump: z.ZodType<PumpState> = z.object({
  clock: z.object({ pumpMs: amount, realBeats: amount, speed: z.literal(CLOCK_SPEEDS) }),
  careArea: careAreaSchema,
  modules: z.record(slotSchema, pumpModule),
  alarms: z.array(
    z.object({
      slot: slotSchema.nullable(),
      kind: alarmKindSchema,
      silencedUntil: amount.nullable(),
      causeCleared: z.boolean(),
    }),
  ),
  power: z.object({ pluggedIn: z.boolean(), outletDead: z.boolean(), chargeMs: amount }),
  weightKg: amount.nullable(),
  selected: slotSchema.nullable(),
  draft: draft.nullable(),
  page: z.enum(['home', 'volumes', 'careArea']),
  bedside,
});

const firstActions = z.array(awaitedSchema.extend({ atMs: amount }));

const run: z.ZodType<ScenarioRun> = z.object({
  scenario: scenarioShape,
  status: z.enum(['running', 'held', 'ended', 'stopped']),
  clockMs: amount,
  firstActions,
  snapshots: z.array(z.object({ pump, clockMs: amount, firstActions, lastSeq: amount })),
});

export const checkpointSchema: z.ZodType<Checkpoint> = z.object({
  sessionId: idSchema,
  savedAt: z.number(),
  state: z.object({
    pump,
    run: run.nullable(),
    lastSeq: amount,
    rewoundMs: amount,
    spareBeats: amount,
  }),
});
