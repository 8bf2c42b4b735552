import { normalizeKey } from "../../core/dictionary/normalization";
import type { Sense } from "../../core/dictionary/types";
import { describeForm } from "../../core/dictionary/form-description";
import { groupBy, uniqueBy } from "../collections";
import { listIrregularForms } from "../lexicon/irregular-forms";
import type { Lexicon } from "../lexicon/read-lexicon";
import type { IrregularFormRow } from "../lexicon/rows";
import type { DraftEntry } from "./draft-entry";
import { selectIrregularSenseIndex, type Inflector } from "./english-forms";

const CROSS_REFERENCE_WEIGHT = 0.3;

/** Copies each entry under its other spelling ("colour", "colour-blind") unless that has one. */
export function createSpellingEntries(
  entries: DraftEntry[],
  lexicon: Lexicon,
  inflect: Inflector
): DraftEntry[] {
  const headwords = new Set(entries.map(({ headword }) => headword));
  const spellingRows = groupBy(lexicon.englishSpellings, ({ standard }) => standard);

  function listVariants(headword: string): string[] {
    const respelledPhrase = headword.replace(
      /[^ -]+/g,
      (word) => spellingRows.get(word)?.[0].variant ?? word
    );
    return spellingRows.get(headword)?.map(({ variant }) => variant) ?? [respelledPhrase];
  }

  const variantEntries = entries.flatMap((entry) =>
    listVariants(entry.headword)
      .filter((variant) => !headwords.has(variant))
      .map((variant) => ({
        ...entry,
        headword: variant,
        key: normalizeKey(variant),
        forms: inflect(variant, entry.senses, entry.ipaUs!),
        frequency: entry.frequency * CROSS_REFERENCE_WEIGHT,
        isCrossReference: true,
      }))
  );
  return uniqueBy(variantEntries, ({ headword }) => headword);
}

/**
 * Makes each irregular form lead straight to the meaning of its lemma: "went" becomes an entry, and
 * the entry "saw" gains the sense "past of see".
 */
export function addIrregularFormEntries(entries: DraftEntry[], lexicon: Lexicon): DraftEntry[] {
  const entriesByHeadword = new Map(entries.map((entry) => [entry.headword, entry]));
  const pronunciations = groupBy(lexicon.pronunciations, ({ headword }) => headword);
  const lemmaEntries = new Map(entriesByHeadword);

  function createSense(rows: IrregularFormRow[]): Sense {
    const { senses, headword } = lemmaEntries.get(rows[0].lemma)!;
    const { pos, gloss } = senses[selectIrregularSenseIndex(senses, rows[0].kind)];
    const note = describeForm(
      rows.map(({ kind }) => kind),
      headword
    );
    return { pos, gloss, note, ipaUs: null, ipaUk: null };
  }

  const irregularRows = listIrregularForms(lexicon).filter(({ lemma }) => lemmaEntries.has(lemma));
  for (const [form, rows] of groupBy(irregularRows, (row) => row.form)) {
    const formSenses = [...groupBy(rows, ({ lemma }) => lemma).values()].map(createSense);
    const lemmaEntry = lemmaEntries.get(rows[0].lemma)!;
    const ownEntry = entriesByHeadword.get(form);
    if (ownEntry) {
      const newSenses = formSenses.filter(
        (sense) => !ownEntry.senses.some(({ gloss }) => gloss === sense.gloss)
      );
      entriesByHeadword.set(form, { ...ownEntry, senses: [...ownEntry.senses, ...newSenses] });
      continue;
    }
    const [pronunciation] = pronunciations.get(form)!;
    const isVerbForm = formSenses[0].pos === "verb";
    entriesByHeadword.set(form, {
      ...lemmaEntry,
      headword: form,
      key: normalizeKey(form),
      ipaUs: pronunciation.us,
      ipaUk: pronunciation.uk,
      senses: formSenses,
      examples: lemmaEntry.examples.filter(({ en }) =>
        en.toLowerCase().split(/\W+/).includes(form)
      ),
      forms: [],
      irregularVerb: isVerbForm ? lemmaEntry.irregularVerb : null,
      frequency: lemmaEntry.frequency * CROSS_REFERENCE_WEIGHT * CROSS_REFERENCE_WEIGHT,
      isCrossReference: true,
    });
  }
  return [...entriesByHeadword.values()];
}
