import { normalizeKey } from "../../core/dictionary/normalization";
import { sum } from "../../core/sum";
import { groupBy, uniqueBy } from "../../core/collections";
import type { Lexicon } from "../lexicon/read-lexicon";
import type { PersianSenseRow } from "../lexicon/rows";
import { getReadingKey } from "../lexicon/transliteration";
import { loadPersianFrequencies } from "./corpus-frequency";
import { createSpellingForm, formatNote, type DraftEntry, type WordForm } from "./draft-entry";
import { createExampleFinder } from "./persian-examples";
import { invertEnglishSenses, selectInvertedSenses } from "./inversion";
import { createVariantLister } from "./persian-spelling";
import { createStemLister } from "./persian-stems";

/** A headword that was written Persian-first is at least this common, in uses per million. */
const WRITTEN_MINIMUM_FREQUENCY = 1;
/** The token list counts single words, and a phrase is rarer than the English word suggests. */
const PHRASE_WEIGHT = 0.3;

export function createPersianEntries(
  lexicon: Lexicon,
  englishEntries: DraftEntry[],
  persianHeadwords: Map<string, string>
): DraftEntry[] {
  const englishFrequencies = new Map(
    englishEntries.map(({ headword, frequency }) => [headword, frequency])
  );
  const tokenFrequencies = loadPersianFrequencies();
  const writtenSenses = groupBy(
    lexicon.persianSenses,
    ({ headword }) => persianHeadwords.get(headword)!
  );
  const invertedSenses = groupBy(
    invertEnglishSenses(lexicon.englishSenses, englishFrequencies, persianHeadwords),
    ({ headword }) => headword
  );
  const listStemKeys = createStemLister(lexicon.persianVerbs);
  const listVariants = createVariantLister(lexicon);
  const findExamples = createExampleFinder(lexicon.examples);

  function listForms(headword: string, senses: PersianSenseRow[]): WordForm[] {
    const verbIndex = senses.findIndex(({ pos }) => pos === "verb" || pos === "phrase");
    const stemKeys = verbIndex === -1 ? [] : listStemKeys(headword);
    return [
      ...listVariants(headword).map(createSpellingForm),
      ...stemKeys.map((key): WordForm => ({ key, kind: "other", senseIndex: verbIndex })),
    ];
  }

  return [...new Set([...writtenSenses.keys(), ...invertedSenses.keys()])].map((headword) => {
    const written = writtenSenses.get(headword) ?? [];
    const inverted = invertedSenses.get(headword) ?? [];
    const senses = [...written, ...selectInvertedSenses(inverted, written)];
    const readings = uniqueBy(
      senses.map(({ transliteration }) => transliteration),
      getReadingKey
    );
    const key = normalizeKey(headword);
    const forms = listForms(headword, senses);
    const isPhrase = headword.includes(" ");
    const translatedFrequency =
      sum(inverted.map(({ weight }) => weight)) * (isPhrase ? PHRASE_WEIGHT : 1);
    const tokenFrequency = isPhrase || written.length === 0 ? 0 : (tokenFrequencies.get(key) ?? 0);
    return {
      lang: "fa",
      headword,
      key,
      ipaUs: null,
      ipaUk: null,
      readings,
      senses: senses.map(({ pos, gloss, note, labels, transliteration }) => ({
        pos,
        gloss,
        note: formatNote([readings.length > 1 ? transliteration : "", note, ...labels]),
        ipaUs: null,
        ipaUk: null,
      })),
      examples: findExamples(headword, forms, senses),
      forms,
      irregularVerb: null,
      frequency:
        (translatedFrequency + tokenFrequency) / 2 +
        (written.length > 0 ? WRITTEN_MINIMUM_FREQUENCY : 0),
      isCrossReference: false,
      isOffensive: senses[0].labels.includes("offensive"),
    };
  });
}
