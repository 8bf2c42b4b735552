export type Stress = "primary" | "secondary" | "none";

/** `stress` is null for a consonant. */
export type Phoneme = { symbol: string; stress: Stress | null };

const STRESS_MARKS: Record<Stress, string> = { primary: "ˈ", secondary: "ˌ", none: "" };

/** The consonant sequences that can start an English syllable. */
const ONSET_PATTERN =
  /^(?:[^ŋ]|tʃ|dʒ|[pbkɡfs]l|[pbtdkɡfθʃ]r|[tdkɡθs]w|[pbtdkɡfvmnhθsz]j|s[ptkmnf]|s[ptk][rj]|spl|skw)$/;

function findSyllableStart(phonemes: Phoneme[], vowelIndex: number): number {
  const clusterStart =
    phonemes.slice(0, vowelIndex).findLastIndex(({ stress }) => stress !== null) + 1;
  if (clusterStart === 0) {
    return 0;
  }
  for (let index = clusterStart; index < vowelIndex; index++) {
    const symbols = phonemes.slice(index, vowelIndex).map(({ symbol }) => symbol);
    if (ONSET_PATTERN.test(symbols.join(""))) {
      return index;
    }
  }
  return vowelIndex;
}

/**
 * Writes one word as learner's dictionaries do: the stress mark before its syllable, none on a
 * monosyllable, one primary stress, and secondary stress only before the primary.
 */
export function formatPhonemes(phonemes: Phoneme[]): string {
  const vowelIndexes = phonemes.flatMap(({ stress }, index) => (stress === null ? [] : [index]));
  const primaryIndex = phonemes.findLastIndex(({ stress }) => stress === "primary");
  const marks = new Map<number, string>();
  if (vowelIndexes.length > 1 && primaryIndex !== -1) {
    const secondaryIndex = vowelIndexes.find(
      (index) => index < primaryIndex && phonemes[index].stress !== "none"
    );
    // The CMU dictionary stresses the weak first syllable of words such as "include".
    const isWeakPrefix =
      secondaryIndex === vowelIndexes[vowelIndexes.indexOf(primaryIndex) - 1] &&
      phonemes[secondaryIndex]?.symbol === "ɪ";
    if (secondaryIndex !== undefined && !isWeakPrefix) {
      marks.set(findSyllableStart(phonemes, secondaryIndex), STRESS_MARKS.secondary);
    }
    marks.set(findSyllableStart(phonemes, primaryIndex), STRESS_MARKS.primary);
  }
  return phonemes.map(({ symbol }, index) => (marks.get(index) ?? "") + symbol).join("");
}
