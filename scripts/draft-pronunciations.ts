import { uniqueBy } from "../core/collections";
import { listIrregularForms } from "./lexicon/irregular-forms";
import { readLexicon } from "./lexicon/read-lexicon";
import { readTsvLines } from "./lexicon/tsv";
import { writeAlphabeticalFiles } from "./lexicon/write-tables";
import { DATA_DIRECTORY } from "./paths";
import { createDrafter } from "./pronunciation/draft";
import { runCommand } from "./run-command";

runCommand(async () => {
  const lexicon = readLexicon(DATA_DIRECTORY);
  const draftPronunciation = await createDrafter(lexicon.pronunciations);
  const knownHeadwords = new Set(
    lexicon.pronunciations
      .filter(({ appliesTo }) => appliesTo.length === 0)
      .map(({ headword }) => headword)
  );
  const irregularForms = listIrregularForms(lexicon).map(({ form }) => ({
    headword: form,
    pos: "verb" as const,
  }));

  const newRows = uniqueBy(
    [...lexicon.englishSenses, ...irregularForms],
    ({ headword }) => headword
  )
    .filter(({ headword }) => !knownHeadwords.has(headword))
    .map(({ headword, pos }) => {
      const { us, uk } = draftPronunciation(headword, pos);
      return [headword, us, uk];
    });

  const knownRows = readTsvLines(DATA_DIRECTORY, "pronunciations").map(({ columns }) => columns);
  writeAlphabeticalFiles(DATA_DIRECTORY, "pronunciations", [...knownRows, ...newRows]);
  console.log(
    `Drafted ${newRows.length} pronunciations in data/pronunciations. Check them before committing.`
  );
});
