export type RecordingCredit = { author: string; license: string; clipCount: number };

/** Describes the bundled database. The dictionary build writes it beside the database file. */
export type DictionaryManifest = {
  /** A hash of the database file. */
  version: string;
  byteCount: number;
  englishEntryCount: number;
  persianEntryCount: number;
  exampleCount: number;
  recordingCredits: RecordingCredit[];
};

/** The name changes with the database, so an app update finds no copy and makes a new one. */
export function getCopyName({ version }: DictionaryManifest): string {
  return `dictionary-${version}.db`;
}
