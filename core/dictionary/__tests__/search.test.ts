import fc from "fast-check";
import { openBuiltDictionary } from "../../../dev/testing/node-storage";
import { listHeadwords } from "../../../dev/testing/words";
import { countEdits } from "../edit-distance";
import { normalizeKey } from "../normalization";
import { searchEntries, searchWithSuggestions, suggestCorrections } from "../search";
import { suggestWords } from "../suggestions";

const database = openBuiltDictionary();

async function listMatches(query, matchTypes = ["exact", "prefix", "inflected"]) {
  return listHeadwords(
    (await searchEntries(database, query)).filter(({ matchType }) => matchTypes.includes(matchType))
  );
}

async function listSuggestions(query) {
  return listHeadwords((await searchWithSuggestions(database, query)).suggestions);
}

async function listCorrections(query, searchedDatabase = database) {
  const { results } = await searchWithSuggestions(searchedDatabase, query);
  return listHeadwords(await suggestCorrections(searchedDatabase, query, results));
}

describe("exact matches", () => {
  test.each([
    ["کتاب خانه", "کتابخانه"],
    ["کتاب\u200Cخانه", "کتابخانه"],
    ["icecream", "ice cream"],
    ["e-mail", "email"],
    ["  give   up ", "give up"],
    ["set up", "set up"],
    ["setup", "setup"],
    ["\u0643ل\u064Aد", "کلید"],
    ["\uFEB3\uFEFC\uFEE1", "سلام"],
    ["اسمان", "آسمان"],
    ["تاثیر", "تأثیر"],
    ["مساله", "مسئله"],
    ["مسوول", "مسئول"],
    ["اطاق", "اتاق"],
    ["خان\u06C0", "خانه"],
    ["خانه\u0654", "خانه"],
    ["خانه\u200Cی", "خانه"],
    ["مُعَلِّم", "معلم"],
    ["café", "cafe"],
    ["\uFB01nal", "final"],
    ["don’t", "don't"],
    ["we're", "we're"],
    ["were", "were"],
    ["dic\u00ADtion\u00ADary", "dictionary"],
    ["\u200Fدرخت\u200E", "درخت"],
    ["“garden?”", "garden"],
    ["(باغ).", "باغ"],
    ["e.g.", "e.g."],
    ["Polish", "Polish"],
    ["polish", "polish"],
    ["colour", "colour"],
    ["went", "went"],
    ["publically", "publicly"],
    ["b/c", "b/c"],
    ["asap", "ASAP"],
  ])("%j lists %s first", async (query, expectedHeadword) => {
    expect((await searchEntries(database, query))[0]).toMatchObject({
      headword: expectedHeadword,
      matchType: "exact",
    });
  });

  test.each(["%", "_", "a%", "appl_", "' OR 1=1 --", '"', "?"])(
    "%j is plain text with no results",
    async (query) => {
      expect(await listMatches(query)).toEqual([]);
    }
  );
});

describe("order", () => {
  test.each(["a", "con", "cour", "ک", "کتاب"])(
    "the prefix matches of %s are the most frequent ones, in order",
    async (prefix) => {
      const matches = await listMatches(prefix, ["prefix"]);
      const expectedRows = await database.getAll(
        "SELECT headword FROM entry WHERE norm_key LIKE ? ORDER BY frequency_rank LIMIT ?",
        [`${prefix}_%`, matches.length]
      );
      expect(matches.length).toBeGreaterThan(10);
      expect(matches).toEqual(listHeadwords(expectedRows));
    }
  );

  test.each([
    ["do", "don"],
    ["h", "HI"],
    ["of", "oftener"],
  ])("the first rows for %s do not hold the rare %s", async (prefix, headword) => {
    expect((await listMatches(prefix)).slice(0, 12)).not.toContain(headword);
  });

  test("a full list of 50 still ends with the inflected match", async () => {
    const results = await searchEntries(database, "is");
    expect(results).toHaveLength(50);
    expect(results.map(({ matchType }) => matchType[0]).join("")).toMatch(/^e+p+i+$/);
    expect(listHeadwords(results)).toContain("be");
  });

  test("an inflected match lists the sense of the matching part of speech", async () => {
    expect(
      (await searchEntries(database, "booked")).find(({ headword }) => headword === "book")
    ).toMatchObject({ pos: "verb", formKind: "past" });
  });

  test("an inflection does not list phrases that only share its letters", async () => {
    expect(await listMatches("takes")).not.toContain("take sides");
  });
});

describe("inflected matches", () => {
  test.each([
    ["saw", "see"],
    ["studies", "study"],
    ["stopped", "stop"],
    ["visited", "visit"],
    ["travelled", "travel"],
    ["dying", "die"],
    ["happiest", "happy"],
    ["mice", "mouse"],
    ["firemen", "fireman"],
    ["children's", "child"],
    ["teachers’", "teacher"],
    ["gave up", "give up"],
    ["gave it up", "give up"],
    ["made up her mind", "make up one's mind"],
    ["ice creams", "ice cream"],
    ["to wander", "wander"],
    ["kidnapped", "kidnap"],
    ["zigzagging", "zigzag"],
    ["fuelled", "fuel"],
    ["debuted", "debut"],
    ["bingeing", "binge"],
    ["lied", "lie"],
    ["loveliest", "lovely"],
    ["lovin’", "love"],
    ["sooooo", "so"],
    ["خیلیییی", "خیلی"],
    ["گل\u200Cها", "گل"],
    ["کتابهایم", "کتاب"],
    ["خانه‌ای", "خانه"],
    ["دوستانشان", "دوست"],
    ["بزرگتر", "بزرگ"],
    ["پرندگان", "پرنده"],
    ["می\u200Cروم", "رفتن"],
    ["نمی دانستند", "دانستن"],
    ["گفته بودیم", "گفتن"],
    ["خواهند رفت", "رفتن"],
    ["نیامدند", "آمدن"],
    ["بیفتد", "افتادن"],
    ["برمی‌گردم", "برگشتن"],
    ["کار می\u200Cکنم", "کار کردن"],
    ["میخوام", "خواستن"],
    ["نمیرم", "رفتن"],
    ["منتظرتم", "منتظر"],
  ])("%s finds %s", async (query, expectedHeadword) => {
    expect(await listMatches(query, ["inflected"])).toContain(expectedHeadword);
  });

  test.each([
    ["begining", "begin"],
    ["stoped", "stop"],
    ["goed", "go"],
    ["developped", "develop"],
    ["hoping", "hop"],
    ["corner", "corn"],
    ["beautifuler", "beautiful"],
    ["rivered", "river"],
    ["thier", "thy"],
    ["basin", "base"],
    ["debutted", "debut"],
    ["کتابتر", "کتاب"],
    ["دختر", "دخ"],
    ["می‌کتابم", "کتاب"],
  ])("%s must not find %s", async (query, headword) => {
    expect(await listMatches(query, ["inflected"])).not.toContain(headword);
  });
});

describe("suggestions", () => {
  test.each([
    ["recieve", "receive"],
    ["begining", "beginning"],
    ["definately", "definitely"],
    ["stoped", "stop"],
    ["gaurentee", "guarantee"],
    ["teached", "teach"],
    ["electricty", "electricity"],
    ["حاظر", "حاضر"],
    ["hkshk", "انسان"],
    [";jhf", "کتاب"],
    ["زاشهق", "chair"],
    ["khodahafez", "خداحافظ"],
    ["ghashang", "قشنگ"],
    ["qashang", "قشنگ"],
    ["doost", "دوست"],
    ["kheili", "خیلی"],
  ])("%s suggests %s first", async (query, expectedHeadword) => {
    expect((await listSuggestions(query))[0]).toBe(expectedHeadword);
  });

  test("a query with results has no suggestions", async () => {
    expect(await listSuggestions("river")).toEqual([]);
  });

  test("a phrase that is being typed without its space is still listed", async () => {
    const { results } = await searchWithSuggestions(database, "icecre");
    expect(results[0].headword).toBe("ice cream");
  });

  test("a regular ending on an irregular verb suggests its real past", async () => {
    expect(await listSuggestions("teached")).toContain("taught");
  });

  test("letters on punctuation keys are not dropped from a wrong-layout query", async () => {
    expect(await listSuggestions("چزشف")).not.toContain("cat");
  });

  test("there are at most five", async () => {
    expect(await listSuggestions("bqt")).toHaveLength(5);
  });

  test("a word three edits away is not suggested", async () => {
    expect(await listSuggestions("dixtixnaxy")).not.toContain("dictionary");
  });

  test("an offensive word is not suggested", async () => {
    expect(await listSuggestions("fcuk")).not.toContain("fuck");
  });

  test("a query over 100 characters runs no statement", async () => {
    const getAll = jest.fn();
    expect(await searchWithSuggestions({ getAll }, "a".repeat(101))).toEqual({
      results: [],
      suggestions: [],
    });
    expect(getAll).not.toHaveBeenCalled();
  });

  test("a keystroke with suggestions runs at most three statements", async () => {
    const getAll = jest.fn(database.getAll);
    await searchWithSuggestions({ getAll }, "“recieve”");
    expect(getAll.mock.calls.length).toBeLessThanOrEqual(3);
  });
});

describe("corrections below prefix matches", () => {
  test.each([
    ["teh", "the"],
    ["carefull", "careful"],
    ["diaster", "disaster"],
    ["salam", "سلام"],
  ])("%s offers %s first", async (query, expectedHeadword) => {
    expect((await listCorrections(query))[0]).toBe(expectedHeadword);
  });

  test.each([
    ["the start of a likelier word", "umbrel"],
    ["a headword", "wassail"],
    ["an inflected form", "wandered"],
    ["the start of many words", "grat"],
  ])("%s gets none", async (_kind, query) => {
    expect(await listCorrections(query)).toEqual([]);
  });

  test.each(["carefull", "lookaf", "recieve"])(
    "%s runs at most three statements in all",
    async (query) => {
      const getAll = jest.fn(database.getAll);
      await listCorrections(query, { getAll });
      expect(getAll.mock.calls.length).toBeLessThanOrEqual(3);
    }
  );
});

describe("properties", () => {
  test("no Unicode string throws", async () => {
    const property = fc.asyncProperty(
      fc.string({ unit: "binary", maxLength: 30 }),
      async (query) => {
        expect((await searchWithSuggestions(database, query)).results.length).toBeLessThanOrEqual(
          50
        );
      }
    );
    await fc.assert(property, { seed: 1, numRuns: 300 });
  });

  test("a headword finds itself first", async () => {
    const entries = await database.getAll("SELECT headword FROM entry");
    const property = fc.asyncProperty(fc.nat(entries.length - 1), async (index) => {
      expect((await listMatches(entries[index].headword))[0]).toBe(entries[index].headword);
    });
    await fc.assert(property, { seed: 1, numRuns: 3000 });
  });

  test("a headword that shares its key with another finds itself first", async () => {
    const entries = await database.getAll(
      "SELECT headword FROM entry WHERE norm_key IN (SELECT norm_key FROM entry GROUP BY norm_key HAVING COUNT(*) > 1)"
    );
    for (const { headword } of entries) {
      expect((await listMatches(headword))[0]).toBe(headword);
    }
  });

  test("any two substitutions in a long word still suggest it", async () => {
    const letter = fc.constantFrom(..."abcdefghijklmnopqrstuvwxyz");
    const edit = fc.tuple(fc.nat(9), letter);
    const property = fc.asyncProperty(
      fc.constantFrom("dictionary", "university", "strawberry"),
      edit,
      edit,
      async (word, ...edits) => {
        const query = edits
          .reduce((letters, [index, value]) => letters.with(index, value), [...word])
          .join("");
        expect(countEdits(normalizeKey(query), word)).toBeLessThanOrEqual(2);
        expect(listHeadwords(await suggestWords(database, query))).toContain(word);
      }
    );
    await fc.assert(property, { seed: 1, numRuns: 150 });
  });
});
