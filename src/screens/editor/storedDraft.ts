import { useCallback, useEffect, useRef } from 'react';

import { useRuntime } from '@/services/runtime/hooks';
import type { Runtime } from '@/services/runtime/runtime';

import type { EditorStore } from './editorContext';

/** A write for each key would slow typing. */
const WRITE_DELAY_MS = 300;

type StopStoring = (lastChanges: 'keep' | 'drop') => void;

function keepStoring(store: EditorStore, key: string, runtime: Runtime): StopStoring {
  const { clock } = runtime.services;
  let cancelWrite: (() => void) | null = null;

  function writePending(): void {
    if (!cancelWrite) return;
    cancelWrite();
    cancelWrite = null;
    // If this fails the form still holds the draft, the next change tries again, and Save tells.
    void runtime.documents.save(key, store.getState().draft);
  }

  const stopWatchingApp = clock.onForegroundChange(writePending);
  const stopWatchingForm = store.subscribe((now, before) => {
    if (now.draft !== before.draft) cancelWrite ??= clock.after(WRITE_DELAY_MS, writePending);
  });
  return (lastChanges) => {
    stopWatchingApp();
    stopWatchingForm();
    if (lastChanges === 'keep') writePending();
    cancelWrite?.();
    cancelWrite = null;
  };
}

/** Stores the draft as it changes. Returns the function that ends that and removes it. */
export function useStoredDraft(store: EditorStore, key: string): () => Promise<unknown> {
  const runtime = useRuntime();
  const stop = useRef<StopStoring>(undefined);

  useEffect(() => {
    const stopStoring = keepStoring(store, key, runtime);
    stop.current = stopStoring;
    return () => stopStoring('keep');
  }, [store, key, runtime]);

  return useCallback(() => {
    stop.current?.('drop');
    return runtime.documents.remove(key);
  }, [key, runtime]);
}
