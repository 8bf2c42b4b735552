import Database from "better-sqlite3";
import { createLatinKey } from "../../core/dictionary/latin-key";
import { normalizeKey } from "../../core/dictionary/normalization";
import { DICTIONARY_SCHEMA } from "../../core/dictionary/schema";
import { MAXIMUM_RESULT_COUNT } from "../../core/dictionary/search";
import { createBigramMask, createLetterMask } from "../../core/dictionary/spelling-signature";
import { FORM_KINDS } from "../../core/dictionary/types";
import type { SqlValue } from "../../core/sql-database";
import { getClipFileName } from "../audio/clip-files";
import { groupBy } from "../../core/collections";
import { addSuffix } from "../lexicon/english-inflection";
import { findHeadwordRanges } from "../lexicon/headword-ranges";
import { createIrregularFormLookup } from "../lexicon/irregular-forms";
import type { Lexicon } from "../lexicon/read-lexicon";
import type { ClipRow, ExampleRow } from "../lexicon/rows";
import type { DraftEntry } from "./draft-entry";

/** A prefix with more entries than this gets its result list precomputed. */
const MAXIMUM_SORTED_RANGE_LENGTH = 200;
/** The inflections of rarer words are not offered as close spellings, which keeps the table small. */
const SUGGESTED_FORM_RANK_LIMIT = 30_000;

type NumberedEntry = DraftEntry & { id: number; rank: number };

type Insert = (table: string, values: SqlValue[]) => void;

function numberEntries(entries: DraftEntry[]): NumberedEntry[] {
  const englishCount = entries.filter(({ lang }) => lang === "en").length;
  return entries.map((entry, index) => ({
    ...entry,
    id: index + 1,
    rank: index + 1 - (entry.lang === "en" ? 0 : englishCount),
  }));
}

function createInsert(database: Database.Database): Insert {
  const statements = new Map<string, Database.Statement>();
  return (table, values) => {
    if (!statements.has(table)) {
      const placeholders = values.map(() => "?").join(", ");
      // Two forms or readings of one entry can share a key; the first one is kept.
      statements.set(
        table,
        database.prepare(`INSERT INTO ${table} VALUES (${placeholders}) ON CONFLICT DO NOTHING`)
      );
    }
    statements.get(table)!.run(values);
  };
}

function insertEntries(insert: Insert, entries: NumberedEntry[]): void {
  let senseId = 0;
  for (const entry of entries) {
    const { id, irregularVerb } = entry;
    insert("entry", [
      id,
      entry.headword,
      entry.lang,
      entry.key,
      entry.ipaUs,
      entry.ipaUk,
      entry.readings.join(", ") || null,
      Number(irregularVerb?.base === entry.headword),
      entry.rank,
      Number(entry.isCrossReference),
      Number(entry.isOffensive),
    ]);
    entry.senses.forEach(({ pos, gloss, note, ipaUs, ipaUk }, index) =>
      insert("sense", [id, index + 1, ++senseId, pos, gloss, note, ipaUs, ipaUk])
    );
    if (irregularVerb) {
      const { base, past, pastParticiple, note } = irregularVerb;
      insert("irregular_verb", [
        id,
        base,
        JSON.stringify(past),
        JSON.stringify(pastParticiple),
        note,
      ]);
    }
  }
}

function insertExamples(insert: Insert, entries: NumberedEntry[], lexicon: Lexicon): void {
  const listIrregularForms = createIrregularFormLookup(lexicon);
  const entryIds = new Map(entries.map(({ headword, id }) => [headword, id]));
  const exampleIds = new Map<ExampleRow, number>(
    lexicon.examples.map((example, index) => [example, index + 1])
  );
  for (const [{ headword, en, fa }, id] of exampleIds) {
    const emphasis = findHeadwordRanges(en, headword, listIrregularForms);
    insert("example", [id, entryIds.get(headword)!, en, fa, JSON.stringify(emphasis)]);
  }
  for (const { id, examples } of entries) {
    examples.forEach((example, index) =>
      insert("entry_example", [id, index + 1, exampleIds.get(example)!])
    );
  }
}

function insertClips(insert: Insert, entries: NumberedEntry[], clips: ClipRow[]): void {
  const clipsByHeadword = groupBy(clips, ({ headword }) => headword);
  for (const { id, headword } of entries) {
    clipsByHeadword
      .get(headword)
      ?.forEach((clip) => insert("audio_clip", [id, clip.accent, getClipFileName(clip)]));
  }
}

/** `entries` share their first `prefixLength - 1` characters and are sorted by id. */
function insertFrequentPrefixes(
  insert: Insert,
  entries: NumberedEntry[],
  prefixLength: number
): void {
  const longEnoughEntries = entries.filter(({ key }) => key.length > prefixLength);
  for (const [prefix, group] of groupBy(longEnoughEntries, ({ key }) =>
    key.slice(0, prefixLength)
  )) {
    if (group.length > MAXIMUM_SORTED_RANGE_LENGTH) {
      group
        .slice(0, MAXIMUM_RESULT_COUNT)
        .forEach(({ id }) => insert("frequent_prefix", [prefix, id]));
      insertFrequentPrefixes(insert, group, prefixLength + 1);
    }
  }
}

function insertSignature(insert: Insert, { id, key }: NumberedEntry, formKey: string | null): void {
  const spellingKey = formKey ?? key;
  insert("spelling_signature", [
    createLetterMask(spellingKey),
    spellingKey.length,
    id,
    createBigramMask(spellingKey),
    formKey,
  ]);
}

function insertSearchKeys(insert: Insert, entry: NumberedEntry): void {
  const { id, key, lang, rank, forms, readings } = entry;
  insertSignature(insert, entry, null);
  for (const form of forms.filter((candidate) => candidate.key !== key)) {
    insert("word_form", [form.key, id, FORM_KINDS.indexOf(form.kind), form.senseIndex + 1]);
    if (lang === "en" && rank <= SUGGESTED_FORM_RANK_LIMIT) {
      insertSignature(insert, entry, form.key);
    }
  }
  readings.forEach((reading) => insert("latin_spelling", [createLatinKey(reading), id]));
}

/** Makes a learner's "teached" suggest "teach" and "taught". */
function insertRegularizedPasts(insert: Insert, entries: NumberedEntry[], lexicon: Lexicon): void {
  const entriesByHeadword = new Map(entries.map((entry) => [entry.headword, entry]));
  for (const { base, past } of lexicon.irregularVerbs) {
    const [regularizedPast] = addSuffix(base, "ed", true);
    for (const headword of [base, ...past]) {
      insertSignature(insert, entriesByHeadword.get(headword)!, normalizeKey(regularizedPast));
    }
  }
}

/** Returns the bytes of the database file. `clips` are the recordings that the app bundles. */
export function serializeDatabase(
  draftEntries: DraftEntry[],
  lexicon: Lexicon,
  clips: ClipRow[]
): Buffer {
  const entries = numberEntries(draftEntries);
  const database = new Database(":memory:");
  const insert = createInsert(database);
  database.exec(DICTIONARY_SCHEMA);
  database.transaction(() => {
    insertEntries(insert, entries);
    insertExamples(insert, entries, lexicon);
    insertClips(insert, entries, clips);
    insertFrequentPrefixes(insert, entries, 1);
    entries.forEach((entry) => insertSearchKeys(insert, entry));
    insertRegularizedPasts(insert, entries, lexicon);
  })();
  database.exec("VACUUM");
  const bytes = database.serialize();
  database.close();
  return bytes;
}
