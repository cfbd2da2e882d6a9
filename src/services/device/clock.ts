import { AppState } from 'react-native';

import type { ClockPort } from '@/services/ports';

// iOS reports `inactive` under its own overlays, with the pump still in view.
const isForeground = (): boolean => AppState.currentState !== 'background';

export const clock: ClockPort = {
  wallMs: () => Date.now(),
  monotonicMs: () => Math.round(performance.now()),
  every(intervalMs, callback) {
    const timer = setInterval(callback, intervalMs);
    return () => clearInterval(timer);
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
