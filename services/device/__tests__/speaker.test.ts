import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from "expo-audio";
import * as Speech from "expo-speech";
import { Platform } from "react-native";
import { speaker } from "../speaker";

jest.mock("expo-audio", () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(async () => undefined),
}));
jest.mock("expo-speech", () => ({
  VoiceQuality: { Enhanced: "Enhanced" },
  getAvailableVoicesAsync: async () => [
    { identifier: "american", language: "en-US" },
    { identifier: "british", language: "en-GB" },
  ],
  speak: jest.fn((_text, { onDone }) => onDone()),
}));

/** The player reports `status` when it is started. */
function playFile(status, controller = new AbortController()) {
  const player = {
    addListener: jest.fn(),
    removeAllListeners: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  };
  player.play = () => player.addListener.mock.lastCall[1](status);
  jest.mocked(createAudioPlayer).mockReturnValue(player);
  return {
    player,
    playback: speaker.playFile("file:///clip.mp3", {
      signal: controller.signal,
      onStart: () => controller.abort(),
    }),
  };
}

test("a finished clip releases its player", async () => {
  const { player, playback } = playFile({ didJustFinish: true });
  await playback;
  expect(player.release).toHaveBeenCalled();
});

test("an aborted clip is paused and released", async () => {
  const { player, playback } = playFile({ playing: true });
  await playback;
  expect(player.pause).toHaveBeenCalled();
  expect(player.release).toHaveBeenCalled();
});

test("a player error rejects", async () => {
  await expect(playFile({ error: "cannot decode" }).playback).rejects.toThrow("cannot decode");
});

test("speech plays in silent mode, ducks other audio and uses a voice of the accent", async () => {
  jest.mocked(setAudioModeAsync).mockClear();
  await speaker.speak("water", "uk", { signal: new AbortController().signal, onStart: jest.fn() });
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    interruptionMode: "duckOthers",
  });
  expect(Speech.speak).toHaveBeenCalledWith(
    "water",
    expect.objectContaining({ voice: "british", language: "en-GB" })
  );
});

test("on iOS only, the audio session ends after speech", async () => {
  jest.mocked(setIsAudioActiveAsync).mockClear();
  await speaker.speak("water", "us", { signal: new AbortController().signal, onStart: jest.fn() });
  expect(jest.mocked(setIsAudioActiveAsync).mock.calls).toEqual(
    Platform.OS === "ios" ? [[false]] : []
  );
});
