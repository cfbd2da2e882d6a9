import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '@/services/runtime/hooks';

const TICK_MS = 250;

/** Counts down to a wall time, and stays at 0. Null when there is no such time. */
export function useSecondsUntil(wallTime: number | null): number | null {
  const { clock } = useServices();
  const subscribe = useCallback(
    (onTick: () => void) => (wallTime === null ? () => undefined : clock.every(TICK_MS, onTick)),
    [clock, wallTime],
  );
  return useSyncExternalStore(subscribe, () =>
    wallTime === null ? null : Math.max(0, Math.ceil((wallTime - clock.wallMs()) / 1000)),
  );
}
