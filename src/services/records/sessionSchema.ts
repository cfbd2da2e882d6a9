import { z } from 'zod';

import { idSchema, MAX_NAME_LENGTH } from '@/services/clinical/drugSchema';

export const MAX_LABEL_LENGTH = MAX_NAME_LENGTH;

/** Any moment that a `Date` can hold. */
export const wallTimeSchema = z.number().min(-8.64e15).max(8.64e15);

export const sessionHeaderSchema = z.object({
  id: idSchema,
  /** The wall time of its first event. */
  startedAt: wallTimeSchema,
  scenarioId: idSchema.nullable(),
  scenarioName: z.object({ en: z.string(), es: z.string() }).nullable(),
  /** The learner or the group. Empty for none. */
  label: z.string().max(MAX_LABEL_LENGTH, 'tooLong'),
});

export type SessionHeader = z.infer<typeof sessionHeaderSchema>;

export interface Session extends SessionHeader {
  /** Also the sequence number of its last event. */
  eventCount: number;
}
