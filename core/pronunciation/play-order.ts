import type { Accent, Entry } from "../dictionary/types";
import { ONLINE_TIMEOUT_MS, type AudioSource, type ClipFiles } from "../online/sources";
import { runWithTimeout } from "../timeout";
import type { CachedClip } from "../user-data/types";
import type { ClipCache } from "./clip-cache";

/** iOS reports no error from its speech engine, and a bad file can stall a player. */
export const START_TIMEOUT_MS = 4000;
const PLAYBACK_TIMEOUT_MS = 15_000;

/** Aborting `signal` stops the sound and releases its player. */
export type PlaybackOptions = { signal: AbortSignal; onStart(): void };

/** Each method resolves when its sound has ended, and rejects when it cannot be played. */
export interface Speaker {
  playBundledClip(fileName: string, options: PlaybackOptions): Promise<void>;
  playFile(uri: string, options: PlaybackOptions): Promise<void>;
  speak(text: string, accent: Accent, options: PlaybackOptions): Promise<void>;
}

export type PlayOrderDependencies = {
  speaker: Speaker;
  clipFiles: ClipFiles;
  clipCache: ClipCache;
  /** Returns null when offline, when the setting is off, or when no provider is configured. */
  getAudioSource(): AudioSource | null;
};

export type PronouncedEntry = Pick<Entry, "headword" | "clips">;

async function playWithTimeouts(
  play: (options: PlaybackOptions) => Promise<void>,
  { signal, onStart }: PlaybackOptions
): Promise<void> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const startTimer = setTimeout(abort, START_TIMEOUT_MS);
  function handleStart(): void {
    clearTimeout(startTimer);
    onStart();
  }
  signal.addEventListener("abort", abort);
  try {
    await runWithTimeout(
      PLAYBACK_TIMEOUT_MS,
      signal.aborted ? signal : controller.signal,
      (playSignal) => play({ signal: playSignal, onStart: handleStart })
    );
  } finally {
    clearTimeout(startTimer);
    signal.removeEventListener("abort", abort);
  }
}

/** Tries the bundled clip, the cache, the online source and speech. Returns whether one played. */
export async function playPronunciation(
  { speaker, clipFiles, clipCache, getAudioSource }: PlayOrderDependencies,
  { headword, clips }: PronouncedEntry,
  accent: Accent,
  options: PlaybackOptions
): Promise<boolean> {
  async function playBundledClip(): Promise<boolean> {
    const fileName = clips[accent];
    if (fileName) {
      await playWithTimeouts((playback) => speaker.playBundledClip(fileName, playback), options);
    }
    return fileName !== undefined;
  }

  async function playFromCache(clip: CachedClip | undefined): Promise<boolean> {
    if (!clip) {
      return false;
    }
    try {
      const uri = clipFiles.getUri(clip.fileName);
      if (uri === null) {
        throw new Error(`Cached clip ${clip.fileName} is missing`);
      }
      await playWithTimeouts((playback) => speaker.playFile(uri, playback), options);
      return true;
    } catch (error) {
      if (!options.signal.aborted) {
        await clipCache.remove(clip);
      }
      throw error;
    }
  }

  async function playOnlineClip(): Promise<boolean> {
    const source = getAudioSource();
    if (!source) {
      return false;
    }
    const file = await runWithTimeout(ONLINE_TIMEOUT_MS, options.signal, (signal) =>
      source.fetch(headword, accent, signal)
    );
    const clip = { ...file, headword, accent, fetchedAt: Date.now() };
    await clipCache.add(clip);
    return playFromCache(clip);
  }

  async function speakHeadword(): Promise<boolean> {
    await playWithTimeouts((playback) => speaker.speak(headword, accent, playback), options);
    return true;
  }

  const playCachedClip = (): Promise<boolean> => playFromCache(clipCache.find(headword, accent));
  for (const playStep of [playBundledClip, playCachedClip, playOnlineClip, speakHeadword]) {
    if (!options.signal.aborted && (await playStep().catch(() => false))) {
      return true;
    }
  }
  return false;
}
