import { useIsFocused } from "expo-router";
import { useEffect, useRef, type RefObject } from "react";
import { Keyboard, type TextInput } from "react-native";
import { useNewSearch, type NewSearchRequest } from "../contexts/NewSearchContext";

/** Long enough for a link that launched the app to cover Search before the keyboard opens. */
const LAUNCH_REQUEST: NewSearchRequest = { focusDelayMs: 50 };

/** Focuses the returned field at launch and for each new search, but not on going back. */
export function useSearchFocus(): RefObject<TextInput | null> {
  const fieldRef = useRef<TextInput>(null);
  const handledRequest = useRef<NewSearchRequest | null>(null);
  const request = useNewSearch().request ?? LAUNCH_REQUEST;
  const isScreenFocused = useIsFocused();

  useEffect(() => {
    if (!isScreenFocused || handledRequest.current === request) {
      return;
    }
    const timer = setTimeout(() => {
      handledRequest.current = request;
      // Android's back button hides the keyboard but keeps the focus, and then focus() does nothing.
      if (!Keyboard.isVisible()) {
        fieldRef.current?.blur();
      }
      fieldRef.current?.focus();
    }, request.focusDelayMs);
    return () => clearTimeout(timer);
  }, [isScreenFocused, request]);

  return fieldRef;
}
