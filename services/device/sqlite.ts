import { openDatabaseAsync } from "expo-sqlite";
import type { SqlDatabase } from "../../core/sql-database";

export async function openSqliteDatabase(
  fileName: string,
  directory?: string
): Promise<SqlDatabase> {
  // Without useNewConnection, expo-sqlite shares one connection between all callers of a file.
  const database = await openDatabaseAsync(fileName, { useNewConnection: true }, directory);
  return {
    getAll: (sql, parameters = []) => database.getAllAsync(sql, parameters),
    async run(sql, parameters = []) {
      await database.runAsync(sql, parameters);
    },
    execute: (sql) => database.execAsync(sql),
    close: () => database.closeAsync(),
  };
}
