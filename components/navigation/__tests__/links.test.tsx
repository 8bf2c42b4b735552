import { screen } from "expo-router/testing-library";
import { createEntryUrl } from "../../../core/links";
import {
  getSearchField,
  runAction,
  press,
  renderApp,
  selectTab,
  setConditions,
  typeText,
  viewWords,
} from "../../../dev/testing/render-app";
import { NativeTabNavigator } from "../NativeTabNavigator";

const RIVER_URL = "daricheh://entry/en/river";

function expectEntry(name) {
  expect(screen.getByRole("heading", { name })).toBeOnTheScreen();
}

describe("links", () => {
  test("a cold start opens the entry with Search beneath it", async () => {
    await renderApp({ launchUrl: RIVER_URL });
    expectEntry("river");
    await press("Back");
    expect(screen).toHavePathname("/");
  });

  test("a warm link opens the entry with Search beneath it, whatever was open", async () => {
    const device = await renderApp();
    await selectTab("Settings");
    await press("About and data credits");
    await runAction(() => device.openLink(RIVER_URL));
    expectEntry("river");
    await press("Back");
    expect(screen).toHavePathname("/");
  });

  test("links work with the phone's native tabs", async () => {
    const device = await renderApp({ TabNavigator: NativeTabNavigator, launchUrl: RIVER_URL });
    expectEntry("river");
    await runAction(() => device.openLink("daricheh://favourites"));
    expect(screen).toHavePathname("/favourites");
  });

  test.each([
    ["en", "give up"],
    ["en", "e.g."],
    ["en", "and/or"],
    ["en", "don't"],
    ["fa", "سیب‌زمینی"],
  ])("opens %s %s", async (lang, headword) => {
    await renderApp({ launchUrl: createEntryUrl({ lang, headword }) });
    expectEntry(headword);
  });

  test.each([
    "entry/en/zzqx",
    "entry/de/haus",
    "entry/en/%E0%A4%A",
    "entry/en/%25",
    "entry/en/..",
    "nowhere",
  ])("%s shows the not-found state", async (path) => {
    await renderApp({ launchUrl: `daricheh://${path}` });
    expect(screen.getByText("Word not found")).toBeOnTheScreen();
  });
});

describe("system search", () => {
  test("acceptance check 10: river is indexed, and its result opens the entry", async () => {
    const device = await renderApp();
    await viewWords(["river"]);
    const [result] = device.getState().indexedWords;
    expect(result).toMatchObject({ title: "river", description: expect.stringContaining("رود") });

    await runAction(() => device.openLink(result.url));

    expectEntry("river");
  });

  test("an index failure does not break lookup", async () => {
    const device = await renderApp();
    await setConditions(device, { canWriteIndex: false });
    await runAction(() => device.openLink(RIVER_URL));
    expectEntry("river");
  });
});

describe("icon shortcuts", () => {
  test("list New search, Favourites and the last three words", async () => {
    const device = await renderApp();
    await viewWords(["apple", "book", "run", "river"]);
    expect(device.getState().shortcuts.map(({ title }) => title)).toEqual([
      "New search",
      "Favourites",
      "river",
      "run",
      "book",
    ]);
  });

  test("New search clears the field", async () => {
    const device = await renderApp();
    await typeText("apple");
    await runAction(() => device.openLink(device.getState().shortcuts[0].url));
    expect(getSearchField()).toHaveDisplayValue("");
  });

  test("Favourites works from a cold start", async () => {
    await renderApp({ launchUrl: "daricheh://favourites" });
    expect(screen).toHavePathname("/favourites");
  });
});
