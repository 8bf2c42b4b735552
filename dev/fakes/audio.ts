import type { ClipFiles } from "../../core/online/sources";
import type { PlaybackOptions, Speaker } from "../../core/pronunciation/play-order";
import { delay } from "./delay";
import type { DeviceStore } from "./device-state";

export const SILENT_SOUND_DURATION_MS = 600;

export type MemoryClipFiles = ClipFiles & { files: Map<string, Uint8Array> };

/** A file's URI is its name. */
export function createMemoryClipFiles(): MemoryClipFiles {
  const files = new Map<string, Uint8Array>();
  return {
    files,
    write: async (fileName, bytes) => void files.set(fileName, bytes),
    delete: async (fileName) => void files.delete(fileName),
    getUri: (fileName) => (files.has(fileName) ? fileName : null),
  };
}

async function playSilence({ signal, onStart }: PlaybackOptions): Promise<void> {
  onStart();
  await delay(SILENT_SOUND_DURATION_MS, signal);
}

export const SILENT_SPEAKER: Speaker = {
  playBundledClip: (_fileName, options) => playSilence(options),
  playFile: (_uri, options) => playSilence(options),
  speak: (_text, _accent, options) => playSilence(options),
};

/** Records each sound that `output` starts, and fails when the device's conditions say so. */
export function createObservedSpeaker(device: DeviceStore, output: Speaker): Speaker {
  async function observeSound(
    description: string,
    condition: "canPlayClips" | "canSpeak",
    options: PlaybackOptions,
    play: (options: PlaybackOptions) => Promise<void>
  ): Promise<void> {
    if (!device.getState()[condition]) {
      throw new Error(`${condition} is false`);
    }
    let hasStarted = false;
    function handleStart(): void {
      if (!hasStarted) {
        hasStarted = true;
        device.setState(({ playedSounds }) => ({ playedSounds: [...playedSounds, description] }));
      }
      options.onStart();
    }
    device.setState(({ activeSoundCount }) => ({ activeSoundCount: activeSoundCount + 1 }));
    try {
      await play({ ...options, onStart: handleStart });
    } finally {
      device.setState(({ activeSoundCount }) => ({ activeSoundCount: activeSoundCount - 1 }));
    }
  }

  return {
    playBundledClip: (fileName, options) =>
      observeSound(`bundled ${fileName}`, "canPlayClips", options, (playback) =>
        output.playBundledClip(fileName, playback)
      ),
    playFile: (uri, options) =>
      observeSound(`file ${uri}`, "canPlayClips", options, (playback) =>
        output.playFile(uri, playback)
      ),
    speak: (text, accent, options) =>
      observeSound(`speech ${accent} ${text}`, "canSpeak", options, (playback) =>
        output.speak(text, accent, playback)
      ),
  };
}
