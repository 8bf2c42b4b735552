import type { WordSummary } from "../../core/dictionary/types";
import { openUserData } from "../../core/user-data/open";
import type { Change } from "../../core/user-data/types";
import { createFileUserDataStorage } from "./node-storage";

export function createWord(headword: string, gloss = "معنی"): WordSummary {
  return { lang: "en", headword, pos: "noun", gloss };
}

export function listHeadwords(words: { headword: string }[]): string[] {
  return words.map(({ headword }) => headword);
}

/** Returns a user database that already holds `changes`. */
export async function createSeededStorage(changes: Change[]) {
  const storage = createFileUserDataStorage();
  await (await openUserData(storage)).store.commit(...changes);
  return storage;
}
