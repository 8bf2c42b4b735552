import type { WordReference, WordSummary } from "../dictionary/types";
import { isSameWord } from "../dictionary/word";
import type { SqlDatabase } from "../sql-database";
import type { Change, HistoryItem } from "./types";

export function loadHistory(database: SqlDatabase): Promise<HistoryItem[]> {
  return database.getAll(
    "SELECT lang, headword, pos, gloss, viewed_at AS viewedAt, view_count AS viewCount FROM history ORDER BY id DESC"
  );
}

export function trimHistory(limit: number): Change {
  return {
    apply: (data) => ({ ...data, history: data.history.slice(0, limit) }),
    write: (database) =>
      database.run(
        "DELETE FROM history WHERE id <= (SELECT id FROM history ORDER BY id DESC LIMIT 1 OFFSET ?)",
        [limit]
      ),
  };
}

/** Moves `word` to the top and counts the view. */
export function recordView(word: WordSummary, viewedAt: number): Change {
  return {
    apply(data) {
      const viewCount = (data.history.find((item) => isSameWord(item, word))?.viewCount ?? 0) + 1;
      const otherItems = data.history.filter((item) => !isSameWord(item, word));
      return { ...data, history: [{ ...word, viewedAt, viewCount }, ...otherItems] };
    },
    write: (database) =>
      database.run(
        `INSERT INTO history (lang, headword, pos, gloss, viewed_at, view_count) VALUES (?, ?, ?, ?, ?, 1)
         ON CONFLICT (lang, headword) DO UPDATE SET
           id = (SELECT MAX(id) + 1 FROM history), pos = excluded.pos, gloss = excluded.gloss,
           viewed_at = excluded.viewed_at, view_count = view_count + 1`,
        [word.lang, word.headword, word.pos, word.gloss, viewedAt]
      ),
  };
}

export function removeFromHistory(word: WordReference): Change {
  return {
    apply: (data) => ({ ...data, history: data.history.filter((item) => !isSameWord(item, word)) }),
    write: (database) =>
      database.run("DELETE FROM history WHERE lang = ? AND headword = ?", [
        word.lang,
        word.headword,
      ]),
  };
}

export function clearHistory(): Change {
  return trimHistory(0);
}
