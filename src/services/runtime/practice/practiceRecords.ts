import { createStore, type StoreApi } from 'zustand/vanilla';

import { orderBookOf, type OrderBook } from '@/services/practice/orderBook';
import {
  noProgress,
  PROGRESS_KEY,
  progressSchema,
  type Progress,
} from '@/services/practice/progress';

import type { Library } from '../data/library';
import type { Runtime } from '../runtime';

export interface PracticeRecordsState {
  /** Null until the library and the progress have been read. */
  book: OrderBook | null;
  progress: Progress;
  /** Progress that cannot be read is left as it is until the learner resets it. */
  trouble: 'loadFailed' | 'unreadable' | 'unsaved' | null;
}

export interface PracticeRecords {
  store: StoreApi<PracticeRecordsState>;
  load(): Promise<void>;
  keep(progress: Progress): void;
  reset(): void;
}

export async function readOrderBook(library: Library): Promise<OrderBook> {
  const { items } = await library.allDrugs();
  return orderBookOf(library.careAreas.getState().items, items);
}

export function createPracticeRecords(runtime: Runtime): PracticeRecords {
  const { documents, library, storage, services } = runtime;
  const fresh = (): Progress => noProgress(services.secrets.randomId());
  const store = createStore<PracticeRecordsState>(() => ({
    book: null,
    progress: fresh(),
    trouble: null,
  }));
  let shelved: { revision: number; book: OrderBook } | null = null;
  let saving: Promise<void> = Promise.resolve();

  async function readBook(): Promise<OrderBook> {
    const revision = storage.revisions.getState().library;
    if (shelved?.revision === revision) return shelved.book;
    shelved = { revision, book: await readOrderBook(library) };
    return shelved.book;
  }

  function keep(progress: Progress): void {
    store.setState({ progress });
    if (store.getState().trouble === 'unreadable') return;
    saving = documents
      .save(PROGRESS_KEY, progress)
      .then(({ saved }) => store.setState({ trouble: saved ? null : 'unsaved' }));
  }

  /** Read each time, since a backup may have been restored. What is not saved yet is newer. */
  async function readProgress(): Promise<void> {
    await saving;
    const { progress, trouble } = store.getState();
    if (trouble === 'unsaved') return keep(progress);
    const { status, value } = await documents.read(PROGRESS_KEY, progressSchema);
    store.setState({
      progress: value ?? progress,
      trouble: status === 'unreadable' ? status : null,
    });
    if (status === 'missing') keep(progress);
  }

  return {
    store,
    keep,
    async load() {
      store.setState({ book: null });
      try {
        await runtime.loaded;
        const book = await readBook();
        await readProgress();
        store.setState({ book });
      } catch (error) {
        console.warn('Practice could not read the library or its progress', error);
        store.setState({ trouble: 'loadFailed' });
      }
    },
    reset() {
      store.setState({ trouble: null });
      keep(fresh());
    },
  };
}
