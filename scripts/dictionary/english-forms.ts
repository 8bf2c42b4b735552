import { normalizeKey } from "../../core/dictionary/normalization";
import type { FormKind, PartOfSpeech, Sense } from "../../core/dictionary/types";
import { groupBy, uniqueBy } from "../../core/collections";
import { addSuffix, type SuffixKind } from "../lexicon/english-inflection";
import { listIrregularForms } from "../lexicon/irregular-forms";
import type { Lexicon } from "../lexicon/read-lexicon";
import type { WordForm } from "./draft-entry";

type RegularForm = { kind: FormKind; suffix: SuffixKind };

const COMPARISON_FORMS: RegularForm[] = [
  { kind: "comparative", suffix: "er" },
  { kind: "superlative", suffix: "est" },
];

const VERB_FORMS: RegularForm[] = [
  { kind: "thirdPerson", suffix: "s" },
  { kind: "past", suffix: "ed" },
  { kind: "presentParticiple", suffix: "ing" },
];

const REGULAR_FORMS: Partial<Record<PartOfSpeech, RegularForm[]>> = {
  noun: [{ kind: "plural", suffix: "s" }],
  verb: VERB_FORMS,
  adjective: COMPARISON_FORMS,
  adverb: COMPARISON_FORMS,
  phrase: VERB_FORMS,
};

/** Longer adjectives take "more" and "most". */
const GRADABLE_PATTERN =
  /^(?:un)?[^aeiouy]*[aeiouy]+[^aeiouy]*(?:e|le|ow|er|e?y|ely|[aeiou]+[dt]e?)?$/;
/** Determiners are filed as adjectives, but "thier" is not "more thy". */
const DETERMINER_PATTERN = /^(?:an?|the|this|that|my|thy|your|his|her|its|our|any|all|no|one)$/;
/** An unstressed last syllable that keeps a full vowel doubles its consonant: "formatted". */
const FULL_FINAL_VOWEL_PATTERN = /(?:[æeʌ]|[ɑɔ]ː)[^iɪeæɑɒɔʊuʌɜəaor]$/;
/** A silent last letter is not doubled: "debuted". */
const FINAL_VOWEL_PATTERN = /[ɪʊː]$/;
const IPA_VOWEL_PATTERN = /[eaɔ]ɪ|[aoə]ʊ|[iɪeæɑɒɔʊuʌɜəao]/g;

export function selectIrregularSenseIndex(senses: Sense[], kind: FormKind): number {
  const index = senses.findIndex(({ pos }) =>
    REGULAR_FORMS[pos]?.some((form) => form.kind === kind)
  );
  return index === -1
    ? Math.max(
        0,
        senses.findIndex(({ pos }) => pos === "verb")
      )
    : index;
}

function isFinalSyllableStressed(ipa: string): boolean {
  const stressedPart = ipa.slice(ipa.lastIndexOf("ˈ") + 1);
  return (stressedPart.match(IPA_VOWEL_PATTERN) ?? []).length <= 1;
}

/** Returns the index of the word that takes the ending: "gave up", "ice creams", "points of view". */
function findInflectingIndex(words: string[], pos: PartOfSpeech): number {
  if (pos !== "noun") {
    return words[1] === "-" ? 2 : 0;
  }
  const prepositionIndex = words.findIndex(
    (word, index) => ["of", "in"].includes(word) && index > 0 && index < words.length - 1
  );
  return prepositionIndex === -1 ? words.length - 1 : prepositionIndex - 2;
}

export type Inflector = (headword: string, senses: Sense[], ipa: string) => WordForm[];

export function createInflector(lexicon: Lexicon): Inflector {
  const irregularRows = groupBy(listIrregularForms(lexicon), ({ lemma }) => lemma);
  const irregularBases = new Set(lexicon.irregularVerbs.map(({ base }) => base));
  const headwords = new Set(lexicon.englishSenses.map(({ headword }) => headword.toLowerCase()));
  const verbs = new Set(
    lexicon.englishSenses.filter(({ pos }) => pos === "verb").map(({ headword }) => headword)
  );
  const monosyllables = new Set(
    lexicon.pronunciations.filter(({ us }) => !us.includes("ˈ")).map(({ headword }) => headword)
  );

  /** Compounds double their last letter like the word that ends them: kidnapped, outfitting. */
  function endsInMonosyllabicVerb(word: string): boolean {
    return [3, 4, 5].some((length) => {
      const [start, end] = [word.slice(0, -length), word.slice(-length)];
      return monosyllables.has(start) && monosyllables.has(end) && verbs.has(end);
    });
  }

  function inflectWord(
    word: string,
    pos: PartOfSpeech,
    ipa: string
  ): { form: string; kind: FormKind }[] {
    const regularForms = REGULAR_FORMS[pos] ?? [];
    const kinds = regularForms.map(({ kind }) => kind);
    const irregularForms = (irregularRows.get(word) ?? []).filter(({ kind }) =>
      regularForms === VERB_FORMS
        ? !["plural", "comparative", "superlative"].includes(kind)
        : kinds.includes(kind)
    );
    const isStressed = isFinalSyllableStressed(ipa) && !FINAL_VOWEL_PATTERN.test(ipa);
    const hasBothSpellings =
      !isStressed && (FULL_FINAL_VOWEL_PATTERN.test(ipa) || endsInMonosyllabicVerb(word));
    const isGradable = GRADABLE_PATTERN.test(word) && !DETERMINER_PATTERN.test(word);
    const suffixedForms = regularForms
      .filter(({ kind }) => !(kind === "past" && irregularBases.has(word)))
      .filter(() => regularForms !== COMPARISON_FORMS || isGradable)
      .flatMap(({ kind, suffix }) =>
        [
          ...addSuffix(word, suffix, isStressed),
          ...(hasBothSpellings ? addSuffix(word, suffix, true) : []),
        ].map((form) => ({ form, kind }))
      );
    // Lyrics and dialogue drop the g of common verbs: "lovin'". "basin" is a word of its own.
    const spokenForms = suffixedForms
      .filter(({ kind }) => kind === "presentParticiple" && lexicon.coreHeadwords.has(word))
      .map(({ form, kind }) => ({ form: form.slice(0, -1), kind }))
      .filter(({ form }) => !headwords.has(form));
    return [...irregularForms, ...suffixedForms, ...spokenForms];
  }

  return (headword, senses, ipa) => {
    const words = headword.split(/([ -])/);
    const inflections = uniqueBy(senses, ({ pos }) => pos).flatMap((sense) => {
      const index = findInflectingIndex(words, sense.pos);
      const isComparedPhrase = words.length > 1 && REGULAR_FORMS[sense.pos] === COMPARISON_FORMS;
      if (isComparedPhrase || (sense.pos === "phrase" && !verbs.has(words[index]))) {
        return [];
      }
      const wordIpa = (sense.ipaUs ?? ipa).split(" ")[index / 2] ?? "";
      return inflectWord(words[index], sense.pos, wordIpa).map(({ form, kind }) => {
        const key = normalizeKey(words.with(index, form).join(""));
        return { key, kind, senseIndex: senses.indexOf(sense) };
      });
    });
    return uniqueBy(inflections, ({ key }) => key);
  };
}
