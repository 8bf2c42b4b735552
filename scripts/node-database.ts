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

/** Like the phone's adapter, this prepares each query once. */
export function openNodeDatabase(filePath: string, options?: Database.Options): SqlDatabase {
  const database = new Database(filePath, options);
  const queries = new Map<string, Database.Statement>();

  function prepareQuery(sql: string): Database.Statement {
    const statement = queries.get(sql) ?? database.prepare(sql);
    queries.set(sql, statement);
    return statement;
  }

  return {
    getAll: <Row>(sql: string, parameters: SqlValue[] = []) =>
      callSqlite(() => prepareQuery(sql).all(parameters) as Row[]),
    run: (sql, parameters = []) => callSqlite(() => void database.prepare(sql).run(parameters)),
    execute: (sql) => callSqlite(() => void database.exec(sql)),
    close: () => callSqlite(() => void database.close()),
  };
}
