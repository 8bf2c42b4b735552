import type { TextRange } from "../../core/dictionary/types";
import { listPossibleInflections } from "./english-inflection";

const WORD_PATTERN = /[\p{L}\d]+/gu;
const PLACEHOLDER_PATTERN = / (?:one's|someone's|oneself|someone|something)\b/g;

function listWords(text: string): RegExpExecArray[] {
  return [...text.toLowerCase().matchAll(WORD_PATTERN)];
}

/**
 * Locates the words of `headword` in `sentence`, in order, in any inflection and with gaps allowed
 * ("gave it up"). Returns the shortest such span, or an empty array when a word is missing.
 */
export function findHeadwordRanges(
  sentence: string,
  headword: string,
  listIrregularForms: (word: string) => string[]
): TextRange[] {
  const sentenceWords = listWords(sentence);
  const formSets = listWords(headword.replace(PLACEHOLDER_PATTERN, "")).map(
    ([word]) => new Set([word, ...listPossibleInflections(word), ...listIrregularForms(word)])
  );

  function matchFrom(startIndex: number): TextRange[] {
    const ranges: TextRange[] = [];
    for (const { 0: word, index } of sentenceWords.slice(startIndex)) {
      if (formSets[ranges.length]?.has(word)) {
        ranges.push([index, index + word.length]);
      }
    }
    return ranges;
  }

  const measureSpan = (ranges: TextRange[]): number => ranges.at(-1)![1] - ranges[0][0];
  const matches = sentenceWords
    .map((_, startIndex) => matchFrom(startIndex))
    .filter((ranges) => ranges.length === formSets.length);
  return matches.sort((left, right) => measureSpan(left) - measureSpan(right))[0] ?? [];
}
