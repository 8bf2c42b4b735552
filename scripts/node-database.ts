import Database from "better-sqlite3";
import type { SqlDatabase, SqlValue } from "../core/sql-database";

/** better-sqlite3 binds its error class to the first Jest sandbox, so errors are created anew. */
async function callSqlite<Result>(call: () => Result): Promise<Result> {
  try {
    return call();
  } catch (error) {
    throw new Error((error as Error).message, { cause: error });
  }
}

/** Like expo-sqlite, this prepares each statement on every call, so timings include that cost. */
export function openNodeDatabase(filePath: string, options?: Database.Options): SqlDatabase {
  const database = new Database(filePath, options);
  return {
    getAll: <Row>(sql: string, parameters: SqlValue[] = []) =>
      callSqlite(() => database.prepare(sql).all(parameters) as Row[]),
    run: (sql, parameters = []) => callSqlite(() => void database.prepare(sql).run(parameters)),
    execute: (sql) => callSqlite(() => void database.exec(sql)),
    close: () => callSqlite(() => void database.close()),
  };
}
