import type { ClockPort, Unsubscribe } from '@/services/ports';
import type { Checkpoint } from '@/services/records/checkpoint';
import type { ChangeStream, Ids, Repository } from '@/services/records/repository';
import { isAmong } from '@/services/records/selection';
import type { SessionHeader } from '@/services/records/sessionSchema';
import type { EventLogEntry } from '@/services/session/eventLog';
import { createQueue } from '@/utils/queue';

/** Long enough for the key that caused the events to be painted first. */
const EVENT_DELAY_MS = 100;
const CHECKPOINT_DELAY_MS = 2000;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 300_000;

export interface Unwritten {
  sessions: SessionHeader[];
  events: EventLogEntry[];
  checkpoint?: Checkpoint | null;
}

export interface Writer {
  addSession(session: SessionHeader): void;
  addEvents(events: readonly EventLogEntry[]): void;
  setCheckpoint(checkpoint: Checkpoint | null): void;
  /** A copy of what is not known to be stored yet. */
  unwritten(): Unwritten;
  /** Drops what is waiting of sessions that have been deleted. */
  forget(sessionIds: Ids): void;
  /** Writes what is waiting now. It never rejects: a failed write is kept and tried again. */
  flush(): Promise<void>;
  /** `onCommitted` runs before any later write begins. */
  commit(changes: ChangeStream, onCommitted: () => void): Promise<void>;
  /** Ends the timed writes and retries. What is waiting can still be read. */
  stop(): void;
}

/** The one writer. Waiting events and the checkpoint go in one transaction. */
export function createWriter(
  repository: Promise<Repository>,
  clock: ClockPort,
  report: (failing: boolean) => void,
): Writer {
  const inTurn = createQueue();
  const waiting: Unwritten = { sessions: [], events: [] };
  let timer: { dueMs: number; cancel: Unsubscribe } | null = null;
  let retryMs = 0;
  let stopped = false;

  function cancelTimer(): void {
    timer?.cancel();
    timer = null;
  }

  function flushWithin(delayMs: number): void {
    const waitMs = retryMs || delayMs;
    const dueMs = clock.monotonicMs() + waitMs;
    if (stopped || (timer && timer.dueMs <= dueMs)) return;
    cancelTimer();
    timer = { dueMs, cancel: clock.after(waitMs, () => void flush()) };
  }

  function unwritten(): Unwritten {
    return { ...waiting, sessions: [...waiting.sessions], events: [...waiting.events] };
  }

  async function writeWaiting(): Promise<void> {
    const target = await repository;
    cancelTimer();
    const batch = unwritten();
    try {
      if (batch.events.length > 0 || batch.checkpoint !== undefined) await target.commit([batch]);
      waiting.sessions.splice(0, batch.sessions.length);
      waiting.events.splice(0, batch.events.length);
      if (waiting.checkpoint === batch.checkpoint) delete waiting.checkpoint;
      retryMs = 0;
    } catch {
      retryMs = Math.min(LONGEST_RETRY_MS, retryMs * 2 || FIRST_RETRY_MS);
      flushWithin(retryMs);
    }
    report(retryMs > 0);
  }

  function flush(): Promise<void> {
    return inTurn(writeWaiting);
  }

  return {
    unwritten,
    flush,
    addSession(session) {
      waiting.sessions.push(session);
    },
    addEvents(events) {
      waiting.events.push(...events);
      flushWithin(EVENT_DELAY_MS);
    },
    setCheckpoint(checkpoint) {
      waiting.checkpoint = checkpoint;
      flushWithin(checkpoint ? CHECKPOINT_DELAY_MS : EVENT_DELAY_MS);
    },
    forget(ids) {
      waiting.sessions = waiting.sessions.filter(({ id }) => !isAmong(ids, id));
      waiting.events = waiting.events.filter(({ sessionId }) => !isAmong(ids, sessionId));
      const { checkpoint } = waiting;
      if (checkpoint && isAmong(ids, checkpoint.sessionId)) waiting.checkpoint = null;
    },
    commit: (changes, onCommitted) =>
      inTurn(async () => {
        await (await repository).commit(changes);
        onCommitted();
      }),
    stop() {
      stopped = true;
      cancelTimer();
    },
  };
}
