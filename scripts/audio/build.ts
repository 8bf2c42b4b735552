import { createHash } from "node:crypto";
import fs from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import type { ClipRow } from "../lexicon/rows";
import { InputError } from "../run-command";
import { writeFileAtomically } from "../write-file";
import { getClipFileName } from "./clip-files";
import { encodeClip, runFfmpeg } from "./encode-clip";

const DOWNLOAD_TIMEOUT_MS = 30_000;

export type AudioBuildOptions = {
  clips: ClipRow[];
  outputDirectory: string;
  /** Holds `<sha256>.mp3` files. Without it, each clip is downloaded from its URL. */
  sourceDirectory?: string;
  reportProgress(finishedCount: number, totalCount: number): void;
};

async function readSource(clip: ClipRow, sourceDirectory: string | undefined): Promise<Uint8Array> {
  if (sourceDirectory) {
    return fs.readFile(path.join(sourceDirectory, `${clip.sha256}.mp3`));
  }
  const response = await fetch(clip.downloadUrl, {
    signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
  });
  if (!response.ok) {
    throw new Error(`status ${response.status} from ${clip.downloadUrl}`);
  }
  return new Uint8Array(await response.arrayBuffer());
}

async function buildClip(
  clip: ClipRow,
  { sourceDirectory, outputDirectory }: AudioBuildOptions,
  workDirectory: string
): Promise<void> {
  const bytes = await readSource(clip, sourceDirectory);
  const sha256 = createHash("sha256").update(bytes).digest("hex");
  if (sha256 !== clip.sha256) {
    throw new Error(`SHA-256 is ${sha256}, expected ${clip.sha256}`);
  }
  const [sourcePath, encodedPath] = ["source", "encoded.m4a"].map((name) =>
    path.join(workDirectory, name)
  );
  await fs.writeFile(sourcePath, bytes);
  await encodeClip(sourcePath, encodedPath);
  writeFileAtomically(
    path.join(outputDirectory, getClipFileName(clip)),
    await fs.readFile(encodedPath)
  );
}

/** Builds the clips that are missing, deletes other files, and returns a line for each failure. */
export async function buildClips(options: AudioBuildOptions): Promise<string[]> {
  const { clips, outputDirectory, reportProgress } = options;
  await runFfmpeg(["-version"]).catch(() => {
    throw new InputError("The audio build needs ffmpeg on PATH");
  });

  await fs.mkdir(outputDirectory, { recursive: true });
  const existingNames = new Set(await fs.readdir(outputDirectory));
  const expectedNames = new Set(clips.map(getClipFileName));
  for (const name of [...existingNames].filter(
    (existingName) => !expectedNames.has(existingName)
  )) {
    await fs.rm(path.join(outputDirectory, name));
  }

  const queue = clips.filter((clip) => !existingNames.has(getClipFileName(clip)));
  const failures: string[] = [];
  let finishedCount = clips.length - queue.length;

  async function processQueue(): Promise<void> {
    const workDirectory = await fs.mkdtemp(path.join(os.tmpdir(), "daricheh-audio-"));
    for (let clip = queue.shift(); clip; clip = queue.shift()) {
      try {
        await buildClip(clip, options, workDirectory);
      } catch (error) {
        failures.push(
          `${clip.headword} (${clip.accent}): ${(error as Error).message.trim().split("\n").at(-1)}`
        );
      }
      reportProgress(++finishedCount, clips.length);
    }
    await fs.rm(workDirectory, { recursive: true });
  }

  await Promise.all(Array.from({ length: os.availableParallelism() }, processQueue));
  return failures.sort();
}
