import { shortenGloss } from "../dictionary/gloss";
import { createEntryUrl, createFixedUrl } from "../links";
import type { HistoryItem } from "../user-data/types";

const RECENT_WORD_COUNT = 3;

export type Shortcut = {
  url: string;
  title: string;
  subtitle?: string;
  icon: "search" | "favourite" | "recent";
};

export interface ShortcutMenu {
  setShortcuts(shortcuts: Shortcut[]): Promise<void>;
}

export function listShortcuts(history: HistoryItem[]): Shortcut[] {
  return [
    { url: createFixedUrl("newSearch"), title: "New search", icon: "search" },
    { url: createFixedUrl("favourites"), title: "Favourites", icon: "favourite" },
    ...history.slice(0, RECENT_WORD_COUNT).map(
      (item): Shortcut => ({
        url: createEntryUrl(item),
        title: item.headword,
        subtitle: shortenGloss(item.gloss),
        icon: "recent",
      })
    ),
  ];
}
