import type { ScreenPort, Unsubscribe } from '@/services/ports';

import { bestEffort } from '../bestEffort';

/** A browser drops the lock when the page is hidden, and Safari gives it only after a touch. */
const RETRY_EVENTS = ['visibilitychange', 'pointerup'];

function keepAwake(): Unsubscribe {
  let lock: Promise<WakeLockSentinel> | undefined;

  function forget(): void {
    lock = undefined;
  }

  function hold(): void {
    if (lock || document.hidden || !('wakeLock' in navigator)) return;
    lock = navigator.wakeLock.request('screen');
    lock.then((sentinel) => sentinel.addEventListener('release', forget), forget);
  }

  hold();
  for (const event of RETRY_EVENTS) document.addEventListener(event, hold);
  return () => {
    for (const event of RETRY_EVENTS) document.removeEventListener(event, hold);
    void bestEffort(async () => (await lock)?.release());
  };
}

export const browserScreen: ScreenPort = {
  keepAwake,
  // A page turns with the device, and the web manifest allows every orientation.
  allowRotation() {},
};
