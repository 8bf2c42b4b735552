import { loadEntry } from "../dictionary/entries";
import { shortenGloss } from "../dictionary/gloss";
import { cleanText } from "../dictionary/normalization";
import { findWholeWordMatch, searchEntries } from "../dictionary/search";
import type { PartOfSpeech, WordReference } from "../dictionary/types";
import { createEntryUrl } from "../links";
import type { SqlDatabase } from "../sql-database";

const MAXIMUM_COPIED_LENGTH = 40;
const MAXIMUM_COPIED_WORD_COUNT = 3;
/** Longer text is not even cleaned: the clipboard can hold megabytes. */
const MAXIMUM_RAW_LENGTH = 1000;
const WIDGET_GLOSS_COUNT = 2;

/** The JSON that both widgets read. `targets/widget/Snapshot.swift` declares the same fields. */
export type WidgetSnapshot = WordReference & {
  pos: PartOfSpeech;
  glosses: string[];
  url: string;
  updatedAt: number;
};

/** Returns the cleaned text if it is short enough to be a word or phrase, or else null. */
export function selectCopiedPhrase(copiedText: string): string | null {
  const text = copiedText.length > MAXIMUM_RAW_LENGTH ? "" : cleanText(copiedText);
  const isPhrase =
    text !== "" &&
    text.length <= MAXIMUM_COPIED_LENGTH &&
    text.split(" ").length <= MAXIMUM_COPIED_WORD_COUNT;
  return isPhrase ? text : null;
}

/** Returns null unless `phrase` is a headword or a form of one. A prefix is not a match. */
export async function createSnapshot(
  database: SqlDatabase,
  phrase: string,
  now: number
): Promise<WidgetSnapshot | null> {
  const match = findWholeWordMatch(await searchEntries(database, phrase));
  const entry = match && (await loadEntry(database, match));
  if (!entry) {
    return null;
  }
  const senses = entry.senses.filter(({ pos }) => pos === match.pos);
  return {
    lang: entry.lang,
    headword: entry.headword,
    pos: match.pos,
    glosses: [
      ...new Set([...senses, ...entry.senses].map(({ gloss }) => shortenGloss(gloss))),
    ].slice(0, WIDGET_GLOSS_COUNT),
    url: createEntryUrl(entry),
    updatedAt: now,
  };
}
