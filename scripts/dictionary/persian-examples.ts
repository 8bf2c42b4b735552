import { splitEquivalents } from "../../core/dictionary/gloss";
import { normalizeKey } from "../../core/dictionary/normalization";
import { listSuffixBases } from "../../core/dictionary/persian-suffixes";
import { listStemKeys } from "../../core/dictionary/persian-verbs";
import { groupBy, uniqueBy } from "../../core/collections";
import type { ExampleRow, SenseRow } from "../lexicon/rows";
import type { WordForm } from "./draft-entry";

const MAXIMUM_EXAMPLE_COUNT = 4;

/** Lists the key of each run of `wordCount` words. */
function listPhraseKeys(wordKeys: string[], wordCount: number): string[] {
  return wordKeys
    .slice(wordCount - 1)
    .map((_, start) => wordKeys.slice(start, start + wordCount).join(""));
}

/** Sentences repeat their words so often that the analysis of each is worth keeping. */
function memoize<Result>(analyze: (key: string) => Result): (key: string) => Result {
  const results = new Map<string, Result>();
  return (key) => {
    if (!results.has(key)) {
      results.set(key, analyze(key));
    }
    return results.get(key)!;
  };
}

type ExampleFinder = (headword: string, forms: WordForm[], senses: SenseRow[]) => ExampleRow[];

/** A Persian entry shows the examples of its English equivalents that use it, in any form. */
export function createExampleFinder(examples: ExampleRow[]): ExampleFinder {
  const examplesByHeadword = groupBy(examples, ({ headword }) => headword);
  const getWordKeys = memoize((sentence) => sentence.split(" ").map(normalizeKey));
  const getBases = memoize(listSuffixBases);
  const getStemKeys = memoize(listStemKeys);

  function usesWord(example: ExampleRow, headword: string, formKeys: string[]): boolean {
    const wordKeys = getWordKeys(headword);
    const key = wordKeys.join("");
    const leadingKey = wordKeys.slice(0, -1).join("");
    return listPhraseKeys(getWordKeys(example.fa), wordKeys.length)
      .filter((phraseKey) => phraseKey.startsWith(leadingKey))
      .some(
        (phraseKey) =>
          phraseKey === key ||
          getBases(phraseKey).some((base) => base.key === key) ||
          (formKeys.length > 0 &&
            getStemKeys(phraseKey).some((stemKey) => formKeys.includes(stemKey)))
      );
  }

  return (headword, forms, senses) => {
    const formKeys = forms.map((form) => form.key);
    const matches = senses
      .flatMap(({ gloss }) => splitEquivalents(gloss))
      .flatMap((equivalent) => examplesByHeadword.get(equivalent) ?? [])
      .filter((example) => usesWord(example, headword, formKeys));
    const firstOfEachWord = uniqueBy(matches, (example) => example.headword);
    return [...new Set([...firstOfEachWord, ...matches])].slice(0, MAXIMUM_EXAMPLE_COUNT);
  };
}
