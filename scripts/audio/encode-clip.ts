import { execFile } from "node:child_process";
import { promisify } from "node:util";

export const SAMPLE_RATE_HZ = 22_050;

const FRAME_LENGTH = SAMPLE_RATE_HZ / 50;
/** A 20 ms frame that is 35 dB below the loudest one counts as silence. */
const SILENCE_RATIO = 10 ** (-35 / 20);
/** 80 ms is kept on each side, for quiet consonants. */
const MARGIN_FRAME_COUNT = 4;
/** -20 dB of full scale. */
const TARGET_LEVEL = 0.1;
const MAXIMUM_PEAK = 0.84;
const FORMAT_OPTIONS = ["-ac", "1", "-ar", String(SAMPLE_RATE_HZ)];

export async function runFfmpeg(options: string[]): Promise<Buffer> {
  const { stdout } = await promisify(execFile)(
    "ffmpeg",
    ["-v", "error", "-nostdin", "-y", ...options],
    {
      encoding: "buffer",
      maxBuffer: 64 * 2 ** 20,
    }
  );
  return stdout;
}

export async function decodeSamples(filePath: string): Promise<Float32Array> {
  const bytes = await runFfmpeg(["-i", filePath, ...FORMAT_OPTIONS, "-f", "f32le", "-"]);
  return new Float32Array(new Uint8Array(bytes).buffer);
}

/** Returns the root mean square. */
export function measureLevel(samples: Float32Array): number {
  return Math.sqrt(samples.reduce((total, sample) => total + sample ** 2, 0) / samples.length);
}

// ffmpeg's own filters do not suit single words: silenceremove empties some clips in version 5,
// and loudnorm needs three seconds of sound.
function findSoundRange(samples: Float32Array): [start: number, end: number] {
  const levels = Array.from({ length: Math.ceil(samples.length / FRAME_LENGTH) }, (_, index) =>
    measureLevel(samples.subarray(index * FRAME_LENGTH, (index + 1) * FRAME_LENGTH))
  );
  const silenceLevel = Math.max(0, ...levels) * SILENCE_RATIO;
  if (silenceLevel === 0) {
    throw new Error("the recording has no sound");
  }
  const isSounding = (level: number): boolean => level > silenceLevel;
  const startFrame = Math.max(0, levels.findIndex(isSounding) - MARGIN_FRAME_COUNT);
  const endFrame = levels.findLastIndex(isSounding) + 1 + MARGIN_FRAME_COUNT;
  return [startFrame * FRAME_LENGTH, endFrame * FRAME_LENGTH];
}

/** Trims silence, levels the loudness and writes mono AAC. */
export async function encodeClip(sourcePath: string, outputPath: string): Promise<void> {
  const samples = await decodeSamples(sourcePath);
  const [start, end] = findSoundRange(samples);
  const sound = samples.subarray(start, end);
  const peak = sound.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  const gain = Math.min(TARGET_LEVEL / measureLevel(sound), MAXIMUM_PEAK / peak);
  const filters = `aresample=${SAMPLE_RATE_HZ},asetpts=N/SR/TB,atrim=start_sample=${start}:end_sample=${end},asetpts=N/SR/TB,volume=${gain}`;
  await runFfmpeg([
    "-i",
    sourcePath,
    "-vn",
    "-af",
    filters,
    ...FORMAT_OPTIONS,
    "-c:a",
    "aac",
    "-b:a",
    "32k",
    "-map_metadata",
    "-1",
    "-f",
    "ipod",
    outputPath,
  ]);
}
