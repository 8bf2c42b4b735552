import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { STRINGS } from "../constants/strings";
import { createRequiredContext } from "./required-context";
import { useServices } from "./ServicesContext";

// A field that is not on screen yet cannot take focus, and the end of a pop hides the keyboard.
const STACK_TRANSITION_MS = 450;
const TAB_TRANSITION_MS = 100;

/** Each request is a new object, so an effect can depend on it. */
export type NewSearchRequest = { focusDelayMs: number };

type NewSearch = { request: NewSearchRequest | null; startNewSearch(): void };

const [NewSearchContext, useNewSearch] = createRequiredContext<NewSearch>("NewSearchContext");

export { useNewSearch };

/** Dismisses all pushed screens and selects the tab at `path`. */
export function showTab(path: "/" | "/favourites"): void {
  if (router.canDismiss()) {
    router.dismissAll();
  }
  router.navigate(path);
}

export function NewSearchProvider({ children }: { children: ReactNode }): ReactNode {
  const { announce } = useServices();
  const [request, setRequest] = useState<NewSearchRequest | null>(null);

  function startNewSearch(): void {
    setRequest({ focusDelayMs: router.canDismiss() ? STACK_TRANSITION_MS : TAB_TRANSITION_MS });
    showTab("/");
    announce(STRINGS.search.newSearch);
  }

  return <NewSearchContext value={{ request, startNewSearch }}>{children}</NewSearchContext>;
}
