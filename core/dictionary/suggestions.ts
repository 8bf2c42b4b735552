import type { SqlDatabase } from "../sql-database";
import { countEdits, measureTypingError } from "./edit-distance";
import { switchLayout } from "./keyboard-layout";
import { createLatinKey } from "./latin-key";
import { cleanText, detectLanguage, normalizeKey } from "./normalization";
import { JOIN_FIRST_SENSE, LAST_CODE_POINT, SUMMARY_COLUMNS } from "./schema";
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
const SOURCE_COSTS = { layout: 0.2, latin: 0.8, completion: 0.8 };
/** Words above this rank are all so common that their order says nothing about a typing error. */
const COMMON_RANK = 300;

type CandidateRow = WordSummary & {
  source: "spelling" | keyof typeof SOURCE_COSTS;
  rank: number;
  entryKey: string;
  formKey: string | null;
};

function createCandidateSql(bigramCount: number): string {
  const sharedBigramCount = Array(bigramCount).fill("(bigram_mask >> ? & 1)").join(" + ");
  return `
    WITH added AS MATERIALIZED (SELECT value AS mask FROM json_each(?))
    SELECT ${SUMMARY_COLUMNS}, hit.source, entry.frequency_rank AS rank, entry.norm_key AS entryKey,
      hit.form_key AS formKey
    FROM (
      SELECT entry_id, 'spelling' AS source, form_key FROM (
        SELECT entry_id, form_key, ${sharedBigramCount} AS shared_count
        FROM json_each(?) AS kept
        CROSS JOIN added
        CROSS JOIN spelling_signature ON letter_mask = kept.value | added.mask
        WHERE key_length BETWEEN ? AND ?
          AND shared_count >= ${bigramCount - MAXIMUM_LOST_BIGRAM_COUNT}
        -- Transpositions lose many bigrams but no letter, so the same letters are worth two bigrams.
        ORDER BY shared_count + 2 * (letter_mask = ?) DESC, entry_id
        LIMIT ${MAXIMUM_CANDIDATE_COUNT}
      )
      UNION ALL SELECT id, 'layout', NULL FROM entry WHERE norm_key = ?
      UNION ALL SELECT entry_id, 'layout', form_key FROM word_form WHERE form_key = ?
      UNION ALL SELECT entry_id, 'latin', NULL FROM latin_spelling WHERE latin_key = ?
      UNION ALL SELECT min(id), 'completion', NULL FROM entry WHERE norm_key > ? AND norm_key < ?
    ) AS hit
    CROSS JOIN entry ON entry.id = hit.entry_id
    ${JOIN_FIRST_SENSE}
    WHERE NOT entry.is_offensive AND length(entry.norm_key) > 1`;
}

function measureErrorCost({ source, entryKey, formKey }: CandidateRow, key: string): number {
  if (source !== "spelling") {
    return SOURCE_COSTS[source];
  }
  const intendedKey = formKey ?? entryKey;
  if (countEdits(key, intendedKey) > MAXIMUM_EDIT_COUNT) {
    return Infinity;
  }
  return measureTypingError(key, intendedKey) + (formKey === null ? 0 : INFLECTION_COST);
}

function rankCandidates(rows: CandidateRow[], key: string): CandidateRow[] {
  // "beginning" is as likely as the form of "begin" that it also is, so it comes just before it.
  const getRank = (row: CandidateRow): number =>
    Math.min(row.rank, rows.find(({ formKey }) => formKey === row.entryKey)?.rank ?? Infinity);
  return rows
    .map((row) => ({ row, errorCost: measureErrorCost(row, key) }))
    .filter(({ errorCost }) => errorCost < Infinity)
    .map(({ row, errorCost }) => ({
      row,
      cost: errorCost + COST_PER_RANK_DECADE * Math.log10(getRank(row) + COMMON_RANK),
    }))
    .sort((left, right) => left.cost - right.cost)
    .map(({ row }) => row);
}

/**
 * Lists the words that `query` probably meant: close spellings, the same keystrokes on the other
 * keyboard layout, and Persian written in Latin letters. When `query` starts a headword, only the
 * words that are likelier than that headword are listed.
 */
export async function suggestWords(database: SqlDatabase, query: string): Promise<WordSummary[]> {
  const key = normalizeKey(query);
  if (detectLanguage(key) === null) {
    return [];
  }

  const { keptMasks, addedMasks } = listNearbyLetterMasks(key);
  const switchedText = switchLayout(cleanText(query));
  // Some Persian letters are on punctuation keys, and "[r" was not meant as "r".
  const layoutKey = /[[\];,]/.test(switchedText) ? "" : normalizeKey(switchedText);
  const bigramBitIndexes = listBigramBitIndexes(key);
  const rows = await database.getAll<CandidateRow>(createCandidateSql(bigramBitIndexes.length), [
    JSON.stringify(addedMasks),
    ...bigramBitIndexes,
    JSON.stringify(keptMasks),
    key.length - MAXIMUM_EDIT_COUNT,
    key.length + MAXIMUM_EDIT_COUNT,
    createLetterMask(key),
    layoutKey,
    layoutKey,
    createLatinKey(query),
    key,
    key + LAST_CODE_POINT,
  ]);

  const rankedRows = rankCandidates(rows, key);
  const completionIndex = rankedRows.findIndex(
    ({ entryKey }) => entryKey !== key && entryKey.startsWith(key)
  );
  const words = rankedRows
    .slice(0, completionIndex === -1 ? undefined : completionIndex)
    .map(({ lang, headword, pos, gloss }) => ({ lang, headword, pos, gloss }));
  return removeDuplicateWords(words).slice(0, MAXIMUM_SUGGESTION_COUNT);
}
