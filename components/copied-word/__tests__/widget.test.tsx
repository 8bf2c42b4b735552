import { screen } from "expo-router/testing-library";
import { REFRESH_LINK_WINDOW_MS } from "../../../core/clipboard/copied-word";
import { advanceTime, runAction, renderApp, setConditions } from "../../../dev/testing/render-app";

const REFRESH_URL = "daricheh://copied";

async function copyAndRefresh(device, clipboardText) {
  await setConditions(device, { clipboardText });
  await runAction(() => device.openLink(REFRESH_URL));
}

async function returnToApp(device, clipboardText) {
  await advanceTime(5000);
  await setConditions(device, { isInForeground: false, clipboardText });
  await setConditions(device, { isInForeground: true });
  await advanceTime(REFRESH_LINK_WINDOW_MS);
}

test("acceptance check 9: honest gives the widget its part of speech and two senses", async () => {
  const device = await renderApp();
  await copyAndRefresh(device, "honest");
  expect(device.getState().widgetSnapshot).toMatchObject({
    headword: "honest",
    pos: "adjective",
    glosses: [expect.stringContaining("صادق"), expect.any(String)],
  });
  expect(screen.getByRole("heading", { name: "honest" })).toBeOnTheScreen();
});

test("acceptance check 9: zzqx gives the prompt", async () => {
  const device = await renderApp();
  await copyAndRefresh(device, "honest");
  await copyAndRefresh(device, "zzqx");
  expect(device.getState().widgetSnapshot).toBeNull();
  expect(screen.getByText("Copy an English or Persian word")).toBeOnTheScreen();
});

test("a declined paste prompt keeps the last snapshot", async () => {
  const device = await renderApp();
  await copyAndRefresh(device, "honest");
  await setConditions(device, { isPasteAllowed: false });
  await copyAndRefresh(device, "river");
  expect(device.getState().widgetSnapshot.headword).toBe("honest");
});

test("coming to the foreground updates the widget with one read", async () => {
  const device = await renderApp();
  await returnToApp(device, "river");
  expect(device.getState()).toMatchObject({
    widgetSnapshot: { headword: "river" },
    clipboardReadCount: 1,
  });
});

test("without a widget, the clipboard is never read", async () => {
  const device = await renderApp({
    conditions: { isWidgetInstalled: false, clipboardText: "apple" },
  });
  await returnToApp(device, "river");
  expect(device.getState().clipboardReadCount).toBe(0);
});

test("a refresh that launches the app reads the clipboard once", async () => {
  const device = await renderApp({
    conditions: { clipboardText: "river" },
    launchUrl: REFRESH_URL,
  });
  await advanceTime(REFRESH_LINK_WINDOW_MS);
  expect(screen.getByRole("heading", { name: "river" })).toBeOnTheScreen();
  expect(device.getState().clipboardReadCount).toBe(1);
});
