import fc from "fast-check";
import { createEntryUrl, parseLink } from "../links";

const PROPERTY_OPTIONS = { seed: 1, numRuns: 1000 };

test.each([
  ["daricheh://entry/en/river/", { type: "entry", word: { lang: "en", headword: "river" } }],
  ["DARICHEH:///entry/FA/رود?from=chat", { type: "entry", word: { lang: "fa", headword: "رود" } }],
  ["daricheh://entry/en", { type: "notFound" }],
  ["daricheh://search", { type: "newSearch" }],
  ["daricheh://", null],
  ["exp+daricheh://expo-development-client/?url=x", null],
])("%s leads to %j", (url, expectedTarget) => {
  expect(parseLink(url)).toEqual(expectedTarget);
});

test("any headword survives its link", () => {
  const property = fc.property(fc.string({ unit: "grapheme", minLength: 1 }), (headword) => {
    expect(parseLink(createEntryUrl({ lang: "en", headword }))).toEqual({
      type: "entry",
      word: { lang: "en", headword },
    });
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test("any text after the entry path is an entry or not found", () => {
  const property = fc.property(fc.string(), (text) => {
    expect(["entry", "notFound"]).toContain(parseLink(`daricheh://entry/en/${text}`).type);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
