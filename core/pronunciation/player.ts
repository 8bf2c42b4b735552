import { createStore, type StoreApi } from "zustand/vanilla";
import type { Accent } from "../dictionary/types";
import { playPronunciation, type PlayOrderDependencies, type PronouncedEntry } from "./play-order";

export type PlaybackStatus = "idle" | "loading" | "playing" | "unavailable";

export type PlaybackState = { status: PlaybackStatus; accent: Accent | null };

export type PronunciationPlayer = Pick<
  StoreApi<PlaybackState>,
  "getState" | "getInitialState" | "subscribe"
> & {
  /** Cancels whatever is loading or playing, so sounds never overlap. */
  play(entry: PronouncedEntry, accent: Accent): Promise<void>;
  stop(): void;
};

const IDLE_STATE: PlaybackState = { status: "idle", accent: null };

export function createPronunciationPlayer(
  dependencies: PlayOrderDependencies
): PronunciationPlayer {
  const store = createStore<PlaybackState>(() => IDLE_STATE);
  let controller = new AbortController();

  function stop(): void {
    controller.abort();
    controller = new AbortController();
    store.setState(IDLE_STATE, true);
  }

  async function play(entry: PronouncedEntry, accent: Accent): Promise<void> {
    stop();
    const { signal } = controller;
    function reportStatus(status: PlaybackStatus): void {
      if (!signal.aborted) {
        store.setState({ status, accent });
      }
    }
    reportStatus("loading");
    const hasPlayed = await playPronunciation(dependencies, entry, accent, {
      signal,
      onStart: () => reportStatus("playing"),
    });
    reportStatus(hasPlayed ? "idle" : "unavailable");
  }

  return { ...store, play, stop };
}
