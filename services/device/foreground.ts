import { AppState } from "react-native";
import { createStore } from "zustand/vanilla";
import type { Observable } from "../services";

export function observeForeground(): Observable<boolean> {
  const store = createStore(() => AppState.currentState !== "background");
  // iOS is "inactive" under its paste prompt. Counting that would read the clipboard again.
  AppState.addEventListener("change", (state) => {
    if (state !== "inactive") {
      store.setState(state === "active");
    }
  });
  return store;
}
