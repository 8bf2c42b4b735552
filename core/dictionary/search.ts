import type { SqlDatabase } from "../sql-database";
import { findInflectedMatches } from "./inflection";
import { cleanText, normalizeKey, splitWords, trimPunctuation } from "./normalization";
import { JOIN_FIRST_SENSE, SUMMARY_COLUMNS } from "./schema";
import { suggestWords } from "./suggestions";
import type { SearchOutcome, SearchResult } from "./types";
import { removeDuplicateWords } from "./word";

export const DEBOUNCE_MS = 80;
export const MAXIMUM_RESULT_COUNT = 50;
const MAXIMUM_QUERY_LENGTH = 100;
const MAXIMUM_INFLECTED_COUNT = 5;
const LAST_CODE_POINT = "\u{10FFFF}";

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

/** False when the match relies on a word break that was not typed: "takes" and "take sides". */
function startsAsTyped({ headword }: SearchResult, typedWords: string[]): boolean {
  const headwordStart = splitWords(headword).slice(0, typedWords.length).join("");
  return cleanText(headwordStart).toLowerCase().startsWith(typedWords.join(""));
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
  const typedWords = splitWords(trimPunctuation(text).toLowerCase());
  const isOnlyInflected = exactMatches.length === 0 && inflectedMatches.length > 0;
  const prefixMatches = selectMatches("prefix")
    .filter((match) => !isOnlyInflected || startsAsTyped(match, typedWords))
    .slice(0, MAXIMUM_RESULT_COUNT - exactMatches.length - inflectedMatches.length);

  return [...exactMatches, ...prefixMatches, ...inflectedMatches];
}

/** Returns the best match for the query as a whole word: "book" for "books", and not "bookstore". */
export function findWholeWordMatch(results: SearchResult[]): SearchResult | undefined {
  return results.find(({ matchType }) => matchType !== "prefix");
}

/** Searches for `query`, and offers suggestions only when nothing matches. */
export async function searchWithSuggestions(
  database: SqlDatabase,
  query: string
): Promise<SearchOutcome> {
  const results = await searchEntries(database, query);
  const needsSuggestions = results.length === 0 && query.length <= MAXIMUM_QUERY_LENGTH;
  return { results, suggestions: needsSuggestions ? await suggestWords(database, query) : [] };
}
