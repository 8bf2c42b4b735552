import type { Language } from "./types";

/** Format and control characters (soft hyphen, direction marks) and tatweel; not the ZWNJ. */
const INVISIBLE_PATTERN = /(?!\u200C)[\p{Cf}\p{Cc}\u0640]/gu;
/** Ezafe after silent heh, written as a detached yeh: "خانه‌ی". */
const DETACHED_EZAFE_PATTERN = /ه[ \u200C]ی(?![\p{L}\p{M}])/gu;
/** `%` and `_` are ordinary text, and `+` ends headwords such as "C++". */
const EDGE_PUNCTUATION_PATTERN = /^[^\p{L}\p{N}%_]+|[^\p{L}\p{N}\p{M}%_+]+$/gu;
const OPTIONAL_CHARACTER_PATTERN = /[\p{M}\u200Cء '.,-]/gu;
const DIGIT_PATTERN = /[۰-۹٠-٩]/g;

const CHARACTER_REPLACEMENTS: [pattern: RegExp, replacement: string][] = [
  [/[يىے]/g, "ی"],
  [/[كڪ]/g, "ک"],
  [/[\u06C0\u06D5\u06BE\u06C1ة]/g, "ه"],
  [/\u0671/g, "ا"],
  [/[‘’ʼ`]/g, "'"],
  [/[\u2010-\u2015\u2212]/g, "-"],
  [/æ/g, "ae"],
  [/œ/g, "oe"],
];

/** Both digit blocks start at a multiple of 16. */
function convertDigit(digit: string): string {
  return String(digit.charCodeAt(0) % 16);
}

function replaceCharacters(text: string): string {
  return CHARACTER_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text
  );
}

/**
 * Removes what the reader cannot see or did not choose (presentation forms, Arabic letter variants,
 * invisible characters, repeated spaces). Case, spacing, accents and punctuation are kept.
 */
export function cleanText(text: string): string {
  // NFKC comes first because it turns presentation forms into Arabic yeh and kaf.
  return replaceCharacters(text.normalize("NFKC"))
    .replace(/\s/g, " ")
    .replace(INVISIBLE_PATTERN, "")
    .replace(DIGIT_PATTERN, convertDigit)
    .replace(/ +/g, " ")
    .trim();
}

export function trimPunctuation(text: string): string {
  return text.replace(EDGE_PUNCTUATION_PATTERN, "");
}

/** Returns the search key of a headword or query. Spellings with one key match each other. */
export function normalizeKey(text: string): string {
  const decomposedText = cleanText(text)
    .replace(DETACHED_EZAFE_PATTERN, "ه")
    .normalize("NFD")
    .toLowerCase();
  // NFD splits "ئ" into Arabic yeh and hamza, so the letters are replaced once more.
  return trimPunctuation(replaceCharacters(decomposedText).replace(OPTIONAL_CHARACTER_PATTERN, ""));
}

/** Splits at spaces, hyphens and ZWNJs. */
export function splitWords(text: string): string[] {
  return text.split(/[ \u200C-]+/);
}

/** The first letter decides. Returns null when `text` has no letter. */
export function detectLanguage(text: string): Language | null {
  const firstLetter = /\p{L}/u.exec(text)?.[0];
  if (firstLetter === undefined) {
    return null;
  }
  return /\p{Script=Arabic}|\u0640/u.test(firstLetter) ? "fa" : "en";
}
