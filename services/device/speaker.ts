import {
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
  type AudioSource,
} from "expo-audio";
import * as Speech from "expo-speech";
import { Platform } from "react-native";
import { CLIP_LOADERS } from "../../assets/databases/clip-index";
import type { Accent } from "../../core/dictionary/types";
import type { PlaybackOptions, Speaker } from "../../core/pronunciation/play-order";
import { ACCENT_LOCALES, selectVoice } from "../../core/pronunciation/voices";

const STATUS_INTERVAL_MS = 100;

async function playSource(
  source: AudioSource,
  { signal, onStart }: PlaybackOptions
): Promise<void> {
  if (signal.aborted) {
    return;
  }
  const player = createAudioPlayer(source, { updateInterval: STATUS_INTERVAL_MS });
  try {
    await new Promise<void>((resolve, reject) => {
      signal.addEventListener("abort", () => resolve());
      player.addListener("playbackStatusUpdate", ({ error, didJustFinish, playing }) => {
        if (error) {
          reject(new Error(error));
        } else if (didJustFinish) {
          resolve();
        } else if (playing) {
          onStart();
        }
      });
      player.play();
    });
  } finally {
    player.removeAllListeners("playbackStatusUpdate");
    player.pause();
    player.remove();
    player.release();
  }
}

async function speak(
  text: string,
  accent: Accent,
  { signal, onStart }: PlaybackOptions
): Promise<void> {
  const voices = (await Speech.getAvailableVoicesAsync()).map(
    ({ identifier, language, quality }) => ({
      identifier,
      language,
      isEnhanced: quality === Speech.VoiceQuality.Enhanced,
    })
  );
  if (signal.aborted) {
    return;
  }
  signal.addEventListener("abort", () => void Speech.stop());
  await new Promise<void>((resolve, reject) =>
    Speech.speak(text, {
      // Android ignores the country in `language`, so the accent has to come from `voice`.
      language: ACCENT_LOCALES[accent],
      voice: selectVoice(voices, accent)?.identifier,
      onStart,
      onDone: resolve,
      onStopped: resolve,
      onError: reject,
    })
  );
}

let activeSoundCount = 0;

/** iOS keeps other apps' audio ducked until the session ends, and expo-speech never ends it. */
async function playInSession(play: () => Promise<void>): Promise<void> {
  activeSoundCount++;
  try {
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "duckOthers" });
    await play();
  } finally {
    if (--activeSoundCount === 0 && Platform.OS === "ios") {
      // This rejects while the last sound is still being stopped.
      await setIsAudioActiveAsync(false).catch(() => undefined);
    }
  }
}

export const speaker: Speaker = {
  playBundledClip: (fileName, options) =>
    playInSession(() => playSource(CLIP_LOADERS[fileName](), options)),
  playFile: (uri, options) => playInSession(() => playSource({ uri }, options)),
  speak: (text, accent, options) => playInSession(() => speak(text, accent, options)),
};
