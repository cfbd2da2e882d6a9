import { useCallback, useEffect } from 'react';

import { debriefOf, type Debrief } from '@/services/debrief/debrief';
import type { Session } from '@/services/records/sessionSchema';
import { useLive, useRuntime } from '@/services/runtime/hooks';
import { useHistory } from '@/services/runtime/useHistory';
import { useStored } from '@/services/runtime/useStored';
import { isUnderWay } from '@/services/scenario/runner';

export interface DebriefedSession {
  session: Session;
  debrief: Debrief;
  unreadableEvents: number;
}

export interface DebriefReading {
  status: 'loading' | 'ready' | 'failed';
  /** Null where no such session is recorded. */
  value: DebriefedSession | null | undefined;
  isLive: boolean;
  refresh: () => void;
}

/** The page holds still while it is talked from: a live session is read again only when asked. */
export function useDebrief(sessionId: string): DebriefReading {
  const history = useHistory();
  const live = useRuntime().session;
  const isLive = useLive((state) => state.sessionId === sessionId);

  const takeReadings = useCallback(() => {
    const { sessionId: liveId, state } = live.store.getState();
    const goesOn = state.run === null || isUnderWay(state.run);
    if (liveId === sessionId && goesOn) live.dispatch({ type: 'takeReadings' });
  }, [live, sessionId]);
  // Effects run in order, so the readings are in the record before it is read.
  useEffect(takeReadings, [takeReadings]);

  const { status, value, retry } = useStored(
    'history',
    useCallback(async () => {
      const [{ value: session }, events] = await Promise.all([
        history.getSession(sessionId),
        history.allEvents({ sessionId }),
      ]);
      const unreadableEvents = events.unreadable.length;
      return session && { session, debrief: debriefOf(events.items), unreadableEvents };
    }, [history, sessionId]),
  );
  const refresh = (): void => {
    takeReadings();
    retry();
  };
  return { status, value, isLive, refresh };
}
