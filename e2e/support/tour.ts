import { expect } from "@playwright/test";
import { openNodeDatabase } from "../../scripts/node-database";
import { DATABASE_PATH } from "../../scripts/paths";
import type { DeviceState } from "../../dev/fakes/device-state";
import type { FakeDevice } from "../../dev/fakes/fake-device";
import { createEntryUrl } from "../../core/links";
import type { WordReference } from "../../core/dictionary/types";
import type { App } from "./app";

declare const device: FakeDevice;

/** Called once for each state, while that state is on screen. */
type Visit = (stateName: string) => Promise<void>;

const ANIMATION_MS = 400;

const EXTREME_ENTRY_ORDERS = {
  "longest-english": "lang, length(headword) DESC",
  "longest-word": "headword GLOB '*[ -]*', length(headword) DESC",
  "longest-ipa": "length(ipa_us) DESC",
  "longest-persian": "lang DESC, length(headword) DESC",
  "most-senses": "(SELECT COUNT(*) FROM sense WHERE entry_id = entry.id) DESC",
};

function setDeviceState(app: App, state: Partial<DeviceState>): Promise<void> {
  return app.page.evaluate((newState) => device.setState(newState), state);
}

function openLink(app: App, url: string): Promise<void> {
  return app.page.evaluate((link) => device.openLink(link), url);
}

async function showEntry(app: App, word: WordReference): Promise<void> {
  await openLink(app, createEntryUrl(word));
  await expect(app.getHeading(word.headword).first()).toBeVisible();
}

async function tourSearch(app: App, visit: Visit): Promise<void> {
  await visit("search-empty");
  for (const [stateName, query, expectedText] of [
    ["search-english", "app", "appear"],
    ["search-persian", "کتاب", "کتابخانه"],
    ["search-inflected", "books", "plural of book"],
    ["search-correction", "carefull", "Did you mean"],
    ["search-suggestions", "recieve", "receive"],
    ["search-no-match", "zzqxzzqx", "Check the spelling, or try a single word."],
  ]) {
    await app.searchField.fill(query);
    await expect(app.getText(expectedText).first()).toBeVisible();
    await visit(stateName);
  }
  for (const tab of ["History", "Favourites"]) {
    await app.selectTab(tab);
    await visit(`${tab.toLowerCase()}-empty`);
  }
}

async function tourEntries(app: App, visit: Visit): Promise<void> {
  const database = openNodeDatabase(DATABASE_PATH, { readonly: true });
  for (const [stateName, order] of Object.entries(EXTREME_ENTRY_ORDERS)) {
    await showEntry(
      app,
      (
        await database.getAll<WordReference>(
          `SELECT lang, headword FROM entry ORDER BY ${order} LIMIT 1`
        )
      )[0]
    );
    await visit(`entry-${stateName}`);
  }
  for (const [stateName, lang, headword] of [
    ["entry-irregular", "en", "see"],
    ["entry-two-pronunciations", "en", "record"],
    ["entry-persian", "fa", "روشن"],
    ["entry-online", "en", "honest"],
  ] as const) {
    await showEntry(app, { lang, headword });
    await app.getButton("Add to favourites").click();
    await visit(stateName);
  }
  await setDeviceState(app, { isOnline: false, canPlayClips: false, canSpeak: false });
  await app.getButton("Play American pronunciation").click();
  await expect(app.getText("Audio unavailable")).toBeVisible();
  await visit("entry-offline-audio-unavailable");

  await openLink(app, "daricheh://entry/en/zzqx");
  await expect(app.getText("Word not found")).toBeVisible();
  await visit("entry-not-found");
  await openLink(app, "daricheh://copied");
  await expect(app.getText("Copy an English or Persian word")).toBeVisible();
  await visit("copied-word-empty");
  await app.getButton("Search for a word").click();
  await visit("search-recent");
}

async function tourLists(app: App, visit: Visit): Promise<void> {
  await app.selectTab("History");
  await app.swipeLeft(app.getRow("record"), 100, () => visit("history"));
  await app.getButton("Clear all").click();
  await visit("dialog");
  await app.page.getByRole("button", { name: "Cancel" }).click();

  await app.selectTab("Favourites");
  await app.swipeLeft(app.getRow("record"), 240);
  await expect(app.getButton("Undo")).toBeVisible();
  await visit("favourites-undo");
  await app.phone.getByLabel("Filter favourites").fill("zzqx");
  await visit("favourites-no-match");

  await app.selectTab("Verbs");
  await expect(app.getRow("arise")).toBeVisible();
  await visit("verbs");
  await app.phone.getByLabel("Search any form").fill("mis");
  await visit("verbs-long-forms");

  await app.selectTab("Settings");
  await visit("settings");
  await setDeviceState(app, { canWriteUserData: false });
  await app.phone.getByRole("radio", { name: "UK" }).click();
  await expect(app.getText(/^Couldn’t save/)).toBeVisible();
  await visit("toast");
  await app.getButton("About and data credits").click();
  await visit("about");
}

async function tourStartupFaults(app: App, visit: Visit): Promise<void> {
  for (const [fault, expectedText] of [
    ["damaged user data", /couldn’t be read/],
    ["damaged dictionary", /^Dictionary data damaged/],
    ["storage full", /^Not enough storage/],
    ["slow copy", /^Preparing the dictionary/],
  ] as const) {
    await app.panel.getByLabel("Restart with fault").selectOption(fault, { force: true });
    await expect(app.getText(expectedText)).toBeVisible({ timeout: 60_000 });
    await visit(`startup-${fault.replaceAll(" ", "-")}`);
  }
}

/** Goes through every screen and state of a freshly started app. */
export async function tourApp(app: App, visit: Visit): Promise<void> {
  for (const tour of [tourSearch, tourEntries, tourLists, tourStartupFaults]) {
    await tour(app, async (stateName) => {
      await app.page.waitForTimeout(ANIMATION_MS);
      await visit(stateName);
    });
  }
}
