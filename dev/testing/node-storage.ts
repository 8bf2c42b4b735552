import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import manifest from "../../assets/databases/manifest.json";
import type { DictionaryStorage } from "../../core/dictionary/installation";
import { getCopyName } from "../../core/dictionary/manifest";
import type { SqlDatabase } from "../../core/sql-database";
import type { UserDataStorage } from "../../core/user-data/open";
import { openNodeDatabase } from "../../scripts/node-database";
import { DATABASE_PATH } from "../../scripts/paths";

const temporaryDirectories: string[] = [];

afterAll(() =>
  temporaryDirectories.forEach((directory) =>
    fs.rmSync(directory, { recursive: true, force: true })
  )
);

/** The directory is deleted after the test file. */
export function createTemporaryDirectory(): string {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), "daricheh-test-"));
  temporaryDirectories.push(directory);
  return directory;
}

export function openBuiltDictionary(): SqlDatabase {
  return openNodeDatabase(DATABASE_PATH, { readonly: true });
}

/** Reads the built dictionary in place. A full integrity check would add seconds to each test. */
export function createInstalledDictionaryStorage(
  integrityResult = "ok",
  filePath = DATABASE_PATH
): DictionaryStorage {
  return {
    manifest,
    listFiles: async () => [getCopyName(manifest)],
    copyBundledFile: async () => undefined,
    deleteFile: async () => undefined,
    async open() {
      const database = openNodeDatabase(filePath, { readonly: true });
      return {
        ...database,
        getAll: (sql, parameters) =>
          sql.startsWith("PRAGMA integrity_check")
            ? database.getAll("SELECT ? AS integrity_check", [integrityResult])
            : database.getAll(sql, parameters),
      };
    },
  };
}

export function createFileUserDataStorage(
  directory = createTemporaryDirectory()
): UserDataStorage & { filePath: string } {
  const filePath = path.join(directory, "user-data.db");
  return {
    filePath,
    open: async () => openNodeDatabase(filePath),
    moveAside: async () => fs.renameSync(filePath, path.join(directory, "unreadable-user-data.db")),
  };
}
