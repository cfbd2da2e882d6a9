import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { MotionContext, type Motion } from '@/components/pump/Moving';
import { loadMotionLibraries } from '@/screens/root/deferred';
import { usePump, useStorageStatus } from '@/services/runtime/hooks';

/** Nothing moves until start-up is over, so that the first key does not wait for Reanimated. */
export function MotionProvider({ children }: { children: ReactNode }): ReactElement {
  const started = useStorageStatus((status) => status.loaded);
  const isAlarming = usePump((pump) => pump.alarms.length > 0);
  const [motion, setMotion] = useState<Motion | null>(null);
  const [reduced, setReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    return () => subscription.remove();
  }, []);
  useEffect(() => {
    if (!started) return;
    // If it cannot be fetched the pump runs on with nothing moving, and an alarm tries again.
    loadMotionLibraries().then(({ Animated }) => setMotion(Animated), console.warn);
  }, [started, isAlarming]);
  return <MotionContext value={reduced ? null : motion}>{children}</MotionContext>;
}
