import { splitGloss } from "../../core/dictionary/gloss";
import { normalizeKey } from "../../core/dictionary/normalization";
import type { PartOfSpeech } from "../../core/dictionary/types";
import { groupBy } from "../../core/collections";
import type { Lexicon } from "../lexicon/read-lexicon";
import { getReadingKey } from "../lexicon/transliteration";

type Usage = { spelling: string; readingKey: string; pos: PartOfSpeech };

const WORD_PATTERN = /[^ \u200C]+/g;

function listUsages(lexicon: Lexicon): Usage[] {
  const createUsage = (spelling: string, transliteration: string, pos: PartOfSpeech): Usage => ({
    spelling,
    readingKey: getReadingKey(transliteration),
    pos,
  });
  return [
    ...lexicon.persianSenses.map(({ headword, transliteration, pos }) =>
      createUsage(headword, transliteration, pos)
    ),
    ...lexicon.englishSenses.flatMap(({ equivalents, pos }) =>
      equivalents.map(({ spelling, transliteration }) =>
        createUsage(spelling, transliteration, pos)
      )
    ),
  ];
}

/** A verb stays apart from another part of speech that sounds the same. */
function haveSameReading(left: Usage[], right: Usage[]): boolean {
  return left.some((usage) =>
    right.some(
      (other) =>
        usage.readingKey === other.readingKey && (usage.pos === "verb") === (other.pos === "verb")
    )
  );
}

/**
 * Maps each Persian spelling in the lexicon to its headword. Spellings that share a search key and
 * a reading (کتاب‌خانه, کتابخانه) merge into the one that is used most.
 */
export function mapPersianSpellings(lexicon: Lexicon): Map<string, string> {
  const standardWords = new Map(
    lexicon.persianSpellings.map(({ variant, standard }) => [variant, standard])
  );
  const standardize = (spelling: string): string =>
    spelling.replace(WORD_PATTERN, (word) => standardWords.get(word) ?? word);

  const headwords = new Map<string, string>();
  const usageGroups = [...groupBy(listUsages(lexicon), ({ spelling }) => spelling).values()];
  for (const groups of groupBy(usageGroups, ([{ spelling }]) =>
    normalizeKey(standardize(spelling))
  ).values()) {
    groups.sort((left, right) => right.length - left.length);
    for (const usages of groups) {
      const [{ spelling }] = groups.find((other) => haveSameReading(usages, other))!;
      headwords.set(usages[0].spelling, headwords.get(spelling) ?? standardize(spelling));
    }
  }
  return headwords;
}

/** Rewrites the equivalents in `gloss` to their headwords, so that each one opens its entry. */
export function respellGloss(gloss: string, headwords: Map<string, string>): string {
  return splitGloss(gloss)
    .map(({ text, equivalent }) =>
      text.replace(equivalent, headwords.get(equivalent) ?? equivalent)
    )
    .join(" ");
}

const VARIANT_RULES: [pattern: RegExp, replacement: string][] = [
  // Hamza is often written on another letter, or left out: مسوول, مساله.
  [/ئ(?=و)/g, "و"],
  [/ئ(?=و)/g, ""],
  [/ئ(?![اوی]|$)/g, "ا"],
  [/أ(?![اوی]|$)/g, "ئ"],
  // The preposition "به" is often joined to the next word: بخصوص, روبرو.
  [/به[ \u200C]/g, "ب"],
  // A silent heh is often dropped before "مند": علاقمند.
  [/ه\u200C(?=مند)/g, ""],
];

export function createVariantLister(lexicon: Lexicon): (headword: string) => string[] {
  const spellingRows = groupBy(lexicon.persianSpellings, ({ standard }) => standard);
  return (headword) =>
    [
      ...VARIANT_RULES.map(([pattern, replacement]) => headword.replace(pattern, replacement)),
      ...(headword.match(WORD_PATTERN) ?? []).flatMap((word) =>
        (spellingRows.get(word) ?? []).map(({ variant }) => headword.replace(word, variant))
      ),
    ].filter((variant) => variant !== headword);
}
