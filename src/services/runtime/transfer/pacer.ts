import type { ClockPort } from '@/services/ports';
import type { Pace } from '@/services/transfer/pace';

/** Well under the pump's tick, and long enough that the pauses cost little. */
const WORK_BETWEEN_PAUSES_MS = 60;

export type OnProgress = (done: number) => void;

/** Lets the screen, touches and the pump's ticker have their turn during long work. */
export function createPace(clock: ClockPort, onProgress: OnProgress): Pace {
  let workingSinceMs = clock.monotonicMs();
  return async (done) => {
    if (clock.monotonicMs() - workingSinceMs < WORK_BETWEEN_PAUSES_MS) return;
    onProgress(done);
    await new Promise<void>((resume) => void clock.after(0, resume));
    workingSinceMs = clock.monotonicMs();
  };
}
