import type { ClockPort, Unsubscribe } from '@/services/ports';

export interface ManualClock extends ClockPort {
  /** Lets time pass, and fires each timer at its own moment. */
  advance(ms: number): void;
  /** Sets the device's time, as a user can. No time passes. */
  setWallMs(wallMs: number): void;
  setForeground(foreground: boolean): void;
  pendingTimers(): number;
}

interface Timer {
  dueMs: number;
  repeatMs?: number;
  callback: () => void;
}

export function createManualClock(startWallMs = Date.UTC(2027, 0, 11, 9)): ManualClock {
  const timers = new Set<Timer>();
  const listeners = new Set<(foreground: boolean) => void>();
  let wallOffsetMs = startWallMs;
  let nowMs = 0;
  let foreground = true;

  function schedule(timer: Timer): Unsubscribe {
    timers.add(timer);
    return () => timers.delete(timer);
  }

  function firstDueBy(endMs: number): Timer | undefined {
    const due = [...timers].filter((timer) => timer.dueMs <= endMs);
    return due.sort((a, b) => a.dueMs - b.dueMs)[0];
  }

  return {
    wallMs: () => wallOffsetMs + nowMs,
    monotonicMs: () => nowMs,
    every: (repeatMs, callback) => schedule({ dueMs: nowMs + repeatMs, repeatMs, callback }),
    after: (delayMs, callback) => schedule({ dueMs: nowMs + delayMs, callback }),
    isForeground: () => foreground,
    onForegroundChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    advance(ms) {
      const endMs = nowMs + ms;
      for (let timer = firstDueBy(endMs); timer; timer = firstDueBy(endMs)) {
        nowMs = timer.dueMs;
        if (timer.repeatMs) timer.dueMs += timer.repeatMs;
        else timers.delete(timer);
        timer.callback();
      }
      nowMs = endMs;
    },
    setWallMs(wallMs) {
      wallOffsetMs = wallMs - nowMs;
    },
    setForeground(next) {
      if (next === foreground) return;
      foreground = next;
      listeners.forEach((listener) => listener(next));
    },
    pendingTimers: () => timers.size,
  };
}
