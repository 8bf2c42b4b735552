import type { Speaker } from "../../core/pronunciation/play-order";
import { speaker } from "../../services/device/speaker";
import { SILENT_SPEAKER, type MemoryClipFiles } from "../fakes/audio";

/** Plays clips through the app's real speaker. Speech is silent in a browser without voices. */
export function createBrowserSoundOutput(clipFiles: MemoryClipFiles): Speaker {
  return {
    playBundledClip: speaker.playBundledClip,
    async playFile(fileName, options) {
      const url = URL.createObjectURL(new Blob([clipFiles.files.get(fileName)!.slice()]));
      await speaker.playFile(url, options).finally(() => URL.revokeObjectURL(url));
    },
    speak: (text, accent, options) =>
      (speechSynthesis.getVoices().length > 0 ? speaker : SILENT_SPEAKER).speak(
        text,
        accent,
        options
      ),
  };
}
