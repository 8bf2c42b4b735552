import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { useServices } from "../contexts/ServicesContext";
import { useUserStore } from "../contexts/UserDataContext";
import type { Accent, Entry } from "../core/dictionary/types";
import { createClipCache } from "../core/pronunciation/clip-cache";
import { createPronunciationPlayer, type PlaybackStatus } from "../core/pronunciation/player";
import { useObservable } from "./useObservable";

type Pronunciation = { getStatus(accent: Accent): PlaybackStatus; play(accent: Accent): void };

/** Autoplays once for each opening of `entry`, and stops when its screen is left or covered. */
export function usePronunciation(entry: Entry): Pronunciation {
  const { speaker, clipFiles, audioSource, isOnline } = useServices();
  const userStore = useUserStore();
  const isScreenFocused = useIsFocused();
  const [player] = useState(() =>
    createPronunciationPlayer({
      speaker,
      clipFiles,
      clipCache: createClipCache(userStore, clipFiles),
      getAudioSource: () =>
        isOnline.getState() && userStore.getState().settings.onlineAudio ? audioSource : null,
    })
  );
  const playback = useObservable(player);

  useEffect(() => (isScreenFocused ? player.stop : undefined), [isScreenFocused, player]);

  useEffect(() => {
    const { autoplay, accent } = userStore.getState().settings;
    if (autoplay) {
      void player.play(entry, accent);
    }
  }, [entry, player, userStore]);

  return {
    getStatus: (accent) => (playback.accent === accent ? playback.status : "idle"),
    play: (accent) => void player.play(entry, accent),
  };
}
