import { fireEvent, screen } from "expo-router/testing-library";
import { SAMPLE_EXAMPLES } from "../../../dev/fakes/providers";
import {
  advanceTime,
  openWord,
  runAction,
  press,
  renderApp,
  setConditions,
} from "../../../dev/testing/render-app";

describe("content", () => {
  test("acceptance check 3: see shows see / saw / seen with a note", async () => {
    await renderApp();
    await openWord("see");
    for (const label of ["Base: see", "Past: saw", "Past participle: seen"]) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
    expect(screen.getByText(/All three forms differ/)).toBeOnTheScreen();
  });

  test("senses are grouped by part of speech", async () => {
    await renderApp();
    await openWord("light");
    for (const name of ["noun", "adjective", "verb"]) {
      expect(screen.getByRole("heading", { name })).toBeOnTheScreen();
    }
  });

  test("a Persian entry has a transliteration and no play buttons", async () => {
    await renderApp();
    await openWord("کتاب");
    expect(screen.getByText("ketâb")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^Play/ })).toBeNull();
  });

  test("record shows the verb's pronunciation beside the verb", async () => {
    await renderApp();
    await openWord("record");
    expect(screen.getByText(/US \/rɪˈkɔːrd\/\s+UK \/rɪˈkɔːd\//)).toBeOnTheScreen();
  });

  test("tapping an equivalent opens its entry", async () => {
    await renderApp();
    await openWord("apple");
    await press("سیب", "link");
    expect(screen.getByRole("heading", { name: "سیب" })).toBeOnTheScreen();
  });
});

describe("copying and sharing", () => {
  test("a long press copies the sense without direction marks", async () => {
    const device = await renderApp();
    await openWord("apple");
    await runAction(() => fireEvent(screen.getByRole("link", { name: "سیب" }), "longPress"));
    expect(device.getState()).toMatchObject({ clipboardText: "سیب", hapticCount: 1 });
    expect(screen.getByText("Meaning copied")).toBeOnTheScreen();
  });

  test("a screen reader action copies the sense", async () => {
    const device = await renderApp();
    await openWord("apple");
    await runAction(() =>
      fireEvent(screen.getByRole("link", { name: "سیب" }), "accessibilityAction")
    );
    expect(device.getState().clipboardText).toBe("سیب");
  });

  test("share sends the headword and its phonetics", async () => {
    const device = await renderApp();
    await openWord("apple");
    await press("Share");
    expect(device.getState().sharedText).toMatch(/apple.*\n.*ˈæpəl/);
  });
});

describe("more examples online", () => {
  async function openApple(options) {
    const device = await renderApp(options);
    await openWord("apple");
    return device;
  }

  test("the button follows connectivity", async () => {
    const device = await openApple({ conditions: { isOnline: false } });
    expect(screen.queryByText("More examples online")).toBeNull();
    await setConditions(device, { isOnline: true });
    expect(screen.getByText("More examples online")).toBeOnTheScreen();
  });

  test("the button is hidden without a provider", async () => {
    await openApple({ services: { createExampleSource: null } });
    expect(screen.queryByText("More examples online")).toBeNull();
  });

  test("fetched pairs are added, and then there are no more", async () => {
    await openApple({});
    await press("More examples online");
    expect(screen.getByText(SAMPLE_EXAMPLES[0].fa)).toBeOnTheScreen();
    expect(screen.getByText("No more examples")).toBeOnTheScreen();
  });

  test("a stalled request shows progress, then silently offers the button again", async () => {
    await openApple({ conditions: { exampleProvider: "stall" } });
    await press("More examples online");
    expect(screen.getByText("Looking for examples…")).toBeOnTheScreen();
    await advanceTime(6000);
    expect(screen.getByText("More examples online")).toBeOnTheScreen();
  });
});
