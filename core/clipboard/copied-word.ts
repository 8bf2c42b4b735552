import type { SqlDatabase } from "../sql-database";
import type { UserStore } from "../user-data/store";
import { setWidgetSnapshot } from "../user-data/widget-snapshot";
import { createSnapshot, selectCopiedPhrase, type WidgetSnapshot } from "./snapshot";

/**
 * A tap on the widget's refresh control also brings the app to the foreground, in either order.
 * Within this time of each other the two share one read, so the paste prompt shows once.
 */
export const REFRESH_LINK_WINDOW_MS = 500;

export interface Clipboard {
  /** Does not show the system's paste prompt. */
  hasText(): Promise<boolean>;
  /** Returns "" for an empty clipboard and for a declined paste prompt. */
  readText(): Promise<string>;
  writeText(text: string): Promise<void>;
}

export interface Widget {
  isInstalled(): Promise<boolean>;
  showSnapshot(snapshot: WidgetSnapshot | null): Promise<void>;
}

export type CopiedWordOutcome =
  | { status: "found"; snapshot: WidgetSnapshot }
  | { status: "noEntry" | "unread" };

export type CopiedWordReader = {
  /** Reads the clipboard for the widget's refresh control. */
  refresh(): Promise<CopiedWordOutcome>;
  /** Reads the clipboard on a return from the background, if a widget could show the result. */
  refreshIfInstalled(): Promise<void>;
};

type Dependencies = {
  database: SqlDatabase;
  userStore: UserStore;
  clipboard: Clipboard;
  widget: Widget;
};

export function createCopiedWordReader({
  database,
  userStore,
  clipboard,
  widget,
}: Dependencies): CopiedWordReader {
  let activeRead: Promise<CopiedWordOutcome> | null = null;
  let lastReadEndTime = -Infinity;

  async function readClipboard(): Promise<CopiedWordOutcome> {
    const copiedText = (await clipboard.hasText()) ? await clipboard.readText() : "";
    if (copiedText === "") {
      return { status: "unread" };
    }
    const phrase = selectCopiedPhrase(copiedText);
    const snapshot = phrase === null ? null : await createSnapshot(database, phrase, Date.now());
    // The word can still be shown when its snapshot could not be stored.
    await userStore.commit(setWidgetSnapshot(snapshot)).catch(() => undefined);
    return snapshot ? { status: "found", snapshot } : { status: "noEntry" };
  }

  function refresh(): Promise<CopiedWordOutcome> {
    activeRead ??= readClipboard()
      .catch((): CopiedWordOutcome => ({ status: "unread" }))
      .finally(() => {
        activeRead = null;
        lastReadEndTime = Date.now();
      });
    return activeRead;
  }

  async function refreshIfInstalled(): Promise<void> {
    const foregroundTime = Date.now();
    if (!(await widget.isInstalled().catch(() => false))) {
      return;
    }
    await new Promise((resolve) => setTimeout(resolve, REFRESH_LINK_WINDOW_MS));
    if (lastReadEndTime < foregroundTime - REFRESH_LINK_WINDOW_MS) {
      await refresh();
    }
  }

  return { refresh, refreshIfInstalled };
}
