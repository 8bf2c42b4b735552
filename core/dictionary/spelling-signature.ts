import { detectLanguage } from "./normalization";
import type { Language } from "./types";

/*
 * Two bit sets let SQLite find the keys within two edits of a query without comparing strings:
 * the letters of a key (an edit adds at most one and removes at most one), and its pairs of
 * adjacent letters (an edit removes at most two).
 */

export const PERSIAN_HOMOPHONES = ["سصث", "زذضظ", "تط", "هح", "قغ", "اع"];

/** Each string is one bit of the letter mask. */
const LETTER_GROUPS: Record<Language, string[]> = {
  en: [..."abcdefghiklmnoprstuvwy", "jqxz"],
  fa: [...PERSIAN_HOMOPHONES, ..."بپجچخدرژشفکگلمنوی"],
};

const LANGUAGE_FLAGS: Record<Language, number> = { en: 0, fa: 1 << 23 };
/** A prime that keeps the mask within a six-byte SQLite integer. */
const BIGRAM_BIT_COUNT = 47;

function listLetterBits(key: string): {
  presentBits: number[];
  absentBits: number[];
  flag: number;
} {
  const lang = detectLanguage(key) ?? "en";
  const presentBits: number[] = [];
  const absentBits: number[] = [];
  LETTER_GROUPS[lang].forEach((group, index) => {
    const isPresent = [...group].some((letter) => key.includes(letter));
    (isPresent ? presentBits : absentBits).push(1 << index);
  });
  return { presentBits, absentBits, flag: LANGUAGE_FLAGS[lang] };
}

export function createLetterMask(key: string): number {
  const { presentBits, flag } = listLetterBits(key);
  return presentBits.reduce((mask, bit) => mask | bit, flag);
}

/** Lists the masks that have none, one or two of `bits`. */
function listCombinations(bits: number[]): number[] {
  return [
    0,
    ...bits.flatMap((bit, index) => [bit, ...bits.slice(index + 1).map((other) => bit | other)]),
  ];
}

/** A key within two edits of `key` has the letter mask `keptMask | addedMask` for one such pair. */
export function listNearbyLetterMasks(key: string): { keptMasks: number[]; addedMasks: number[] } {
  const { presentBits, absentBits } = listLetterBits(key);
  const mask = createLetterMask(key);
  return {
    keptMasks: listCombinations(presentBits).map((removedMask) => mask & ~removedMask),
    addedMasks: listCombinations(absentBits),
  };
}

/** Pairs are unordered, so a transposition keeps the pair that it swaps. */
export function listBigramBitIndexes(key: string): number[] {
  const paddedKey = `^${key}$`;
  const indexes = new Set<number>();
  for (let index = 1; index < paddedKey.length; index++) {
    const left = paddedKey.charCodeAt(index - 1);
    const right = paddedKey.charCodeAt(index);
    indexes.add((left * right + 7 * (left + right)) % BIGRAM_BIT_COUNT);
  }
  return [...indexes];
}

export function createBigramMask(key: string): number {
  return listBigramBitIndexes(key).reduce((mask, bitIndex) => mask + 2 ** bitIndex, 0);
}
