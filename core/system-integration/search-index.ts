import { createEntryUrl } from "../links";
import type { HistoryItem } from "../user-data/types";

/** `url` is both the item's identifier and the link that a tap opens. */
export type IndexedWord = { url: string; title: string; description: string };

export interface SystemSearchIndex {
  /** Replaces any item with the same `url`. */
  addWords(words: IndexedWord[]): Promise<void>;
  removeWords(urls: string[]): Promise<void>;
  removeAllWords(): Promise<void>;
}

/**
 * Returns a function that makes `index` mirror a history list. It sends only the difference, except
 * on its first call and after a failure, when the index's content is unknown and is rebuilt.
 */
export function createIndexUpdater(
  index: SystemSearchIndex
): (history: HistoryItem[]) => Promise<void> {
  let indexedGlosses: Map<string, string> | null = null;

  return async (history) => {
    const previousGlosses = indexedGlosses;
    indexedGlosses = null;
    const words = history.map((item) => ({
      url: createEntryUrl(item),
      title: item.headword,
      description: item.gloss,
    }));
    const glosses = new Map(words.map(({ url, description }) => [url, description]));

    const removedUrls = [...(previousGlosses?.keys() ?? [])].filter((url) => !glosses.has(url));
    if (previousGlosses === null) {
      await index.removeAllWords();
    } else if (removedUrls.length > 0) {
      await index.removeWords(removedUrls);
    }
    const changedWords = words.filter(
      ({ url, description }) => previousGlosses?.get(url) !== description
    );
    if (changedWords.length > 0) {
      await index.addWords(changedWords);
    }
    indexedGlosses = glosses;
  };
}
