import fs from "node:fs";
import path from "node:path";
import { createTemporaryDirectory } from "../../../dev/testing/node-storage";
import { readTsvLines } from "../../lexicon/tsv";
import { writeAlphabeticalFiles } from "../../lexicon/write-tables";
import { openNodeDatabase } from "../../node-database";
import { buildDictionary } from "../build";

const SHA256 = "a".repeat(64);

/** Columns are separated by "|" here. */
const LEXICON = {
  "english-core/a.tsv": ["library|n|کتابخانه|ketâbkhâne|for books"],
  "english/a.tsv": ["bookcase|n|کتاب‌خانه|ketâb-khâne", "color|n|رنگ|rang"],
  "persian/a.tsv": ["رنگ|rang|n|paint"],
  "examples/a.tsv": [
    "library|n|The library opens early.|کتابخانه زود باز می‌شود.",
    "library|n|Libraries are quiet.|کتابخانه‌ها ساکت‌اند.",
  ],
  "pronunciations/a.tsv": [
    "library|ˈlaɪbreri|ˈlaɪbrəri",
    "bookcase|ˈbʊkkeɪs|ˈbʊkkeɪs",
    "color|ˈkʌlər|ˈkʌlə",
  ],
  "spellings/english.tsv": ["colour|color"],
  "audio-clips/a.tsv": ["us", "uk"].map(
    (accent) =>
      `library|${accent}|${SHA256}|https://clips.example|Author|CC0 1.0|https://source.example`
  ),
};

function prepareBuild(files = LEXICON, joinLines = (lines) => lines.join("\n")) {
  const directory = createTemporaryDirectory();
  const [dataDirectory, audioDirectory, outputDirectory] = ["data", "audio", "output"].map((name) =>
    path.join(directory, name)
  );
  for (const [name, lines] of Object.entries({ ...files, "../audio/us_aaaaaaaaaaaa.m4a": [] })) {
    fs.mkdirSync(path.dirname(path.join(dataDirectory, name)), { recursive: true });
    fs.writeFileSync(path.join(dataDirectory, name), joinLines(lines).replaceAll("|", "\t"));
  }
  return { dataDirectory, audioDirectory, outputDirectory, reportProgress: () => undefined };
}

async function queryBuild(sql) {
  const options = prepareBuild();
  buildDictionary(options);
  const rows = await openNodeDatabase(path.join(options.outputDirectory, "dictionary.db")).getAll(
    sql
  );
  return rows.map((row) => Object.values(row).join(" "));
}

function addLine(name, line) {
  return { ...LEXICON, [name]: [...LEXICON[name], line] };
}

test("files with CRLF, a BOM and blank lines build the same bytes", () => {
  const windowsOptions = prepareBuild(LEXICON, (lines) => `\uFEFF${lines.join("\r\n\r\n")}\r\n`);
  expect(buildDictionary(windowsOptions).version).toBe(buildDictionary(prepareBuild()).version);
});

test.each([
  [addLine("english/a.tsv", "cat|x|گربه|gorbe"), 'data/english/a.tsv:3: unknown pos "x"'],
  [
    addLine("english/a.tsv", "color|n|رنگ|rang"),
    "data/english/a.tsv:3: duplicate of the sense at data/english/a.tsv:2",
  ],
  [
    addLine("english/a.tsv", "cat|n|گربه|gorbe"),
    'data/english/a.tsv:3: "cat" has no pronunciation',
  ],
  [
    addLine("english-core/a.tsv", "cat|n|گربه|gorbe"),
    'data/english-core/a.tsv:2: core word "cat" needs 2 examples',
  ],
  [
    addLine("examples/a.tsv", "color|n|The sky is blue.|آسمان آبی است."),
    "data/examples/a.tsv:3: example lacks its headword",
  ],
])(
  "bad lexicon %# stops the build with its file, line and cause, and writes nothing",
  (files, expectedMessage) => {
    const options = prepareBuild(files);
    expect(() => buildDictionary(options)).toThrow(expectedMessage);
    expect(fs.existsSync(options.outputDirectory)).toBe(false);
  }
);

test("Persian spellings that differ only in spacing become one entry, the more frequent word first", async () => {
  expect(
    await queryBuild(
      "SELECT headword, gloss FROM entry JOIN sense ON entry_id = entry.id WHERE norm_key = 'کتابخانه'"
    )
  ).toEqual(["کتابخانه library", "کتابخانه bookcase"]);
});

test("Persian-first senses come before inverted ones", async () => {
  expect(
    await queryBuild(
      "SELECT gloss FROM entry JOIN sense ON entry_id = entry.id WHERE headword = 'رنگ'"
    )
  ).toEqual(["paint", "color"]);
});

test("a second spelling is not counted as an entry", () => {
  expect(buildDictionary(prepareBuild()).englishEntryCount).toBe(3);
});

test("audio_clip lists only the files that are present", async () => {
  expect(await queryBuild("SELECT accent, file FROM audio_clip")).toEqual([
    "us us_aaaaaaaaaaaa.m4a",
  ]);
});

test("sorting merges files by letter and keeps the sense order", () => {
  const { dataDirectory } = prepareBuild();
  writeAlphabeticalFiles(dataDirectory, "english", [
    ["run", "v"],
    ["book", "n"],
    ["run", "n"],
  ]);
  expect(
    readTsvLines(dataDirectory, "english").map(({ location, columns }) =>
      [path.basename(location), ...columns].join(" ")
    )
  ).toEqual(["b.tsv:1 book n", "r.tsv:1 run v", "r.tsv:2 run n"]);
});
