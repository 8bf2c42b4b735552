import { splitEquivalents } from "../../core/dictionary/gloss";
import type { PartOfSpeech } from "../../core/dictionary/types";
import { matchesSpelling } from "./transliteration";

/** A row that breaks a rule of the format. The reader adds the file and line to `message`. */
export class RowError extends Error {}

export const PART_OF_SPEECH_CODES = new Map<string, PartOfSpeech>([
  ["n", "noun"],
  ["v", "verb"],
  ["adj", "adjective"],
  ["adv", "adverb"],
  ["pron", "pronoun"],
  ["prep", "preposition"],
  ["conj", "conjunction"],
  ["interj", "interjection"],
  ["phrase", "phrase"],
]);

export const USAGE_LABELS = [
  "informal",
  "slang",
  "formal",
  "literary",
  "dated",
  "offensive",
  "British",
  "American",
];

const SUBJECT_LABELS = [
  "agriculture",
  "anatomy",
  "architecture",
  "art",
  "astronomy",
  "aviation",
  "biology",
  "botany",
  "business",
  "chemistry",
  "computing",
  "cooking",
  "economics",
  "education",
  "engineering",
  "finance",
  "geography",
  "geology",
  "grammar",
  "history",
  "law",
  "linguistics",
  "literature",
  "mathematics",
  "medicine",
  "military",
  "music",
  "mythology",
  "nautical",
  "philosophy",
  "physics",
  "politics",
  "psychology",
  "religion",
  "sport",
  "zoology",
];

const LABELS = new Set([...USAGE_LABELS, ...SUBJECT_LABELS]);
const ARABIC_LETTER_PATTERN = /[يكى]/;
const PERSIAN_TERM_PATTERN = /^(?:[ء-غف-وپچژکگی \u200C]|\u064B|\u0654)+$/;
const MISPLACED_ZWNJ_PATTERN = /(?:^|[ \u200C])\u200C|\u200C(?: |$)/;
const ENGLISH_HEADWORD_PATTERN = /^[\p{Script=Latin}\d'][\p{Script=Latin}\d '.,&/+-]*$/u;
const IPA_PATTERN = /^[pbtdkɡfvθðszʃʒhmnŋlrjwxiɪeæɑɒɔʊuʌɜəaoːˈˌ ]+$/;

export function requireColumnCount(columns: string[], minimum: number, maximum: number): void {
  if (columns.length < minimum || columns.length > maximum) {
    const expected = minimum === maximum ? minimum : `${minimum} to ${maximum}`;
    throw new RowError(`expected ${expected} columns, found ${columns.length}`);
  }
}

export function parseList(column: string): string[] {
  return column
    .split(/[,،]/)
    .map((item) => item.trim())
    .filter((item) => item !== "");
}

export function parsePartOfSpeech(code: string): PartOfSpeech {
  const pos = PART_OF_SPEECH_CODES.get(code);
  if (!pos) {
    throw new RowError(`unknown pos "${code}"`);
  }
  return pos;
}

export function parseLabels(column: string): string[] {
  const labels = parseList(column);
  const unknownLabel = labels.find((label) => !LABELS.has(label));
  if (unknownLabel) {
    throw new RowError(`unknown label "${unknownLabel}"`);
  }
  return labels;
}

export function parseEnglishHeadword(column: string): string {
  if (!ENGLISH_HEADWORD_PATTERN.test(column)) {
    throw new RowError(`invalid English headword "${column}"`);
  }
  return column;
}

export function parseEnglishText(column: string): string {
  if (!/[A-Za-z\d]/.test(column) || /\p{Script=Arabic}/u.test(column)) {
    throw new RowError(`expected English text, found "${column}"`);
  }
  return column;
}

export function parseNote(column: string): string {
  return column === "" ? "" : parseEnglishText(column);
}

export function parsePersianText(column: string): string {
  if (ARABIC_LETTER_PATTERN.test(column)) {
    throw new RowError(`Arabic yeh or kaf in "${column}"`);
  }
  if (!/\p{Script=Arabic}/u.test(column)) {
    throw new RowError(`expected Persian text, found "${column}"`);
  }
  return column;
}

export function parsePersianTerm(column: string): string {
  if (!PERSIAN_TERM_PATTERN.test(parsePersianText(column))) {
    throw new RowError(`"${column}" has a digit, vowel mark, punctuation mark or Latin letter`);
  }
  if (MISPLACED_ZWNJ_PATTERN.test(column)) {
    throw new RowError(`"${column}" has a ZWNJ at the edge of a word`);
  }
  return column;
}

export type PersianTerm = { spelling: string; transliteration: string };

export function parseTransliteratedTerm(spelling: string, transliteration: string): PersianTerm {
  if (!matchesSpelling(transliteration, parsePersianTerm(spelling))) {
    throw new RowError(`transliteration "${transliteration}" does not fit "${spelling}"`);
  }
  return { spelling, transliteration };
}

export function parsePersianEquivalents(
  gloss: string,
  transliterationColumn: string
): PersianTerm[] {
  if (/[A-Za-z]/.test(parsePersianText(gloss))) {
    throw new RowError(`Latin letters in equivalents "${gloss}"`);
  }
  const spellings = splitEquivalents(gloss);
  const transliterations = parseList(transliterationColumn);
  if (spellings.length !== transliterations.length) {
    throw new RowError(
      `${spellings.length} equivalents but ${transliterations.length} transliterations`
    );
  }
  if (new Set(spellings).size < spellings.length) {
    throw new RowError(`repeated equivalent in "${gloss}"`);
  }
  return spellings.map((spelling, index) =>
    parseTransliteratedTerm(spelling, transliterations[index])
  );
}

export function parseIpa(column: string): string {
  if (!IPA_PATTERN.test(column)) {
    throw new RowError(`"${column}" has a symbol outside the IPA notation in use`);
  }
  return column;
}
