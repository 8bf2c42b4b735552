import fs from "node:fs";
import path from "node:path";
import type { Lexicon } from "../lexicon/read-lexicon";
import { listIrregularForms } from "../lexicon/irregular-forms";
import type { ClipRow } from "../lexicon/rows";

/** Android resource names allow only lower-case letters, digits and "_", so no headword is used. */
export function getClipFileName({ accent, sha256 }: ClipRow): string {
  return `${accent}_${sha256.slice(0, 12)}.m4a`;
}

/** Lists the manifest's clips that have an entry with a single pronunciation. */
export function listUsableClips(lexicon: Lexicon): ClipRow[] {
  const headwords = new Set([
    ...lexicon.englishSenses.map(({ headword }) => headword),
    ...listIrregularForms(lexicon).map(({ form }) => form),
    ...lexicon.englishSpellings.map(({ variant }) => variant),
  ]);
  lexicon.pronunciations
    .filter(({ appliesTo }) => appliesTo.length > 0)
    .forEach(({ headword }) => headwords.delete(headword));
  return lexicon.clips.filter(({ headword }) => headwords.has(headword));
}

export function listBuiltClips(lexicon: Lexicon, audioDirectory: string): ClipRow[] {
  return listUsableClips(lexicon).filter((clip) =>
    fs.existsSync(path.join(audioDirectory, getClipFileName(clip)))
  );
}
