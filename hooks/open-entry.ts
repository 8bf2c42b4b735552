import { router } from "expo-router";
import { Keyboard } from "react-native";
import type { WordReference } from "../core/dictionary/types";
import { createEntryPath } from "../core/links";

export function openEntry(word: WordReference): void {
  Keyboard.dismiss();
  router.push(createEntryPath(word));
}
