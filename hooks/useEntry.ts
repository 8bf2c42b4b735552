import { useEffect, useEffectEvent } from "react";
import { useDictionary } from "../contexts/DictionaryContext";
import { useUserStore } from "../contexts/UserDataContext";
import { loadEntry } from "../core/dictionary/entries";
import type { Entry, WordReference } from "../core/dictionary/types";
import { getWordId, summarizeEntry } from "../core/dictionary/word";
import { refreshFavourite } from "../core/user-data/favourites";
import { recordView, trimHistory } from "../core/user-data/history";
import { useCommit } from "./useCommit";
import { useLoadedValue, type Loaded } from "./useLoadedValue";

/** Loads `word`, and records one view in history however it was reached. */
export function useEntry(word: WordReference): Loaded<Entry | null> {
  const database = useDictionary();
  const store = useUserStore();
  const commit = useCommit();
  const loadedEntry = useLoadedValue(getWordId(word), () => loadEntry(database, word));
  const entry = loadedEntry.status === "loaded" ? loadedEntry.value : null;

  const recordEntryView = useEffectEvent((viewedEntry: Entry) => {
    const summary = summarizeEntry(viewedEntry);
    const { settings, favourites } = store.getState();
    commit(
      recordView(summary, Date.now()),
      trimHistory(settings.historyLimit),
      ...refreshFavourite(favourites, summary)
    );
  });

  useEffect(() => {
    if (entry) {
      recordEntryView(entry);
    }
  }, [entry]);

  return loadedEntry;
}
