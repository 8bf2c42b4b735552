import type { WordReference, WordSummary } from "../dictionary/types";
import { isSameWord } from "../dictionary/word";
import type { SqlDatabase } from "../sql-database";
import type { Change, Favourite } from "./types";

export function loadFavourites(database: SqlDatabase): Promise<Favourite[]> {
  return database.getAll(
    "SELECT lang, headword, pos, gloss, added_at AS addedAt FROM favourite ORDER BY added_at DESC, rowid DESC"
  );
}

/** `favourite.addedAt` sets the position, so adding a removed favourite again restores its row. */
export function addFavourite(favourite: Favourite): Change {
  const { lang, headword, pos, gloss, addedAt } = favourite;
  return {
    apply(data) {
      const otherItems = data.favourites.filter((item) => !isSameWord(item, favourite));
      const newerItems = otherItems.filter((item) => item.addedAt > addedAt);
      return {
        ...data,
        favourites: [...newerItems, favourite, ...otherItems.slice(newerItems.length)],
      };
    },
    write: (database) =>
      database.run(
        "INSERT OR REPLACE INTO favourite (lang, headword, pos, gloss, added_at) VALUES (?, ?, ?, ?, ?)",
        [lang, headword, pos, gloss, addedAt]
      ),
  };
}

export function removeFavourite(word: WordReference): Change {
  return {
    apply: (data) => ({
      ...data,
      favourites: data.favourites.filter((item) => !isSameWord(item, word)),
    }),
    write: (database) =>
      database.run("DELETE FROM favourite WHERE lang = ? AND headword = ?", [
        word.lang,
        word.headword,
      ]),
  };
}

/** A new favourite is dated after all others, so it is first even if the clock was set back. */
export function toggleFavourite(favourites: Favourite[], word: WordSummary, now: number): Change {
  if (favourites.some((item) => isSameWord(item, word))) {
    return removeFavourite(word);
  }
  return addFavourite({ ...word, addedAt: Math.max(now, (favourites[0]?.addedAt ?? 0) + 1) });
}

/** Brings the stored meaning of a favourite up to date with the dictionary. */
export function refreshFavourite(favourites: Favourite[], word: WordSummary): Change[] {
  const favourite = favourites.find((item) => isSameWord(item, word));
  const isOutdated = favourite && (favourite.gloss !== word.gloss || favourite.pos !== word.pos);
  return isOutdated ? [addFavourite({ ...favourite, ...word })] : [];
}
