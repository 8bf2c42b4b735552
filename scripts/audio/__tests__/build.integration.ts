// Needs ffmpeg, so `npm run test:audio` runs it and `npm test` does not.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { createHash } from "node:crypto";
import fs from "node:fs";
import http from "node:http";
import os from "node:os";
import path from "node:path";
import { after, before, test } from "node:test";
import { createToneFile } from "../../../dev/fakes/tone";
import { buildClips } from "../build";
import { getClipFileName } from "../clip-files";
import { decodeSamples, measureLevel, SAMPLE_RATE_HZ } from "../encode-clip";

const TONES = {
  "/quiet": createToneFile({ durationMs: 400, amplitude: 0.05, silenceMs: 1000 }),
  "/loud": createToneFile({ durationMs: 400, amplitude: 0.9, silenceMs: 1000 }),
};
const rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "daricheh-test-"));
let requestCount = 0;

const server = http.createServer((request, response) => {
  requestCount++;
  response.writeHead(TONES[request.url] ? 200 : 404).end(TONES[request.url]);
});

before(() => new Promise((resolve) => server.listen(0, "127.0.0.1", resolve)));

after(() => {
  server.close();
  fs.rmSync(rootDirectory, { recursive: true });
});

function createClip(headword, bytes = TONES[`/${headword}`]) {
  const sha256 = createHash("sha256").update(bytes).digest("hex");
  return {
    headword,
    accent: "us",
    sha256,
    downloadUrl: `http://127.0.0.1:${server.address().port}/${headword}`,
  };
}

async function build(clips, outputDirectory = fs.mkdtempSync(path.join(rootDirectory, "output-"))) {
  const failures = await buildClips({ clips, outputDirectory, reportProgress: () => undefined });
  return {
    failures,
    outputDirectory,
    paths: clips.map((clip) => path.join(outputDirectory, getClipFileName(clip))),
  };
}

test("a 0.4 s tone loses its two seconds of silence", async () => {
  const { paths } = await build([createClip("loud")]);
  const seconds = (await decodeSamples(paths[0])).length / SAMPLE_RATE_HZ;
  assert.ok(seconds > 0.4 && seconds < 0.7, `${seconds} s`);
});

test("a clip is mono AAC", async () => {
  const { paths } = await build([createClip("loud")]);
  const probeOptions = [
    "-v",
    "error",
    "-show_entries",
    "stream=codec_name,channels",
    "-of",
    "csv=p=0",
  ];
  assert.equal(
    execFileSync("ffprobe", [...probeOptions, paths[0]], { encoding: "utf8" }).trim(),
    "aac,1"
  );
});

test("clips 25 dB apart end within 1 dB", async () => {
  const { paths } = await build([createClip("quiet"), createClip("loud")]);
  const [quietLevel, loudLevel] = (await Promise.all(paths.map(decodeSamples))).map(measureLevel);
  assert.ok(
    Math.abs(20 * Math.log10(quietLevel / loudLevel)) < 1,
    `${quietLevel} and ${loudLevel}`
  );
});

test("a second run downloads only the missing clips", async () => {
  const { outputDirectory } = await build([createClip("quiet")]);
  requestCount = 0;
  await build([createClip("quiet"), createClip("loud")], outputDirectory);
  assert.equal(requestCount, 1);
});

test("failed clips are named, and the others are still built", async () => {
  const { failures, outputDirectory } = await build([
    createClip("absent", "a"),
    createClip("loud", "b"),
    createClip("quiet"),
  ]);
  assert.match(failures.join("\n"), /^absent \(us\): status 404 .*\nloud \(us\): SHA-256 is /);
  assert.equal(fs.readdirSync(outputDirectory).length, 1);
});
