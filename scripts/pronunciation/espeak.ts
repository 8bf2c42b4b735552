import type { Accent } from "../../core/dictionary/types";
import type { Phoneme, Stress } from "./phonemes";

type Rewrite = [pattern: RegExp, replacement: string];

/** eSpeak separates phonemes with "_". The rewrites are applied in order. */
const COMMON_REWRITES: Rewrite[] = [
  [/[\u0303ʲ]/g, ""],
  [/[ɾʔ]/g, "t"],
  [/([nlm])\u0329/g, "ə_$1"],
  [/ɹ/g, "r"],
  [/ɬ/g, "l"],
  [/ç/g, "x"],
  [/ɛ/g, "e"],
  [/ɐ/g, "ə"],
  [/ᵻ/g, "ɪ"],
  [/(?<![aeɔ])ɪ__/g, "i_"],
  [/_+/g, "_"],
  [/aː?(?![ɪʊ])/g, "æ"],
  [/([ˈˌ])iə/g, "$1ɪə"],
  [/(?<![ˈˌ])iə/g, "i_ə"],
  [/(?<![ˈˌ])uː(?=_[ˈˌ]?[əeɪæ])/g, "u"],
  [/aɪ([əɚ])/g, "aɪ_$1"],
  [/əl/g, "ə_l"],
  [/(?<![ˈˌaeɔ])ɪ$|ˌi$/g, "i"],
];

const ACCENT_REWRITES: Record<Accent, Rewrite[]> = {
  us: [
    [/ɚ/g, "ər"],
    [/ɜː/g, "ɜːr"],
    [/(?<=[^_ˈˌ])r/g, "_r"],
    [/r_r/g, "r"],
    [/ɪə_r/g, "ɪ_r"],
    [/oː|ɔ(?![ːɪ])/g, "ɔː"],
    [/o(?!ʊ)/g, "oʊ"],
  ],
  uk: [[/ɔ(?![ːɪ])/g, "ɒ"]],
};

/** The "en" voice is British but says "bath" with the vowel of "cat"; "en-gb-x-rp" does not. */
const VOICES: Record<Accent, string> = { us: "en-us", uk: "en-gb-x-rp" };

function getStress(token: string): Stress | null {
  if (!/[iɪeæɑɒɔʊuʌɜəao]/.test(token)) {
    return null;
  }
  if (token.startsWith("ˈ")) {
    return "primary";
  }
  return token.startsWith("ˌ") ? "secondary" : "none";
}

export function parseEspeakWord(ipa: string, accent: Accent): Phoneme[] {
  return [...COMMON_REWRITES, ...ACCENT_REWRITES[accent]]
    .reduce((text, [pattern, replacement]) => text.replace(pattern, replacement), ipa)
    .split("_")
    .filter((token) => token !== "")
    .map((token) => ({ symbol: token.replace(/[ˈˌ]/g, ""), stress: getStress(token) }));
}

/** Returns the phonemes of each spoken word: "B12" is two words. */
export type Transcriber = (text: string) => Phoneme[][];

export async function createTranscriber(accent: Accent): Promise<Transcriber> {
  const { default: loadEspeak } = await import("@echogarden/espeak-ng-emscripten");
  const worker = new (await loadEspeak()).eSpeakNGWorker();
  worker.set_voice(VOICES[accent]);
  return (text) =>
    worker
      .synthesize_ipa(text)
      .ipa.trim()
      .split(/\s+/)
      .map((word) => parseEspeakWord(word, accent));
}
