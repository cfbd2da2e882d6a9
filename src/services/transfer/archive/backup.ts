import { z } from 'zod';

import { careAreaSchema, drugSchema } from '@/services/clinical/drugSchema';
import { progressSchema, type Progress } from '@/services/practice/progress';
import { eventSchema } from '@/services/records/eventSchema';
import { sessionHeaderSchema, type Session } from '@/services/records/sessionSchema';
import { preferencesSchema } from '@/services/records/settingsSchema';
import { scenarioSchema } from '@/services/scenario/scenarioSchema';
import type { EventLogEntry } from '@/services/session/eventLog';

import { FileProblem } from '../fileProblem';
import type { Pace } from '../pace';
import {
  BACKUP_FORMAT,
  checkReferences,
  checkUniqueIds,
  formatOf,
  jsonIn,
  openEnvelope,
  parsed,
  type ArchiveContents,
} from './envelope';
import { firstLine, linePages, type Line } from './jsonLines';

const BACKUP_VERSION = 1;

const recordSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('settings'), value: preferencesSchema }),
  z.object({ kind: z.literal('careArea'), value: careAreaSchema }),
  z.object({ kind: z.literal('drug'), value: drugSchema }),
  z.object({ kind: z.literal('scenario'), value: scenarioSchema }),
  z.object({ kind: z.literal('practice'), value: progressSchema }),
  z.object({ kind: z.literal('session'), value: sessionHeaderSchema }),
  z.object({ kind: z.literal('event'), value: eventSchema }),
  z.object({ kind: z.literal('end'), value: z.object({ records: z.int() }) }),
]);

export type BackupRecord = z.infer<typeof recordSchema>;
type ValueOf<Kind> = Extract<BackupRecord, { kind: Kind }>['value'];

/** All that a backup holds but its events, which stay in the file until they are restored. */
export interface Backup extends ArchiveContents {
  createdAt: number;
  preferences: ValueOf<'settings'>;
  practice: Progress | null;
  sessions: Session[];
  eventPages(pace: Pace): AsyncIterable<EventLogEntry[]>;
}

function lines(values: readonly unknown[]): string {
  return values.map((value) => `${JSON.stringify(value)}\n`).join('');
}

/** One record on each line, so that no history is too long to write or to read back. */
export async function* writeBackup(
  createdAt: number,
  pages: AsyncIterable<BackupRecord[]> | Iterable<BackupRecord[]>,
): AsyncGenerator<string> {
  yield lines([{ format: BACKUP_FORMAT, version: BACKUP_VERSION, createdAt }]);
  let records = 0;
  for await (const page of pages) {
    records += page.length;
    yield lines(page);
  }
  yield lines([{ kind: 'end', value: { records } }]);
}

export function isBackup(bytes: Uint8Array): boolean {
  return formatOf(jsonIn(firstLine(bytes))) === BACKUP_FORMAT;
}

function toRecord({ text, number, isLast }: Line): BackupRecord {
  const json = jsonIn(text);
  if (json === undefined && isLast) throw new FileProblem('incompleteBackup');
  return parsed(recordSchema, json, `#${number}`);
}

async function* recordPages(bytes: Uint8Array, pace: Pace): AsyncGenerator<BackupRecord[]> {
  let envelopes = 1;
  for await (const page of linePages(bytes, pace)) {
    yield page.slice(envelopes).map(toRecord);
    envelopes = 0;
  }
}

function valuesOf<Kind extends BackupRecord['kind']>(
  records: BackupRecord[],
  kind: Kind,
): ValueOf<Kind>[] {
  return records.flatMap((record) => (record.kind === kind ? [record.value as ValueOf<Kind>] : []));
}

/** Checks every record, so that a restore never stops half way for a fault of the file. */
export async function readBackup(bytes: Uint8Array, pace: Pace): Promise<Backup> {
  const createdAt = openEnvelope(jsonIn(firstLine(bytes)), BACKUP_VERSION);
  const records: BackupRecord[] = [];
  const lastSeqs = new Map<string, number>();
  let count = 0;
  for await (const page of recordPages(bytes, pace)) {
    count += page.length;
    records.push(...page.filter(({ kind }) => kind !== 'event'));
    for (const { sessionId, seq } of valuesOf(page, 'event')) {
      lastSeqs.set(sessionId, Math.max(seq, lastSeqs.get(sessionId) ?? 0));
    }
  }

  const [preferences] = valuesOf(records, 'settings');
  const [end] = valuesOf(records, 'end');
  if (!preferences || end?.records !== count - 1) throw new FileProblem('incompleteBackup');
  const headers = valuesOf(records, 'session');
  const sessionIds = checkUniqueIds('sessions', headers);
  if ([...lastSeqs.keys()].some((id) => !sessionIds.has(id))) {
    throw new FileProblem('invalidRecord', { where: 'events.sessionId' });
  }
  const backup: Backup = {
    createdAt,
    preferences,
    careAreas: valuesOf(records, 'careArea'),
    drugs: valuesOf(records, 'drug'),
    defaultCareAreaId: preferences.defaultCareAreaId,
    scenarios: valuesOf(records, 'scenario'),
    practice: valuesOf(records, 'practice')[0] ?? null,
    sessions: headers.map((header) => ({ ...header, eventCount: lastSeqs.get(header.id) ?? 0 })),
    async *eventPages(restorePace) {
      for await (const page of recordPages(bytes, restorePace)) yield valuesOf(page, 'event');
    },
  };
  checkReferences(backup);
  return backup;
}
