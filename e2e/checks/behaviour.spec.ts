import { expect, test } from "../support/test";

test.beforeEach(({ app }) => app.start());

async function scrollResults(app) {
  await app.searchField.fill("con");
  await app.getRow("con").hover();
  await app.page.mouse.wheel(0, 900);
  await expect.poll(async () => (await app.listHeadwords())[0]).not.toBe("con");
  return (await app.listHeadwords())[5];
}

test("scrolling reaches the last of 50 results", async ({ app }) => {
  await app.searchField.fill("is");
  await app.getRows().first().hover();
  await app.page.mouse.wheel(0, 5000);
  await expect(app.getRow("be")).toBeInViewport();
});

test("going back keeps the query and the scroll position", async ({ app }) => {
  const row = app.getRow(await scrollResults(app));
  const expectedBox = await row.boundingBox();
  await row.click();
  await app.goBack();
  await expect(app.searchField).toHaveValue("con");
  await expect.poll(() => row.boundingBox()).toEqual(expectedBox);
});

test("a new query returns the list to its top", async ({ app }) => {
  await scrollResults(app);
  await app.searchField.fill("pro");
  await expect(app.getRow("pro")).toBeInViewport();
});

test("no match is shown at the same position after a scrolled list", async ({ app }) => {
  const message = app.getText("No entry found");
  await app.searchField.fill("zzqxzzqx");
  const expectedBox = await message.boundingBox();
  await scrollResults(app);
  await app.searchField.fill("zzqxzzqx");
  await expect.poll(() => message.boundingBox()).toEqual(expectedBox);
});

test("a short swipe neither deletes nor opens its row, and a long one deletes it", async ({
  app,
}) => {
  await app.viewWords(["book", "run"]);
  await app.selectTab("History");
  await app.swipeLeft(app.getRow("run"), 40);
  await app.swipeLeft(app.getRow("book"), 200);
  await expect.poll(() => app.listHeadwords()).toEqual(["run"]);
});

test("history, favourites and settings survive a restart", async ({ app }) => {
  await app.openWord("river");
  await app.getButton("Add to favourites").click();
  await app.goBack();
  await app.selectTab("Settings");
  await app.phone.getByRole("radio", { name: "XL" }).click();
  // Search runs on the same worker, so a result means that the earlier writes are done.
  await app.selectTab("Search");
  await app.searchField.fill("apple");
  await expect(app.getRow("apple")).toBeVisible();

  await app.start();

  await expect(app.getRow("river")).toBeVisible();
  await app.selectTab("Favourites");
  await expect(app.getRow("river").getByText("river")).toHaveCSS("font-size", "23px");
});

test("a shake on a pushed entry ends with the field focused", async ({ app }) => {
  await app.openWord("apple");
  await app.phone.getByRole("link", { name: "سیب" }).click();
  await app.panel.getByRole("button", { name: "Shake" }).click();
  await expect(app.searchField).toBeFocused();
  await expect(app.searchField).toHaveValue("");
});

test("a second tab says that the app is already open", async ({ app }) => {
  const secondPage = await app.page.context().newPage();
  await secondPage.goto("/");
  await expect(secondPage.getByText("Daricheh is open in another tab")).toBeVisible({
    timeout: 60_000,
  });
});

test("clearing a scrolled list shows the recent words from their top", async ({ app }) => {
  await app.page.setViewportSize({ width: 390, height: 508 });
  await app.viewWords("one two three four five six seven eight".split(" "));
  await scrollResults(app);
  await app.getButton("Clear text").click();
  await expect(app.getRow("eight")).toBeInViewport({ ratio: 1 });
});
