import { act, fireEvent, screen } from "expo-router/testing-library";
import { createInstalledDictionaryStorage } from "../../../dev/testing/node-storage";
import {
  advanceTime,
  getRow,
  getSearchField,
  listRowHeadwords,
  listRowLabels,
  openWord,
  press,
  pressReturn,
  renderApp,
  typeText,
  viewWords,
} from "../../../dev/testing/render-app";
import { DEBOUNCE_MS } from "../../../core/dictionary/search";
import { CORRECTION_DELAY_MS } from "../../../hooks/useCorrections";

/** Calls `intercept` before each statement whose first parameter is `key`. */
function interceptQueries(key, intercept) {
  const storage = createInstalledDictionaryStorage();
  async function open() {
    const database = await storage.open();
    async function getAll(sql, parameters) {
      if (parameters?.[0] === key) {
        await intercept();
      }
      return database.getAll(sql, parameters);
    }
    return { ...database, getAll };
  }
  return { ...storage, open };
}

test("acceptance check 1: offline, apple is listed first and opens with IPA and examples", async () => {
  await renderApp({ conditions: { isOnline: false } });
  await typeText("apple");
  expect(listRowLabels()[0]).toBe("apple, noun, سیب");

  await press("apple, noun, سیب");

  expect(screen.getAllByText("/ˈæpəl/")).toHaveLength(2);
  expect(screen.getByText("Examples")).toBeOnTheScreen();
  expect(screen.getAllByText(/سیب.*\.$/).length).toBeGreaterThan(0);
});

test("acceptance check 2: the Arabic yeh finds the same right-aligned results", async () => {
  await renderApp();
  await typeText("سیب");
  const expectedLabels = listRowLabels();

  await typeText("س\u064Aب");

  expect(listRowLabels()).toEqual(expectedLabels);
  expect(getRow("سیب")).toHaveStyle({ flexDirection: "row-reverse" });
  expect(getSearchField()).toHaveStyle({ textAlign: "right" });
});

test("acceptance check 11: recieve has no entry and suggests receive", async () => {
  await renderApp();
  await typeText("recieve");
  expect(screen.getByText("No entry found")).toBeOnTheScreen();
  expect(listRowHeadwords()[0]).toBe("receive");
});

test("a fresh install shows the prompt", async () => {
  await renderApp();
  expect(screen.getByText("Type an English or Persian word")).toBeOnTheScreen();
});

test("the field neither corrects nor capitalises", async () => {
  await renderApp();
  expect(getSearchField().props).toMatchObject({ autoCorrect: false, autoCapitalize: "none" });
});

test("a keystroke that is replaced inside the debounce is not searched", async () => {
  const handleQuery = jest.fn();
  await renderApp({ dictionaryStorage: interceptQueries("a", handleQuery) });
  fireEvent.changeText(getSearchField(), "a");
  await advanceTime(DEBOUNCE_MS - 1);
  await typeText("ap");
  expect(handleQuery).not.toHaveBeenCalled();
});

test("the result count is announced once typing pauses", async () => {
  const device = await renderApp();
  await typeText("a");
  await typeText("ap");
  await advanceTime(1000);
  expect(device.getState().announcements).toEqual(["50 results"]);
});

test("return inside the debounce opens the top match of the new text", async () => {
  await renderApp();
  await typeText("apple");
  fireEvent.changeText(getSearchField(), "river");
  await pressReturn("river");
  expect(screen.getByRole("heading", { name: "river" })).toBeOnTheScreen();
});

test("a slow earlier query does not replace a later one", async () => {
  let finishSlowQuery;
  const slowQuery = new Promise((resolve) => (finishSlowQuery = resolve));
  await renderApp({ dictionaryStorage: interceptQueries("apple", () => slowQuery) });
  await typeText("apple");
  await typeText("river");

  await act(async () => finishSlowQuery());
  await advanceTime();

  expect(listRowHeadwords()[0]).toBe("river");
});

test("a failed query shows an error instead of no match", async () => {
  await renderApp({
    dictionaryStorage: interceptQueries("apple", () => Promise.reject(new Error("disk I/O error"))),
  });
  await typeText("apple");
  expect(screen.getByText("Search didn’t work")).toBeOnTheScreen();
});

test("an inflected match says why it matched", async () => {
  await renderApp();
  await typeText("studies");
  expect(screen.getByText(/(plural|form) of study/)).toBeOnTheScreen();
});

test("an inflected match below prefix matches is also pinned above them", async () => {
  await renderApp();
  await typeText("books");
  expect(listRowLabels()[0]).toMatch(/^book, plural of book/);
});

test("return opens the pinned match", async () => {
  await renderApp();
  await openWord("books");
  expect(screen.getByRole("heading", { name: "book" })).toBeOnTheScreen();
});

test("a correction follows the prefix matches once typing pauses", async () => {
  await renderApp();
  await typeText("carefull");
  expect(screen.queryByText("Did you mean")).toBeNull();

  await advanceTime(CORRECTION_DELAY_MS);

  expect(listRowHeadwords()).toEqual(["carefully", "careful"]);
});

test("a correction leaves with the results that it followed", async () => {
  await renderApp();
  await typeText("carefull");
  await advanceTime(CORRECTION_DELAY_MS);
  await typeText("carefully");
  expect(listRowHeadwords()).toEqual(["carefully"]);
});

test("going back keeps the query and its results", async () => {
  await renderApp();
  await openWord("river");
  await press("Back");
  expect(getSearchField()).toHaveDisplayValue("river");
  expect(listRowHeadwords()[0]).toBe("river");
});

test("the empty field lists the last 10 words", async () => {
  const headwords = "one two three four five six seven eight nine ten eleven".split(" ");
  await renderApp();
  await viewWords(headwords);
  await press("Clear text");
  expect(listRowHeadwords()).toEqual(headwords.slice(1).reverse());
});
