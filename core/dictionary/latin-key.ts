import { normalizeKey } from "./normalization";

/** Applied in order. Each rule merges the ways in which people write one Persian sound. */
const SOUND_RULES: [pattern: RegExp, replacement: string][] = [
  [/q/g, "gh"],
  [/x/g, "kh"],
  [/c(?!h)/g, "k"],
  [/ph/g, "f"],
  [/oo|ou|ow(?![aeiou])|u/g, "o"],
  [/w/g, "v"],
  [/ee/g, "i"],
  [/([ae])i/g, "$1y"],
  [/iy|yi/g, "i"],
  [/y$/, "i"],
  [/eh$/, "e"],
  [/nb/g, "mb"],
  [/(ch|sh|kh|gh|.)\1+/g, "$1"],
];

/** Returns one key for a transliteration ("dust") and its informal spellings ("doost", "doust"). */
export function createLatinKey(text: string): string {
  return SOUND_RULES.reduce(
    (key, [pattern, replacement]) => key.replace(pattern, replacement),
    normalizeKey(text)
  );
}
