import { splitEquivalents } from "../../core/dictionary/gloss";
import { groupBy, uniqueBy } from "../../core/collections";
import { USAGE_LABELS } from "../lexicon/columns";
import type { EnglishSenseRow, PersianSenseRow } from "../lexicon/rows";

const MAXIMUM_HEADWORD_WORD_COUNT = 4;
const MAXIMUM_SENSE_COUNT = 8;
/** Inversion adds at most this many senses to those written for the Persian headword. */
const MAXIMUM_ADDED_SENSE_COUNT = 3;
/** Past this many senses, one that is far rarer than the first is left out. */
const UNFILTERED_SENSE_COUNT = 3;
const MINIMUM_RELATIVE_WEIGHT = 0.001;

const INFLECTION_NOTE_PATTERN = /^(?:past of|past and|plural of) /;

const BASE_FREQUENCY = 0.01;
const LATER_EQUIVALENT_WEIGHT = 0.15;
const USAGE_LABEL_WEIGHT = 0.1;

/** A Persian sense derived from an English row. `gloss` is the English headword. */
export type InvertedSense = PersianSenseRow & {
  /** The estimated uses per million of the English word that this Persian word translates. */
  weight: number;
};

export function invertEnglishSenses(
  rows: EnglishSenseRow[],
  frequencies: Map<string, number>,
  persianHeadwords: Map<string, string>
): InvertedSense[] {
  return [...groupBy(rows, ({ headword }) => headword)].flatMap(([headword, senseRows]) =>
    senseRows.flatMap(({ pos, note, labels, equivalents }, senseIndex) => {
      const labelWeight = labels.some((label) => USAGE_LABELS.includes(label))
        ? USAGE_LABEL_WEIGHT
        : 1;
      const senseWeight =
        ((frequencies.get(headword)! + BASE_FREQUENCY) * labelWeight) / (senseIndex + 1) ** 2.5;
      // "saw" is not a translation of "دیدن".
      return (INFLECTION_NOTE_PATTERN.test(note) ? [] : equivalents)
        .map(({ spelling, transliteration }, equivalentIndex) => ({
          headword: persianHeadwords.get(spelling)!,
          transliteration,
          pos,
          gloss: headword,
          note,
          labels,
          weight: senseWeight * LATER_EQUIVALENT_WEIGHT ** equivalentIndex,
        }))
        .filter((sense) => sense.headword.split(" ").length <= MAXIMUM_HEADWORD_WORD_COUNT);
    })
  );
}

/** Ranks and caps the inverted senses of one headword, leaving out what `writtenSenses` say. */
export function selectInvertedSenses(
  invertedSenses: InvertedSense[],
  writtenSenses: PersianSenseRow[]
): InvertedSense[] {
  const writtenEquivalents = new Set(
    writtenSenses.flatMap(({ gloss }) => splitEquivalents(gloss.toLowerCase()))
  );
  const rankedSenses = uniqueBy(
    invertedSenses.toSorted((left, right) => right.weight - left.weight),
    ({ pos, gloss }) => `${pos}\t${gloss.toLowerCase()}`
  );
  const hasNeutralSense = [...writtenSenses, ...rankedSenses].some(
    ({ labels }) => !labels.includes("offensive")
  );
  const minimumWeight = (rankedSenses[0]?.weight ?? 0) * MINIMUM_RELATIVE_WEIGHT;
  return rankedSenses
    .filter(({ gloss }) => !writtenEquivalents.has(gloss.toLowerCase()))
    .filter(({ labels }) => !(hasNeutralSense && labels.includes("offensive")))
    .filter(
      ({ weight }, index) =>
        writtenSenses.length + index < UNFILTERED_SENSE_COUNT || weight >= minimumWeight
    )
    .slice(0, writtenSenses.length > 0 ? MAXIMUM_ADDED_SENSE_COUNT : MAXIMUM_SENSE_COUNT);
}
