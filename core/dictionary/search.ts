import type { SqlDatabase } from "../sql-database";
import { findInflectedMatches } from "./inflection";
import { cleanText, normalizeKey, splitWords, trimPunctuation } from "./normalization";
import { JOIN_FIRST_SENSE, LAST_CODE_POINT, SUMMARY_COLUMNS } from "./schema";
import { suggestWords } from "./suggestions";
import type { SearchOutcome, SearchResult, WordSummary } from "./types";
import { removeDuplicateWords } from "./word";

export const DEBOUNCE_MS = 80;
export const MAXIMUM_RESULT_COUNT = 50;
const MAXIMUM_QUERY_LENGTH = 100;
const MAXIMUM_INFLECTED_COUNT = 5;
/** Below more results than this, the keyboard would cover the corrections. */
const MAXIMUM_CORRECTED_RESULT_COUNT = 4;

const HEADWORD_SQL = `
  SELECT ${SUMMARY_COLUMNS}, hit.matchType
  FROM (
    SELECT id, 'exact' AS matchType FROM entry WHERE norm_key = ?
    UNION ALL
    SELECT entry_id, 'prefix' FROM frequent_prefix WHERE prefix = ?
    UNION ALL
    SELECT id, 'prefix' FROM entry
    WHERE NOT EXISTS (SELECT 1 FROM frequent_prefix WHERE prefix = ?) AND norm_key > ? AND norm_key < ?
    ORDER BY matchType, id
    LIMIT ${MAXIMUM_RESULT_COUNT}
  ) AS hit
  CROSS JOIN entry ON entry.id = hit.id
  ${JOIN_FIRST_SENSE}
  ORDER BY hit.matchType, hit.id`;

/** Orders entries that share a key ("Polish", "polish") by how closely they are spelt like `text`. */
function sortByTypedSpelling(matches: SearchResult[], text: string): SearchResult[] {
  const trimmedText = trimPunctuation(text);
  const listSpellings = (spelling: string, trimmedSpelling: string): string[] => [
    spelling,
    trimmedSpelling,
    spelling.toLowerCase(),
    trimmedSpelling.toLowerCase(),
  ];
  const typedSpellings = listSpellings(text, trimmedText);
  const measureDistance = ({ headword }: SearchResult): number => {
    const spelling = cleanText(headword);
    const index = listSpellings(spelling, spelling).findIndex(
      (form, formIndex) => form === typedSpellings[formIndex]
    );
    return index === -1 ? typedSpellings.length : index;
  };
  return [...matches].sort((left, right) => measureDistance(left) - measureDistance(right));
}

/** The returned check is false for a match that relies on an untyped word break: "takes", "take sides". */
function createWordBreakCheck(query: string): (result: SearchResult) => boolean {
  const key = normalizeKey(query);
  const typedWordCount = splitWords(trimPunctuation(cleanText(query))).length;
  return ({ headword }) =>
    normalizeKey(splitWords(headword).slice(0, typedWordCount).join("")).startsWith(key);
}

/** Returns exact matches, then prefix matches by frequency, then inflected matches. */
export async function searchEntries(database: SqlDatabase, query: string): Promise<SearchResult[]> {
  const text = query.length > MAXIMUM_QUERY_LENGTH ? "" : cleanText(query);
  const key = normalizeKey(text);
  if (key === "") {
    return [];
  }

  const [headwordMatches, formMatches] = await Promise.all([
    database.getAll<SearchResult>(HEADWORD_SQL, [key, key, key, key, key + LAST_CODE_POINT]),
    findInflectedMatches(database, trimPunctuation(text), key),
  ]);
  const matches = removeDuplicateWords([
    ...headwordMatches.filter(({ matchType }) => matchType === "exact"),
    ...formMatches,
    ...headwordMatches,
  ]);
  const selectMatches = (type: SearchResult["matchType"]): SearchResult[] =>
    matches.filter(({ matchType }) => matchType === type);

  const exactMatches = sortByTypedSpelling(selectMatches("exact"), text);
  const inflectedMatches = selectMatches("inflected").slice(0, MAXIMUM_INFLECTED_COUNT);
  const isOnlyInflected = exactMatches.length === 0 && inflectedMatches.length > 0;
  const prefixMatches = selectMatches("prefix")
    .filter(isOnlyInflected ? createWordBreakCheck(text) : () => true)
    .slice(0, MAXIMUM_RESULT_COUNT - exactMatches.length - inflectedMatches.length);

  return [...exactMatches, ...prefixMatches, ...inflectedMatches];
}

/** Returns the best match for the query as a whole word: "book" for "books", and not "bookstore". */
export function findWholeWordMatch(results: SearchResult[]): SearchResult | undefined {
  return results.find(({ matchType }) => matchType !== "prefix");
}

/** "actualy" starts "actual yield" by accident. Persian compounds are often typed without a break. */
function areAllAccidental(results: SearchResult[], query: string): boolean {
  const startsAsTyped = createWordBreakCheck(query);
  return results.every(
    (result) => result.matchType === "prefix" && result.lang === "en" && !startsAsTyped(result)
  );
}

/** Searches for `query`. Suggestions replace the results when those are none, or all accidental. */
export async function searchWithSuggestions(
  database: SqlDatabase,
  query: string
): Promise<SearchOutcome> {
  const results = await searchEntries(database, query);
  const needsSuggestions = query.length <= MAXIMUM_QUERY_LENGTH && areAllAccidental(results, query);
  const suggestions = needsSuggestions ? await suggestWords(database, query) : [];
  return { results: suggestions.length > 0 ? [] : results, suggestions };
}

/** Lists what a query that only starts a few longer words probably meant: "the" for "teh". */
export async function suggestCorrections(
  database: SqlDatabase,
  query: string,
  results: SearchResult[]
): Promise<WordSummary[]> {
  const needsCorrections =
    results.length > 0 &&
    results.length <= MAXIMUM_CORRECTED_RESULT_COUNT &&
    findWholeWordMatch(results) === undefined &&
    !areAllAccidental(results, query);
  return needsCorrections ? suggestWords(database, query) : [];
}
