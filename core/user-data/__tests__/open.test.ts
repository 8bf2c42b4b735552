import fs from "node:fs";
import path from "node:path";
import { createFileUserDataStorage } from "../../../dev/testing/node-storage";
import { createWord } from "../../../dev/testing/words";
import { openNodeDatabase } from "../../../scripts/node-database";
import { recordView } from "../history";
import { migrateDatabase, MIGRATIONS } from "../migrations";
import { openUserData } from "../open";

test.each(MIGRATIONS.map((_, index) => index + 1))(
  "a version %i file opens whole",
  async (version) => {
    const storage = createFileUserDataStorage();
    await (
      await storage.open()
    ).execute(fs.readFileSync(path.join(__dirname, `fixtures/version-${version}.sql`), "utf8"));

    const { store, problem } = await openUserData(storage);

    expect(problem).toBeNull();
    expect(store.getState()).toEqual({
      history: [
        { lang: "fa", headword: "کتاب", pos: "noun", gloss: "book", viewedAt: 2000, viewCount: 1 },
        { lang: "en", headword: "river", pos: "noun", gloss: "رود", viewedAt: 1000, viewCount: 3 },
      ],
      favourites: [
        { lang: "en", headword: "give up", pos: "verb", gloss: "دست کشیدن", addedAt: 1500 },
      ],
      settings: {
        accent: "uk",
        autoplay: true,
        shakeEnabled: false,
        fontSize: "XL",
        onlineAudio: false,
        historyLimit: 1000,
      },
      cachedClips: [
        { headword: "river", accent: "uk", fileName: "1-a.mp3", byteCount: 4096, fetchedAt: 1200 },
      ],
      widgetSnapshot: {
        lang: "en",
        headword: "river",
        pos: "noun",
        glosses: ["رود"],
        url: "daricheh://entry/en/river",
        updatedAt: 1800,
      },
    });
  }
);

test("a failed migration leaves the previous version whole", async () => {
  const database = openNodeDatabase(":memory:");
  await expect(
    migrateDatabase(database, ["CREATE TABLE first (id)", "CREATE TABLE second (id); NOT SQL"])
  ).rejects.toThrow("syntax");
  expect(
    await database.getAll("SELECT name, user_version FROM sqlite_schema, pragma_user_version")
  ).toEqual([{ name: "first", user_version: 1 }]);
});

test("an unreadable file is moved aside with its bytes intact", async () => {
  const storage = createFileUserDataStorage();
  const content = "not a database ".repeat(100);
  fs.writeFileSync(storage.filePath, content);

  expect((await openUserData(storage)).problem).toBe("movedAside");
  expect(
    fs.readFileSync(storage.filePath.replace("user-data.db", "unreadable-user-data.db"), "utf8")
  ).toBe(content);
});

test("a disk error leaves the file in place, and changes are refused", async () => {
  const moveAside = jest.fn();
  const { store, problem } = await openUserData({
    open: () => Promise.reject(new Error("disk I/O error")),
    moveAside,
  });

  expect(problem).toBe("unavailable");
  expect(moveAside).not.toHaveBeenCalled();
  await expect(store.commit(recordView(createWord("book"), 1))).rejects.toThrow("disk I/O error");
});
