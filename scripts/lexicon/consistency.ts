import { groupBy, uniqueBy } from "../../core/collections";
import { findHeadwordRanges } from "./headword-ranges";
import { createIrregularFormLookup, listIrregularForms } from "./irregular-forms";
import type { Lexicon } from "./read-lexicon";
import { appliesToSense } from "./sense-pronunciation";
import type { Located } from "./tsv";

const MINIMUM_CORE_EXAMPLE_COUNT = 2;

function findDuplicates<Row>(
  rows: Located<Row>[],
  rowName: string,
  getKey: (row: Row) => string
): string[] {
  return [...groupBy(rows, getKey).values()].flatMap(([firstRow, ...duplicates]) =>
    duplicates.map(
      ({ location }) => `${location}: duplicate of the ${rowName} at ${firstRow.location}`
    )
  );
}

function describeMissingPronunciation(headword: string, location: string): string {
  return `${location}: "${headword}" has no pronunciation; run "npm run lexicon:pronounce"`;
}

function checkExamples(lexicon: Lexicon): string[] {
  const listForms = createIrregularFormLookup(lexicon);
  const senseKeys = new Set(
    lexicon.englishSenses.map(({ headword, pos }) => `${headword}\t${pos}`)
  );
  return lexicon.examples.flatMap(({ headword, pos, en, location }) => {
    if (!senseKeys.has(`${headword}\t${pos}`)) {
      return [`${location}: "${headword}" has no ${pos} sense`];
    }
    const hasHeadword = findHeadwordRanges(en, headword, listForms).length > 0;
    return hasHeadword ? [] : [`${location}: example lacks its headword "${headword}"`];
  });
}

function checkEnglishHeadwords(lexicon: Lexicon): string[] {
  const examplesByHeadword = groupBy(lexicon.examples, ({ headword }) => headword);
  const pronouncedHeadwords = new Set(
    lexicon.pronunciations
      .filter(({ appliesTo }) => appliesTo.length === 0)
      .map(({ headword }) => headword)
  );
  return uniqueBy(lexicon.englishSenses, ({ headword }) => headword).flatMap(
    ({ headword, location }) => {
      const exampleCount = examplesByHeadword.get(headword)?.length ?? 0;
      if (lexicon.coreHeadwords.has(headword) && exampleCount < MINIMUM_CORE_EXAMPLE_COUNT) {
        return [
          `${location}: core word "${headword}" needs ${MINIMUM_CORE_EXAMPLE_COUNT} examples, found ${exampleCount}`,
        ];
      }
      return pronouncedHeadwords.has(headword)
        ? []
        : [describeMissingPronunciation(headword, location)];
    }
  );
}

function checkReferences(lexicon: Lexicon): string[] {
  const sensesByHeadword = groupBy(lexicon.englishSenses, ({ headword }) => headword);
  const verbErrors = lexicon.irregularVerbs
    .filter(({ base }) => !sensesByHeadword.get(base)?.some(({ pos }) => pos === "verb"))
    .map(({ base, location }) => `${location}: "${base}" has no verb sense`);
  const selectorErrors = lexicon.pronunciations.flatMap(({ headword, appliesTo, location }) =>
    appliesTo
      .filter(
        (selector) =>
          !sensesByHeadword.get(headword)?.some((sense) => appliesToSense(selector, sense))
      )
      .map(
        (selector) => `${location}: "${headword}" has no sense with the pos or note "${selector}"`
      )
  );
  const pronouncedHeadwords = new Set(lexicon.pronunciations.map(({ headword }) => headword));
  const formErrors = listIrregularForms(lexicon)
    .filter(({ form }) => !pronouncedHeadwords.has(form))
    .map(({ form, location }) => describeMissingPronunciation(form, location));
  return [...verbErrors, ...selectorErrors, ...formErrors];
}

/** Returns a message for each rule that spans several rows and is broken. */
export function checkConsistency(lexicon: Lexicon): string[] {
  return [
    ...findDuplicates(lexicon.englishSenses, "sense", (row) =>
      [row.headword, row.pos, row.gloss].join("\t")
    ),
    ...findDuplicates(lexicon.persianSenses, "sense", (row) =>
      [row.headword, row.transliteration, row.pos, row.gloss].join("\t")
    ),
    ...findDuplicates(lexicon.examples, "example", (row) => [row.headword, row.en].join("\t")),
    ...findDuplicates(lexicon.pronunciations, "pronunciation", (row) =>
      [row.headword, ...row.appliesTo].join("\t")
    ),
    ...findDuplicates(lexicon.irregularVerbs, "irregular verb", (row) => row.base),
    ...checkExamples(lexicon),
    ...checkEnglishHeadwords(lexicon),
    ...checkReferences(lexicon),
  ];
}
