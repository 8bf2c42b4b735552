/**
 * The bundled, read-only database. Within a language, `entry.id` ascends with `frequency_rank`, so
 * every index that ends in an entry id can be sorted by frequency without reading `entry`.
 */
export const DICTIONARY_SCHEMA = `
  CREATE TABLE entry (
    id INTEGER PRIMARY KEY,
    headword TEXT NOT NULL,
    lang TEXT NOT NULL,
    norm_key TEXT NOT NULL,
    ipa_us TEXT,
    ipa_uk TEXT,
    fa_phonetic TEXT,
    is_irregular_verb INTEGER NOT NULL,
    frequency_rank INTEGER NOT NULL,
    -- 1 for a second spelling or an irregular form that repeats another entry's meaning.
    is_cross_reference INTEGER NOT NULL,
    -- 1 keeps the entry out of suggestions.
    is_offensive INTEGER NOT NULL
  );
  CREATE INDEX entry_by_norm_key ON entry (norm_key);

  CREATE TABLE sense (
    entry_id INTEGER NOT NULL,
    "order" INTEGER NOT NULL,
    id INTEGER NOT NULL,
    pos TEXT NOT NULL,
    gloss TEXT NOT NULL,
    note TEXT,
    ipa_us TEXT,
    ipa_uk TEXT,
    PRIMARY KEY (entry_id, "order")
  ) WITHOUT ROWID;

  CREATE TABLE example (
    id INTEGER PRIMARY KEY,
    entry_id INTEGER NOT NULL,
    en TEXT NOT NULL,
    fa TEXT NOT NULL,
    -- JSON array of [start, end] offsets of the headword in en.
    emphasis TEXT NOT NULL
  );

  -- The examples that an entry shows. Persian entries borrow those of English entries.
  CREATE TABLE entry_example (
    entry_id INTEGER NOT NULL,
    "order" INTEGER NOT NULL,
    example_id INTEGER NOT NULL,
    PRIMARY KEY (entry_id, "order")
  ) WITHOUT ROWID;

  CREATE TABLE irregular_verb (
    entry_id INTEGER PRIMARY KEY,
    base TEXT NOT NULL,
    -- JSON arrays of forms.
    past TEXT NOT NULL,
    past_participle TEXT NOT NULL,
    note TEXT NOT NULL
  );

  CREATE TABLE audio_clip (
    entry_id INTEGER NOT NULL,
    accent TEXT NOT NULL,
    file TEXT NOT NULL,
    PRIMARY KEY (entry_id, accent)
  ) WITHOUT ROWID;

  -- The most frequent entries of each prefix whose index range is too long to sort per keystroke.
  CREATE TABLE frequent_prefix (
    prefix TEXT NOT NULL,
    entry_id INTEGER NOT NULL,
    PRIMARY KEY (prefix, entry_id)
  ) WITHOUT ROWID;

  -- English inflections, Persian verb stems and second spellings, each with the sense to list.
  CREATE TABLE word_form (
    form_key TEXT NOT NULL,
    entry_id INTEGER NOT NULL,
    kind INTEGER NOT NULL,
    sense_order INTEGER NOT NULL,
    PRIMARY KEY (form_key, entry_id)
  ) WITHOUT ROWID;

  -- Persian entries by the key of their transliteration.
  CREATE TABLE latin_spelling (
    latin_key TEXT NOT NULL,
    entry_id INTEGER NOT NULL,
    PRIMARY KEY (latin_key, entry_id)
  ) WITHOUT ROWID;

  -- Headwords and English inflections, for close-spelling search. form_key is NULL for the headword itself.
  CREATE TABLE spelling_signature (
    letter_mask INTEGER NOT NULL,
    key_length INTEGER NOT NULL,
    entry_id INTEGER NOT NULL,
    bigram_mask INTEGER NOT NULL,
    form_key TEXT,
    PRIMARY KEY (letter_mask, key_length, entry_id, bigram_mask)
  ) WITHOUT ROWID;
`;

/** The columns of a `WordSummary`, for a statement that joins `entry` and `sense`. */
export const SUMMARY_COLUMNS = "entry.lang, entry.headword, sense.pos, sense.gloss";

/** Every key that starts with `prefix` sorts before `prefix + LAST_CODE_POINT`. */
export const LAST_CODE_POINT = "\u{10FFFF}";

export const JOIN_FIRST_SENSE = `CROSS JOIN sense ON sense.entry_id = entry.id AND sense."order" = 1`;
