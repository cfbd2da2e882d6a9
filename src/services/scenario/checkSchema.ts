import { z } from 'zod';

import { idSchema, positiveSchema, rangeSchema } from '@/services/clinical/drugSchema';
import { RATE_RANGE_ML_H, VTBI_RANGE_ML, WEIGHT_RANGE_KG } from '@/services/clinical/ranges';
import { ALARM_KINDS } from '@/services/pump/alarmPolicy';
import { MAX_TEXT_LENGTH } from '@/services/pump/orderSchema';
import { SEGMENT_KINDS, SLOTS, SYRINGE_SIZES_ML } from '@/services/pump/slots';
import { requiredText } from '@/utils/bilingualSchema';

import { AWAITED_ACTIONS, COUNTED_EVENTS, LEARNER_ACTIONS } from './learnerActions';

/** Seven days. */
const MAX_OFFSET_SEC = 604_800;
export const MAX_SEQUENCE_LENGTH = 10;

export const slotSchema = z.enum(SLOTS, 'required');
export const secondsSchema = rangeSchema({ min: 0, max: MAX_OFFSET_SEC }).int('notWhole');
export const volumeSchema = rangeSchema({ min: 0, max: 99_999 });
export const syringeSizeSchema = z.literal(SYRINGE_SIZES_ML, 'required');

/** The first time that the learner does this, on that channel or (null) on any. */
export const awaitedSchema = z.object({
  action: z.enum(AWAITED_ACTIONS, 'required'),
  slot: slotSchema.nullable(),
});

/**
 * A moment of a run. `plusSec` is pump time, which Next does not move, so skipping ahead never
 * uses up a learner's deadline.
 */
const momentSchema = z.discriminatedUnion('after', [
  z.object({ after: z.literal('start'), plusSec: secondsSchema }),
  z.object({ after: z.literal('step'), stepId: idSchema, plusSec: secondsSchema }),
  z.object({ after: z.literal('action'), ...awaitedSchema.shape, plusSec: secondsSchema }),
  z.object({ after: z.literal('end') }),
]);

const slotsSchema = z.array(slotSchema).min(1, 'required');

export const checkSchema = z.discriminatedUnion('kind', [
  z.object({
    /**
     * A segment runs with the values that are not null, and an entry that matches what hangs, by a
     * deadline. With `from`, it must first do so within that window.
     */
    kind: z.literal('set'),
    id: idSchema,
    slot: slotSchema,
    segment: z.enum(SEGMENT_KINDS),
    /** One of the scenario's own entries. */
    drugId: idSchema.nullable(),
    rateMlH: rangeSchema(RATE_RANGE_ML_H).nullable(),
    /** In the entry's unit. */
    doseValue: positiveSchema.nullable(),
    weightKg: rangeSchema(WEIGHT_RANGE_KG).nullable(),
    vtbiMinMl: rangeSchema(VTBI_RANGE_ML).nullable(),
    vtbiMaxMl: rangeSchema(VTBI_RANGE_ML).nullable(),
    syringeSizeMl: syringeSizeSchema.nullable(),
    /** For practice: only the last setting counts, and it must give what was ordered. */
    asOrdered: z.boolean().optional(),
    from: momentSchema.nullable(),
    by: momentSchema,
  }),
  z.object({
    /** The Set check whose values are the continuous orders in force at the end. */
    kind: z.literal('setAsOrdered'),
    id: idSchema,
  }),
  z.object({
    kind: z.literal('action'),
    id: idSchema,
    action: z.enum(LEARNER_ACTIONS, 'required'),
    slot: slotSchema.nullable(),
    by: momentSchema,
  }),
  z.object({
    /** The actions come in this order after each such alarm on the channel. */
    kind: z.literal('sequence'),
    id: idSchema,
    slot: slotSchema,
    alarm: z.enum(ALARM_KINDS, 'required'),
    actions: z
      .array(z.enum(LEARNER_ACTIONS, 'required'))
      .min(1, 'required')
      .max(MAX_SEQUENCE_LENGTH, 'tooMany'),
  }),
  z.object({
    kind: z.literal('count'),
    id: idSchema,
    event: z.enum(COUNTED_EVENTS, 'required'),
    times: rangeSchema({ min: 0, max: 999 }).int('notWhole'),
  }),
  z.object({
    /** Once started, these channels are never all stopped for longer than this. */
    kind: z.literal('gap'),
    id: idSchema,
    slots: slotsSchema,
    maxSec: secondsSchema,
  }),
  z.object({
    /** Their summed dose is over 5% above the order for no longer than this. */
    kind: z.literal('excess'),
    id: idSchema,
    slots: slotsSchema,
    maxSec: secondsSchema,
  }),
  z.object({
    /** What really came from a bag, as a bolus or (null) at all is in this range, within 0.1 mL. */
    kind: z.literal('volume'),
    id: idSchema,
    slot: slotSchema,
    source: z.enum(SEGMENT_KINDS).nullable(),
    minMl: volumeSchema,
    maxMl: volumeSchema,
    from: momentSchema.nullable(),
    by: momentSchema,
  }),
  z.object({
    /** The instructor ticks it. */
    kind: z.literal('observed'),
    id: idSchema,
    text: requiredText(MAX_TEXT_LENGTH),
  }),
]);

export type AwaitedTrigger = z.infer<typeof awaitedSchema>;
export type Moment = z.infer<typeof momentSchema>;
export type Check = z.infer<typeof checkSchema>;
