import { mergeProgress, PROGRESS_KEY, progressSchema } from '@/services/practice/progress';
import type { Backup } from '@/services/transfer/archive/backup';
import {
  compareArchive,
  compareSessions,
  isAsShipped,
  type ArchiveComparison,
} from '@/services/transfer/archive/compareArchive';
import type { Pack } from '@/services/transfer/archive/pack';
import type { BackupComparison } from '@/services/transfer/archive/restoreChanges';
import type { MergeMode } from '@/services/transfer/merge/libraryChanges';
import { incomingOf, type StoredLibrary } from '@/services/transfer/merge/libraryContents';
import type { OpenedFile } from '@/services/transfer/openFile';
import type { Pace } from '@/services/transfer/pace';
import {
  previewLibrary,
  type ImportChoices,
  type LibraryPreview,
} from '@/services/transfer/previewLibrary';

import { createHistory } from '../data/history';
import type { Runtime } from '../runtime';
import { readLibrary, readScenarios } from './deviceContents';

interface Compared {
  /** As it stood when the file was compared with it. */
  library: StoredLibrary;
  suggestedMode: MergeMode;
}

export type SheetPreview = Compared & LibraryPreview & { kind: 'library' };
export type ArchivePreview = Compared &
  (
    | { kind: 'pack'; contents: Pack; outcome: ArchiveComparison }
    | { kind: 'backup'; contents: Backup; outcome: BackupComparison }
  );
export type FilePreview = SheetPreview | ArchivePreview;

/** None where there is nothing to import. A file with no library in it cannot replace one. */
export function modesOf(preview: FilePreview): MergeMode[] {
  if (!preview.outcome) return [];
  const hasLibrary = incomingOf(preview.outcome.careAreas).length > 0;
  if (preview.kind === 'library') return hasLibrary ? ['update', 'replace'] : [];
  if (hasLibrary || preview.kind === 'backup') return ['keep', 'update', 'replace'];
  return preview.contents.scenarios.length > 0 ? ['keep', 'update'] : [];
}

/** Compares an opened file with what the device holds. It changes nothing. */
export async function previewFile(
  runtime: Runtime,
  opened: OpenedFile,
  choices: ImportChoices,
  pace: Pace,
): Promise<FilePreview> {
  const { library } = await readLibrary(runtime);
  if (opened.kind === 'library') {
    const { language } = runtime.settings.store.getState();
    const context = { library, language, batchId: runtime.services.secrets.randomId(), pace };
    const preview = await previewLibrary(opened.sheets, choices, context);
    return { kind: 'library', library, suggestedMode: 'update', ...preview };
  }

  const scenarios = (await readScenarios(runtime)).items;
  const device = { ...library, scenarios };
  if (opened.kind === 'pack') {
    const outcome = compareArchive(opened.pack, device);
    return { kind: 'pack', library, suggestedMode: 'keep', contents: opened.pack, outcome };
  }
  const { backup } = opened;
  const stored = await createHistory(runtime.storage).listSessions();
  const sessions = compareSessions(backup.sessions, stored.items);
  const own = await runtime.documents.read(PROGRESS_KEY, progressSchema);
  const practice = backup.practice && mergeProgress(own.value, backup.practice);
  return {
    kind: 'backup',
    library,
    suggestedMode: scenarios.length === 0 && isAsShipped(library) ? 'replace' : 'keep',
    contents: backup,
    outcome: { ...compareArchive(backup, device), sessions, practice },
  };
}
