import type { WidgetSnapshot } from "../clipboard/snapshot";
import type { Accent, WordReference, WordSummary } from "../dictionary/types";
import type { SqlDatabase } from "../sql-database";

export const FONT_SIZES = ["S", "M", "L", "XL"] as const;
export const HISTORY_LIMITS = [100, 500, 1000] as const;

export type FontSize = (typeof FONT_SIZES)[number];

export type Settings = {
  accent: Accent;
  autoplay: boolean;
  shakeEnabled: boolean;
  fontSize: FontSize;
  onlineAudio: boolean;
  historyLimit: (typeof HISTORY_LIMITS)[number];
};

/** Times are milliseconds since the Unix epoch. */
export type HistoryItem = WordSummary & { viewedAt: number; viewCount: number };

export type Favourite = WordSummary & { addedAt: number };

export type CachedClip = Pick<WordReference, "headword"> & {
  accent: Accent;
  fileName: string;
  byteCount: number;
  fetchedAt: number;
};

/** Each list is newest first. */
export type UserData = {
  history: HistoryItem[];
  favourites: Favourite[];
  settings: Settings;
  cachedClips: CachedClip[];
  widgetSnapshot: WidgetSnapshot | null;
};

/** One edit, stated for memory and for disk. Both must give the same result. */
export type Change = {
  apply(data: UserData): UserData;
  write(database: SqlDatabase): Promise<void>;
};
