import { screen } from "expo-router/testing-library";
import { changeSetting } from "../../../core/user-data/settings";
import { SILENT_SOUND_DURATION_MS } from "../../../dev/fakes/audio";
import {
  advanceTime,
  openWord,
  runAction,
  press,
  renderApp,
  setConditions,
} from "../../../dev/testing/render-app";
import { createSeededStorage } from "../../../dev/testing/words";

const PLAY_US = /^Play American pronunciation/;
const PLAY_UK = /^Play British pronunciation/;
const WORD_WITHOUT_CLIP = "meticulously";

async function openWithConditions(headword, conditions = {}, changes = []) {
  const device = await renderApp({
    conditions,
    userDataStorage: await createSeededStorage(changes),
  });
  await openWord(headword);
  return device;
}

function expectStatus(status) {
  expect(screen.getByTestId(`playback-us-${status}`, { includeHiddenElements: true })).toBeTruthy();
}

test("acceptance check 6: offline, water plays in the UK accent", async () => {
  const device = await openWithConditions("water", { isOnline: false }, [
    changeSetting("accent", "uk"),
  ]);
  await press(PLAY_UK);
  expect(device.getState().playedSounds).toEqual([
    expect.stringMatching(/^(bundled uk_|speech uk water)/),
  ]);
  expect(screen.queryByText("Audio unavailable")).toBeNull();
});

test("acceptance check 7: a downloaded clip plays again from the cache when offline", async () => {
  const device = await openWithConditions(WORD_WITHOUT_CLIP);
  await press(PLAY_US);
  await setConditions(device, { isOnline: false });
  await press(PLAY_US);
  expect(device.getState()).toMatchObject({
    playedSounds: ["file sample-1.wav", "file sample-1.wav"],
    audioRequestCount: 1,
  });
});

test("with online audio turned off, nothing is requested", async () => {
  const device = await openWithConditions(WORD_WITHOUT_CLIP, {}, [
    changeSetting("onlineAudio", false),
  ]);
  await press(PLAY_US);
  expect(device.getState()).toMatchObject({
    playedSounds: [`speech us ${WORD_WITHOUT_CLIP}`],
    audioRequestCount: 0,
  });
});

test("the button goes from loading to playing to idle", async () => {
  await openWithConditions(WORD_WITHOUT_CLIP, { audioProvider: "slow" });
  await press(PLAY_US);
  expectStatus("loading");
  await advanceTime(3000);
  expectStatus("playing");
  await advanceTime(SILENT_SOUND_DURATION_MS);
  expectStatus("idle");
});

test("when every step fails the button says so, and can be tried again", async () => {
  const device = await openWithConditions(WORD_WITHOUT_CLIP, { isOnline: false, canSpeak: false });
  await press(PLAY_US);
  expect(screen.getByText("Audio unavailable")).toBeOnTheScreen();

  await setConditions(device, { canSpeak: true });
  await press(PLAY_US);

  expect(device.getState().playedSounds).toHaveLength(1);
});

test("a second tap replaces the first sound", async () => {
  const device = await openWithConditions("water", { isOnline: false });
  await press(PLAY_US);
  await press(PLAY_UK);
  expect(device.getState().activeSoundCount).toBe(1);
});

test("leaving the entry stops its sound", async () => {
  const device = await openWithConditions("water", { isOnline: false });
  await press(PLAY_US);
  await press("Back");
  expect(device.getState().activeSoundCount).toBe(0);
});

test("a shake cancels a download", async () => {
  const device = await openWithConditions(WORD_WITHOUT_CLIP, { audioProvider: "slow" });
  await press(PLAY_US);
  await runAction(device.move);
  await advanceTime(10_000);
  expect(device.getState().playedSounds).toEqual([]);
});

test("autoplay uses the default accent once, and not on coming back", async () => {
  const changes = [changeSetting("autoplay", true), changeSetting("accent", "uk")];
  const device = await openWithConditions("apple", { isOnline: false }, changes);
  await press("سیب", "link");
  await press("Back");
  expect(device.getState().playedSounds).toEqual([expect.stringMatching(/^(bundled|speech) uk/)]);
});
