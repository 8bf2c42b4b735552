import { uniqueBy } from "../collections";
import type { Entry, Language, WordReference, WordSummary } from "./types";

export function getWordId({ lang, headword }: WordReference): string {
  return `${lang}:${headword}`;
}

export function isSameWord(left: WordReference, right: WordReference): boolean {
  return left.headword === right.headword && left.lang === right.lang;
}

/** Returns the language in which the meanings of a `lang` headword are written. */
export function getGlossLanguage(lang: Language): Language {
  return lang === "en" ? "fa" : "en";
}

export function summarizeEntry({ lang, headword, senses }: Entry): WordSummary {
  return { lang, headword, pos: senses[0].pos, gloss: senses[0].gloss };
}

/** Keeps the first item for each word. */
export function removeDuplicateWords<Item extends WordReference>(items: Item[]): Item[] {
  return uniqueBy(items, getWordId);
}
