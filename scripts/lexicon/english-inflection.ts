export type SuffixKind = "s" | "ed" | "ing" | "er" | "est";

type SpellingRule = { ending: RegExp; replacements: string[]; example: string };

/** For each suffix, the first rule whose `ending` matches the word applies. */
const SPELLING_RULES: Record<SuffixKind, SpellingRule[]> = {
  s: [
    { ending: /([^aeiou]|qu)y$/, replacements: ["$1ies"], example: "studies" },
    { ending: /(..)sis$/, replacements: ["$1ses"], example: "hypotheses" },
    { ending: /(..)man$/, replacements: ["$1men", "$1mans"], example: "firemen" },
    {
      ending: /(mach|[lp]och|nuch|arch|tech|ynch)$/,
      replacements: ["$1s", "$1es"],
      example: "stomachs",
    },
    { ending: /(quiz|whiz|fez)$/, replacements: ["$1zes"], example: "quizzes" },
    { ending: /(s|x|z|sh|ch)$/, replacements: ["$1es"], example: "boxes" },
    { ending: /([^aeiou]o)$/, replacements: ["$1s", "$1es"], example: "heroes" },
    { ending: /$/, replacements: ["s"], example: "books" },
  ],
  ed: [
    { ending: /([^aeiou])y$/, replacements: ["$1ied"], example: "studied" },
    { ending: /ic$/, replacements: ["icked"], example: "panicked" },
    { ending: /e?$/, replacements: ["ed"], example: "loved" },
  ],
  ing: [
    { ending: /ie$/, replacements: ["ying"], example: "dying" },
    { ending: /ic$/, replacements: ["icking"], example: "panicking" },
    { ending: /(^be|[eoy]e)$/, replacements: ["$1ing"], example: "seeing" },
    { ending: /(ing|^[cg]l?u|^ag)e$/, replacements: ["$1ing", "$1eing"], example: "bingeing" },
    { ending: /e?$/, replacements: ["ing"], example: "making" },
  ],
  er: [
    { ending: /([^aeiou])y$/, replacements: ["$1ier"], example: "happier" },
    { ending: /e?$/, replacements: ["er"], example: "larger" },
  ],
  est: [
    { ending: /([^aeiou])y$/, replacements: ["$1iest"], example: "happiest" },
    { ending: /e?$/, replacements: ["est"], example: "largest" },
  ],
};

const SHORT_FINAL_SYLLABLE_PATTERN = /(?:^|[^aeiou]|qu)[aeiou][bdfgklmnprstvz]$/;
/** British spelling doubles a final l after any vowel that is a syllable of its own. */
const DOUBLED_L_PATTERN = /(?:[^aeiou][aeiou]|[iu][ae])l$/;

/**
 * Returns the regular spellings of `word` with `suffix`. A consonant after a short vowel doubles
 * when `isFinalSyllableStressed` (beginning, but visiting). A final l has both spellings
 * (travelled, traveled, fuelled, fueled).
 */
export function addSuffix(
  word: string,
  suffix: SuffixKind,
  isFinalSyllableStressed: boolean
): string[] {
  const rule = SPELLING_RULES[suffix].find(({ ending }) => ending.test(word))!;
  const spellings = rule.replacements.map((replacement) => word.replace(rule.ending, replacement));
  if (suffix === "s") {
    return spellings;
  }
  const doubledSpelling = word + word.at(-1) + suffix;
  if (isFinalSyllableStressed && SHORT_FINAL_SYLLABLE_PATTERN.test(word)) {
    return [doubledSpelling];
  }
  return DOUBLED_L_PATTERN.test(word) ? [...spellings, doubledSpelling] : spellings;
}

/** Returns every spelling that a regular inflection of `word` could have, whatever its stress. */
export function listPossibleInflections(word: string): string[] {
  return (Object.keys(SPELLING_RULES) as SuffixKind[]).flatMap((suffix) => [
    ...addSuffix(word, suffix, true),
    ...addSuffix(word, suffix, false),
  ]);
}
