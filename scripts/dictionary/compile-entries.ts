import { compareStrings } from "../../core/collections";
import type { Lexicon } from "../lexicon/read-lexicon";
import { loadEnglishCorpus } from "./corpus-frequency";
import {
  addIrregularFormEntries,
  addNonstandardSpellings,
  addRegularFormSenses,
  createSpellingEntries,
} from "./cross-references";
import type { DraftEntry } from "./draft-entry";
import { createEnglishEntries } from "./english-entries";
import { createInflector } from "./english-forms";
import { addEnglishFrequencies } from "./english-frequency";
import { createPersianEntries } from "./persian-entries";
import { mapPersianSpellings, respellGloss } from "./persian-spelling";

function sortByFrequency(entries: DraftEntry[]): DraftEntry[] {
  return entries.toSorted(
    (left, right) =>
      right.frequency - left.frequency ||
      left.key.length - right.key.length ||
      compareStrings(left.headword, right.headword)
  );
}

/** Returns the English entries and then the Persian entries, each most frequent first. */
export function compileEntries(sourceLexicon: Lexicon): DraftEntry[] {
  const persianHeadwords = mapPersianSpellings(sourceLexicon);
  const lexicon: Lexicon = {
    ...sourceLexicon,
    englishSenses: sourceLexicon.englishSenses.map((row) => ({
      ...row,
      gloss: respellGloss(row.gloss, persianHeadwords),
    })),
  };

  const corpus = loadEnglishCorpus();
  const inflect = createInflector(lexicon);
  const englishEntries = addEnglishFrequencies(
    createEnglishEntries(lexicon, inflect),
    lexicon.coreHeadwords,
    corpus
  );
  const spellingEntries = createSpellingEntries(englishEntries, lexicon, inflect);
  const allEnglishEntries = addIrregularFormEntries(
    [...addNonstandardSpellings(englishEntries, lexicon), ...spellingEntries],
    lexicon,
    corpus
  );
  return [
    ...sortByFrequency(addRegularFormSenses(allEnglishEntries, lexicon.coreHeadwords)),
    ...sortByFrequency(createPersianEntries(lexicon, englishEntries, persianHeadwords)),
  ];
}
