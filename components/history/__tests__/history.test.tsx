import fs from "node:fs";
import path from "node:path";
import Database from "better-sqlite3";
import { fireEvent, screen } from "expo-router/testing-library";
import { addFavourite } from "../../../core/user-data/favourites";
import { recordView } from "../../../core/user-data/history";
import {
  createFileUserDataStorage,
  createInstalledDictionaryStorage,
  createTemporaryDirectory,
} from "../../../dev/testing/node-storage";
import {
  advanceTime,
  getRow,
  listRowHeadwords,
  listRowLabels,
  openWord,
  runAction,
  press,
  renderApp,
  selectTab,
  setConditions,
  viewWords,
} from "../../../dev/testing/render-app";
import { createSeededStorage, createWord } from "../../../dev/testing/words";
import { DATABASE_PATH } from "../../../scripts/paths";

const DAY_MS = 86_400_000;

async function openHistory(changes) {
  const device = await renderApp({ userDataStorage: await createSeededStorage(changes) });
  await selectTab("History");
  return device;
}

function listViews(count) {
  return Array.from({ length: count }, (_, index) =>
    recordView(createWord(`word${index}`), Date.now())
  );
}

/** Returns a copy of the dictionary in which every entry has another id. */
function createRenumberedDictionary() {
  const filePath = path.join(createTemporaryDirectory(), "renumbered.db");
  fs.copyFileSync(DATABASE_PATH, filePath);
  const database = new Database(filePath);
  database.exec("UPDATE entry SET id = -id; UPDATE sense SET entry_id = -entry_id");
  database.close();
  return createInstalledDictionaryStorage("ok", filePath);
}

test("acceptance check 4: book, run, book lists book with 2 views above run", async () => {
  await renderApp();
  await viewWords(["book", "run", "book"]);
  await selectTab("History");
  expect(listRowLabels()).toEqual([
    expect.stringMatching(/^book, \d\d:\d\d · 2 views, /),
    expect.stringMatching(/^run, \d\d:\d\d, /),
  ]);
});

test("acceptance check 12: Clear all empties 20 items from History and system search", async () => {
  const device = await openHistory(listViews(20));
  expect(device.getState().indexedWords).toHaveLength(20);

  await press("Clear all");
  await press("Clear");

  expect(screen.getByText("Words you look up appear here.")).toBeOnTheScreen();
  expect(device.getState().indexedWords).toEqual([]);
  expect(device.getState().shortcuts).toHaveLength(2);
});

test("cancelling Clear all keeps the words", async () => {
  await openHistory(listViews(2));
  await press("Clear all");
  await press("Cancel");
  expect(listRowHeadwords()).toHaveLength(2);
});

test("going back to an entry is not another view", async () => {
  await renderApp();
  await openWord("apple");
  await press("سیب", "link");
  await press("Back");
  await press("Back");
  await selectTab("History");
  expect(listRowLabels()).toEqual([
    expect.stringMatching(/^سیب, \d\d:\d\d, /),
    expect.stringMatching(/^apple, \d\d:\d\d, /),
  ]);
});

test("a swipe deletes its row", async () => {
  await openHistory(listViews(2));
  await runAction(() => fireEvent(getRow("word0"), "swipeableOpen"));
  expect(listRowHeadwords()).toEqual(["word1"]);
});

test("Today becomes Yesterday at midnight", async () => {
  await openHistory(listViews(1));
  expect(screen.getByText("Today")).toBeOnTheScreen();
  await advanceTime(new Date().setHours(24, 0, 0, 1) - Date.now());
  expect(screen.getByText("Yesterday")).toBeOnTheScreen();
});

test("a day in an earlier year is headed by its full date", async () => {
  await openHistory([recordView(createWord("river"), new Date(2020, 0, 4).getTime() + DAY_MS / 2)]);
  expect(screen.getByText("4 January 2020")).toBeOnTheScreen();
});

test("a failed delete brings the row back with a toast", async () => {
  const device = await openHistory(listViews(1));
  await setConditions(device, { canWriteUserData: false });
  await runAction(() => fireEvent(getRow("word0"), "accessibilityAction"));
  expect(listRowHeadwords()).toEqual(["word0"]);
  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
});

test("history and favourites open the same words after a restart with different entry ids", async () => {
  const userDataStorage = createFileUserDataStorage();
  await renderApp({ userDataStorage });
  await openWord("river");
  await press("Add to favourites");
  screen.unmount();

  await renderApp({ userDataStorage, dictionaryStorage: createRenumberedDictionary() });
  await selectTab("History");
  await press(/^river, /);

  expect(screen.getByRole("heading", { name: "river" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Remove from favourites" })).toBeOnTheScreen();
});

test("a word that has left the dictionary stays listed and opens a clear state", async () => {
  await openHistory([
    recordView(createWord("zzqx"), Date.now()),
    addFavourite({ ...createWord("zzqx"), addedAt: 1 }),
  ]);
  await press(/^zzqx, /);
  expect(screen.getByText("“zzqx” isn’t in this edition of the dictionary.")).toBeOnTheScreen();
});
