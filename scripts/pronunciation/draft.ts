import { dictionary as cmuDictionary } from "cmu-pronouncing-dictionary";
import type { Accent, PartOfSpeech } from "../../core/dictionary/types";
import { groupBy } from "../../core/collections";
import type { PronunciationRow } from "../lexicon/rows";
import { selectPronunciation } from "../lexicon/sense-pronunciation";
import { parseArpabet } from "./arpabet";
import { createTranscriber } from "./espeak";
import { formatPhonemes } from "./phonemes";

/** Inside a phrase these words are not said as they are alone. */
const WEAK_FORMS = new Map([
  ["a", "ə"],
  ["an", "ən"],
  ["the", "ðə"],
  ["of", "əv"],
  ["and", "ənd"],
]);

export type Drafter = (headword: string, pos: PartOfSpeech) => Record<Accent, string>;

/** A phrase is put together from `knownRows`, so it inherits their corrections. */
export async function createDrafter(knownRows: PronunciationRow[]): Promise<Drafter> {
  const transcribers = { us: await createTranscriber("us"), uk: await createTranscriber("uk") };
  const rowsByHeadword = groupBy(knownRows, ({ headword }) => headword);

  function draftWord(word: string, pos: PartOfSpeech, accent: Accent): string {
    const rows =
      rowsByHeadword.get(word) ??
      (word.length > 1 && /[a-z]/.test(word) ? rowsByHeadword.get(word.toLowerCase()) : undefined);
    const knownRow = selectPronunciation(rows ?? [], {
      headword: word,
      pos,
      gloss: "",
      note: "",
      labels: [],
    });
    if (knownRow) {
      return knownRow[accent];
    }
    const cmuKey = word.toLowerCase();
    const isAbbreviation = /[A-Z]{2}|\./.test(word);
    if (accent === "us" && !isAbbreviation && Object.hasOwn(cmuDictionary, cmuKey)) {
      return formatPhonemes(parseArpabet(cmuDictionary[cmuKey]));
    }
    return transcribers[accent](word).map(formatPhonemes).join(" ");
  }

  function draftHeadword(headword: string, pos: PartOfSpeech, accent: Accent): string {
    const words = headword.split(/[ ,/-]+/).filter((word) => word !== "");
    if (words.length === 1) {
      return draftWord(words[0], pos, accent);
    }
    // Only the first word of a verb phrase is a verb: "close down", but "set a record".
    const firstWordPos = pos === "verb" || pos === "phrase" ? "verb" : "noun";
    return words
      .map((word, index) => {
        const weakForm = index < words.length - 1 ? WEAK_FORMS.get(word) : undefined;
        return weakForm ?? draftWord(word, index === 0 ? firstWordPos : "noun", accent);
      })
      .join(" ")
      .replace(/(^| )ðə (?=[ˈˌ]?[iɪeæɑɒɔʌɜəao])/g, "$1ði ");
  }

  return (headword, pos) => ({
    us: draftHeadword(headword, pos, "us"),
    uk: draftHeadword(headword, pos, "uk"),
  });
}
