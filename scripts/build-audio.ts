import fs from "node:fs";
import path from "node:path";
import { buildClips } from "./audio/build";
import { listUsableClips } from "./audio/clip-files";
import { sum } from "../core/sum";
import { readLexicon } from "./lexicon/read-lexicon";
import { AUDIO_DIRECTORY, DATA_DIRECTORY } from "./paths";
import { InputError, runCommand } from "./run-command";

const MAXIMUM_TOTAL_MEGABYTES = 20;
const PROGRESS_STEP = 100;

runCommand(async () => {
  const clips = listUsableClips(readLexicon(DATA_DIRECTORY));
  const failures = await buildClips({
    clips,
    outputDirectory: AUDIO_DIRECTORY,
    sourceDirectory: process.env.AUDIO_SOURCE_DIRECTORY,
    reportProgress(finishedCount, totalCount) {
      if (finishedCount % PROGRESS_STEP === 0) {
        console.log(`${finishedCount} of ${totalCount} clips`);
      }
    },
  });

  const fileNames = fs.readdirSync(AUDIO_DIRECTORY);
  const megabytes =
    sum(fileNames.map((name) => fs.statSync(path.join(AUDIO_DIRECTORY, name)).size)) / 1e6;
  console.log(`assets/audio has ${fileNames.length} clips (${megabytes.toFixed(1)} MB)`);
  if (failures.length > 0) {
    throw new InputError(
      [...failures, `${failures.length} clips failed. Run the command again to retry them.`].join(
        "\n"
      )
    );
  }
  if (megabytes > MAXIMUM_TOTAL_MEGABYTES) {
    throw new InputError(`The clips exceed ${MAXIMUM_TOTAL_MEGABYTES} MB`);
  }
});
