import { openDatabaseAsync, type SQLiteStatement } from "expo-sqlite";
import type { SqlDatabase, SqlValue } from "../../core/sql-database";

export async function openSqliteDatabase(
  fileName: string,
  directory?: string
): Promise<SqlDatabase> {
  // Without useNewConnection, expo-sqlite shares one connection between all callers of a file.
  const database = await openDatabaseAsync(fileName, { useNewConnection: true }, directory);
  // Reuse saves two of a query's five native calls. A statement has one cursor, so it is absent
  // from this map while it runs, and an overlapping query prepares its own.
  const idleStatements = new Map<string, SQLiteStatement[]>();

  async function getAll<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
    const statement = idleStatements.get(sql)?.pop() ?? (await database.prepareAsync(sql));
    try {
      const rows = await (await statement.executeAsync<Row>(parameters)).getAllAsync();
      idleStatements.set(sql, [...(idleStatements.get(sql) ?? []), statement]);
      return rows;
    } catch (error) {
      await statement.finalizeAsync();
      throw error;
    }
  }

  return {
    getAll,
    async run(sql, parameters = []) {
      await database.runAsync(sql, parameters);
    },
    execute: (sql) => database.execAsync(sql),
    async close() {
      const statements = [...idleStatements.values()].flat();
      idleStatements.clear();
      await Promise.all(statements.map((statement) => statement.finalizeAsync()));
      await database.closeAsync();
    },
  };
}
