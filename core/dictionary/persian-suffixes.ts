import type { FormKind, PartOfSpeech } from "./types";

type SuffixRule = {
  /** Matches the suffix at the end of a search key. */
  pattern: RegExp;
  replacement: string;
  /** The parts of speech that can take the suffix. */
  partsOfSpeech: PartOfSpeech[];
  kind: FormKind;
  example: string;
};

const NOMINAL: PartOfSpeech[] = ["noun", "adjective", "pronoun"];
const GRADABLE: PartOfSpeech[] = ["adjective", "adverb"];
const CLITIC_HOSTS: PartOfSpeech[] = [...NOMINAL, "adverb", "preposition", "verb"];

function defineRules(
  kind: FormKind,
  partsOfSpeech: PartOfSpeech[],
  rules: [pattern: RegExp, replacement: string, example: string][]
): SuffixRule[] {
  return rules.map(([pattern, replacement, example]) => ({
    pattern,
    replacement,
    partsOfSpeech,
    kind,
    example,
  }));
}

/** Suffix positions from the end of the word inward. A word has at most one suffix in each. */
const SUFFIX_POSITIONS: SuffixRule[][] = [
  defineRules("other", CLITIC_HOSTS, [
    [/([^اوه])(?:یم|ید|ند)$/, "$1", "خوشحالیم"],
    [/([هی])(?:ایم|اید|اند|است)$/, "$1", "خسته‌اند"],
    [/([او])(?:ییم|یید|یند)$/, "$1", "تنهاییم"],
    [/([اوهی])ست$/, "$1", "زیباست"],
    [/(..[تش])[می]$/, "$1", "منتظرتم"],
    [/(?:را|رو)$/, "", "کتابارو"],
    [/([^اوه])[هو]$/, "$1", "خوبه"],
  ]),
  [
    ...defineRules("possessive", CLITIC_HOSTS, [
      [/([^او])(?:[متش]|[متش][او]ن)$/, "$1", "کتابم"],
      [/([او])ی?(?:[متش]|[متش][او]ن)$/, "$1", "کتاب‌هایم"],
      [/([هیو])ا[متش]$/, "$1", "خانه‌اش"],
    ]),
    ...defineRules("other", CLITIC_HOSTS, [
      [/ی$/, "", "مردی"],
      [/([او])یی$/, "$1", "کتاب‌هایی"],
      [/([هیو])ای$/, "$1", "خانه‌ای"],
    ]),
  ],
  defineRules("plural", NOMINAL, [
    [/ها$/, "", "گل‌ها"],
    [/([^ا])[او]ن$/, "$1", "درختان"],
    [/گان$/, "ه", "پرندگان"],
    [/([او])یان$/, "$1", "دانشجویان"],
    [/ات$/, "", "اطلاعات"],
    [/ات$/, "ه", "کلمات"],
    [/ات$/, "ت", "خدمات"],
    [/جات$/, "", "سبزیجات"],
    [/(...)ین$/, "$1", "مسافرین"],
    [/(..[^اوه])ا$/, "$1", "کتابا"],
  ]),
  [
    ...defineRules("other", ["adjective", "noun"], [[/مین$/, "", "نهصدمین"]]),
    ...defineRules("comparative", GRADABLE, [[/تر$/, "", "بزرگ‌تر"]]),
    ...defineRules("superlative", GRADABLE, [[/ترین$/, "", "بزرگ‌ترین"]]),
  ],
];

const MINIMUM_BASE_LENGTH = 2;

/** A key that may be the headword behind a query, if that entry has one of `partsOfSpeech`. */
export type BaseCandidate = { key: string; kind: FormKind; partsOfSpeech: readonly PartOfSpeech[] };

/** Lists what `key` could be without its suffixes, longest first. */
export function listSuffixBases(key: string): BaseCandidate[] {
  const candidates: BaseCandidate[] = [];
  for (const rules of SUFFIX_POSITIONS) {
    for (const outerKey of new Set([key, ...candidates.map((candidate) => candidate.key)])) {
      for (const { pattern, replacement, partsOfSpeech, kind } of rules) {
        const baseKey = outerKey.replace(pattern, replacement);
        if (baseKey !== outerKey && baseKey.length >= MINIMUM_BASE_LENGTH) {
          candidates.push({ key: baseKey, kind, partsOfSpeech });
        }
      }
    }
  }
  return candidates.sort((left, right) => right.key.length - left.key.length);
}
