import { inTransaction, type SqlDriver } from './sqlDriver';

/** Migration N takes `user_version` from N - 1 to N. A released one is never edited. */
const MIGRATIONS = [
  `
  CREATE TABLE settings (id TEXT PRIMARY KEY, json TEXT NOT NULL);
  CREATE TABLE documents (id TEXT PRIMARY KEY, json TEXT NOT NULL);
  CREATE TABLE care_areas (id TEXT PRIMARY KEY, json TEXT NOT NULL);

  CREATE TABLE drugs (
    id TEXT PRIMARY KEY,
    care_area_id TEXT NOT NULL,
    name_en TEXT NOT NULL,
    name_es TEXT NOT NULL,
    json TEXT NOT NULL
  );
  CREATE INDEX drugs_en ON drugs (name_en, id, name_es);
  CREATE INDEX drugs_es ON drugs (name_es, id, name_en);
  CREATE INDEX drugs_of_area_en ON drugs (care_area_id, name_en, id);
  CREATE INDEX drugs_of_area_es ON drugs (care_area_id, name_es, id);

  CREATE TABLE scenarios (
    id TEXT PRIMARY KEY,
    updated_at INTEGER NOT NULL,
    summary TEXT NOT NULL,
    json TEXT NOT NULL
  );
  CREATE INDEX scenarios_by_date ON scenarios (updated_at, id);

  CREATE TABLE sessions (
    id TEXT PRIMARY KEY,
    started_at INTEGER NOT NULL,
    json TEXT NOT NULL
  );
  CREATE INDEX sessions_by_date ON sessions (started_at, id);

  CREATE TABLE events (
    session_id TEXT NOT NULL,
    seq INTEGER NOT NULL,
    type TEXT NOT NULL,
    json TEXT NOT NULL,
    PRIMARY KEY (session_id, seq)
  );
  CREATE INDEX events_by_type ON events (session_id, type, seq);

  CREATE TABLE checkpoint (session_id TEXT NOT NULL, json TEXT NOT NULL);
  `,
];

export const DATABASE_NAME = 'infudojo.db';
export const DATABASE_VERSION = MIGRATIONS.length;

export async function versionOf(db: SqlDriver): Promise<number> {
  const [row] = await db.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  return row?.user_version ?? 0;
}

export async function migrate(db: SqlDriver, fromVersion: number): Promise<void> {
  for (const [index, sql] of MIGRATIONS.entries()) {
    if (index < fromVersion) continue;
    await inTransaction(db, () => db.execAsync(`${sql} PRAGMA user_version = ${index + 1};`));
  }
}
