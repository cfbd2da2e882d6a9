import { useMemo } from 'react';

import { createHistory, type History } from './data/history';
import { createHistoryEdits, type HistoryEdits } from './data/historyEdits';
import { useRuntime } from './hooks';

/** Built here and not with the runtime, so that the pump loads none of the event schemas. */
export function useHistory(): History & HistoryEdits {
  const runtime = useRuntime();
  return useMemo(() => {
    const history = createHistory(runtime.storage);
    return { ...history, ...createHistoryEdits(runtime, history) };
  }, [runtime]);
}
