import { createStore, type StoreApi } from "zustand/vanilla";
import type { SqlDatabase } from "../sql-database";
import { getCopyName, type DictionaryManifest } from "./manifest";

/** The writable location to which the bundled database is copied. */
export interface DictionaryStorage {
  manifest: DictionaryManifest;
  listFiles(): Promise<string[]>;
  /** Copies to `getCopyName(manifest)`. Rejects with a StorageFullError when the copy does not fit. */
  copyBundledFile(): Promise<void>;
  deleteFile(fileName: string): Promise<void>;
  /** Opens a new connection to the copy. */
  open(): Promise<SqlDatabase>;
}

export class StorageFullError extends Error {}

export type DictionaryState =
  | { status: "loading" | "damaged" | "storageFull" }
  | { status: "ready"; database: SqlDatabase };

export type DictionaryInstallation = StoreApi<DictionaryState> & {
  /** Resolves when the integrity check and any repair are done. Search is ready before that. */
  start(): Promise<void>;
};

async function openReadOnly(storage: DictionaryStorage): Promise<SqlDatabase> {
  const database = await storage.open();
  try {
    // The default page cache of 2 MB is smaller than the table that every suggestion reads.
    await database.execute("PRAGMA query_only = ON; PRAGMA cache_size = -16000");
    // Opening succeeds on any file. The first read is what fails on a truncated one.
    await database.getAll("SELECT id FROM entry LIMIT 1");
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}

async function requireIntegrity(storage: DictionaryStorage): Promise<void> {
  const database = await storage.open();
  try {
    const [row] = await database.getAll<{ integrity_check: string }>("PRAGMA integrity_check(1)");
    if (row.integrity_check !== "ok") {
      throw new Error(
        `integrity_check of ${getCopyName(storage.manifest)} returned "${row.integrity_check}"`
      );
    }
  } finally {
    await database.close();
  }
}

/** Deletes first, so that an update needs room for one copy only. */
async function replaceCopies(storage: DictionaryStorage): Promise<void> {
  for (const fileName of await storage.listFiles()) {
    await storage.deleteFile(fileName);
  }
  await storage.copyBundledFile();
}

export function createDictionaryInstallation(storage: DictionaryStorage): DictionaryInstallation {
  const store = createStore<DictionaryState>(() => ({ status: "loading" }));

  async function install(isRepair: boolean): Promise<void> {
    if (isRepair || !(await storage.listFiles()).includes(getCopyName(storage.manifest))) {
      await replaceCopies(storage);
    }
    const database = await openReadOnly(storage);
    store.setState({ status: "ready", database }, true);
    try {
      await requireIntegrity(storage);
    } catch (error) {
      store.setState({ status: "loading" }, true);
      await database.close();
      throw error;
    }
  }

  async function start(): Promise<void> {
    store.setState({ status: "loading" }, true);
    try {
      await install(false).catch(() => install(true));
    } catch (error) {
      store.setState(
        { status: error instanceof StorageFullError ? "storageFull" : "damaged" },
        true
      );
    }
  }

  return { ...store, start };
}
