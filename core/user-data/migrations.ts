import { runInTransaction, type SqlDatabase } from "../sql-database";

/**
 * `PRAGMA user_version` counts the applied migrations. Never edit a released one: append another,
 * and add a fixture of the new version to `__tests__/fixtures/`.
 */
export const MIGRATIONS = [
  `
  -- pos and gloss are copies, so a word stays listed after it leaves the dictionary.
  CREATE TABLE history (
    -- Ascends with each view, and orders the list even if the clock is set back.
    id INTEGER PRIMARY KEY,
    lang TEXT NOT NULL,
    headword TEXT NOT NULL,
    pos TEXT NOT NULL,
    gloss TEXT NOT NULL,
    viewed_at INTEGER NOT NULL,
    view_count INTEGER NOT NULL,
    UNIQUE (lang, headword)
  );
  CREATE TABLE favourite (
    lang TEXT NOT NULL,
    headword TEXT NOT NULL,
    pos TEXT NOT NULL,
    gloss TEXT NOT NULL,
    added_at INTEGER NOT NULL,
    PRIMARY KEY (lang, headword)
  );
  CREATE TABLE setting (name TEXT PRIMARY KEY, json TEXT NOT NULL);
  CREATE TABLE online_audio_cache (
    headword TEXT NOT NULL,
    accent TEXT NOT NULL,
    file_name TEXT NOT NULL,
    byte_count INTEGER NOT NULL,
    fetched_at INTEGER NOT NULL,
    PRIMARY KEY (headword, accent)
  );
  CREATE TABLE widget_snapshot (id INTEGER PRIMARY KEY CHECK (id = 1), json TEXT NOT NULL);
  `,
];

export async function migrateDatabase(
  database: SqlDatabase,
  migrations: string[] = MIGRATIONS
): Promise<void> {
  const [{ user_version: storedVersion }] = await database.getAll<{ user_version: number }>(
    "PRAGMA user_version"
  );
  for (let version = storedVersion; version < migrations.length; version++) {
    await runInTransaction(database, () =>
      database.execute(`${migrations[version]}; PRAGMA user_version = ${version + 1}`)
    );
  }
}
