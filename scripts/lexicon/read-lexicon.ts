import type { IrregularVerb } from "../../core/dictionary/types";
import { InputError } from "../run-command";
import { parseEnglishHeadword, parsePersianTerm } from "./columns";
import {
  parseClipRow,
  parseEnglishSenseRow,
  parseExampleRow,
  parseIrregularFormRow,
  parseIrregularVerbRow,
  parsePersianSenseRow,
  parsePersianVerbRow,
  parsePronunciationRow,
  parseSpellingRow,
  type ClipRow,
  type EnglishSenseRow,
  type ExampleRow,
  type IrregularFormRow,
  type PersianSenseRow,
  type PersianVerbRow,
  type PronunciationRow,
  type SpellingRow,
} from "./rows";
import { parseTsvLines, readTsvLines, type Located } from "./tsv";

const MAXIMUM_PRINTED_ERROR_COUNT = 100;

export type Lexicon = {
  coreHeadwords: Set<string>;
  englishSenses: Located<EnglishSenseRow>[];
  persianSenses: Located<PersianSenseRow>[];
  examples: Located<ExampleRow>[];
  pronunciations: Located<PronunciationRow>[];
  irregularVerbs: Located<IrregularVerb>[];
  irregularForms: Located<IrregularFormRow>[];
  englishSpellings: Located<SpellingRow>[];
  nonstandardSpellings: Located<SpellingRow>[];
  persianSpellings: Located<SpellingRow>[];
  persianVerbs: Located<PersianVerbRow>[];
  clips: Located<ClipRow>[];
};

export function throwOnErrors(errors: string[]): void {
  if (errors.length > 0) {
    const summary = `${errors.length} error${errors.length === 1 ? "" : "s"} in the lexicon`;
    throw new InputError([...errors.slice(0, MAXIMUM_PRINTED_ERROR_COUNT), summary].join("\n"));
  }
}

/** Throws an InputError that names the file, line and cause of each malformed row. */
export function readLexicon(dataDirectory: string): Lexicon {
  const errors: string[] = [];
  function readRows<Row extends object>(
    source: string,
    parseRow: (columns: string[]) => Row
  ): Located<Row>[] {
    return parseTsvLines(readTsvLines(dataDirectory, source), parseRow, errors);
  }

  const coreSenses = readRows("english-core", parseEnglishSenseRow);
  const lexicon: Lexicon = {
    coreHeadwords: new Set(coreSenses.map(({ headword }) => headword)),
    englishSenses: [...coreSenses, ...readRows("english", parseEnglishSenseRow)],
    persianSenses: readRows("persian", parsePersianSenseRow),
    examples: readRows("examples", parseExampleRow),
    pronunciations: readRows("pronunciations", parsePronunciationRow),
    irregularVerbs: readRows("irregular-verbs.tsv", parseIrregularVerbRow),
    irregularForms: readRows("irregular-forms.tsv", parseIrregularFormRow),
    englishSpellings: readRows("spellings/english.tsv", (columns) =>
      parseSpellingRow(columns, parseEnglishHeadword)
    ),
    nonstandardSpellings: readRows("spellings/english-nonstandard.tsv", (columns) =>
      parseSpellingRow(columns, parseEnglishHeadword)
    ),
    persianSpellings: readRows("spellings/persian.tsv", (columns) =>
      parseSpellingRow(columns, parsePersianTerm)
    ),
    persianVerbs: readRows("persian-verbs.tsv", parsePersianVerbRow),
    clips: readRows("audio-clips", parseClipRow),
  };
  throwOnErrors(errors);
  return lexicon;
}
