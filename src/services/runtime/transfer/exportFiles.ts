import type { Locale } from '@/services/i18n/locale';
import { transferMessages } from '@/services/i18n/messages/transfer';
import { isoDateText } from '@/services/i18n/timeFormat';
import { translator } from '@/services/i18n/translator';
import type { OutgoingFile } from '@/services/ports';
import { PROGRESS_KEY, progressSchema } from '@/services/practice/progress';
import { sessionHeaderSchema } from '@/services/records/sessionSchema';
import { preferencesSchema } from '@/services/records/settingsSchema';
import { CSV_MIME_TYPE } from '@/services/reports/csv';
import { writeBackup, type BackupRecord } from '@/services/transfer/archive/backup';
import { writePack } from '@/services/transfer/archive/pack';
import { libraryCsv, templateCsv } from '@/services/transfer/libraryCsv';
import type { StoredLibrary } from '@/services/transfer/merge/libraryContents';
import type { Pace } from '@/services/transfer/pace';

import { createHistory } from '../data/history';
import type { Runtime } from '../runtime';
import { readLibrary, readScenarios } from './deviceContents';
import { createPace, type OnProgress } from './pacer';

export type ExportRequest =
  | { kind: 'template' | 'library' | 'backup' }
  | { kind: 'pack'; withLibrary: boolean; scenarioIds: ReadonlySet<string> };

interface Export {
  file: OutgoingFile;
  /** Once the file is written: how many stored records could not be read, and so are not in it. */
  countLeftOut(): number;
}

interface Job {
  runtime: Runtime;
  pace: Pace;
  leftOut(count: number): void;
}

const FILE_TYPES = {
  template: { extension: 'csv', mimeType: CSV_MIME_TYPE },
  library: { extension: 'csv', mimeType: CSV_MIME_TYPE },
  pack: { extension: 'json', mimeType: 'application/json' },
  backup: { extension: 'jsonl', mimeType: 'application/octet-stream' },
};

async function wholeLibrary({ runtime, leftOut }: Job): Promise<StoredLibrary> {
  const { library, unreadable } = await readLibrary(runtime);
  leftOut(unreadable);
  return library;
}

async function* historyPages({ runtime, pace, leftOut }: Job): AsyncGenerator<BackupRecord[]> {
  const history = createHistory(runtime.storage);
  const sessions = await history.listSessions();
  leftOut(sessions.unreadable.length);
  const total = sessions.items.reduce((sum, { eventCount }) => sum + eventCount, 1);
  let written = 0;
  for (const session of sessions.items) {
    yield [{ kind: 'session', value: sessionHeaderSchema.parse(session) }];
    for await (const { items, unreadable } of history.eventPages({ sessionId: session.id })) {
      leftOut(unreadable.length);
      yield items.map((value) => ({ kind: 'event', value }));
      written += items.length;
      await pace(Math.min(1, written / total));
    }
  }
}

async function* backupPages(job: Job): AsyncGenerator<BackupRecord[]> {
  const { careAreas, drugs } = await wholeLibrary(job);
  // The schema keeps only the settings that may leave the device, and the PIN is not one.
  const settings = preferencesSchema.parse(job.runtime.settings.store.getState());
  yield [{ kind: 'settings', value: settings }];
  yield careAreas.map((value) => ({ kind: 'careArea', value }));
  yield drugs.map((value) => ({ kind: 'drug', value }));
  const scenarios = await readScenarios(job.runtime);
  job.leftOut(scenarios.unreadable.length);
  yield scenarios.items.map((value) => ({ kind: 'scenario', value }));
  const practice = await job.runtime.documents.read(PROGRESS_KEY, progressSchema);
  if (practice.status === 'unreadable') job.leftOut(1);
  if (practice.value) yield [{ kind: 'practice', value: practice.value }];
  yield* historyPages(job);
}

async function packOf(
  job: Job,
  { withLibrary, scenarioIds }: Extract<ExportRequest, { kind: 'pack' }>,
): Promise<Uint8Array> {
  const noLibrary = { careAreas: [], drugs: [], defaultCareAreaId: null };
  const library = withLibrary ? await wholeLibrary(job) : noLibrary;
  const saved = scenarioIds.size > 0 ? (await readScenarios(job.runtime)).items : [];
  const scenarios = saved.filter(({ id }) => scenarioIds.has(id));
  job.leftOut(scenarioIds.size - scenarios.length);
  return writePack({ createdAt: job.runtime.services.clock.wallMs(), ...library, scenarios });
}

async function contentOf(
  job: Job,
  request: ExportRequest,
  locale: Locale,
): Promise<OutgoingFile['content']> {
  switch (request.kind) {
    case 'template':
      return templateCsv(locale);
    case 'library':
      return libraryCsv(await wholeLibrary(job), locale, job.pace);
    case 'pack':
      return packOf(job, request);
    case 'backup':
      return writeBackup(job.runtime.services.clock.wallMs(), backupPages(job));
  }
}

/** A long file is written as the share sheet or the download takes its chunks. */
export async function prepareExport(
  runtime: Runtime,
  request: ExportRequest,
  locale: Locale,
  onProgress: OnProgress,
): Promise<Export> {
  const { clock } = runtime.services;
  let unreadable = 0;
  const leftOut = (count: number): void => void (unreadable += count);
  const job = { runtime, pace: createPace(clock, onProgress), leftOut };
  const { extension, mimeType } = FILE_TYPES[request.kind];
  const word = translator(transferMessages, locale)(`fileName.${request.kind}`);
  const date = request.kind === 'template' ? '' : `-${isoDateText(clock.wallMs())}`;
  const name = `infudojo-${word}${date}.${extension}`;
  const content = await contentOf(job, request, locale);
  return { file: { name, mimeType, content }, countLeftOut: () => unreadable };
}
