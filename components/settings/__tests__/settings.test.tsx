import { screen } from "expo-router/testing-library";
import { recordView } from "../../../core/user-data/history";
import { press, renderApp, selectTab } from "../../../dev/testing/render-app";
import { createSeededStorage, createWord } from "../../../dev/testing/words";

async function openSettings(historyLength = 0, options = {}) {
  const views = Array.from({ length: historyLength }, (_, index) =>
    recordView(createWord(`word${index}`), Date.now())
  );
  const device = await renderApp({ userDataStorage: await createSeededStorage(views), ...options });
  await selectTab("Settings");
  return device;
}

test("the font size applies at once", async () => {
  await openSettings();
  await press("XL", "radio");
  expect(screen.getByText("Default accent")).toHaveStyle({ fontSize: 22 });
});

test("the copy says that audio plays in silent mode", async () => {
  await openSettings();
  expect(screen.getByText("Audio plays even in silent mode.")).toBeOnTheScreen();
});

test("without a provider, online audio gives the reason", async () => {
  await openSettings(0, { services: { audioSource: null } });
  expect(screen.getByText("This edition has no online audio provider.")).toBeOnTheScreen();
});

test("a lower limit that drops no word does not ask", async () => {
  await openSettings(100);
  await press("100", "radio");
  expect(screen.getByRole("radio", { name: "100" })).toBeChecked();
});

test("a lower limit drops the oldest words after confirmation", async () => {
  const device = await openSettings(103);
  await press("100", "radio");
  expect(
    screen.getByText("The 3 oldest words will be removed from your history.")
  ).toBeOnTheScreen();
  await press("Remove");
  expect(device.getState().indexedWords).toHaveLength(100);
});

test("cancelling a lower limit keeps the old one", async () => {
  await openSettings(103);
  await press("100", "radio");
  await press("Cancel");
  expect(screen.getByRole("radio", { name: "500" })).toBeChecked();
});

test("Clear history clears it after confirmation", async () => {
  const device = await openSettings(3);
  await press("Clear history");
  await press("Clear");
  expect(device.getState().indexedWords).toEqual([]);
});

test("About says that the content is model-written", async () => {
  await openSettings();
  await press("About and data credits");
  expect(screen.getByText(/are model-written/)).toBeOnTheScreen();
});

test("a credit opens its licence page", async () => {
  const device = await openSettings();
  await press("About and data credits");
  await press(/WordNet 3\.1/, "link");
  expect(device.getState().openedWebPage).toContain("wordnet.princeton.edu");
});
