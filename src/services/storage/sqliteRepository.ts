import { SCRUB_OWED, type ChangeStream, type Repository } from '@/services/records/repository';
import { createQueue } from '@/utils/queue';

import { DATABASE_VERSION, migrate, versionOf } from './migrations';
import {
  drugCountQuery,
  drugsQuery,
  eventsQuery,
  recordQuery,
  scenariosQuery,
  sessionQuery,
  sessionsQuery,
  type Sql,
} from './queries';
import { inTransaction, rollBack, type SqlDriver } from './sqlDriver';
import { writeChanges } from './writeChanges';

/**
 * The journal stays SQLite's default, which is removed at each commit: a write-ahead log would keep
 * deleted sessions until it was next reset. `secure_delete` zeroes what is deleted.
 */
const PRAGMAS = 'PRAGMA secure_delete = ON; PRAGMA synchronous = FULL; PRAGMA temp_store = MEMORY;';

function commit(db: SqlDriver, stream: ChangeStream): Promise<void> {
  return inTransaction(db, async () => {
    for await (const changes of stream) await writeChanges(db, changes);
  });
}

/** Zeroing misses the stray copies that SQLite leaves as it rebalances pages. A rebuild does not. */
async function scrub(db: SqlDriver): Promise<void> {
  try {
    await db.execAsync('VACUUM');
  } catch (error) {
    await rollBack(db);
    throw error;
  }
  await commit(db, [{ deleteDocuments: [SCRUB_OWED] }]);
}

function createSqliteRepository(db: SqlDriver): Repository {
  // A query that slipped into an open transaction would read, or lose, what is not committed.
  const inTurn = createQueue();

  function all<Row>([text, ...values]: Sql): Promise<Row[]> {
    return inTurn(() => db.getAllAsync<Row>(text, values));
  }

  async function first<Row>(sql: Sql): Promise<Row | null> {
    return (await all<Row>(sql))[0] ?? null;
  }

  return {
    commit: (stream) => inTurn(() => commit(db, stream)),
    scrub: () => inTurn(() => scrub(db)),
    listCareAreas: () => all(['SELECT id, json FROM care_areas ORDER BY rowid']),
    listDrugs: (query) => all(drugsQuery(query)),
    async countDrugs(filter) {
      const row = await first<{ count: number }>(drugCountQuery(filter));
      return row?.count ?? 0;
    },
    getDrug: (id) => first(recordQuery('drugs', id)),
    listScenarios: (page) => all(scenariosQuery('json', page)),
    listScenarioSummaries: (page) => all(scenariosQuery('summary', page)),
    getScenario: (id) => first(recordQuery('scenarios', id)),
    listSessions: (query) => all(sessionsQuery(query)),
    getSession: (id) => first(sessionQuery(id)),
    listEvents: (query) => all(eventsQuery(query)),
    listSettings: () => all(['SELECT id, json FROM settings']),
    getDocument: (key) => first(recordQuery('documents', key)),
    getCheckpoint: () => first(['SELECT session_id AS id, json FROM checkpoint']),
  };
}

export async function openSqliteRepository(db: SqlDriver): Promise<Repository | 'newerVersion'> {
  const version = await versionOf(db);
  if (version > DATABASE_VERSION) return 'newerVersion';
  await db.execAsync(PRAGMAS);
  await migrate(db, version);
  return createSqliteRepository(db);
}
