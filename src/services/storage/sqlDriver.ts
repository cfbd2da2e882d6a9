export type SqlValue = string | number | null;

/** All that the repository asks of SQLite. An expo-sqlite database has this shape as it is. */
export interface SqlDriver {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, values: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, values: SqlValue[]): Promise<Row[]>;
}

export async function rollBack(db: SqlDriver): Promise<void> {
  // After some failures, such as a full disk, SQLite has rolled back already and says so.
  await db.execAsync('ROLLBACK').catch(() => undefined);
}

export async function inTransaction(db: SqlDriver, task: () => Promise<void>): Promise<void> {
  try {
    await db.execAsync('BEGIN IMMEDIATE');
    await task();
    await db.execAsync('COMMIT');
  } catch (error) {
    await rollBack(db);
    throw error;
  }
}
