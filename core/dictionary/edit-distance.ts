import { PERSIAN_HOMOPHONES } from "./spelling-signature";
import { areAdjacentKeys } from "./keyboard-layout";

type EditCosts = {
  /** `typed[index]` is not in the intended word. */
  getInsertionCost(typed: string, index: number): number;
  /** `intended[index]` was left out. */
  getOmissionCost(intended: string, index: number): number;
  getSubstitutionCost(typedLetter: string, intendedLetter: string): number;
  transpositionCost: number;
};

/** Optimal string alignment distance. */
function measureDistance(typed: string, intended: string, costs: EditCosts): number {
  let secondLastRow: number[] = [];
  let lastRow = [0];
  for (let column = 0; column < intended.length; column++) {
    lastRow.push(lastRow[column] + costs.getOmissionCost(intended, column));
  }
  const omissionCosts = lastRow.slice(1).map((total, column) => total - lastRow[column]);

  for (let index = 0; index < typed.length; index++) {
    const letter = typed[index];
    const insertionCost = costs.getInsertionCost(typed, index);
    const row = [lastRow[0] + insertionCost];
    for (let column = 0; column < intended.length; column++) {
      const substitutionCost =
        letter === intended[column] ? 0 : costs.getSubstitutionCost(letter, intended[column]);
      const isTransposed = letter === intended[column - 1] && typed[index - 1] === intended[column];
      row.push(
        Math.min(
          lastRow[column] + substitutionCost,
          lastRow[column + 1] + insertionCost,
          row[column] + omissionCosts[column],
          isTransposed ? secondLastRow[column - 1] + costs.transpositionCost : Infinity
        )
      );
    }
    secondLastRow = lastRow;
    lastRow = row;
  }
  return lastRow[intended.length];
}

const UNIT_COSTS: EditCosts = {
  getInsertionCost: () => 1,
  getOmissionCost: () => 1,
  getSubstitutionCost: () => 1,
  transpositionCost: 1,
};

/** Counts insertions, omissions, substitutions and transpositions of adjacent letters. */
export function countEdits(typed: string, intended: string): number {
  return measureDistance(typed, intended, UNIT_COSTS);
}

const VOWELS = "aeiouyاوی";
const SIMILAR_ENGLISH_SOUNDS = ["ckq", "csz", "st", "ct", "gj", "mn", "fv", "dt", "bp"];

function shareGroup(groups: string[], left: string, right: string): boolean {
  return groups.some((group) => group.includes(left) && group.includes(right));
}

function isDoubled(word: string, index: number): boolean {
  return word[index] === word[index - 1];
}

const TYPING_COSTS: EditCosts = {
  getInsertionCost(typed, index) {
    if (isDoubled(typed, index)) {
      return 0.5;
    }
    return VOWELS.includes(typed[index]) ? 0.85 : 1;
  },
  getOmissionCost(intended, index) {
    if (isDoubled(intended, index)) {
      return 0.35;
    }
    return VOWELS.includes(intended[index]) ? 0.6 : 0.7;
  },
  getSubstitutionCost(typedLetter, intendedLetter) {
    if (shareGroup(PERSIAN_HOMOPHONES, typedLetter, intendedLetter)) {
      return 0.3;
    }
    if (shareGroup([VOWELS], typedLetter, intendedLetter)) {
      return 0.75;
    }
    if (shareGroup(SIMILAR_ENGLISH_SOUNDS, typedLetter, intendedLetter)) {
      return 0.85;
    }
    return areAdjacentKeys(typedLetter, intendedLetter) ? 1 : 1.3;
  },
  transpositionCost: 0.55,
};

const FIRST_LETTER_COST = 0.25;

/** Weighs each edit by how unlikely it is as a typing error. An ordinary one costs about 1. */
export function measureTypingError(typed: string, intended: string): number {
  const changesFirstSound =
    typed[0] !== intended[0] && !shareGroup(PERSIAN_HOMOPHONES, typed[0], intended[0]);
  return (
    measureDistance(typed, intended, TYPING_COSTS) + (changesFirstSound ? FIRST_LETTER_COST : 0)
  );
}
