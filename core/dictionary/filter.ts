import { splitGloss } from "./gloss";
import { normalizeKey } from "./normalization";
import type { IrregularVerb, WordSummary } from "./types";

/** Normalising every row on every keystroke would dominate filtering, so keys are kept per item. */
const keysByItem = new WeakMap<object, string[]>();

function getKeys<Item extends object>(item: Item, listTexts: (item: Item) => string[]): string[] {
  const keys = keysByItem.get(item) ?? listTexts(item).map(normalizeKey);
  keysByItem.set(item, keys);
  return keys;
}

function listSummaryTexts({ headword, gloss }: WordSummary): string[] {
  return [headword, ...splitGloss(gloss).map(({ text }) => text)];
}

function listVerbForms({ base, past, pastParticiple }: IrregularVerb): string[] {
  return [base, ...past, ...pastParticiple];
}

/** Keeps the words whose headword or meaning contains `query`. */
export function filterWords<Word extends WordSummary>(words: Word[], query: string): Word[] {
  const queryKey = normalizeKey(query);
  if (queryKey === "") {
    return words;
  }
  return words.filter((word) =>
    getKeys(word, listSummaryTexts).some((key) => key.includes(queryKey))
  );
}

/** Keeps the verbs with a form that starts with `query`; those with that whole form come first. */
export function filterIrregularVerbs(verbs: IrregularVerb[], query: string): IrregularVerb[] {
  const queryKey = normalizeKey(query);
  const matches = verbs.filter((verb) =>
    getKeys(verb, listVerbForms).some((key) => key.startsWith(queryKey))
  );
  const hasWholeForm = (verb: IrregularVerb): boolean =>
    getKeys(verb, listVerbForms).includes(queryKey);
  return [...matches.filter(hasWholeForm), ...matches.filter((verb) => !hasWholeForm(verb))];
}
