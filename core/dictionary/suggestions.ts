import type { SqlDatabase } from "../sql-database";
import { countEdits, measureTypingError } from "./edit-distance";
import { switchLayout } from "./keyboard-layout";
import { createLatinKey } from "./latin-key";
import { cleanText, detectLanguage, normalizeKey } from "./normalization";
import { JOIN_FIRST_SENSE, SUMMARY_COLUMNS } from "./schema";
import {
  createLetterMask,
  listBigramBitIndexes,
  listNearbyLetterMasks,
} from "./spelling-signature";
import type { WordSummary } from "./types";
import { removeDuplicateWords } from "./word";

const MAXIMUM_SUGGESTION_COUNT = 5;
const MAXIMUM_EDIT_COUNT = 2;
const MAXIMUM_LOST_BIGRAM_COUNT = 2 * MAXIMUM_EDIT_COUNT;
const MAXIMUM_CANDIDATE_COUNT = 100;

// Costs are on the scale of measureTypingError.
const COST_PER_RANK_DECADE = 0.22;
const INFLECTION_COST = 0.05;
const WRONG_LAYOUT_COST = 0.2;
const LATIN_SPELLING_COST = 0.8;
/** Words above this rank are all so common that their order says nothing about a slip. */
const COMMON_RANK = 300;

type CandidateRow = WordSummary & {
  source: "spelling" | "layout" | "latin";
  rank: number;
  entryKey: string;
  formKey: string | null;
};

/** `bigramBitIndexes` are integers computed from the query; the query text itself is bound. */
function createCandidateSql(bigramBitIndexes: number[]): string {
  const sharedBigramCount = bigramBitIndexes
    .map((index) => `(bigram_mask >> ${index} & 1)`)
    .join(" + ");
  return `
    WITH added AS MATERIALIZED (SELECT value AS mask FROM json_each(?))
    SELECT ${SUMMARY_COLUMNS}, hit.source, entry.frequency_rank AS rank, entry.norm_key AS entryKey,
      hit.form_key AS formKey
    FROM (
      SELECT * FROM (
        SELECT entry_id, 'spelling' AS source, form_key
        FROM json_each(?) AS kept
        CROSS JOIN added
        CROSS JOIN spelling_signature ON letter_mask = kept.value | added.mask
        WHERE key_length BETWEEN ? AND ?
          AND ${sharedBigramCount} >= ${bigramBitIndexes.length - MAXIMUM_LOST_BIGRAM_COUNT}
        -- Transpositions lose many bigrams but no letter, so the same letters are worth two bigrams.
        ORDER BY ${sharedBigramCount} + 2 * (letter_mask = ?) DESC, entry_id
        LIMIT ${MAXIMUM_CANDIDATE_COUNT}
      )
      UNION ALL SELECT id, 'layout', NULL FROM entry WHERE norm_key = ?
      UNION ALL SELECT entry_id, 'layout', form_key FROM word_form WHERE form_key = ?
      UNION ALL SELECT entry_id, 'latin', NULL FROM latin_spelling WHERE latin_key = ?
    ) AS hit
    CROSS JOIN entry ON entry.id = hit.entry_id
    ${JOIN_FIRST_SENSE}
    WHERE NOT entry.is_offensive`;
}

function measureErrorCost({ source, entryKey, formKey }: CandidateRow, key: string): number {
  if (source !== "spelling") {
    return source === "layout" ? WRONG_LAYOUT_COST : LATIN_SPELLING_COST;
  }
  const intendedKey = formKey ?? entryKey;
  if (countEdits(key, intendedKey) > MAXIMUM_EDIT_COUNT) {
    return Infinity;
  }
  return measureTypingError(key, intendedKey) + (formKey === null ? 0 : INFLECTION_COST);
}

function rankCandidates(rows: CandidateRow[], key: string): WordSummary[] {
  // "beginning" is as likely as the form of "begin" that it also is, so it comes just before it.
  const getRank = (row: CandidateRow): number =>
    Math.min(row.rank, rows.find(({ formKey }) => formKey === row.entryKey)?.rank ?? Infinity);
  const rankedWords = rows
    .map((row) => ({ row, errorCost: measureErrorCost(row, key) }))
    .filter(({ errorCost }) => errorCost < Infinity)
    .map(({ row, errorCost }) => ({
      row,
      cost: errorCost + COST_PER_RANK_DECADE * Math.log10(getRank(row) + COMMON_RANK),
    }))
    .sort((left, right) => left.cost - right.cost)
    .map(({ row: { lang, headword, pos, gloss } }) => ({ lang, headword, pos, gloss }));
  return removeDuplicateWords(rankedWords);
}

/**
 * Lists the words that a query without matches probably meant: close spellings, the same keystrokes
 * on the other keyboard layout, and Persian written in Latin letters.
 */
export async function suggestWords(database: SqlDatabase, query: string): Promise<WordSummary[]> {
  const key = normalizeKey(query);
  if (detectLanguage(key) === null) {
    return [];
  }

  const { keptMasks, addedMasks } = listNearbyLetterMasks(key);
  const layoutKey = normalizeKey(switchLayout(cleanText(query)));
  const rows = await database.getAll<CandidateRow>(createCandidateSql(listBigramBitIndexes(key)), [
    JSON.stringify(addedMasks),
    JSON.stringify(keptMasks),
    key.length - MAXIMUM_EDIT_COUNT,
    key.length + MAXIMUM_EDIT_COUNT,
    createLetterMask(key),
    layoutKey,
    layoutKey,
    createLatinKey(query),
  ]);

  return rankCandidates(rows, key).slice(0, MAXIMUM_SUGGESTION_COUNT);
}
