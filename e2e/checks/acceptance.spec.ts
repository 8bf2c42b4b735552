import { expect, test } from "../support/test";

test.beforeEach(({ app }) => app.start());

test("acceptance check 1: offline, apple is listed first and opens with IPA and examples", async ({
  app,
}) => {
  await app.panel.getByLabel("Online").uncheck();
  await app.searchField.fill("apple");
  await expect(app.getRow("apple")).toHaveAccessibleName("apple, noun, سیب");
  expect((await app.listHeadwords())[0]).toBe("apple");

  await app.getRow("apple").click();

  await expect(app.getText("/ˈæpəl/")).toHaveCount(2);
  await expect(app.getText(/سیب.*\.$/).first()).toBeVisible();
});

test("acceptance check 2: the Arabic yeh finds the same right-aligned entry", async ({ app }) => {
  await app.searchField.fill("س\u064Aب");
  const row = app.getRow("سیب");
  const rowBox = await row.boundingBox();
  const headwordBox = await row.getByText("سیب", { exact: true }).boundingBox();
  expect(headwordBox.x).toBeGreaterThan(rowBox.x + rowBox.width / 2);
  await expect(app.searchField).toHaveCSS("text-align", "right");
});

test("acceptance check 3: see shows see / saw / seen with a note", async ({ app }) => {
  await app.openWord("see");
  for (const name of ["Base: see", "Past: saw", "Past participle: seen"]) {
    await expect(app.phone.getByRole("group", { name })).toBeVisible();
  }
  await expect(app.getText(/All three forms differ/)).toBeVisible();
});

test("acceptance check 4: book, run, book lists book with 2 views above run", async ({ app }) => {
  await app.viewWords(["book", "run", "book"]);
  await app.selectTab("History");
  await expect.poll(() => app.listHeadwords()).toEqual(["book", "run"]);
  await expect(app.getRow("book")).toContainText("2 views");
});

test("acceptance check 5: a swiped favourite comes back with undo", async ({ app }) => {
  await app.openWord("light");
  await app.getButton("Add to favourites").click();
  await app.goBack();
  await app.selectTab("Favourites");

  await app.swipeLeft(app.getRow("light"), 260);
  await expect(app.getText("Tap the star on any word to keep it here.")).toBeVisible();

  await app.getButton("Undo").click();
  await expect(app.getRow("light")).toBeVisible();
});

test("acceptance check 6: offline, water plays in the UK accent", async ({ app }) => {
  await app.panel.getByLabel("Online").uncheck();
  await app.selectTab("Settings");
  await app.phone.getByRole("radio", { name: "UK" }).click();
  await app.selectTab("Search");
  await app.openWord("water");

  await app.getButton("Play British pronunciation").click();

  // With the recordings built, the clip itself has to decode and play.
  const hasClip = await app.page.evaluate(
    () => device.services.dictionaryStorage.manifest.recordingCredits.length > 0
  );
  await expect(app.panel.getByTestId("sounds")).toContainText(
    hasClip ? "Last: bundled uk_" : "Last: speech uk water"
  );
  await expect(app.phone.getByTestId("playback-uk-idle")).toBeVisible();
});

test("acceptance check 7: a downloaded clip plays again from the cache when offline", async ({
  app,
}) => {
  const sounds = app.panel.getByTestId("sounds");
  await app.openWord("meticulously");
  await app.getButton("Play American pronunciation").click();
  await expect(sounds).toHaveText("Sounds: 1. Last: file sample-1.wav. Downloads: 1.");

  await app.panel.getByLabel("Online").uncheck();
  await app.getButton("Play American pronunciation").click();

  await expect(sounds).toHaveText("Sounds: 2. Last: file sample-1.wav. Downloads: 1.");
});

test("acceptance check 8: a shake opens an empty, focused Search until it is turned off", async ({
  app,
}) => {
  const shakeButton = app.panel.getByRole("button", { name: "Shake" });
  await app.searchField.fill("apple");
  await app.selectTab("Favourites");
  await shakeButton.click();
  await expect(app.searchField).toBeFocused();
  await expect(app.searchField).toHaveValue("");

  await app.selectTab("Settings");
  await app.phone.getByRole("switch", { name: "Shake to search" }).click();
  await shakeButton.click();
  await expect(app.phone.getByRole("tab", { name: "Settings" })).toHaveAttribute(
    "aria-selected",
    "true"
  );
});

test("acceptance check 9: the widget shows honest, then the prompt for zzqx", async ({ app }) => {
  const widget = app.panel.getByRole("group", { name: "Widget" });
  await app.panel.getByLabel("Clipboard").fill("honest");
  await widget.getByRole("button", { name: "Refresh" }).click();
  await expect(widget.getByRole("button").first()).toHaveText(
    /^honest \| adjective \| [^|]+ \| [^|]+$/
  );
  await expect(app.getHeading("honest")).toBeVisible();

  await app.panel.getByLabel("Clipboard").fill("zzqx");
  await widget.getByRole("button", { name: "Refresh" }).click();
  await expect(widget.getByRole("button").first()).toHaveText("Copy an English or Persian word");
});

test("acceptance check 10: the system search result for river opens its entry", async ({ app }) => {
  await app.viewWords(["river"]);
  await app.panel
    .getByRole("group", { name: "System search" })
    .getByRole("button", { name: "river" })
    .click();
  await expect(app.getHeading("river")).toBeVisible();
});

test("acceptance check 11: recieve has no entry and suggests receive", async ({ app }) => {
  await app.searchField.fill("recieve");
  await expect(app.getText("No entry found")).toBeVisible();
  expect((await app.listHeadwords())[0]).toBe("receive");
});

test("acceptance check 12: Clear all empties 20 items from History and system search", async ({
  app,
}) => {
  const indexedWords = app.panel.getByRole("group", { name: "System search" }).getByRole("button");
  await app.viewWords(
    "one two three four five six seven eight nine ten red blue green black white cat dog bird fish horse".split(
      " "
    )
  );
  await expect(indexedWords).toHaveCount(20);
  await app.selectTab("History");

  await app.getButton("Clear all").click();
  await app.page.getByRole("dialog").getByRole("button", { name: "Clear" }).click();

  await expect(app.getText("Words you look up appear here.")).toBeVisible();
  await expect(indexedWords).toHaveCount(0);
});
