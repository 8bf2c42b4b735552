import { useRef } from "react";
import { STRINGS } from "../constants/strings";
import { useShowToast } from "../contexts/ToastContext";
import { addFavourite, removeFavourite } from "../core/user-data/favourites";
import type { Favourite } from "../core/user-data/types";
import { useCommit } from "./useCommit";

export const UNDO_DURATION_MS = 5000;

/** Removals made while the undo is still offered join it, so one tap restores them all. */
export function useRemoveFavourite(): (favourite: Favourite) => void {
  const commit = useCommit();
  const showToast = useShowToast();
  const undoBatch = useRef({ favourites: [] as Favourite[], expiresAt: 0 });

  return (favourite) => {
    const earlierFavourites =
      Date.now() < undoBatch.current.expiresAt ? undoBatch.current.favourites : [];
    const favourites = [...earlierFavourites, favourite];
    undoBatch.current = { favourites, expiresAt: Date.now() + UNDO_DURATION_MS };

    function undoRemovals(): void {
      undoBatch.current.expiresAt = 0;
      commit(...favourites.map(addFavourite));
    }

    commit(removeFavourite(favourite));
    showToast({
      ...(favourites.length === 1
        ? { message: STRINGS.favourites.removedWord, word: favourite }
        : { message: STRINGS.favourites.removedWords(favourites.length) }),
      action: { label: STRINGS.favourites.undo, onPress: undoRemovals },
      durationMs: UNDO_DURATION_MS,
    });
  };
}
