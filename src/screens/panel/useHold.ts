import { useEffect, useMemo } from 'react';

import { loadDeferredScreens } from '@/screens/root/deferred';
import type { ClockPort, Unsubscribe } from '@/services/ports';
import { useServices } from '@/services/runtime/hooks';
import { useLock } from '@/services/runtime/useLock';

const HOLD_MS = 2000;

interface Hold {
  begin: () => void;
  end: () => void;
}

function createHold(clock: ClockPort, onHeld: () => void): Hold {
  let cancel: Unsubscribe | undefined;
  const end = (): void => cancel?.();
  const begin = (): void => {
    end();
    cancel = clock.after(HOLD_MS, onHeld);
    // A load that fails here is tried again, and reported, when the panel is shown.
    loadDeferredScreens().catch(() => undefined);
  };
  return { begin, end };
}

/** The long press that asks for the panel. `onLongPress` knows no held key and no third finger. */
export function useHold(): Hold {
  const { clock } = useServices();
  const request = useLock((lock) => lock.request);
  const hold = useMemo(() => createHold(clock, request), [clock, request]);
  useEffect(() => hold.end, [hold]);
  return hold;
}
