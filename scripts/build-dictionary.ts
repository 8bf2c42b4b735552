import { createHash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { buildDictionary } from "./dictionary/build";
import {
  AUDIO_DIRECTORY,
  DATA_DIRECTORY,
  DATABASE_DIRECTORY,
  DATABASE_PATH,
  PROJECT_DIRECTORY,
} from "./paths";
import { runCommand } from "./run-command";
import { writeFileAtomically } from "./write-file";

const INPUT_DIRECTORIES = [
  "data",
  "core/dictionary",
  "scripts/dictionary",
  "scripts/lexicon",
  "scripts/audio",
  "assets/audio",
];
const INPUT_HASH_PATH = path.join(DATABASE_DIRECTORY, "inputs.sha256");

function hashInputs(): string {
  const filePaths = INPUT_DIRECTORIES.map((directory) => path.join(PROJECT_DIRECTORY, directory))
    .filter((directory) => fs.existsSync(directory))
    .flatMap((directory) => fs.readdirSync(directory, { recursive: true, withFileTypes: true }))
    .filter((file) => file.isFile() && !file.parentPath.includes("__tests__"))
    .map((file) => path.join(file.parentPath, file.name));
  const hash = createHash("sha256");
  for (const filePath of [path.join(PROJECT_DIRECTORY, "package-lock.json"), ...filePaths.sort()]) {
    hash.update(path.relative(PROJECT_DIRECTORY, filePath)).update(fs.readFileSync(filePath));
  }
  return hash.digest("hex");
}

function isCurrent(inputHash: string): boolean {
  return (
    [DATABASE_PATH, INPUT_HASH_PATH].every(fs.existsSync) &&
    fs.readFileSync(INPUT_HASH_PATH, "utf8") === inputHash
  );
}

// Progress goes to standard error, because `npm run lookup -- --json` runs this first.
runCommand(() => {
  const inputHash = hashInputs();
  if (process.argv.includes("--if-stale") && isCurrent(inputHash)) {
    return;
  }
  const { englishEntryCount, persianEntryCount, byteCount } = buildDictionary({
    dataDirectory: DATA_DIRECTORY,
    audioDirectory: AUDIO_DIRECTORY,
    outputDirectory: DATABASE_DIRECTORY,
    reportProgress: console.error,
  });
  writeFileAtomically(INPUT_HASH_PATH, inputHash);
  const megabytes = (byteCount / 1e6).toFixed(1);
  console.error(
    `Built ${englishEntryCount} English and ${persianEntryCount} Persian entries ` +
      `(${megabytes} MB) in ${process.uptime().toFixed(0)} s`
  );
});
