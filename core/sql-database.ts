export type SqlValue = string | number | null;

/** One SQLite connection. Statements use anonymous `?` parameters. */
export interface SqlDatabase {
  /** Keeps the prepared statement of each distinct `sql`, so values belong in `parameters`. */
  getAll<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  run(sql: string, parameters?: SqlValue[]): Promise<void>;
  /** Runs a script of several statements. */
  execute(sql: string): Promise<void>;
  close(): Promise<void>;
}

/** Runs `task` in a transaction. The caller must not use `database` concurrently. */
export async function runInTransaction(
  database: SqlDatabase,
  task: () => Promise<void>
): Promise<void> {
  await database.execute("BEGIN IMMEDIATE");
  try {
    await task();
    await database.execute("COMMIT");
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR the transaction is already rolled back and ROLLBACK throws.
    await database.execute("ROLLBACK").catch(() => undefined);
    throw error;
  }
}
