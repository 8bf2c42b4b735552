export type Language = "en" | "fa";

export type Accent = "us" | "uk";

export const PARTS_OF_SPEECH = [
  "noun",
  "verb",
  "adjective",
  "adverb",
  "pronoun",
  "preposition",
  "conjunction",
  "interjection",
  "phrase",
] as const;

export type PartOfSpeech = (typeof PARTS_OF_SPEECH)[number];

/** Identifies a word in user data and links. Entry ids change with every dictionary build. */
export type WordReference = { lang: Language; headword: string };

/** A word with one of its senses, as a list row shows it. */
export type WordSummary = WordReference & { pos: PartOfSpeech; gloss: string };

/** The `word_form.kind` column holds an index into this array. */
export const FORM_KINDS = [
  "spelling",
  "plural",
  "thirdPerson",
  "present",
  "past",
  "pastParticiple",
  "presentParticiple",
  "comparative",
  "superlative",
  "possessive",
  "other",
] as const;

export type FormKind = (typeof FORM_KINDS)[number];

export type SearchResult = WordSummary &
  ({ matchType: "exact" | "prefix" } | { matchType: "inflected"; formKind: FormKind });

export type SearchOutcome = { results: SearchResult[]; suggestions: WordSummary[] };

export type Sense = {
  pos: PartOfSpeech;
  gloss: string;
  note: string | null;
  /** Set only when the headword has more than one pronunciation. */
  ipaUs: string | null;
  ipaUk: string | null;
};

/** Start and end offsets into a string. */
export type TextRange = [start: number, end: number];

export type SentencePair = { en: string; fa: string };

export type Example = SentencePair & { emphasis: TextRange[] };

export type IrregularVerb = {
  base: string;
  past: string[];
  pastParticiple: string[];
  note: string;
};

export type Entry = WordReference & {
  id: number;
  ipaUs: string | null;
  ipaUk: string | null;
  faPhonetic: string | null;
  senses: Sense[];
  examples: Example[];
  irregularVerb: IrregularVerb | null;
  /** File names of the bundled recordings. */
  clips: Partial<Record<Accent, string>>;
  /** The equivalents in `senses` that have an entry of their own. */
  linkedHeadwords: string[];
};
