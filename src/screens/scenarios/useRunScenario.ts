import { useCallback } from 'react';

import { useRuntime } from '@/services/runtime/hooks';
import { useLock } from '@/services/runtime/useLock';
import type { Scenario } from '@/services/scenario/scenarioShape';

/** Starts a new session on the scenario, and returns to the pump, locked. */
export function useRunScenario(): (scenario: Scenario) => void {
  const { session } = useRuntime();
  const lock = useLock((state) => state.lock);
  return useCallback(
    (scenario) => {
      session.runScenario(scenario);
      lock();
    },
    [session, lock],
  );
}
