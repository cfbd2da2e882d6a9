import { useMemo } from 'react';

import { createSavedScenarios, type SavedScenarios } from './data/savedScenarios';
import { useRuntime } from './hooks';

/** Built here and not with the runtime, so that the pump does not load the scenario schema. */
export function useSavedScenarios(): SavedScenarios {
  const { storage } = useRuntime();
  return useMemo(() => createSavedScenarios(storage), [storage]);
}
