import type { Phoneme, Stress } from "./phonemes";

const STRESSES: Stress[] = ["none", "primary", "secondary"];

/** Phones that are missing here are written as their lower-case name. */
const SYMBOLS: Record<string, string> = {
  AA: "ɑː",
  AE: "æ",
  AH: "ʌ",
  AO: "ɔː",
  AW: "aʊ",
  AY: "aɪ",
  EH: "e",
  ER: "ɜː",
  EY: "eɪ",
  IH: "ɪ",
  IY: "iː",
  OW: "oʊ",
  OY: "ɔɪ",
  UH: "ʊ",
  UW: "uː",
  AH0: "ə",
  ER0: "ə",
  IY0: "i",
  UW0: "u",
  CH: "tʃ",
  DH: "ð",
  G: "ɡ",
  HH: "h",
  JH: "dʒ",
  NG: "ŋ",
  SH: "ʃ",
  TH: "θ",
  Y: "j",
  ZH: "ʒ",
};

/** Converts a CMU Pronouncing Dictionary entry, such as "W AO1 T ER0". */
export function parseArpabet(entry: string): Phoneme[] {
  const phones = entry
    .replace(/ #.*/, "")
    // The dictionary gives the unstressed ending of "happy" a secondary stress in some words.
    .replace(/IY2$/, "IY0")
    .replace(/(ER\d) R /g, "$1 ")
    .split(" ");
  return phones.flatMap((phone) => {
    const name = phone.replace(/\d/, "");
    const phoneme: Phoneme = {
      symbol: SYMBOLS[phone] ?? SYMBOLS[name] ?? name.toLowerCase(),
      stress: name === phone ? null : STRESSES[Number(phone.at(-1))],
    };
    return name === "ER" ? [phoneme, { symbol: "r", stress: null }] : [phoneme];
  });
}
