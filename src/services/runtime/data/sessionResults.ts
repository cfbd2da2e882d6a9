import { judgeChecks, ratingsOf } from '@/services/debrief/checks/checks';
import { readRun } from '@/services/debrief/run';
import type { Session } from '@/services/records/sessionSchema';
import type { SessionResult } from '@/services/reports/results';

import type { History } from './history';

/**
 * Judges stored sessions one by one, so that only one is in memory. A session with an event that
 * cannot be read could be misjudged, so it is reported and left out.
 */
export async function* sessionResults(
  history: History,
  sessions: readonly Session[],
  onUnreadable: (session: Session) => void,
): AsyncGenerator<SessionResult> {
  for (const session of sessions) {
    const { items, unreadable } = await history.allEvents({ sessionId: session.id });
    const run = readRun(items);
    if (unreadable.length > 0 || !run.scenario) onUnreadable(session);
    else yield { ...session, scenario: run.scenario, checks: judgeChecks(run, ratingsOf(items)) };
  }
}
