import { STRINGS } from "../constants/strings";
import { useModals } from "../contexts/ModalContext";
import { useServices } from "../contexts/ServicesContext";
import { useShowToast } from "../contexts/ToastContext";
import { useUserData, useUserStore } from "../contexts/UserDataContext";
import { createShareText } from "../core/dictionary/share-text";
import type { Entry } from "../core/dictionary/types";
import { isSameWord, summarizeEntry } from "../core/dictionary/word";
import { toggleFavourite } from "../core/user-data/favourites";
import { useCommit } from "./useCommit";

export function useFavouriteToggle(entry: Entry): { isFavourite: boolean; toggle(): void } {
  const { playHapticTap } = useServices();
  const store = useUserStore();
  const commit = useCommit();
  const isFavourite = useUserData(({ favourites }) =>
    favourites.some((item) => isSameWord(item, entry))
  );

  function toggle(): void {
    playHapticTap();
    commit(toggleFavourite(store.getState().favourites, summarizeEntry(entry), Date.now()));
  }

  return { isFavourite, toggle };
}

export function useShareEntry(entry: Entry): () => void {
  const { shareText } = useServices();
  const modals = useModals();
  const showToast = useShowToast();
  return () => {
    modals
      .trackSystemModal(() => shareText(createShareText(entry)))
      .catch(() => showToast({ message: STRINGS.entry.shareFailed }));
  };
}

export function useCopyMeaning(): (gloss: string) => void {
  const { clipboard, playHapticTap } = useServices();
  const showToast = useShowToast();
  return (gloss) => {
    playHapticTap();
    clipboard.writeText(gloss).then(
      () => showToast({ message: STRINGS.entry.copied }),
      () => showToast({ message: STRINGS.entry.copyFailed })
    );
  };
}
