import { eventSchema } from '@/services/records/eventSchema';
import { joinPages, parseRecords, type Found, type Listing } from '@/services/records/parseRecords';
import type { EventQuery, SessionQuery, StoredSession } from '@/services/records/repository';
import { selectEvents, selectSessions } from '@/services/records/selection';
import { sessionHeaderSchema, type Session } from '@/services/records/sessionSchema';
import type { EventLogEntry } from '@/services/session/eventLog';

import type { Storage } from '../saving/storage';
import type { Unwritten } from '../saving/writer';

const EVENT_PAGE = 500;

type EventFilter = Pick<EventQuery, 'sessionId' | 'types' | 'afterSeq'>;

/** Reads the record: what is stored, together with what is still waiting to be written. */
export interface History {
  listSessions(query?: SessionQuery): Promise<Listing<Session>>;
  getSession(id: string): Promise<Found<Session>>;
  listEvents(query: EventQuery): Promise<Listing<EventLogEntry>>;
  /** Oldest first, for work that need not hold a whole session in memory. */
  eventPages(filter: EventFilter): AsyncIterable<Listing<EventLogEntry>>;
  allEvents(filter: EventFilter): Promise<Listing<EventLogEntry>>;
}

function sessionsOf(rows: StoredSession[], unwritten: Unwritten, limit?: number): Listing<Session> {
  const stored = parseRecords(rows, sessionHeaderSchema, limit);
  const counts = new Map(rows.map(({ id, eventCount }) => [id, eventCount]));
  for (const { sessionId, seq } of unwritten.events) counts.set(sessionId, seq);
  const headers = new Map([...unwritten.sessions, ...stored.items].map((each) => [each.id, each]));
  const items = [...headers].map(([id, header]) => ({
    ...header,
    eventCount: counts.get(id) ?? 0,
  }));
  return { ...stored, items };
}

// Each read copies what is unwritten first: a write that lands meanwhile is then in both, and never
// in neither.
export function createHistory({ repository, writer }: Storage): History {
  async function listEvents(query: EventQuery): Promise<Listing<EventLogEntry>> {
    const unwritten = selectEvents(writer.unwritten().events, query);
    const rows = await (await repository).listEvents(query);
    const stored = parseRecords(rows, eventSchema, query.limit);
    if (unwritten.length === 0 || (stored.hasMore && !query.newestFirst)) return stored;
    const bySeq = new Map([...stored.items, ...unwritten].map((event) => [event.seq, event]));
    const items = selectEvents([...bySeq.values()], query);
    return { ...stored, items, hasMore: stored.hasMore || items.length === query.limit };
  }

  async function* eventPages(filter: EventFilter): AsyncGenerator<Listing<EventLogEntry>> {
    for (let { afterSeq } = filter; ;) {
      const page = await listEvents({ ...filter, afterSeq, limit: EVENT_PAGE });
      yield page;
      if (!page.hasMore) return;
      afterSeq = Math.max(page.items.at(-1)?.seq ?? 0, Number(page.unreadable.at(-1)?.id ?? 0));
    }
  }

  return {
    listEvents,
    eventPages,
    allEvents: (filter) => joinPages(eventPages(filter)),
    async listSessions(query = {}) {
      const unwritten = writer.unwritten();
      const all = sessionsOf(await (await repository).listSessions(query), unwritten, query.limit);
      const items = selectSessions(all.items, query);
      return { ...all, items, hasMore: all.hasMore || items.length === query.limit };
    },
    async getSession(id) {
      const unwritten = writer.unwritten();
      const row = await (await repository).getSession(id);
      const value = sessionsOf(row ? [row] : [], unwritten).items.find((each) => each.id === id);
      if (value) return { status: 'found', value };
      return { status: row ? 'unreadable' : 'missing', value: null };
    },
  };
}
