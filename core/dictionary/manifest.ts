export type RecordingCredit = { author: string; license: string; clipCount: number };

/** Describes the bundled database. The dictionary build writes it beside the database file. */
export type DictionaryManifest = {
  /** A hash of the database file. */
  version: string;
  englishEntryCount: number;
  persianEntryCount: number;
  exampleCount: number;
  recordingCredits: RecordingCredit[];
};
