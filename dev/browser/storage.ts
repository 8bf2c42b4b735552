import { deleteDatabaseAsync, importDatabaseFromAssetAsync } from "expo-sqlite";
import dictionaryAssetId from "../../assets/databases/dictionary.db";
import manifest from "../../assets/databases/manifest.json";
import { StorageFullError, type DictionaryStorage } from "../../core/dictionary/installation";
import { getCopyName } from "../../core/dictionary/manifest";
import type { SqlValue } from "../../core/sql-database";
import type { UserDataStorage } from "../../core/user-data/open";
import { openSqliteDatabase } from "../../services/device/sqlite";
import { delay } from "../fakes/delay";
import type { StartupFault } from "./startup-fault";

const COPY_NAME_KEY = "dictionary-copy";
const USER_DATA_NAME_KEY = "user-data-file";
const SLOW_COPY_MS = 5000;
/** The first start and its automatic repair both fail, so the retry button then succeeds. */
const FAILED_COPY_COUNT = 2;

/** expo-sqlite starts its worker on the first call, and a second call during that start fails. */
let workerStart: Promise<unknown> | undefined;

function startWorker(): Promise<unknown> {
  workerStart ??= openSqliteDatabase(":memory:");
  return workerStart;
}

export function createBrowserDictionaryStorage(fault: StartupFault): DictionaryStorage {
  let copyCount = 0;
  if (fault === "slow copy" || fault === "storage full") {
    localStorage.removeItem(COPY_NAME_KEY);
  }
  return {
    manifest,
    listFiles: async () => [localStorage.getItem(COPY_NAME_KEY) ?? []].flat(),
    async copyBundledFile() {
      await startWorker();
      if (fault === "storage full" && ++copyCount <= FAILED_COPY_COUNT) {
        throw new StorageFullError("The startup fault is storage full");
      }
      await delay(fault === "slow copy" ? SLOW_COPY_MS : 0);
      await importDatabaseFromAssetAsync(getCopyName(manifest), {
        assetId: dictionaryAssetId,
        forceOverwrite: true,
      });
      localStorage.setItem(COPY_NAME_KEY, getCopyName(manifest));
    },
    async deleteFile(fileName) {
      await startWorker();
      await deleteDatabaseAsync(fileName);
      localStorage.removeItem(COPY_NAME_KEY);
    },
    async open() {
      await startWorker();
      const database = await openSqliteDatabase(getCopyName(manifest));
      // The browser runs all connections on one thread, where a real check would block search.
      const checkResult = [
        { integrity_check: fault === "damaged dictionary" ? "row 1 missing from index" : "ok" },
      ];
      return {
        ...database,
        getAll: async <Row>(sql: string, parameters?: SqlValue[]) =>
          sql.startsWith("PRAGMA integrity_check")
            ? (checkResult as Row[])
            : database.getAll<Row>(sql, parameters),
      };
    },
  };
}

export function createBrowserUserDataStorage(fault: StartupFault): UserDataStorage {
  let isDamaged = fault === "damaged user data";
  return {
    async open() {
      await startWorker();
      if (isDamaged) {
        throw new Error("file is not a database");
      }
      return openSqliteDatabase(localStorage.getItem(USER_DATA_NAME_KEY) ?? "user-data.db");
    },
    // The browser's SQLite cannot rename a file, so the new file takes a new name instead.
    async moveAside() {
      isDamaged = false;
      localStorage.setItem(USER_DATA_NAME_KEY, `user-data-${Date.now()}.db`);
    },
  };
}
