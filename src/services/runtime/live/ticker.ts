import type { ClockPort, Unsubscribe } from '@/services/ports';
import { timeMatters } from '@/services/records/checkpoint';
import { isAtRest } from '@/services/session/elapse';
import type { SessionState } from '@/services/session/sessionState';

const TICK_MS = 250;
/** Nothing moves while a stopped channel waits for the learner, but the wait must be resumable. */
const WAITING_TICK_MS = 1000;

interface Ticker {
  /** The real time spent in the foreground since the last call. */
  takeElapsedMs(): number;
  /** Ticks as often as this state needs, which for an idle pump is never. */
  pace(state: SessionState): void;
  stop(): void;
}

function intervalFor(state: SessionState): number | null {
  if (!isAtRest(state)) return TICK_MS;
  return timeMatters(state) ? WAITING_TICK_MS : null;
}

export function createTicker(clock: ClockPort, tick: () => void, onFrozen: () => void): Ticker {
  /** Null in the background, where no time passes. */
  let sinceMs = clock.isForeground() ? clock.monotonicMs() : null;
  let intervalMs: number | null = null;
  let cancel: Unsubscribe | null = null;

  function restart(): void {
    cancel?.();
    cancel = intervalMs !== null && sinceMs !== null ? clock.every(intervalMs, tick) : null;
  }

  const stopListening = clock.onForegroundChange((foreground) => {
    tick();
    sinceMs = foreground ? clock.monotonicMs() : null;
    restart();
    if (!foreground) onFrozen();
  });

  return {
    takeElapsedMs() {
      if (sinceMs === null) return 0;
      const elapsedMs = clock.monotonicMs() - sinceMs;
      sinceMs += elapsedMs;
      return elapsedMs;
    },
    pace(state) {
      const needed = intervalFor(state);
      if (needed === intervalMs) return;
      intervalMs = needed;
      restart();
    },
    stop() {
      stopListening();
      sinceMs = null;
      restart();
    },
  };
}
