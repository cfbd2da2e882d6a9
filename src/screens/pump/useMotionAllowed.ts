import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useStorageStatus } from '@/services/runtime/hooks';

/** Nothing moves until start-up is over, so that the first key does not wait for Reanimated. */
export function useMotionAllowed(): boolean {
  const started = useStorageStatus((status) => status.loaded);
  const [reduced, setReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    return () => subscription.remove();
  }, []);
  return started && !reduced;
}
