import { z } from 'zod';

import { idSchema } from '@/services/clinical/drugSchema';
import { LANGUAGES } from '@/utils/bilingual';

import { parseRecord } from './parseRecords';
import type { StoredRecord } from './repository';

/** The settings that may leave the device in a backup. */
export const preferencesSchema = z.object({
  language: z.enum(LANGUAGES),
  volume: z.number().min(0).max(1),
  disclaimerAccepted: z.boolean(),
  defaultCareAreaId: idSchema,
  practiceEnabled: z.boolean(),
  clickerEnabled: z.boolean(),
});

const settingsSchema = preferencesSchema.extend({
  pinHash: z.string().nullable(),
  wrongPins: z.int().nonnegative(),
  lastWrongPinAt: z.number().nullable(),
  pinForgottenAt: z.number().nullable(),
  pinClearedAt: z.number().nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;

/** Each setting is a record of its own, so one that cannot be read takes no other with it. */
export function parseSettings(records: readonly StoredRecord[]): Partial<Settings> {
  const readable = Object.entries(settingsSchema.shape).flatMap(([name, schema]) => {
    const found = parseRecord<unknown>(records.find(({ id }) => id === name) ?? null, schema);
    return found.status === 'found' ? [[name, found.value]] : [];
  });
  return Object.fromEntries(readable);
}
