import fc from "fast-check";
import { RowError } from "../columns";
import { parseEnglishSenseRow, parsePersianSenseRow } from "../rows";
import { matchesSpelling } from "../transliteration";

test.each([
  ["honest|adj", "expected 3 to 6 columns, found 2"],
  ["honest|a|صادق|sâdegh", 'unknown pos "a"'],
  ["honest|adj|صادق|sâdegh||rare", 'unknown label "rare"'],
  ["apple|n|س\u064Aب|sib", "Arabic yeh or kaf"],
  ["honest|adj|صادق (ok)|sâdegh", "Latin letters"],
  ["honest|adj|صادق، راستگو|sâdegh", "2 equivalents but 1 transliterations"],
  ["honest|adj|صادق|râstgu", 'transliteration "râstgu" does not fit'],
])("%s is refused", (line, expectedMessage) => {
  expect(() => parseEnglishSenseRow(line.split("|"))).toThrow(expectedMessage);
});

test("an explanation in parentheses has no transliteration", () => {
  expect(
    parseEnglishSenseRow(["haggis", "n", "هگیس (خوراک اسکاتلندی، از دل و جگر)", "hagis"])
      .equivalents
  ).toEqual([{ spelling: "هگیس", transliteration: "hagis" }]);
});

test.each([
  ["bachche", "بچه", true],
  ["shambe", "شنبه", true],
  ["khâhar", "خواهر", true],
  ["tas-hil", "تسهیل", true],
  ["ma'mulan", "معمولاً", true],
  ["tashil", "تسهیل", false],
  ["ketâ", "کتاب", false],
  ["qalb", "قلب", false],
])("%s for %s is %s", (transliteration, spelling, expectedResult) => {
  expect(matchesSpelling(transliteration, spelling)).toBe(expectedResult);
});

test.each([parseEnglishSenseRow, parsePersianSenseRow])(
  "%p accepts a row or throws a RowError",
  (parseRow) => {
    const column = fc.oneof(
      fc.string({ unit: "binary" }),
      fc.constantFrom("word", "n", "کتاب", "ketâb", "کتاب، (", "formal", "constructor")
    );
    const property = fc.property(fc.array(column, { maxLength: 7 }), (columns) => {
      try {
        return parseRow(columns).headword === columns[0];
      } catch (error) {
        return error instanceof RowError;
      }
    });
    fc.assert(property, { seed: 1, numRuns: 3000 });
  }
);
