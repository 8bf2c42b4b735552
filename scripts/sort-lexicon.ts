import { readTsvLines } from "./lexicon/tsv";
import { writeAlphabeticalFiles } from "./lexicon/write-tables";
import { DATA_DIRECTORY } from "./paths";
import { runCommand } from "./run-command";

runCommand(() => {
  for (const source of ["english-core", "english", "persian", "examples", "pronunciations"]) {
    const rows = readTsvLines(DATA_DIRECTORY, source).map(({ columns }) => columns);
    writeAlphabeticalFiles(DATA_DIRECTORY, source, rows);
    console.log(`${source}: ${rows.length} rows`);
  }
});
