import { openBuiltDictionary } from "../../../dev/testing/node-storage";
import { loadEntry } from "../entries";
import { splitEquivalents } from "../gloss";
import { detectLanguage } from "../normalization";
import { createShareText } from "../share-text";

const database = openBuiltDictionary();

function load(headword) {
  return loadEntry(database, { lang: detectLanguage(headword), headword });
}

test.each([
  ["light", "نور"],
  ["book", "کتاب"],
  ["run", "دویدن"],
  ["fair", "عادلانه"],
  ["went", "رفتن"],
  ["said", "گفتن"],
  ["colour", "رنگ"],
  ["شیر", "milk"],
  ["روشن", "bright"],
  ["سر", "head"],
])("the first sense of %s has %s", async (headword, expectedEquivalent) => {
  expect(splitEquivalents((await load(headword)).senses[0].gloss)).toContain(expectedEquivalent);
});

test.each([
  ["water", "ˈwɔːtər", "ˈwɔːtə"],
  ["bath", "bæθ", "bɑːθ"],
  ["tomato", "təˈmeɪtoʊ", "təˈmɑːtəʊ"],
  ["record", "ˈrekərd", "ˈrekɔːd"],
])("%s is /%s/ and /%s/", async (headword, ipaUs, ipaUk) => {
  expect(await load(headword)).toMatchObject({ ipaUs, ipaUk });
});

test("an entry that is also a regular form of a common word says so", async () => {
  expect((await load("effects")).senses.map(({ note }) => note)).toContain("plural of effect");
});

test("a homograph lists each reading, and its senses say which applies", async () => {
  const { faPhonetic, senses } = await load("کرم");
  expect(faPhonetic.split(", ")).toEqual(expect.arrayContaining(["kerm", "kerem", "karam"]));
  expect(senses.find(({ gloss }) => gloss.includes("worm")).note).toMatch(/^kerm\b/);
});

test("an example marks its headword, also when inflected", async () => {
  const { examples } = await load("give up");
  const emphasizedWords = examples.map(({ en, emphasis }) =>
    emphasis.map((range) => en.slice(...range)).join(" ")
  );
  expect(emphasizedWords).toEqual(examples.map(() => expect.stringMatching(/^g[ia]v\w+ up$/i)));
});

test("a Persian entry shows examples that use it", async () => {
  expect((await load("کتاب")).examples[0].fa).toContain("کتاب");
});

test("a stored spelling with other spacing still opens its entry", async () => {
  expect((await load("کتاب\u200Cخانه")).headword).toBe("کتابخانه");
});

test("a stored nonstandard spelling opens the standard one", async () => {
  expect((await load("publically")).headword).toBe("publicly");
});

test("every entry has phonetics and a sense", async () => {
  const incompleteEntries = await database.getAll(`
    SELECT headword FROM entry
    WHERE IIF(lang = 'en', ipa_us IS NULL OR ipa_uk IS NULL, fa_phonetic IS NULL)
      OR NOT EXISTS (SELECT 1 FROM sense WHERE entry_id = entry.id)`);
  expect(incompleteEntries).toEqual([]);
});

test("shared text has three senses, and marks each line with its own direction", () => {
  const senses = ["نور", "چراغ", "سبک", "روشن"].map((gloss) => ({ gloss }));
  const text = createShareText({
    lang: "en",
    headword: "light",
    ipaUs: "laɪt",
    ipaUk: "laɪt",
    faPhonetic: null,
    senses,
  });
  expect(text.split("\n")).toEqual([
    "\u200Elight\u200E",
    "\u200EUS /laɪt/  UK /laɪt/\u200E",
    "\u200F۱. نور\u200F",
    "\u200F۲. چراغ\u200F",
    "\u200F۳. سبک\u200F",
  ]);
});
