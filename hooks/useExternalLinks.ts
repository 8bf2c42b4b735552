import { router } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { useModals } from "../contexts/ModalContext";
import { showTab, useNewSearch } from "../contexts/NewSearchContext";
import { useServices } from "../contexts/ServicesContext";
import { parseLink } from "../core/links";
import { openEntry } from "./open-entry";

/** Opens links from outside the app. A pushed screen always has Search beneath it. */
export function useExternalLinks(): void {
  const { externalLinks } = useServices();
  const modals = useModals();
  const { startNewSearch } = useNewSearch();

  const openLink = useEffectEvent((url: string) => {
    const target = parseLink(url);
    if (!target) {
      return;
    }
    modals.getState().dialog?.close(false);
    switch (target.type) {
      case "newSearch":
        return startNewSearch();
      case "favourites":
        return showTab("/favourites");
      case "entry":
        showTab("/");
        return openEntry(target.word);
      case "copiedWord":
        showTab("/");
        return router.push("/copied");
      case "notFound":
        showTab("/");
        return router.push("/+not-found");
    }
  });

  useEffect(() => externalLinks.subscribe((url) => openLink(url)), [externalLinks]);
}
