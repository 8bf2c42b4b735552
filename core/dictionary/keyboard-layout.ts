import { detectLanguage } from "./normalization";

/** The same keys, row by row, on the US layout and on the standard Persian layout. */
const LATIN_ROWS = ["qwertyuiop[]", "asdfghjkl;'", "zxcvbnm,"];
const PERSIAN_ROWS = ["ضصثقفغعهخحجچ", "شسیبلاتنمکگ", "ظطزرذدپو"];

function pairKeys(sourceRows: string[], targetRows: string[]): [string, string][] {
  const targets = targetRows.join("");
  return [...sourceRows.join("")].map((source, index) => [source, targets[index]]);
}

// The additions are the shifted letters, and the keys that differ on the legacy Windows layout.
const LATIN_TO_PERSIAN = new Map([...pairKeys(LATIN_ROWS, PERSIAN_ROWS), ["C", "ژ"], ["\\", "پ"]]);
const PERSIAN_TO_LATIN = new Map([
  ...pairKeys(PERSIAN_ROWS, LATIN_ROWS),
  ["ئ", "m"],
  ["آ", "h"],
  ["ژ", "c"],
]);

/** Returns what the keystrokes of `text` would have typed on the other language's layout. */
export function switchLayout(text: string): string {
  const layout = detectLanguage(text) === "fa" ? PERSIAN_TO_LATIN : LATIN_TO_PERSIAN;
  return [...text].map((key) => layout.get(key) ?? layout.get(key.toLowerCase()) ?? key).join("");
}

export function areAdjacentKeys(left: string, right: string): boolean {
  return [...LATIN_ROWS, ...PERSIAN_ROWS].some(
    (row) => row.includes(left + right) || row.includes(right + left)
  );
}
