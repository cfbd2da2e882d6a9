import { z } from 'zod';

import {
  careAreaSchema,
  drugSchema,
  idSchema,
  positiveSchema,
  rangeSchema,
} from '@/services/clinical/drugSchema';
import { RATE_RANGE_ML_H, VTBI_RANGE_ML, WEIGHT_RANGE_KG } from '@/services/clinical/ranges';
import { INJECTABLE_ALARMS } from '@/services/pump/alarmPolicy';
import { CLOCK_SPEEDS } from '@/services/pump/clock';
import { OCCLUSION_SITES, SILENT_FAULTS } from '@/services/pump/commands';
import { MAX_TEXT_LENGTH, orderSchema, patientSchema } from '@/services/pump/orderSchema';
import { BATTERY_RANGE_PCT, POWER_SOURCES } from '@/services/pump/power';
import { MODULE_TYPES } from '@/services/pump/slots';
import { optionalText, requiredText } from '@/utils/bilingualSchema';

import {
  awaitedSchema,
  checkSchema,
  secondsSchema,
  slotSchema,
  syringeSizeSchema,
  volumeSchema,
} from './checkSchema';

export const MAX_STEPS = 50;
export const MAX_SCENARIO_NAME_LENGTH = 60;
/** For each of a scenario's other lists. */
export const MAX_LIST_LENGTH = 100;

export const LEVELS = ['beginner', 'intermediate', 'advanced'] as const;

export const STEP_EVENTS = [
  'none',
  ...INJECTABLE_ALARMS,
  ...SILENT_FAULTS,
  'attach',
  'detach',
  'hang',
  'hangSecondary',
  'end',
] as const;

const text = optionalText(MAX_TEXT_LENGTH);

function listOf<Item extends z.ZodType>(item: Item): z.ZodArray<Item> {
  return z.array(item).max(MAX_LIST_LENGTH, 'tooMany');
}

export const containerSchema = z.object({
  /** The scenario's entry whose label it bears. Null for an unnamed fluid. */
  drugId: idSchema.nullable(),
  /** What is left in it. Null for the label's volume, less the volume already infused. */
  volumeMl: volumeSchema.nullable(),
  /** Null for a bag. */
  syringeSizeMl: syringeSizeSchema.nullable(),
});

/** A program that is running when the scenario starts. It has a rate or a dose, not both. */
const programSchema = z.object({
  /** Null for a Basic infusion. */
  drugId: idSchema.nullable(),
  /** Null for the patient's true weight. */
  weightKg: rangeSchema(WEIGHT_RANGE_KG).nullable(),
  rateMlH: rangeSchema(RATE_RANGE_ML_H).nullable(),
  doseValue: positiveSchema.nullable(),
  vtbiMl: rangeSchema(VTBI_RANGE_ML),
  infusedMl: volumeSchema,
  /** As confirmed on the pump. Null for the true size. */
  syringeSizeMl: syringeSizeSchema.nullable(),
});

const moduleSchema = z.object({
  slot: slotSchema,
  type: z.enum(MODULE_TYPES),
  attached: z.boolean(),
  /** With a program and no container, what hangs is what was programmed. */
  hanging: containerSchema.nullable(),
  programmed: programSchema.nullable(),
  secondary: z
    .object({
      hanging: containerSchema,
      programmed: programSchema.nullable(),
      clampOpen: z.boolean(),
      raised: z.boolean(),
    })
    .nullable(),
});

const initialStateSchema = z.object({
  patient: patientSchema.nullable(),
  handover: text,
  orders: listOf(orderSchema),
  modules: z.array(moduleSchema).min(1, 'required').max(4, 'tooMany'),
  spares: listOf(containerSchema),
  power: z.enum(POWER_SOURCES),
  batteryPct: rangeSchema(BATTERY_RANGE_PCT),
  outletDead: z.boolean(),
  checkLineDelaySec: secondsSchema,
});

const stepSchema = z.object({
  id: idSchema,
  /** What the offset counts from. Null for the start of the scenario. */
  waitFor: awaitedSchema.nullable(),
  offsetSec: secondsSchema,
  moduleSlot: slotSchema.nullable(),
  event: z.enum(STEP_EVENTS, 'required'),
  /** Where an occlusion is. Null for one that "Check line" clears. */
  site: z.enum(OCCLUSION_SITES).nullable(),
  /** What a `hang` or `hangSecondary` event hangs. */
  container: containerSchema.nullable(),
  power: z.enum([...POWER_SOURCES, 'unchanged']),
  batteryPct: rangeSchema(BATTERY_RANGE_PCT).nullable(),
  clockSpeed: z.literal([...CLOCK_SPEEDS, 'unchanged']),
  orders: listOf(orderSchema),
  /** For the instructor to speak. */
  cue: text,
  /** Shown to the learner at the bedside. */
  learnerCue: text,
});

/** Each field by itself. `scenarioSchema` adds the rules that span fields. */
export const scenarioShape = z.object({
  id: idSchema,
  name: requiredText(MAX_SCENARIO_NAME_LENGTH),
  builtIn: z.boolean(),
  updatedAt: z.number(),
  level: z.enum(LEVELS),
  /** Real minutes, without the debrief. */
  lengthMin: rangeSchema({ min: 1, max: 600 }),
  objective: text,
  /** Its own copies, so that no edit of the library changes it. */
  careArea: careAreaSchema,
  drugs: listOf(drugSchema),
  initialState: initialStateSchema,
  steps: z.array(stepSchema).max(MAX_STEPS, 'tooMany'),
  checks: listOf(checkSchema),
  questions: listOf(requiredText(MAX_TEXT_LENGTH)),
  keyPoint: text,
});

export type ScenarioContainer = z.infer<typeof containerSchema>;
export type ScenarioProgram = z.infer<typeof programSchema>;
export type ScenarioModule = z.infer<typeof moduleSchema>;
export type ScenarioStep = z.infer<typeof stepSchema>;
export type InitialState = z.infer<typeof initialStateSchema>;
export type Scenario = z.infer<typeof scenarioShape>;
