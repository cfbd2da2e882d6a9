import { z } from 'zod';

import { idSchema } from '@/services/clinical/drugSchema';
import { INJECTABLE_ALARMS } from '@/services/pump/alarmPolicy';
import { CAUSES } from '@/services/pump/alarms';
import { CLOCK_SPEEDS } from '@/services/pump/clock';
import { OCCLUSION_SITES, SILENT_FAULTS } from '@/services/pump/commands';
import { PLAIN_CODES } from '@/services/pump/events';
import type { Mismatch } from '@/services/pump/mismatch';
import { orderSchema } from '@/services/pump/orderSchema';
import { POWER_SOURCES } from '@/services/pump/power';
import type { ChannelReading } from '@/services/pump/reading';
import { MODULE_TYPES, SEGMENT_KINDS } from '@/services/pump/slots';
import { slotSchema, syringeSizeSchema } from '@/services/scenario/checkSchema';
import { scenarioShape } from '@/services/scenario/scenarioShape';
import {
  ACTORS,
  EVENT_TYPES,
  type EventCode,
  type EventDetail,
  type EventLogEntry,
} from '@/services/session/eventLog';

import {
  alarmKindSchema as kind,
  amountSchema as amount,
  breachSchema as breach,
  containerSchema as container,
  hookSchema as hook,
  labelSchema as label,
  placeSchema as place,
  programSchema as program,
  runSchema,
  segmentKindSchema as segment,
  textSchema as text,
} from './pumpPartSchemas';
import { wallTimeSchema } from './sessionSchema';

const mismatch: z.ZodType<Mismatch> = z.discriminatedUnion('field', [
  z.object({
    field: z.literal('drug'),
    against: z.enum(['label', 'order']),
    programmed: text.nullable(),
    actual: text,
  }),
  z.object({ field: z.literal('concentration'), programmed: label, actual: label }),
  z.object({ field: z.literal(['weight', 'syringeSize']), programmed: amount, actual: amount }),
]);

const reading: z.ZodType<ChannelReading> = z.object({
  run: runSchema.nullable(),
  segment: z.enum([...SEGMENT_KINDS, 'kvo']).nullable(),
  programs: z.record(segment, program.nullable()),
  syringeSizeMl: syringeSizeSchema.nullable(),
  labels: z.record(hook, label.nullable()),
  source: hook.nullable(),
  flowMlH: amount,
  mismatches: z.array(mismatch),
  delivered: amount,
});

function detail<const Code extends EventCode, Fields extends z.ZodRawShape>(
  codes: readonly Code[],
  fields: Fields,
): z.ZodObject<{ code: z.ZodLiteral<Code> } & Fields> {
  return z.object({ code: z.literal(codes), ...fields });
}

const details = z.discriminatedUnion('code', [
  detail(PLAIN_CODES, {}),
  detail(['programmed', 'started', 'secondaryStarted', 'bolusStarted'], { program }),
  detail(['titrated'], { segment, from: program, program, typedVtbiMl: amount.nullable() }),
  detail(['secondaryEnded', 'bolusEnded'], { countedMl: amount, early: z.boolean() }),
  detail(['holdStarted'], { minutes: amount }),
  detail(['override', 'hardLimitBlock'], { segment, drugName: text, breach }),
  detail(['labelMismatch'], { mismatch }),
  detail(['alarmRaised', 'causeCleared', 'alarmEnded', 'faultRemoved'], { kind }),
  detail(['silenced'], { alarms: z.array(z.object({ slot: slotSchema.nullable(), kind })) }),
  detail(['restartRefused'], { cause: z.enum(CAUSES) }),
  detail(['lineInspected'], { place, faultFound: z.boolean() }),
  detail(['lineFixed'], { place: place.nullable() }),
  detail(['containerHung'], { hook, container }),
  detail(['volumesCleared'], { totalMl: amount }),
  detail(['careAreaChanged'], { name: text }),
  detail(['alarmInjected'], {
    kind: z.enum(INJECTABLE_ALARMS),
    site: z.enum(OCCLUSION_SITES).nullable(),
  }),
  detail(['faultSet'], { fault: z.enum(SILENT_FAULTS) }),
  detail(['powerSet'], { source: z.enum(POWER_SOURCES) }),
  detail(['batterySet'], { batteryPct: amount }),
  detail(['speedSet'], { speed: z.literal(CLOCK_SPEEDS) }),
  detail(['moduleAttached'], { moduleType: z.enum(MODULE_TYPES) }),
  detail(['orderGiven'], { order: orderSchema }),
  detail(['cueShown'], { text }),
  detail(['reading'], { reading }),
  detail(['scenarioStarted'], { scenario: scenarioShape }),
  detail(['stepApplied'], { stepId: idSchema, position: amount, cue: text, forced: z.boolean() }),
  detail(['rewound'], { position: amount, toSeq: amount }),
  detail(['scenarioEnded', 'scenarioStopped', 'newPatient', 'sessionEnded'], {}),
  detail(['marked'], { note: z.string() }),
  detail(['observed'], { checkId: idSchema, text, met: z.boolean().nullable() }),
]);

/** `never` while the core has an event that the schema would refuse, so that nothing compiles. */
type EveryDetail = EventDetail[] extends z.infer<typeof details>[] ? EventDetail : never;

export const eventSchema: z.ZodType<EventLogEntry> = z.object({
  sessionId: idSchema,
  seq: z.int().positive(),
  wallTime: wallTimeSchema,
  simTime: amount,
  pumpMs: amount,
  realMs: amount,
  by: z.enum(ACTORS),
  type: z.enum(EVENT_TYPES),
  moduleSlot: slotSchema.nullable(),
  detail: details satisfies z.ZodType<EveryDetail>,
});
