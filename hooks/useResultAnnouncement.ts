import { useEffect } from "react";
import { STRINGS } from "../constants/strings";
import { useServices } from "../contexts/ServicesContext";
import type { SearchOutcome } from "../core/dictionary/types";

const ANNOUNCEMENT_DELAY_MS = 700;

/** Waits for a pause in typing, so that a screen reader first echoes the typed letters. */
export function useResultAnnouncement(outcome: SearchOutcome | null | undefined): void {
  const { announce } = useServices();
  useEffect(() => {
    if (!outcome) {
      return;
    }
    const { length } = outcome.results;
    const message = length > 0 ? STRINGS.search.resultCount(length) : STRINGS.search.noMatch;
    const timer = setTimeout(() => announce(message), ANNOUNCEMENT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [announce, outcome]);
}
