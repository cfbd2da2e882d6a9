import Database from 'better-sqlite3';

import type { Changes, Repository } from '@/services/records/repository';
import { seedChanges } from '@/services/runtime/saving/startUp';
import type { SqlDriver, SqlValue } from '@/services/storage/sqlDriver';
import { openSqliteRepository } from '@/services/storage/sqliteRepository';

export function nodeDriver(db: Database.Database): SqlDriver {
  return {
    execAsync: async (sql) => void db.exec(sql),
    runAsync: async (sql, values) => db.prepare(sql).run(...values),
    getAllAsync: async <Row>(sql: string, values: SqlValue[]) =>
      db.prepare<SqlValue[], Row>(sql).all(...values),
  };
}

/** The app's own repository on real SQLite: in memory, in a file, or on a copy of a file's bytes. */
export async function openNodeDatabase(
  source: string | Buffer = ':memory:',
): Promise<{ db: Database.Database; repository: Repository }> {
  const db = new Database(source);
  const repository = await openSqliteRepository(nodeDriver(db));
  if (repository === 'newerVersion') throw new Error('The database is from a newer version');
  return { db, repository };
}

/** The database file of an app that is past its first launch and has then stored these changes. */
export async function prepareDatabase(...changes: Changes[]): Promise<Buffer> {
  const { db, repository } = await openNodeDatabase();
  await repository.commit([seedChanges(), { settings: { disclaimerAccepted: true } }, ...changes]);
  const bytes = db.serialize();
  db.close();
  return bytes;
}
