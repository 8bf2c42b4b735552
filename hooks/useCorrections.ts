import { useEffect, useState } from "react";
import { useDictionary } from "../contexts/DictionaryContext";
import { suggestCorrections } from "../core/dictionary/search";
import type { WordSummary } from "../core/dictionary/types";
import type { FinishedSearch } from "./useSearch";

/** A word that is still being typed needs no correction. */
export const CORRECTION_DELAY_MS = 500;

/** Returns the words to offer below the results of `search`, once typing has paused. */
export function useCorrections(search: FinishedSearch): WordSummary[] {
  const database = useDictionary();
  const [corrections, setCorrections] = useState<{
    search: FinishedSearch;
    words: WordSummary[];
  }>();

  useEffect(() => {
    if (!search.outcome) {
      return;
    }
    const { query, outcome } = search;
    const timer = setTimeout(async () => {
      // The results are already on screen, so a failure here shows no error.
      const words = await suggestCorrections(database, query, outcome.results).catch(() => []);
      if (words.length > 0) {
        setCorrections({ search, words });
      }
    }, CORRECTION_DELAY_MS);
    return () => clearTimeout(timer);
  }, [database, search]);

  return corrections?.search === search ? corrections.words : [];
}
