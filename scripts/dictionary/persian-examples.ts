import { splitEquivalents } from "../../core/dictionary/gloss";
import { normalizeKey } from "../../core/dictionary/normalization";
import { listSuffixBases } from "../../core/dictionary/persian-suffixes";
import { listStemKeys } from "../../core/dictionary/persian-verbs";
import { groupBy, uniqueBy } from "../collections";
import type { ExampleRow, SenseRow } from "../lexicon/rows";
import type { WordForm } from "./draft-entry";

const MAXIMUM_EXAMPLE_COUNT = 4;
const MAXIMUM_PHRASE_WORD_COUNT = 3;

/** Lists the key of each run of up to three words in `sentence`. */
function listPhraseKeys(sentence: string): string[] {
  const words = sentence.split(" ").map(normalizeKey);
  return words.flatMap((_, start) =>
    words.slice(start, start + MAXIMUM_PHRASE_WORD_COUNT).map((__, offset) => words.slice(start, start + offset + 1).join(""))
  );
}

type ExampleFinder = (key: string, forms: WordForm[], senses: SenseRow[]) => ExampleRow[];

/** A Persian entry shows the examples of its English equivalents that use it, in any form. */
export function createExampleFinder(examples: ExampleRow[]): ExampleFinder {
  const examplesByHeadword = groupBy(examples, ({ headword }) => headword);
  const phraseKeys = new Map(examples.map((example) => [example, listPhraseKeys(example.fa)]));

  function usesWord(example: ExampleRow, key: string, formKeys: string[]): boolean {
    return phraseKeys.get(example)!.some(
      (phraseKey) =>
        phraseKey === key ||
        (phraseKey.startsWith(key.slice(0, -1)) && listSuffixBases(phraseKey).some((base) => base.key === key)) ||
        (formKeys.length > 0 && listStemKeys(phraseKey).some((stemKey) => formKeys.includes(stemKey)))
    );
  }

  return (key, forms, senses) => {
    const formKeys = forms.map((form) => form.key);
    const matches = senses
      .flatMap(({ gloss }) => splitEquivalents(gloss))
      .flatMap((equivalent) => examplesByHeadword.get(equivalent) ?? [])
      .filter((example) => usesWord(example, key, formKeys));
    const firstOfEachWord = uniqueBy(matches, ({ headword }) => headword);
    return [...new Set([...firstOfEachWord, ...matches])].slice(0, MAXIMUM_EXAMPLE_COUNT);
  };
}
