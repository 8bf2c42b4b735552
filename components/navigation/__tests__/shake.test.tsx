import { fireEvent, screen } from "expo-router/testing-library";
import { Profiler } from "react";
import { TextInput } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { createRandom, synthesizeShake, TYPICAL_SHAKE } from "../../../dev/fakes/motion";
import { PlainTabNavigator } from "../../../dev/PlainTabNavigator";
import {
  createFileUserDataStorage,
  createInstalledDictionaryStorage,
} from "../../../dev/testing/node-storage";
import {
  advanceTime,
  getSearchField,
  listRowHeadwords,
  openWord,
  runAction,
  press,
  renderApp,
  selectTab,
  setConditions,
  toggleSwitch,
  typeText,
  viewWords,
} from "../../../dev/testing/render-app";

const focusField = jest.mocked(TextInput.prototype.focus);
const blurField = jest.mocked(TextInput.prototype.blur);

async function shake(device) {
  focusField.mockClear();
  blurField.mockClear();
  await runAction(device.move);
  await advanceTime(500);
}

function expectNewSearch() {
  expect(screen).toHavePathname("/");
  expect(getSearchField()).toHaveDisplayValue("");
  expect(focusField).toHaveBeenCalledTimes(1);
}

describe("effect", () => {
  test("acceptance check 8: a shake on Favourites opens an empty, focused Search", async () => {
    const device = await renderApp();
    await typeText("apple");
    await selectTab("Favourites");
    await shake(device);
    expectNewSearch();
  });

  test.each(["Search", "History", "Verbs", "Settings"])("works on the %s tab", async (tab) => {
    const device = await renderApp();
    await typeText("apple");
    await selectTab(tab);
    await shake(device);
    expectNewSearch();
  });

  test("dismisses several pushed entries", async () => {
    const device = await renderApp();
    await openWord("apple");
    await press("سیب", "link");
    await shake(device);
    expectNewSearch();
    expect(screen.queryByRole("button", { name: "Back", includeHiddenElements: true })).toBeNull();
  });

  test("focus waits for the end of the transition", async () => {
    const device = await renderApp();
    await openWord("apple");
    focusField.mockClear();
    await runAction(device.move);
    expect(focusField).not.toHaveBeenCalled();
  });

  test("a focused field with a hidden keyboard is blurred before it is focused", async () => {
    await shake(await renderApp());
    expect(blurField.mock.invocationCallOrder[0]).toBeLessThan(
      focusField.mock.invocationCallOrder[0]
    );
  });

  test("gives one haptic tap and one announcement", async () => {
    const device = await renderApp();
    await shake(device);
    expect(device.getState()).toMatchObject({ hapticCount: 1, announcements: ["New search"] });
  });

  test("a pending query does not bring results back", async () => {
    const device = await renderApp();
    fireEvent.changeText(getSearchField(), "apple");
    await shake(device);
    expect(listRowHeadwords()).toEqual([]);
  });

  test.each([
    [false, 1],
    [true, 0],
  ])("with Reduce Motion %s the field has %i highlights", async (isReduced, highlightCount) => {
    jest.mocked(useReducedMotion).mockReturnValue(isReduced);
    await shake(await renderApp());
    expect(screen.queryAllByTestId("new-search-highlight")).toHaveLength(highlightCount);
    jest.mocked(useReducedMotion).mockReturnValue(false);
  });
});

describe("ignored", () => {
  test("acceptance check 8: with the setting off, a shake does nothing", async () => {
    const device = await renderApp();
    await selectTab("Settings");
    await toggleSwitch("Shake to search");
    await shake(device);
    expect(screen).toHavePathname("/settings");
  });

  test("while a dialog is open", async () => {
    const device = await renderApp();
    await viewWords(["apple"]);
    await selectTab("History");
    await press("Clear all");
    await shake(device);
    expect(screen).toHavePathname("/history");
  });

  test("until the share sheet closes", async () => {
    const device = await renderApp();
    await openWord("apple");
    await press("Share");
    await shake(device);
    expect(screen).toHavePathname("/entry/en/apple");

    await setConditions(device, { sharedText: null });
    await shake(device);
    expectNewSearch();
  });

  test("when the dictionary is damaged", async () => {
    const device = await renderApp({
      dictionaryStorage: createInstalledDictionaryStorage("page 7 is never used"),
    });
    await shake(device);
    expect(device.getState().hapticCount).toBe(0);
  });
});

describe("sensor and setting", () => {
  test("the sensor is subscribed only in the foreground", async () => {
    const device = await renderApp();
    await setConditions(device, { isInForeground: false });
    expect(device.sampleListeners.size).toBe(0);
    await setConditions(device, { isInForeground: true });
    expect(device.sampleListeners.size).toBe(1);
  });

  test("samples that are not a shake cause no render", async () => {
    const handleRender = jest.fn();
    const TabNavigator = () => (
      <Profiler id="tabs" onRender={handleRender}>
        <PlainTabNavigator />
      </Profiler>
    );
    const device = await renderApp({ TabNavigator });
    handleRender.mockClear();
    await runAction(() =>
      device.move(synthesizeShake({ ...TYPICAL_SHAKE, amplitudeG: 1 }, createRandom(1)))
    );
    expect(handleRender).not.toHaveBeenCalled();
  });

  test("the hint on the empty Search screen follows the setting", async () => {
    await renderApp();
    expect(screen.getByText(/^Shake your phone/)).toBeOnTheScreen();
    await selectTab("Settings");
    await toggleSwitch("Shake to search");
    await selectTab("Search");
    expect(screen.queryByText(/^Shake your phone/)).toBeNull();
  });

  test("turned off, the sensor stays unsubscribed after a restart", async () => {
    const userDataStorage = createFileUserDataStorage();
    await renderApp({ userDataStorage });
    await selectTab("Settings");
    await toggleSwitch("Shake to search");
    screen.unmount();

    expect((await renderApp({ userDataStorage })).sampleListeners.size).toBe(0);
  });

  test("without an accelerometer the setting is disabled with a reason", async () => {
    await renderApp({ conditions: { hasAccelerometer: false } });
    await selectTab("Settings");
    expect(screen.getByText("This device has no motion sensor.")).toBeOnTheScreen();
    expect(screen.getByRole("switch", { name: "Shake to search" })).toBeDisabled();
  });
});
