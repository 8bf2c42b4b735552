import { createHash } from "node:crypto";
import type { DictionaryManifest, RecordingCredit } from "../../core/dictionary/manifest";
import { groupBy } from "../../core/collections";
import type { Lexicon } from "../lexicon/read-lexicon";
import type { ClipRow } from "../lexicon/rows";
import type { DraftEntry } from "./draft-entry";

function listRecordingCredits(clips: ClipRow[]): RecordingCredit[] {
  return [...groupBy(clips, ({ author, license }) => `${author}\t${license}`).values()]
    .map((group) => ({
      author: group[0].author,
      license: group[0].license,
      clipCount: group.length,
    }))
    .sort((left, right) => right.clipCount - left.clipCount);
}

export function createManifest(
  databaseBytes: Buffer,
  entries: DraftEntry[],
  lexicon: Lexicon,
  clips: ClipRow[]
): DictionaryManifest {
  const countEntries = (lang: string): number =>
    entries.filter((entry) => entry.lang === lang && !entry.isCrossReference).length;
  return {
    version: createHash("sha256").update(databaseBytes).digest("hex").slice(0, 12),
    byteCount: databaseBytes.length,
    englishEntryCount: countEntries("en"),
    persianEntryCount: countEntries("fa"),
    exampleCount: new Set(lexicon.examples.map(({ en }) => en)).size,
    recordingCredits: listRecordingCredits(clips),
  };
}
