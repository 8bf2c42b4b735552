import { checkConsistency } from "./lexicon/consistency";
import { readLexicon, throwOnErrors } from "./lexicon/read-lexicon";
import { listConflictingReadings, listUnknownTokens } from "./lexicon/review";
import { DATA_DIRECTORY } from "./paths";
import { runCommand } from "./run-command";

runCommand(async () => {
  const lexicon = readLexicon(DATA_DIRECTORY);
  throwOnErrors(checkConsistency(lexicon));

  const unknownTokens = await listUnknownTokens(lexicon);
  const conflictingReadings = listConflictingReadings(lexicon);
  if (process.argv.includes("--review")) {
    console.log([...unknownTokens, ...conflictingReadings].join("\n"));
  }
  console.log(
    `The lexicon is valid. For review (--review lists them): ${unknownTokens.length} tokens unknown ` +
      `to the spell checker, ${conflictingReadings.length} Persian words with several readings.`
  );
});
