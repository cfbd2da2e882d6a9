import { SCRUB_OWED, type Changes, type Ids } from '@/services/records/repository';
import { summaryOf } from '@/services/records/scenarioSummary';
import { asStored, drugSortKey, storedByKey } from '@/services/records/selection';

import type { SqlDriver, SqlValue } from './sqlDriver';

/** Each statement is a round trip to another thread, and the pump gets a turn between them. */
const ROWS_PER_STATEMENT = 150;

function* chunksOf<Item>(items: readonly Item[]): Generator<Item[]> {
  for (let start = 0; start < items.length; start += ROWS_PER_STATEMENT) {
    yield items.slice(start, start + ROWS_PER_STATEMENT);
  }
}

export function placeholders(values: readonly unknown[]): string {
  return `(${values.map(() => '?').join()})`;
}

async function remove(db: SqlDriver, table: string, column: string, ids: Ids = []): Promise<void> {
  if (ids === 'all') return db.execAsync(`DELETE FROM ${table}`);
  for (const chunk of chunksOf(ids)) {
    await db.runAsync(`DELETE FROM ${table} WHERE ${column} IN ${placeholders(chunk)}`, chunk);
  }
}

/** `rowOf` gives an item's values by column name. */
async function save<Item>(
  db: SqlDriver,
  table: string,
  items: readonly Item[] = [],
  rowOf: (item: Item) => Record<string, SqlValue>,
  onConflict: 'replace' | 'keep' = 'replace',
): Promise<void> {
  for (const chunk of chunksOf(items)) {
    const rows = chunk.map(rowOf);
    const columns = Object.keys(rows[0] ?? {});
    const update = `UPDATE SET ${columns.map((name) => `${name} = excluded.${name}`).join()}`;
    await db.runAsync(
      `INSERT INTO ${table} (${columns.join()})
       VALUES ${rows.map(() => placeholders(columns)).join()}
       ON CONFLICT DO ${onConflict === 'keep' ? 'NOTHING' : update}`,
      rows.flatMap((row) => Object.values(row)),
    );
  }
}

async function writeDeletions(db: SqlDriver, changes: Changes): Promise<void> {
  await remove(db, 'drugs', 'id', changes.deleteDrugs);
  await remove(db, 'drugs', 'care_area_id', changes.deleteCareAreas);
  await remove(db, 'care_areas', 'id', changes.deleteCareAreas);
  await remove(db, 'scenarios', 'id', changes.deleteScenarios);
  await remove(db, 'events', 'session_id', changes.deleteSessions);
  await remove(db, 'checkpoint', 'session_id', changes.deleteSessions);
  await remove(db, 'sessions', 'id', changes.deleteSessions);
  await remove(db, 'documents', 'id', changes.deleteDocuments);
}

async function writeLibrary(db: SqlDriver, changes: Changes): Promise<void> {
  await save(db, 'care_areas', changes.careAreas, (area) => ({ ...asStored(area) }));
  await save(db, 'drugs', changes.drugs, (drug) => ({
    ...asStored(drug),
    care_area_id: drug.careAreaId,
    name_en: drugSortKey(drug, 'en'),
    name_es: drugSortKey(drug, 'es'),
  }));
  await save(db, 'scenarios', changes.scenarios, (scenario) => ({
    ...asStored(scenario),
    updated_at: scenario.updatedAt,
    summary: JSON.stringify(summaryOf(scenario)),
  }));
}

async function writeHistory(db: SqlDriver, changes: Changes): Promise<void> {
  await save(db, 'sessions', changes.sessions, (session) => ({
    ...asStored(session),
    started_at: session.startedAt,
  }));
  await save(
    db,
    'events',
    changes.events,
    (event) => ({
      session_id: event.sessionId,
      seq: event.seq,
      type: event.type,
      json: JSON.stringify(event),
    }),
    'keep',
  );
  if (changes.checkpoint !== undefined) await db.execAsync('DELETE FROM checkpoint');
  await save(db, 'checkpoint', changes.checkpoint ? [changes.checkpoint] : [], (checkpoint) => ({
    session_id: checkpoint.sessionId,
    json: JSON.stringify(checkpoint),
  }));
}

export async function writeChanges(db: SqlDriver, changes: Changes): Promise<void> {
  await writeDeletions(db, changes);
  await writeLibrary(db, changes);
  await writeHistory(db, changes);
  await save(db, 'settings', storedByKey(changes.settings), (record) => ({ ...record }));
  const documents = { ...changes.documents };
  if (changes.deleteSessions?.length) documents[SCRUB_OWED] = true;
  await save(db, 'documents', storedByKey(documents), (record) => ({ ...record }));
}
