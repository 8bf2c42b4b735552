import type { SqlDatabase } from "../sql-database";
import { loadCachedClips } from "./cached-clips";
import { loadFavourites } from "./favourites";
import { loadHistory } from "./history";
import { migrateDatabase } from "./migrations";
import { DEFAULT_SETTINGS, loadSettings } from "./settings";
import { createUserStore, writeChangesTo, type UserStore } from "./store";
import type { UserData } from "./types";
import { loadWidgetSnapshot } from "./widget-snapshot";

export interface UserDataStorage {
  /** Creates the file if it is missing. */
  open(): Promise<SqlDatabase>;
  /** Renames the file, so that the next `open` creates a new one. */
  moveAside(): Promise<void>;
}

/** "movedAside": the file was damaged and a new one is in use. "unavailable": nothing is saved. */
export type UserDataProblem = "movedAside" | "unavailable";

export type OpenedUserData = { store: UserStore; problem: UserDataProblem | null };

/** SQLite's messages for SQLITE_CORRUPT and SQLITE_NOTADB, and for a missing table or column. */
const DAMAGE_PATTERN = /malformed|not a database|no such (?:table|column)/i;

const EMPTY_USER_DATA: UserData = {
  history: [],
  favourites: [],
  settings: DEFAULT_SETTINGS,
  cachedClips: [],
  widgetSnapshot: null,
};

export async function loadUserData(database: SqlDatabase): Promise<UserData> {
  const [history, favourites, settings, cachedClips, widgetSnapshot] = await Promise.all([
    loadHistory(database),
    loadFavourites(database),
    loadSettings(database),
    loadCachedClips(database),
    loadWidgetSnapshot(database),
  ]);
  return { history, favourites, settings, cachedClips, widgetSnapshot };
}

async function openStore(storage: UserDataStorage): Promise<UserStore> {
  const database = await storage.open();
  try {
    // Cleared history is overwritten in the file, and not only unlinked.
    await database.execute("PRAGMA secure_delete = ON");
    await migrateDatabase(database);
    return createUserStore(
      (changes) => writeChangesTo(database, changes),
      await loadUserData(database)
    );
  } catch (error) {
    await database.close();
    throw error;
  }
}

async function openOrReplaceStore(storage: UserDataStorage): Promise<OpenedUserData> {
  try {
    return { store: await openStore(storage), problem: null };
  } catch (error) {
    // A full or locked disk says nothing about the file, which must then stay where it is.
    if (!(error instanceof SyntaxError) && !DAMAGE_PATTERN.test(String(error))) {
      throw error;
    }
    await storage.moveAside();
    return { store: await openStore(storage), problem: "movedAside" };
  }
}

/** Never rejects: lookup has to work whatever the state of the user database. */
export function openUserData(storage: UserDataStorage): Promise<OpenedUserData> {
  return openOrReplaceStore(storage).catch((error: unknown) => ({
    store: createUserStore(() => Promise.reject(error), EMPTY_USER_DATA),
    problem: "unavailable",
  }));
}
