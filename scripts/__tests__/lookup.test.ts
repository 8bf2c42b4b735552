import { execFileSync } from "node:child_process";

function lookUp(input) {
  const output = execFileSync(
    process.execPath,
    ["--require", "tsx/cjs", require.resolve("../lookup"), "--json"],
    { input, encoding: "utf8" }
  );
  return output
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));
}

test("a match has its results and first entry in the documented shape", () => {
  const [{ results, entry, ...rest }] = lookUp("see\n");
  expect(rest).toEqual({ query: "see", suggestions: [], durationMs: expect.any(Number) });
  expect(results[0]).toEqual({
    headword: "see",
    lang: "en",
    pos: "verb",
    gloss: "دیدن",
    matchType: "exact",
  });
  expect(Object.keys(entry)).toEqual([
    "headword",
    "lang",
    "ipaUs",
    "ipaUk",
    "faPhonetic",
    "senses",
    "examples",
    "irregularVerb",
  ]);
  expect(entry.irregularVerb).toMatchObject({
    base: "see",
    past: ["saw"],
    pastParticiple: ["seen"],
  });
});

test("each input line gives one object, also when it is blank or ends in CRLF", () => {
  const lookups = lookUp("recieve\r\n\r\napple");
  expect(lookups.map(({ query, entry }) => [query, entry?.headword])).toEqual([
    ["recieve", undefined],
    ["", undefined],
    ["apple", "apple"],
  ]);
});
