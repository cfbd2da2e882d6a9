import { z } from 'zod';

import type { CareArea, Drug } from '@/services/clinical/drugSchema';
import { wallTimeSchema } from '@/services/records/sessionSchema';
import type { Scenario } from '@/services/scenario/scenarioShape';

import { FileProblem } from '../fileProblem';

export const PACK_FORMAT = 'infudojo-pack';
export const BACKUP_FORMAT = 'infudojo-backup';

/** What every version of both formats begins with. */
const envelopeSchema = z.object({ version: z.int().positive(), createdAt: wallTimeSchema });

/** What packs and backups both hold. */
export interface ArchiveContents {
  careAreas: readonly CareArea[];
  drugs: readonly Drug[];
  defaultCareAreaId: string | null;
  scenarios: readonly Scenario[];
}

/** Undefined if the text is not JSON. */
export function jsonIn(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function formatOf(json: unknown): string | undefined {
  return z.object({ format: z.string() }).safeParse(json).data?.format;
}

/** `where` says which line of the file the value is from, if it has lines. */
export function parsed<Value>(schema: z.ZodType<Value>, json: unknown, where = ''): Value {
  const result = schema.safeParse(json);
  if (result.success) return result.data;
  const path = result.error.issues[0]?.path.map(String).join('.') ?? '';
  throw new FileProblem('invalidRecord', { where: `${where} ${path}`.trim() });
}

/** Gives the time of writing. The version is checked first: a later one may hold anything. */
export function openEnvelope(json: unknown, latestVersion: number): number {
  const { version } = parsed(envelopeSchema.pick({ version: true }), json);
  if (version > latestVersion) throw new FileProblem('newerVersion');
  return parsed(envelopeSchema, json).createdAt;
}

export function checkUniqueIds(where: string, items: readonly { id: string }[]): Set<string> {
  const ids = new Set(items.map(({ id }) => id));
  if (ids.size < items.length) throw new FileProblem('invalidRecord', { where: `${where}.id` });
  return ids;
}

export function checkReferences({ careAreas, drugs, scenarios }: ArchiveContents): void {
  checkUniqueIds('drugs', drugs);
  checkUniqueIds('scenarios', scenarios);
  const areaIds = checkUniqueIds('careAreas', careAreas);
  const orphan = drugs.findIndex(({ careAreaId }) => !areaIds.has(careAreaId));
  if (orphan >= 0) throw new FileProblem('invalidRecord', { where: `drugs.${orphan}.careAreaId` });
}
