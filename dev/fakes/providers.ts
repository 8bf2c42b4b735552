import type {
  AudioSource,
  ClipFiles,
  ExampleSource,
  OnlineExample,
} from "../../core/online/sources";
import { delay } from "./delay";
import type { DeviceStore, ProviderMode } from "./device-state";
import { createToneFile } from "./tone";

const RESPONSE_DELAYS_MS: Record<ProviderMode, number> = {
  ok: 100,
  slow: 3000,
  stall: 60_000,
  error: 100,
};

export const SAMPLE_EXAMPLES: OnlineExample[] = [
  { sourceId: 1, en: "I looked the word up on the bus.", fa: "در اتوبوس معنی کلمه را پیدا کردم." },
  { sourceId: 2, en: "Could you use it in a sentence?", fa: "می‌شود آن را در یک جمله به کار ببری؟" },
];

async function waitForResponse(mode: ProviderMode, signal: AbortSignal): Promise<void> {
  await delay(RESPONSE_DELAYS_MS[mode], signal);
  if (mode === "error" || signal.aborted) {
    throw new Error(`The fake provider did not answer in mode "${mode}"`);
  }
}

export function createFakeAudioSource(device: DeviceStore, clipFiles: ClipFiles): AudioSource {
  return {
    async fetch(_headword, _accent, signal) {
      const audioRequestCount = device.getState().audioRequestCount + 1;
      device.setState({ audioRequestCount });
      await waitForResponse(device.getState().audioProvider, signal);
      const bytes = createToneFile({ durationMs: 400, amplitude: 0.3, silenceMs: 0 });
      const fileName = `sample-${audioRequestCount}.wav`;
      await clipFiles.write(fileName, bytes);
      return { fileName, byteCount: bytes.length };
    },
  };
}

export function createFakeExampleSource(device: DeviceStore): ExampleSource {
  return {
    async fetch(_entryId, signal) {
      await waitForResponse(device.getState().exampleProvider, signal);
      return SAMPLE_EXAMPLES;
    },
  };
}
