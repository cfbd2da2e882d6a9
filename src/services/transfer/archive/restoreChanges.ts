import { PROGRESS_KEY, type Progress } from '@/services/practice/progress';
import type { Changes } from '@/services/records/repository';
import { sessionHeaderSchema, type Session } from '@/services/records/sessionSchema';

import { inParts, writesFor, type MergeMode } from '../merge/libraryChanges';
import type { Comparison } from '../merge/libraryContents';
import { stage, type Pace } from '../pace';
import type { Backup } from './backup';
import { archiveChanges, type ArchiveComparison } from './compareArchive';

export interface BackupComparison extends ArchiveComparison {
  sessions: Comparison<Session>;
  /** The backup's practice progress, joined with the device's. */
  practice: Progress | null;
}

/** The parts of the one transaction that restores a backup. No mode removes a session. */
export async function* restoreChanges(
  backup: Backup,
  comparison: BackupComparison,
  { mode, defaultId }: { mode: MergeMode; defaultId: string },
  pace: Pace,
): AsyncGenerator<Changes> {
  const { apply } = archiveChanges(comparison, { library: mode, scenarios: mode }, defaultId);
  yield* inParts(apply, stage(pace, 0, 0.1));
  if (mode !== 'keep') {
    const fallbackId = apply.settings?.defaultCareAreaId ?? defaultId;
    const defaultCareAreaId = comparison.defaultCareAreaId ?? fallbackId;
    // Whoever restores a backup has already seen the disclaimer on this device.
    yield { settings: { ...backup.preferences, defaultCareAreaId, disclaimerAccepted: true } };
  }
  if (comparison.practice) yield { documents: { [PROGRESS_KEY]: comparison.practice } };

  const { added, changed } = comparison.sessions;
  const outgrown = (mode === 'keep' ? [] : changed)
    .filter(({ before, after }) => after.eventCount > before.eventCount)
    .map(({ before }) => before.id);
  const sessions = writesFor(comparison.sessions, mode).apply.save;
  if (outgrown.length > 0) yield { deleteSessions: outgrown };
  yield { sessions: sessions.map((session) => sessionHeaderSchema.parse(session)) };

  const wanted = new Set([...added.map(({ id }) => id), ...outgrown]);
  if (wanted.size === 0) return;
  for await (const page of backup.eventPages(stage(pace, 0.1, 1))) {
    yield { events: page.filter(({ sessionId }) => wanted.has(sessionId)) };
  }
}
