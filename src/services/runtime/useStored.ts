import { useCallback, useEffect, useState } from 'react';

import type { Listing } from '@/services/records/parseRecords';

import { useRuntime } from './hooks';
import type { Topic } from './saving/storage';

const FIRST_PAGE = 30;
const NO_LISTING: Listing<never> = { items: [], unreadable: [], hasMore: false };

interface Progress {
  /** `loading` lasts until this `load` has answered once. Later reads do not bring it back. */
  status: 'loading' | 'ready' | 'failed';
  retry(): void;
}

interface Answer<Value> {
  from: unknown;
  failed: boolean;
  value?: Value;
}

/**
 * Reads now, and again when `load` or the topic changes. `load` must keep its identity between
 * renders. The last value stays while the next is read.
 */
export function useStored<Value>(
  topic: Topic | null,
  load: () => Promise<Value>,
): Progress & { value: Value | undefined } {
  const { revisions } = useRuntime().storage;
  const [answer, setAnswer] = useState<Answer<Value>>({ from: null, failed: false });
  const [attempt, setAttempt] = useState(0);
  const retry = useCallback(() => setAttempt((count) => count + 1), []);

  useEffect(() => {
    const revision = (): number => (topic ? revisions.getState()[topic] : 0);
    let readRevision: number | null = null;
    let reading = false;
    let wanted = true;

    // One read at a time, so that a stream of events can neither pile reads up nor starve them.
    async function read(): Promise<void> {
      if (reading) return;
      reading = true;
      while (wanted && readRevision !== revision()) {
        readRevision = revision();
        const result = await load().then(
          (value) => ({ failed: false, value }),
          () => ({ failed: true }),
        );
        if (wanted) setAnswer((last) => ({ ...last, ...result, from: load }));
      }
      reading = false;
    }

    void read();
    const unsubscribe = revisions.subscribe(() => void read());
    return () => {
      wanted = false;
      unsubscribe();
    };
  }, [revisions, topic, load, attempt]);

  const settled = answer.failed ? 'failed' : 'ready';
  return { status: answer.from === load ? settled : 'loading', value: answer.value, retry };
}

/** A list that opens on its first rows, however long it is. `loadMore` doubles what is read. */
export function useStoredList<Item>(
  topic: Topic,
  load: (limit: number) => Promise<Listing<Item>>,
): Progress & Listing<Item> & { loadMore(): void } {
  const [grown, setGrown] = useState({ load, limit: FIRST_PAGE });
  const limit = grown.load === load ? grown.limit : FIRST_PAGE;
  const loadRows = useCallback(() => load(limit), [load, limit]);
  const { value = NO_LISTING, status, retry } = useStored(topic, loadRows);
  const canGrow = status === 'ready' && value.hasMore;
  const loadMore = useCallback(() => {
    if (canGrow) setGrown({ load, limit: limit * 2 });
  }, [canGrow, load, limit]);
  const isGrowing = status === 'loading' && limit > FIRST_PAGE;
  return { ...value, status: isGrowing ? 'ready' : status, retry, loadMore };
}
