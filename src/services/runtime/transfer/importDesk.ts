import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PickedFile } from '@/services/ports';
import type { Changes } from '@/services/records/repository';
import { archiveChanges } from '@/services/transfer/archive/compareArchive';
import { restoreChanges } from '@/services/transfer/archive/restoreChanges';
import {
  inParts,
  libraryChanges,
  type MergeMode,
  type Reversible,
} from '@/services/transfer/merge/libraryChanges';
import { oncePer } from '@/utils/oncePer';

import type { Runtime } from '../runtime';
import type { SaveResult } from '../saving/storage';
import { createPace, type OnProgress } from './pacer';
import type { FilePreview } from './previewFile';

interface ImportState {
  /** The file that the Import screen shows. */
  file: PickedFile | null;
  /** Tells one pick from the next, even of the same file. */
  pickCount: number;
  /** Takes back the last import. Null once the library or a scenario has changed since. */
  undo: Changes | null;
}

export interface ImportDesk {
  store: StoreApi<ImportState>;
  /** Opens the picker, and gives whether a file was chosen. */
  pick(): Promise<boolean>;
  /** One transaction. */
  confirm(preview: FilePreview, mode: MergeMode, onProgress: OnProgress): Promise<SaveResult>;
  undo(): Promise<SaveResult>;
}

function reversibleOf(preview: FilePreview, mode: MergeMode): Reversible {
  const defaultId = preview.library.defaultCareAreaId;
  if (preview.kind !== 'library') {
    // A pack may replace the library, but never removes a scenario.
    const scenarios = mode === 'replace' ? 'update' : mode;
    return archiveChanges(preview.outcome, { library: mode, scenarios }, defaultId);
  }
  if (!preview.outcome) throw new Error('The preview still has an open question');
  return libraryChanges(preview.outcome, mode, defaultId);
}

function createImportDesk({ services, storage }: Runtime): ImportDesk {
  const store = createStore<ImportState>(() => ({ file: null, pickCount: 0, undo: null }));
  storage.onCommitted(({ topics }) => {
    if (topics.has('library') || topics.has('scenarios')) store.setState({ undo: null });
  });

  return {
    store,
    async pick() {
      const file = await services.files.pick();
      if (file) store.setState(({ pickCount }) => ({ file, pickCount: pickCount + 1 }));
      return file !== null;
    },
    async confirm(preview, mode, onProgress) {
      const pace = createPace(services.clock, onProgress);
      if (preview.kind === 'backup') {
        const options = { mode, defaultId: preview.library.defaultCareAreaId };
        return storage.commit(() =>
          restoreChanges(preview.contents, preview.outcome, options, pace),
        );
      }
      const { apply, undo } = reversibleOf(preview, mode);
      const result = await storage.commit(() => inParts(apply, pace));
      if (result.saved) store.setState({ undo });
      return result;
    },
    undo() {
      const changes = store.getState().undo ?? {};
      return storage.commit(() =>
        inParts(
          changes,
          createPace(services.clock, () => {}),
        ),
      );
    },
  };
}

/** Made on first use and not with the runtime, so that the pump loads none of this. */
export const importDeskOf = oncePer(createImportDesk);
