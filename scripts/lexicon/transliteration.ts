/** The consonants that each Persian letter can stand for. "" means that it can be silent. */
const LETTER_CONSONANTS: Record<string, string[]> = {
  ب: ["b"],
  پ: ["p"],
  ت: ["t"],
  ث: ["s"],
  ج: ["j"],
  چ: ["ch"],
  ح: ["h"],
  خ: ["kh"],
  د: ["d"],
  ذ: ["z"],
  ر: ["r"],
  ز: ["z"],
  ژ: ["zh"],
  س: ["s"],
  ش: ["sh"],
  ص: ["s"],
  ض: ["z"],
  ط: ["t"],
  ظ: ["z"],
  غ: ["gh"],
  ف: ["f"],
  ق: ["gh"],
  ک: ["k"],
  گ: ["g"],
  ل: ["l"],
  م: ["m"],
  ن: ["n"],
  و: ["v", ""],
  ؤ: ["v", ""],
  ه: ["h"],
  "\u064B": ["n"],
};

/** Vowels and the glides y, w and ' are left out: Persian spelling does not determine them. */
const CONSONANT_PATTERN = /kh|gh|sh|ch|zh|[bcdfghjklmnpqrstvxz]/g;
const TRANSLITERATION_PATTERN = /^[a-zâ][a-zâ' -]*$/;
const WORD_END_PATTERN = /^(?:$|[ \u200C]|\u0654)/;
/** The lam of the Arabic article is silent before some letters: "حق‌الزحمه" is "haghghozzahme". */
const ARABIC_ARTICLE = "ال";

function listConsonantOptions(spelling: string, index: number): string[] {
  const letter = spelling[index];
  const remainder = spelling.slice(index + 1);
  if (/^[هة]\u200C?ال/.test(letter + remainder)) {
    // In an Arabic compound such as "دایره‌المعارف", the feminine ending is read as t.
    return ["t", "h", ""];
  }
  if (letter === "ه" && WORD_END_PATTERN.test(remainder)) {
    return ["h", ""];
  }
  if (letter === "ن" && /^[بپ]/.test(remainder)) {
    return ["m", "n"];
  }
  if (
    index > 0 &&
    spelling.startsWith(ARABIC_ARTICLE, index - 1) &&
    /^[تثدذرزسشصضطظلن]/.test(remainder)
  ) {
    return ["l", ""];
  }
  return LETTER_CONSONANTS[letter] ?? [""];
}

/** Tests whether the consonants of `transliteration` can be read from the Persian `spelling`. */
export function matchesSpelling(transliteration: string, spelling: string): boolean {
  const consonants = transliteration.match(CONSONANT_PATTERN) ?? [];

  function matchFrom(letterIndex: number, consonantIndex: number): boolean {
    if (letterIndex === spelling.length) {
      return consonantIndex === consonants.length;
    }
    return listConsonantOptions(spelling, letterIndex).some((option) => {
      if (option === "") {
        return matchFrom(letterIndex + 1, consonantIndex);
      }
      if (consonants[consonantIndex] !== option) {
        return false;
      }
      const isDoubled = consonants[consonantIndex + 1] === option;
      return (
        matchFrom(letterIndex + 1, consonantIndex + 1) ||
        (isDoubled && matchFrom(letterIndex + 1, consonantIndex + 2))
      );
    });
  }

  return TRANSLITERATION_PATTERN.test(transliteration) && matchFrom(0, 0);
}

/** Transliterations that differ only in word breaks and glottal stops are the same reading. */
export function getReadingKey(transliteration: string): string {
  return transliteration.replace(/[ '-]/g, "");
}
