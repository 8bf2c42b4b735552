import { normalizeKey } from "../../core/dictionary/normalization";
import type { FormKind, Sense } from "../../core/dictionary/types";
import { describeForm } from "../../core/dictionary/form-description";
import { groupBy, uniqueBy } from "../../core/collections";
import { listIrregularForms } from "../lexicon/irregular-forms";
import type { Lexicon } from "../lexicon/read-lexicon";
import type { IrregularFormRow } from "../lexicon/rows";
import type { EnglishCorpus } from "./corpus-frequency";
import { createSpellingForm, type DraftEntry, type WordForm } from "./draft-entry";
import { selectIrregularSenseIndex, type Inflector } from "./english-forms";

const CROSS_REFERENCE_WEIGHT = 0.3;
/** Comparatives are left out, because most are coincidences: "number" is not "more numb". */
const LISTED_FORM_KINDS: FormKind[] = ["plural", "thirdPerson", "past", "presentParticiple"];

function createFormSense({ pos, gloss }: Sense, kinds: FormKind[], lemma: string): Sense {
  return { pos, gloss, note: describeForm(kinds, lemma), ipaUs: null, ipaUk: null };
}

function omitKnownSenses(senses: Sense[], entry: DraftEntry): Sense[] {
  return senses.filter((sense) => !entry.senses.some(({ gloss }) => gloss === sense.gloss));
}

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

/** Makes a nonstandard spelling ("publically") lead to the standard one, with no entry of its own. */
export function addNonstandardSpellings(entries: DraftEntry[], lexicon: Lexicon): DraftEntry[] {
  const spellingRows = groupBy(lexicon.nonstandardSpellings, ({ standard }) => standard);
  return entries.map((entry) => {
    const spellings = (spellingRows.get(entry.headword) ?? []).map(({ variant }) =>
      createSpellingForm(variant)
    );
    return { ...entry, forms: [...entry.forms, ...spellings] };
  });
}

function shiftSenseIndexes(forms: WordForm[], offset: number): WordForm[] {
  return forms.map((form) => ({ ...form, senseIndex: form.senseIndex + offset }));
}

/** Ends an entry such as "rates" or "bracing" with the meaning of the core word that it inflects. */
export function addRegularFormSenses(
  entries: DraftEntry[],
  coreHeadwords: Set<string>
): DraftEntry[] {
  const formSenses = groupBy(
    entries
      .filter(({ headword }) => coreHeadwords.has(headword))
      .flatMap(({ headword, forms, senses }) =>
        forms
          .filter(({ kind }) => LISTED_FORM_KINDS.includes(kind))
          .map(({ key, kind, senseIndex }) => ({
            key,
            sense: createFormSense(senses[senseIndex], [kind], headword),
          }))
      ),
    ({ key }) => key
  );
  return entries.map((entry) => {
    // A core word such as "evening" or "news" is not felt as a form of another.
    const matches = coreHeadwords.has(entry.headword) ? [] : (formSenses.get(entry.headword) ?? []);
    const senses = matches.map(({ sense }) => sense);
    return { ...entry, senses: [...entry.senses, ...omitKnownSenses(senses, entry)] };
  });
}

/**
 * Makes each irregular form lead straight to the meaning of its lemma: "went" becomes an entry, and
 * the entry "fell" gains the sense "past of fall".
 */
export function addIrregularFormEntries(
  entries: DraftEntry[],
  lexicon: Lexicon,
  corpus: EnglishCorpus
): DraftEntry[] {
  const entriesByHeadword = new Map(entries.map((entry) => [entry.headword, entry]));
  const pronunciations = groupBy(lexicon.pronunciations, ({ headword }) => headword);
  const lemmaEntries = new Map(entriesByHeadword);

  function createSense(rows: IrregularFormRow[]): Sense {
    const { senses, headword } = lemmaEntries.get(rows[0].lemma)!;
    const sense = senses[selectIrregularSenseIndex(senses, rows[0].kind)];
    return createFormSense(
      sense,
      rows.map(({ kind }) => kind),
      headword
    );
  }

  const irregularRows = listIrregularForms(lexicon).filter(({ lemma }) => lemmaEntries.has(lemma));
  for (const [form, rows] of groupBy(irregularRows, (row) => row.form)) {
    const formSenses = [...groupBy(rows, ({ lemma }) => lemma).values()].map(createSense);
    const lemmaEntry = lemmaEntries.get(rows[0].lemma)!;
    const ownEntry = entriesByHeadword.get(form);
    if (ownEntry) {
      const newSenses = omitKnownSenses(formSenses, ownEntry);
      // "felt" is the past of "feel" more often than a fabric. "left" is common in its own right.
      const isFormLikelier =
        rows.some(({ kind }) => kind === "past") &&
        lexicon.coreHeadwords.has(lemmaEntry.headword) &&
        !lexicon.coreHeadwords.has(form);
      const senses = isFormLikelier
        ? [...newSenses, ...ownEntry.senses]
        : [...ownEntry.senses, ...newSenses];
      entriesByHeadword.set(form, {
        ...ownEntry,
        senses,
        forms: shiftSenseIndexes(ownEntry.forms, senses.indexOf(ownEntry.senses[0])),
      });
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
      frequency: Math.min(
        corpus.getFrequency(form),
        lemmaEntry.frequency * CROSS_REFERENCE_WEIGHT * CROSS_REFERENCE_WEIGHT
      ),
      isCrossReference: true,
    });
  }
  return [...entriesByHeadword.values()];
}
