import type { ExampleRow } from "../lexicon/rows";
import { normalizeKey } from "../../core/dictionary/normalization";
import type { FormKind, IrregularVerb, Language, Sense } from "../../core/dictionary/types";

export type WordForm = { key: string; kind: FormKind; senseIndex: number };

/** An entry before it has an id. */
export type DraftEntry = {
  lang: Language;
  headword: string;
  key: string;
  ipaUs: string | null;
  ipaUk: string | null;
  /** Transliterations of a Persian headword. */
  readings: string[];
  senses: Sense[];
  examples: ExampleRow[];
  forms: WordForm[];
  irregularVerb: IrregularVerb | null;
  /** Estimated uses per million words. */
  frequency: number;
  isCrossReference: boolean;
  isOffensive: boolean;
};

export function createSpellingForm(variant: string): WordForm {
  return { key: normalizeKey(variant), kind: "spelling", senseIndex: 0 };
}

export function formatNote(parts: string[]): string | null {
  return parts.filter((part) => part !== "").join(" · ") || null;
}
