import { groupBy } from "../../core/collections";
import type { Lexicon } from "./read-lexicon";
import type { IrregularFormRow } from "./rows";
import type { Located } from "./tsv";

/** Lists the forms in both irregular tables, without those spelt like their lemma (put, sheep). */
export function listIrregularForms({
  irregularVerbs,
  irregularForms,
}: Lexicon): Located<IrregularFormRow>[] {
  const verbForms = irregularVerbs.flatMap(
    ({ base, past, pastParticiple, location }): Located<IrregularFormRow>[] => [
      ...past.map((form) => ({ form, lemma: base, kind: "past" as const, location })),
      ...pastParticiple.map((form) => ({
        form,
        lemma: base,
        kind: "pastParticiple" as const,
        location,
      })),
    ]
  );
  return [...verbForms, ...irregularForms].filter(({ form, lemma }) => form !== lemma);
}

export function createIrregularFormLookup(lexicon: Lexicon): (lemma: string) => string[] {
  const rowsByLemma = groupBy(listIrregularForms(lexicon), ({ lemma }) => lemma);
  return (lemma) => rowsByLemma.get(lemma)?.map(({ form }) => form) ?? [];
}
