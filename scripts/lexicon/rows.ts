import {
  FORM_KINDS,
  type Accent,
  type FormKind,
  type IrregularVerb,
  type PartOfSpeech,
} from "../../core/dictionary/types";
import {
  parseEnglishHeadword,
  parseEnglishText,
  parseIpa,
  parseLabels,
  parseList,
  parsePersianTerm,
  RowError,
  parseNote,
  parsePartOfSpeech,
  parsePersianEquivalents,
  parsePersianText,
  parseTransliteratedTerm,
  requireColumnCount,
  type PersianTerm,
} from "./columns";

export type SenseRow = {
  headword: string;
  pos: PartOfSpeech;
  gloss: string;
  note: string;
  labels: string[];
};

export type EnglishSenseRow = SenseRow & { equivalents: PersianTerm[] };

export type PersianSenseRow = SenseRow & { transliteration: string };

export type ExampleRow = { headword: string; pos: PartOfSpeech; en: string; fa: string };

export function parseEnglishSenseRow(columns: string[]): EnglishSenseRow {
  requireColumnCount(columns, 3, 6);
  const [headword, pos, gloss, transliterations = "", note = "", labels = ""] = columns;
  return {
    headword: parseEnglishHeadword(headword),
    pos: parsePartOfSpeech(pos),
    gloss,
    equivalents: parsePersianEquivalents(gloss, transliterations),
    note: parseNote(note),
    labels: parseLabels(labels),
  };
}

export function parsePersianSenseRow(columns: string[]): PersianSenseRow {
  requireColumnCount(columns, 4, 6);
  const [headword, transliteration, pos, gloss, note = "", labels = ""] = columns;
  return {
    headword: parseTransliteratedTerm(headword, transliteration).spelling,
    transliteration,
    pos: parsePartOfSpeech(pos),
    gloss: parseEnglishText(gloss),
    note: parseNote(note),
    labels: parseLabels(labels),
  };
}

export function parseExampleRow(columns: string[]): ExampleRow {
  requireColumnCount(columns, 4, 4);
  const [headword, pos, en, fa] = columns;
  return {
    headword: parseEnglishHeadword(headword),
    pos: parsePartOfSpeech(pos),
    en: parseEnglishText(en),
    fa: parsePersianText(fa),
  };
}

export type PronunciationRow = {
  headword: string;
  us: string;
  uk: string;
  /** Pos codes or sense notes. Empty for the pronunciation of all other senses. */
  appliesTo: string[];
};

export function parsePronunciationRow(columns: string[]): PronunciationRow {
  requireColumnCount(columns, 3, 4);
  const [headword, us, uk, appliesTo = ""] = columns;
  return {
    headword: parseEnglishHeadword(headword),
    us: parseIpa(us),
    uk: parseIpa(uk),
    appliesTo: appliesTo === "" ? [] : appliesTo.split("; "),
  };
}

export function parseIrregularVerbRow(columns: string[]): IrregularVerb {
  requireColumnCount(columns, 4, 4);
  const [base, past, pastParticiple, note] = columns;
  return {
    base: parseEnglishHeadword(base),
    past: parseList(past).map(parseEnglishHeadword),
    pastParticiple: parseList(pastParticiple).map(parseEnglishHeadword),
    note: parseEnglishText(note),
  };
}

export type IrregularFormRow = { form: string; lemma: string; kind: FormKind };

export function parseIrregularFormRow(columns: string[]): IrregularFormRow {
  requireColumnCount(columns, 3, 3);
  const [form, lemma, kindName] = columns;
  const kind = FORM_KINDS.find((candidate) => candidate === kindName);
  if (!kind) {
    throw new RowError(`unknown form kind "${kindName}"`);
  }
  return { form: parseEnglishHeadword(form), lemma: parseEnglishHeadword(lemma), kind };
}

export type SpellingRow = { variant: string; standard: string };

export function parseSpellingRow(
  columns: string[],
  parseWord: (column: string) => string
): SpellingRow {
  requireColumnCount(columns, 2, 2);
  return { variant: parseWord(columns[0]), standard: parseWord(columns[1]) };
}

export type PersianVerbRow = {
  infinitive: string;
  presentStems: string[];
  spokenPresentStems: string[];
  spokenPastStems: string[];
};

export function parsePersianVerbRow(columns: string[]): PersianVerbRow {
  requireColumnCount(columns, 2, 4);
  const [infinitive, presentStems, spokenPresentStems = "", spokenPastStems = ""] = columns;
  return {
    infinitive: parsePersianTerm(infinitive),
    presentStems: parseList(presentStems).map(parsePersianTerm),
    spokenPresentStems: parseList(spokenPresentStems).map(parsePersianTerm),
    spokenPastStems: parseList(spokenPastStems).map(parsePersianTerm),
  };
}

export type ClipRow = {
  headword: string;
  accent: Accent;
  sha256: string;
  downloadUrl: string;
  author: string;
  license: string;
  sourceUrl: string;
};

export function parseClipRow(columns: string[]): ClipRow {
  requireColumnCount(columns, 7, 7);
  const [headword, accent, sha256, downloadUrl, author, license, sourceUrl] = columns;
  if (accent !== "us" && accent !== "uk") {
    throw new RowError(`unknown accent "${accent}"`);
  }
  if (!/^[\da-f]{64}$/.test(sha256)) {
    throw new RowError(`invalid SHA-256 "${sha256}"`);
  }
  return { headword, accent, sha256, downloadUrl, author, license, sourceUrl };
}
