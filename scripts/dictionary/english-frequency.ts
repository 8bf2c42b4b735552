import { splitWords } from "../../core/dictionary/normalization";
import { sum } from "../../core/sum";
import type { EnglishCorpus } from "./corpus-frequency";
import type { DraftEntry } from "./draft-entry";

/** The share of a spelling's uses that stays with its own entry when it is also a form ("saw"). */
const HOMOGRAPH_SHARE = { core: 0.3, other: 0.03 };
const CASE_MISMATCH_SHARE = 0.05;
const PROPER_NAME_WEIGHT = 0.2;
const OFFENSIVE_WEIGHT = 0.1;
/** The corpora count single words, so a phrase gets this share of its rarest word's root. */
const PHRASE_WEIGHT = 0.02;
/** The corpora ignore case, so "IN" and "HI" would otherwise share the uses of "in" and "hi". */
const HOMOGRAPH_ABBREVIATION_FREQUENCY = 0.5;
const CORE_MINIMUM_FREQUENCY = 12;

/** Returns `entries` with a frequency for each lemma, summed over its inflections. */
export function addEnglishFrequencies(
  entries: DraftEntry[],
  coreHeadwords: Set<string>,
  corpus: EnglishCorpus
): DraftEntry[] {
  const headwords = new Set(entries.map(({ headword }) => headword));
  const coreFormKeys = new Set(
    entries
      .filter(({ headword }) => coreHeadwords.has(headword))
      .flatMap(({ forms }) => forms.map(({ key }) => key))
  );

  function measureWord({ headword, key, forms }: DraftEntry): number {
    const word = headword.toLowerCase();
    const isCore = coreHeadwords.has(headword);
    const ownFrequency = corpus.getFrequency(word);
    // The cap keeps a rare lemma from inheriting an unrelated word's uses ("morn", "morning").
    const formFrequency = Math.min(
      sum(forms.map((form) => corpus.getFrequency(form.key) * (headwords.has(form.key) ? 0.5 : 1))),
      ownFrequency * (isCore ? 10 : 3)
    );
    const ownShare = coreFormKeys.has(key) ? HOMOGRAPH_SHARE[isCore ? "core" : "other"] : 1;
    const frequency = ownFrequency * ownShare + formFrequency;
    if (isCore) {
      return frequency;
    }
    const isHomographAbbreviation = headword === headword.toUpperCase() && headwords.has(word);
    return Math.min(
      frequency * weighCase(headword),
      isHomographAbbreviation ? HOMOGRAPH_ABBREVIATION_FREQUENCY : Infinity
    );
  }

  function weighCase(headword: string): number {
    const word = headword.toLowerCase();
    const isCapitalized = headword !== word;
    if (isCapitalized && coreHeadwords.has(word)) {
      return CASE_MISMATCH_SHARE * CASE_MISMATCH_SHARE;
    }
    const caseShare = corpus.hasUnusualCase(headword) ? CASE_MISMATCH_SHARE : 1;
    return caseShare * (isCapitalized ? PROPER_NAME_WEIGHT : 1);
  }

  function measurePhrase(words: string[]): number {
    const rarestFrequency = Math.min(...words.map((word) => corpus.getFrequency(word)));
    return (PHRASE_WEIGHT * Math.sqrt(rarestFrequency)) / Math.max(1, words.length - 1);
  }

  return entries.map((entry) => {
    const isWord = /^[\p{L}]+$/u.test(entry.headword);
    const measured = isWord
      ? measureWord(entry)
      : measurePhrase(splitWords(entry.headword.toLowerCase()));
    const frequency = measured + (coreHeadwords.has(entry.headword) ? CORE_MINIMUM_FREQUENCY : 0);
    return { ...entry, frequency: frequency * (entry.isOffensive ? OFFENSIVE_WEIGHT : 1) };
  });
}
