import { execFile } from "node:child_process";
import { promisify } from "node:util";

const TARGET_MEAN_DB = -20;
const MAXIMUM_PEAK_DB = -1.5;
/** Sound this far below the clip's own peak counts as silence. */
const SILENCE_BELOW_PEAK_DB = 38;
const ENCODER_OPTIONS = [
  "-ac",
  "1",
  "-ar",
  "22050",
  "-c:a",
  "aac",
  "-b:a",
  "32k",
  "-map_metadata",
  "-1",
  "-f",
  "ipod",
];

/** Returns ffmpeg's log. */
export async function runFfmpeg(options: string[]): Promise<string> {
  const { stderr } = await promisify(execFile)("ffmpeg", [
    "-hide_banner",
    "-nostdin",
    "-y",
    ...options,
  ]);
  return stderr;
}

export async function measureVolume(
  filePath: string,
  filters: string[] = []
): Promise<{ meanDb: number; peakDb: number }> {
  const log = await runFfmpeg([
    "-i",
    filePath,
    "-af",
    [...filters, "volumedetect"].join(","),
    "-f",
    "null",
    "-",
  ]);
  const [meanDb, peakDb] = [/mean_volume: (\S+)/, /max_volume: (\S+)/].map((pattern) =>
    Number(pattern.exec(log)?.[1])
  );
  if (!Number.isFinite(meanDb + peakDb)) {
    throw new Error("the recording has no sound");
  }
  return { meanDb, peakDb };
}

/** Trims silence, levels the loudness and writes mono AAC. */
export async function encodeClip(sourcePath: string, outputPath: string): Promise<void> {
  const thresholdDb = (await measureVolume(sourcePath)).peakDb - SILENCE_BELOW_PEAK_DB;
  // The margin keeps quiet consonants. Reversing twice applies the same trim to the end.
  const trimStart = `silenceremove=start_periods=1:start_threshold=${thresholdDb}dB:start_silence=0.08`;
  const trimFilters = [trimStart, "areverse", trimStart, "areverse"];
  // A word is too short for ffmpeg's loudnorm filter, which needs three seconds.
  const { meanDb, peakDb } = await measureVolume(sourcePath, trimFilters);
  const gainDb = Math.min(TARGET_MEAN_DB - meanDb, MAXIMUM_PEAK_DB - peakDb);
  const filters = [...trimFilters, `volume=${gainDb.toFixed(1)}dB`].join(",");
  await runFfmpeg(["-i", sourcePath, "-vn", "-af", filters, ...ENCODER_OPTIONS, outputPath]);
}
