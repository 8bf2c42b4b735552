import { normalizeKey } from "../../core/dictionary/normalization";
import type { Sense } from "../../core/dictionary/types";
import { groupBy } from "../../core/collections";
import type { Lexicon } from "../lexicon/read-lexicon";
import type { EnglishSenseRow, PronunciationRow } from "../lexicon/rows";
import { selectPronunciation } from "../lexicon/sense-pronunciation";
import { formatNote, type DraftEntry } from "./draft-entry";
import type { Inflector } from "./english-forms";

/** Returns the entries without their frequencies. `lexicon` must have passed `checkConsistency`. */
export function createEnglishEntries(lexicon: Lexicon, inflect: Inflector): DraftEntry[] {
  const pronunciations = groupBy(lexicon.pronunciations, ({ headword }) => headword);
  const examples = groupBy(lexicon.examples, ({ headword }) => headword);
  const irregularVerbs = new Map(lexicon.irregularVerbs.map((verb) => [verb.base, verb]));

  function createSense(row: EnglishSenseRow, rows: PronunciationRow[]): Sense {
    const pronunciation = rows.length > 1 ? selectPronunciation(rows, row) : undefined;
    return {
      pos: row.pos,
      gloss: row.gloss,
      note: formatNote([row.note, ...row.labels]),
      ipaUs: pronunciation?.us ?? null,
      ipaUk: pronunciation?.uk ?? null,
    };
  }

  return [...groupBy(lexicon.englishSenses, ({ headword }) => headword)].map(([headword, rows]) => {
    const pronunciationRows = pronunciations.get(headword)!;
    const { us, uk } = selectPronunciation(pronunciationRows, rows[0])!;
    const senses = rows.map((row) => createSense(row, pronunciationRows));
    return {
      lang: "en",
      headword,
      key: normalizeKey(headword),
      ipaUs: us,
      ipaUk: uk,
      readings: [],
      senses,
      examples: examples.get(headword) ?? [],
      forms: inflect(headword, senses, us),
      irregularVerb: irregularVerbs.get(headword) ?? null,
      frequency: 0,
      isCrossReference: false,
      isOffensive: rows[0].labels.includes("offensive"),
    };
  });
}
