import fs from "node:fs";
import path from "node:path";
import { findShakeTimes, type AccelerationSample } from "../core/shake/detector";
import { InputError, runCommand } from "./run-command";

const SAMPLE_INTERVAL_MS = 20;

function readRecording(filePath: string): AccelerationSample[] {
  const rows = fs
    .readFileSync(filePath, "utf8")
    .split("\n")
    .map((line, index) => ({ text: line.trim(), lineNumber: index + 1 }))
    .filter(({ text }) => text !== "" && text.replaceAll(" ", "").toLowerCase() !== "x,y,z");
  return rows.map(({ text, lineNumber }, index) => {
    const values = text.split(",").map((value) => (value.trim() === "" ? NaN : Number(value)));
    if (values.length !== 3 || !values.every(Number.isFinite)) {
      throw new InputError(
        `${filePath}:${lineNumber}: expected three numbers as x,y,z, found "${text}"`
      );
    }
    const [x, y, z] = values;
    return { x, y, z, timestampMs: index * SAMPLE_INTERVAL_MS };
  });
}

runCommand(() => {
  const filePaths = process.argv.slice(2);
  if (filePaths.length === 0) {
    throw new InputError("Usage: npm run shake:replay -- FILE...  (x,y,z in g at 50 Hz)");
  }
  let totalTriggerCount = 0;
  for (const filePath of filePaths) {
    const samples = readRecording(filePath);
    const triggerCount = findShakeTimes(samples).length;
    const minutes = (samples.length * SAMPLE_INTERVAL_MS) / 60_000;
    console.log(
      `${path.basename(filePath)}: ${triggerCount} triggers in ${minutes.toFixed(2)} min`
    );
    totalTriggerCount += triggerCount;
  }
  console.log(totalTriggerCount);
});
