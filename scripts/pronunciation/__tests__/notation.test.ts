import { parseArpabet } from "../arpabet";
import { parseEspeakWord } from "../espeak";
import { formatPhonemes } from "../phonemes";

test.each([
  ["W AO1 T ER0", "ˈwɔːtər"],
  ["B AE1 TH", "bæθ"],
  ["IH2 N K L UW1 D", "ɪnˈkluːd"],
  ["T AH0 M EY1 T OW2", "təˈmeɪtoʊ"],
  ["AH2 N D ER0 S T AE1 N D", "ˌʌndərˈstænd"],
])("ARPAbet %s is %s", (entry, expectedIpa) => {
  expect(formatPhonemes(parseArpabet(entry))).toBe(expectedIpa);
});

test.each([
  ["w_ˈɔː_ɾ_ɚ", "us", "ˈwɔːtər"],
  ["b_ˈʌ_ʔ_n̩", "us", "ˈbʌtən"],
  ["ˈa_p_əl", "uk", "ˈæpəl"],
  ["h_ˈiə", "uk", "hɪə"],
])("eSpeak's %s (%s) is %s", (rawIpa, accent, expectedIpa) => {
  expect(formatPhonemes(parseEspeakWord(rawIpa, accent))).toBe(expectedIpa);
});
