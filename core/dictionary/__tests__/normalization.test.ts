import fc from "fast-check";
import { splitGloss } from "../gloss";
import { detectLanguage, normalizeKey } from "../normalization";

const PROPERTY_OPTIONS = { seed: 1, numRuns: 3000 };
const TRICKY_CHARACTERS = [
  ..."aZé İßﬁ.-'’%_+?«هیيكآئۀة۵ء",
  "\u200C",
  "\u200F",
  "\u0654",
  "\u064B",
  "\u0640",
  "\uFEFC",
];

test.each([
  ["upper case and edge spaces", "  Apple ", "apple"],
  ["Arabic yeh and kaf", "\u0643ل\u064Aد", "کلید"],
  ["vowel marks", "مُعَلِّم", "معلم"],
  ["tatweel", "بـــاران", "باران"],
  ["ZWNJ", "کتاب\u200Cخانه", "کتابخانه"],
  ["Persian and Arabic digits", "۱۲٣٤", "1234"],
  ["presentation forms", "\uFEB3\uFEFC\uFEE1", "سلام"],
  ["a Latin accent", "café", "cafe"],
  ["a soft hyphen", "dic\u00ADtion", "diction"],
  ["edge punctuation", "“garden?”", "garden"],
  ["a detached ezafe", "خانه\u200Cی", "خانه"],
])("normalizeKey removes %s", (_name, text, expectedKey) => {
  expect(normalizeKey(text)).toBe(expectedKey);
});

test.each([
  ["any Unicode", fc.string({ unit: "binary" })],
  ["mixed Persian and Latin", fc.string({ unit: fc.constantFrom(...TRICKY_CHARACTERS) })],
])("normalizeKey is idempotent on %s", (_name, texts) => {
  fc.assert(
    fc.property(texts, (text) => normalizeKey(normalizeKey(text)) === normalizeKey(text)),
    PROPERTY_OPTIONS
  );
});

test.each([
  ["book کتاب", "en"],
  ["کتاب book", "fa"],
  ["«۱۲ کتاب»", "fa"],
  ["\uFEB3\uFEFC\uFEE1", "fa"],
  ["123", null],
])("the language of %s is %s", (text, expectedLanguage) => {
  expect(detectLanguage(text)).toBe(expectedLanguage);
});

test("splitGloss keeps a comma inside parentheses with its equivalent", () => {
  expect(splitGloss("tap (for water, gas), faucet")).toEqual([
    { text: "tap (for water, gas),", equivalent: "tap" },
    { text: "faucet", equivalent: "faucet" },
  ]);
});
