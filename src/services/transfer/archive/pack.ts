import { z } from 'zod';

import { careAreaSchema, drugSchema, idSchema } from '@/services/clinical/drugSchema';
import { scenarioSchema } from '@/services/scenario/scenarioSchema';

import { checkEntryCount, MAX_ENTRIES, MAX_FILE_MB, MEGABYTE } from '../fileLimits';
import { FileProblem } from '../fileProblem';
import { forEachPaced, stage, type Pace } from '../pace';
import {
  checkReferences,
  openEnvelope,
  PACK_FORMAT,
  parsed,
  type ArchiveContents,
} from './envelope';

const PACK_VERSION = 1;

const outlineSchema = z.object({
  careAreas: z.array(z.unknown()),
  drugs: z.array(z.unknown()),
  defaultCareAreaId: idSchema.nullable(),
  scenarios: z.array(z.unknown()),
});

export interface Pack extends ArchiveContents {
  createdAt: number;
}

/** Refuses to write a pack that the app would refuse to open. */
export function writePack({ createdAt, ...contents }: Pack): Uint8Array {
  const json = { format: PACK_FORMAT, version: PACK_VERSION, createdAt, ...contents };
  const bytes = new TextEncoder().encode(JSON.stringify(json));
  const entries = contents.drugs.length + contents.scenarios.length;
  if (entries > MAX_ENTRIES || bytes.length > MAX_FILE_MB * MEGABYTE) {
    throw new FileProblem('packTooLarge', { entries: MAX_ENTRIES, megabytes: MAX_FILE_MB });
  }
  return bytes;
}

async function parsedList<Item>(
  name: string,
  schema: z.ZodType<Item>,
  list: unknown[],
  pace: Pace,
): Promise<Item[]> {
  const items: Item[] = [];
  await forEachPaced(list, pace, (json) =>
    items.push(parsed(schema, json, `${name}.${items.length}`)),
  );
  return items;
}

export async function readPack(json: unknown, pace: Pace): Promise<Pack> {
  const createdAt = openEnvelope(json, PACK_VERSION);
  const { careAreas, drugs, scenarios, defaultCareAreaId } = parsed(outlineSchema, json);
  checkEntryCount(Math.max(careAreas.length, drugs.length + scenarios.length));
  const pack = {
    createdAt,
    careAreas: await parsedList('careAreas', careAreaSchema, careAreas, stage(pace, 0, 0.1)),
    drugs: await parsedList('drugs', drugSchema, drugs, stage(pace, 0.1, 0.7)),
    defaultCareAreaId,
    scenarios: await parsedList('scenarios', scenarioSchema, scenarios, stage(pace, 0.7, 1)),
  };
  checkReferences(pack);
  return pack;
}
