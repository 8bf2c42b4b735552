import type { SqlDatabase } from "../sql-database";
import { splitEquivalents } from "./gloss";
import { normalizeKey } from "./normalization";
import { FORM_KINDS, type Entry, type IrregularVerb, type WordReference } from "./types";

const IRREGULAR_VERB_JSON = `json_object(
  'base', base, 'past', json(past), 'pastParticiple', json(past_participle), 'note', note
)`;

/** One statement returns the whole entry, because each call crosses to native code. */
const ENTRY_SQL = `
  SELECT json_object(
    'id', id, 'lang', lang, 'headword', headword,
    'ipaUs', ipa_us, 'ipaUk', ipa_uk, 'faPhonetic', fa_phonetic,
    'senses', (
      SELECT json_group_array(
        json_object('pos', pos, 'gloss', gloss, 'note', note, 'ipaUs', sense.ipa_us, 'ipaUk', sense.ipa_uk)
        ORDER BY "order"
      )
      FROM sense WHERE entry_id = entry.id
    ),
    'examples', (
      SELECT json_group_array(json_object('en', en, 'fa', fa, 'emphasis', json(emphasis)) ORDER BY "order")
      FROM entry_example JOIN example ON example.id = example_id
      WHERE entry_example.entry_id = entry.id
    ),
    'irregularVerb', (SELECT ${IRREGULAR_VERB_JSON} FROM irregular_verb WHERE entry_id = entry.id),
    'clips', (SELECT json_group_object(accent, file) FROM audio_clip WHERE entry_id = entry.id)
  ) AS json
  FROM entry
  WHERE lang = ? AND id IN (
    SELECT id FROM entry WHERE norm_key = ?
    UNION ALL
    SELECT entry_id FROM word_form WHERE form_key = ? AND kind = ${FORM_KINDS.indexOf("spelling")}
  )
  ORDER BY headword = ? DESC, norm_key = ? DESC, id
  LIMIT 1`;

async function findHeadwords(database: SqlDatabase, spellings: string[]): Promise<string[]> {
  const rows = await database.getAll<{ headword: string }>(
    "SELECT headword FROM entry WHERE norm_key IN (SELECT value FROM json_each(?))",
    [JSON.stringify(spellings.map(normalizeKey))]
  );
  return rows.map(({ headword }) => headword).filter((headword) => spellings.includes(headword));
}

/**
 * Loads the entry spelt `headword`, or else the most frequent one with the same key, or else its
 * standard spelling, so that a stored word still opens after a correction to the lexicon.
 */
export async function loadEntry(
  database: SqlDatabase,
  { lang, headword }: WordReference
): Promise<Entry | null> {
  const key = normalizeKey(headword);
  const [row] = await database.getAll<{ json: string }>(ENTRY_SQL, [lang, key, key, headword, key]);
  if (!row) {
    return null;
  }
  const entry: Omit<Entry, "linkedHeadwords"> = JSON.parse(row.json);
  const equivalents = entry.senses.flatMap(({ gloss }) => splitEquivalents(gloss));
  return { ...entry, linkedHeadwords: await findHeadwords(database, equivalents) };
}

export async function loadWordReference(
  database: SqlDatabase,
  entryId: number
): Promise<WordReference> {
  const [word] = await database.getAll<WordReference>(
    "SELECT lang, headword FROM entry WHERE id = ?",
    [entryId]
  );
  if (!word) {
    throw new Error(`No entry has id ${entryId}`);
  }
  return word;
}

export async function loadIrregularVerbs(database: SqlDatabase): Promise<IrregularVerb[]> {
  const rows = await database.getAll<{ json: string }>(
    `SELECT ${IRREGULAR_VERB_JSON} AS json
     FROM irregular_verb JOIN entry ON entry.id = entry_id
     WHERE headword = base
     ORDER BY base`
  );
  return rows.map(({ json }) => JSON.parse(json));
}
