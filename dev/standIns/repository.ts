import type { CareArea, Drug } from '@/services/clinical/drugSchema';
import type { Checkpoint } from '@/services/records/checkpoint';
import type {
  Changes,
  Ids,
  Page,
  Repository,
  StoredRecord,
  StoredSession,
} from '@/services/records/repository';
import { summaryOf } from '@/services/records/scenarioSummary';
import {
  asStored,
  filterDrugs,
  isAmong,
  pageOf,
  selectDrugs,
  selectEvents,
  selectSessions,
  storedByKey,
} from '@/services/records/selection';
import type { SessionHeader } from '@/services/records/sessionSchema';
import type { Scenario } from '@/services/scenario/scenarioShape';
import type { EventLogEntry } from '@/services/session/eventLog';
import { compareText } from '@/utils/compareText';
import { createQueue } from '@/utils/queue';

interface MemoryRepository extends Repository {
  /** The next writes fail: one, so many, `Infinity` for all, or 0 to work again. */
  failWrites(count?: number): void;
}

interface Tables {
  careAreas: CareArea[];
  drugs: Drug[];
  scenarios: Scenario[];
  sessions: SessionHeader[];
  events: EventLogEntry[];
  settings: StoredRecord[];
  documents: StoredRecord[];
  checkpoint: Checkpoint | null;
}

function changed<Row extends { id: string }>(
  rows: Row[],
  deleted: Ids | undefined,
  saved: readonly Row[] = [],
): Row[] {
  const kept = rows.filter(({ id }) => !isAmong(deleted, id));
  return [...new Map([...kept, ...saved].map((row) => [row.id, row])).values()];
}

function changedEvents(events: EventLogEntry[], changes: Changes): EventLogEntry[] {
  const kept = events.filter(({ sessionId }) => !isAmong(changes.deleteSessions, sessionId));
  const firstWins = [...kept, ...(changes.events ?? [])].reverse();
  return [...new Map(firstWins.map((each) => [`${each.seq} ${each.sessionId}`, each])).values()];
}

function withChanges(tables: Tables, changes: Changes): Tables {
  const drugs = tables.drugs.filter((drug) => !isAmong(changes.deleteCareAreas, drug.careAreaId));
  const isDeleted = isAmong(changes.deleteSessions, tables.checkpoint?.sessionId ?? '');
  const { checkpoint = isDeleted ? null : tables.checkpoint } = changes;
  return {
    careAreas: changed(tables.careAreas, changes.deleteCareAreas, changes.careAreas),
    drugs: changed(drugs, changes.deleteDrugs, changes.drugs),
    scenarios: changed(tables.scenarios, changes.deleteScenarios, changes.scenarios),
    sessions: changed(tables.sessions, changes.deleteSessions, changes.sessions),
    events: changedEvents(tables.events, changes),
    settings: changed(tables.settings, [], storedByKey(changes.settings)),
    documents: changed(tables.documents, changes.deleteDocuments, storedByKey(changes.documents)),
    checkpoint,
  };
}

function only<Row extends { id: string }>(rows: Row[], id: string): Row[] {
  return rows.filter((row) => row.id === id);
}

export function createMemoryRepository(): MemoryRepository {
  const inTurn = createQueue();
  let failures = 0;
  let tables: Tables = {
    careAreas: [],
    drugs: [],
    scenarios: [],
    sessions: [],
    events: [],
    settings: [],
    documents: [],
    checkpoint: null,
  };

  function scenarios(page: Page): Scenario[] {
    const sorted = [...tables.scenarios].sort(
      (a, b) => b.updatedAt - a.updatedAt || compareText(b.id, a.id),
    );
    return pageOf(sorted, page);
  }

  function counted(session: SessionHeader): StoredSession {
    const last = selectEvents(tables.events, { sessionId: session.id }).at(-1);
    return { ...asStored(session), eventCount: last?.seq ?? 0 };
  }

  return {
    failWrites(count = 1) {
      failures = count;
    },
    commit: (stream) =>
      inTurn(async () => {
        let next = tables;
        for await (const changes of stream) next = withChanges(next, changes);
        if (failures-- > 0) throw new Error('The stand-in was told to fail this write');
        tables = next;
      }),
    scrub: async () => undefined,
    listCareAreas: async () => tables.careAreas.map(asStored),
    listDrugs: async (query) => selectDrugs(tables.drugs, query).map(asStored),
    countDrugs: async (filter) => filterDrugs(tables.drugs, filter).length,
    getDrug: async (id) => only(tables.drugs, id).map(asStored)[0] ?? null,
    listScenarios: async (page) => scenarios(page).map(asStored),
    listScenarioSummaries: async (page) => scenarios(page).map(summaryOf).map(asStored),
    getScenario: async (id) => only(tables.scenarios, id).map(asStored)[0] ?? null,
    listSessions: async (query) => selectSessions(tables.sessions, query).map(counted),
    getSession: async (id) => only(tables.sessions, id).map(counted)[0] ?? null,
    listEvents: async (query) =>
      selectEvents(tables.events, query).map((event) => ({
        id: String(event.seq),
        json: JSON.stringify(event),
      })),
    listSettings: async () => tables.settings,
    getDocument: async (key) => only(tables.documents, key)[0] ?? null,
    async getCheckpoint() {
      const { checkpoint } = tables;
      return checkpoint && { id: checkpoint.sessionId, json: JSON.stringify(checkpoint) };
    },
  };
}
