import { useMemo } from 'react';

import { useRuntime } from './hooks';
import { createSavedScenarios, type SavedScenarios } from './savedScenarios';

/** Built here and not with the runtime, so that the pump does not load the scenario schema. */
export function useSavedScenarios(): SavedScenarios {
  const { storage } = useRuntime();
  return useMemo(() => createSavedScenarios(storage), [storage]);
}
