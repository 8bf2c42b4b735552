import type { PartOfSpeech } from "../../core/dictionary/types";
import {
  parseEnglishHeadword,
  parseEnglishText,
  parseLabels,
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
