import type { ClockPort, Unsubscribe } from '@/services/ports';
import { timeMatters } from '@/services/records/checkpoint';
import { isAtRest, realMsUntilEvent } from '@/services/session/elapse';
import type { SessionState } from '@/services/session/sessionState';

const TICK_MS = 250;
/** Nothing moves while a stopped channel waits for the learner, but the wait must be resumable. */
const WAITING_TICK_MS = 1000;
/** For this long after a digit, running volumes are redrawn only this often, so no key waits on them. */
const TYPING_MS = 1000;

interface Ticker {
  /** The real time spent in the foreground since the last call. */
  takeElapsedMs(): number;
  /** Ticks as often as this state needs, which for an idle pump is never. */
  pace(state: SessionState): void;
  /** Skips ticks in which nothing is due while a number is typed. Their time is not lost. */
  setTyping(isTyping: boolean): void;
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
  let typingUntilMs = 0;
  let paced: SessionState | null = null;
  const dueInMs = (): number => (paced ? realMsUntilEvent(paced) : 0);

  function tickUnlessTyping(): void {
    const nowMs = clock.monotonicMs();
    const waitedMs = nowMs - (sinceMs ?? nowMs);
    if (nowMs >= typingUntilMs || waitedMs >= Math.min(TYPING_MS, dueInMs())) tick();
  }

  function restart(): void {
    cancel?.();
    cancel =
      intervalMs !== null && sinceMs !== null ? clock.every(intervalMs, tickUnlessTyping) : null;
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
    setTyping(isTyping) {
      typingUntilMs = isTyping ? clock.monotonicMs() + TYPING_MS : 0;
    },
    pace(state) {
      paced = state;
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
