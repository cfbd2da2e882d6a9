import { AppState, Platform } from 'react-native';

import type { ClockPort } from '@/services/ports';

// iOS reports `inactive` under its own overlays, with the pump still in view.
const isForeground = (): boolean => AppState.currentState !== 'background';

const LONGEST_WAIT_MS = 34;

/** A browser draws on the thread that runs this, so it waits for a gap. Safari offers none. */
function betweenFrames(work: () => void): void {
  if (Platform.OS !== 'web' || typeof requestIdleCallback === 'undefined') return work();
  requestIdleCallback(work, { timeout: LONGEST_WAIT_MS });
}

export const clock: ClockPort = {
  wallMs: () => Date.now(),
  monotonicMs: () => Math.round(performance.now()),
  every(intervalMs, callback) {
    let stopped = false;
    const timer = setInterval(() => betweenFrames(() => stopped || callback()), intervalMs);
    return () => {
      stopped = true;
      clearInterval(timer);
    };
  },
  after(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
  isForeground,
  onForegroundChange(listener) {
    let foreground = isForeground();
    const subscription = AppState.addEventListener('change', () => {
      if (foreground === isForeground()) return;
      foreground = !foreground;
      listener(foreground);
    });
    return () => subscription.remove();
  },
};
