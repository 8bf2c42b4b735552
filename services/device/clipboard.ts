import * as ExpoClipboard from "expo-clipboard";
import { Platform } from "react-native";
import type { Clipboard } from "../../core/clipboard/copied-word";
import SystemModule from "../../modules/daricheh-system";

const FOCUS_POLL_INTERVAL_MS = 50;
const MAXIMUM_FOCUS_POLL_COUNT = 40;

/**
 * Android 10 and later report an empty clipboard until the window has focus, which comes after the
 * app turns active. AppState's "focus" event is lost at a cold start, so the window is asked.
 */
async function waitForWindowFocus(): Promise<void> {
  for (
    let pollCount = 0;
    pollCount < MAXIMUM_FOCUS_POLL_COUNT && !SystemModule.hasWindowFocus();
    pollCount++
  ) {
    await new Promise((resolve) => setTimeout(resolve, FOCUS_POLL_INTERVAL_MS));
  }
}

export const clipboard: Clipboard = {
  async hasText() {
    if (Platform.OS === "android") {
      await waitForWindowFocus();
    }
    return ExpoClipboard.hasStringAsync();
  },
  readText: () => ExpoClipboard.getStringAsync(),
  async writeText(text) {
    await ExpoClipboard.setStringAsync(text);
  },
};
