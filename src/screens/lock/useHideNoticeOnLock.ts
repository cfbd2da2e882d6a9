import { useEffect } from 'react';

import { hideNotice } from '@/components/overlay/notices';
import { useRuntime } from '@/services/runtime/hooks';

/** The instructor's notice may name a scenario or offer Undo, so it must not outlast the lock. */
export function useHideNoticeOnLock(): void {
  const { lock } = useRuntime();
  useEffect(
    () =>
      lock.subscribe((now, before) => {
        if (before.phase === 'unlocked' && now.phase !== 'unlocked') hideNotice();
      }),
    [lock],
  );
}
