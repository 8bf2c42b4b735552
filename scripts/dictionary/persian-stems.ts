import { normalizeKey, splitWords } from "../../core/dictionary/normalization";
import { createStemKey } from "../../core/dictionary/persian-verbs";
import type { PersianVerbRow } from "../lexicon/rows";

/** Preverbs that are joined to the infinitive: "برگشتن" is "بر" and "گشتن". */
const JOINED_PREVERB_PATTERN = /^(?:بر|در|باز|فرا|فرو|وا|ور|پس|پیش|سر)/;
const REGULAR_INFINITIVE_PATTERN = /^(.{2,})یدن$|^(.+ان)دن$/;

function createRegularRow(infinitive: string): PersianVerbRow | undefined {
  const match = REGULAR_INFINITIVE_PATTERN.exec(infinitive);
  if (!match) {
    return undefined;
  }
  const stem = match[1] ?? match[2];
  const spokenStems = stem.endsWith("ان") ? [stem.replace(/ان$/, "ون")] : [];
  return {
    infinitive,
    presentStems: [stem],
    spokenPresentStems: spokenStems,
    spokenPastStems: spokenStems.map((spokenStem) => `${spokenStem}د`),
  };
}

/** The returned function lists the `word_form` keys of a simple, prefixed or compound infinitive. */
export function createStemLister(verbRows: PersianVerbRow[]): (headword: string) => string[] {
  const rowsByInfinitive = new Map(verbRows.map((row) => [row.infinitive, row]));

  return (headword) => {
    const lastWord = splitWords(headword).at(-1)!;
    const row =
      rowsByInfinitive.get(lastWord) ??
      rowsByInfinitive.get(lastWord.replace(JOINED_PREVERB_PATTERN, "")) ??
      createRegularRow(lastWord);
    if (!row) {
      return [];
    }
    const preverb = normalizeKey(headword.slice(0, -row.infinitive.length));
    const pastStems = [row.infinitive.slice(0, -1), ...row.spokenPastStems];
    // In a compound verb the preverb makes a spoken stem unambiguous without a prefix: "باز شه".
    const presentStems = [...row.presentStems, ...(preverb === "" ? [] : row.spokenPresentStems)];
    return [
      ...pastStems.map((stem) => createStemKey(preverb, normalizeKey(stem), "past")),
      ...presentStems.map((stem) => createStemKey(preverb, normalizeKey(stem), "present")),
      ...(preverb === "" ? row.spokenPresentStems : []).map((stem) =>
        createStemKey(preverb, normalizeKey(stem), "spoken")
      ),
    ];
  };
}
