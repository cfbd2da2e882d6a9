import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { Motion } from '@/components/pump/Moving';
import { loadMotionLibraries } from '@/screens/root/deferred';
import { useStorageStatus } from '@/services/runtime/hooks';

/** Nothing moves until start-up is over, so that the first key does not wait for Reanimated. */
export function useMotion(): Motion | null {
  const started = useStorageStatus((status) => status.loaded);
  const [motion, setMotion] = useState<Motion | null>(null);
  const [reduced, setReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    return () => subscription.remove();
  }, []);
  useEffect(() => {
    if (!started) return;
    // If it cannot be fetched the pump runs on, as it does with reduced motion.
    loadMotionLibraries().then(({ Animated }) => setMotion(Animated), console.warn);
  }, [started]);
  return reduced ? null : motion;
}
