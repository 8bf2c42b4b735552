import type { Accent, SentencePair } from "../dictionary/types";

export const ONLINE_TIMEOUT_MS = 6000;

export type DownloadedClip = { fileName: string; byteCount: number };

export interface AudioSource {
  /** Stores the clip in `ClipFiles` and returns its file, or rejects. */
  fetch(headword: string, accent: Accent, signal: AbortSignal): Promise<DownloadedClip>;
}

export type OnlineExample = SentencePair & { sourceId: number };

export interface ExampleSource {
  fetch(entryId: number, signal: AbortSignal): Promise<OnlineExample[]>;
}

/** The directory of downloaded clips. */
export interface ClipFiles {
  /** The file appears whole or not at all. */
  write(fileName: string, bytes: Uint8Array): Promise<void>;
  /** Does nothing when the file is missing. */
  delete(fileName: string): Promise<void>;
  /** Returns null when the file is missing. */
  getUri(fileName: string): string | null;
}
