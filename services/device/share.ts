import { AppState, Platform, Share } from "react-native";

/** How long Android's chooser may take to cover the app before it is taken to have failed. */
const CHOOSER_OPEN_TIMEOUT_MS = 1500;

function waitForChooserToClose(): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(finish, CHOOSER_OPEN_TIMEOUT_MS);
    const subscriptions = [
      AppState.addEventListener("blur", () => clearTimeout(timer)),
      AppState.addEventListener("focus", finish),
    ];
    function finish(): void {
      clearTimeout(timer);
      subscriptions.forEach((subscription) => subscription.remove());
      resolve();
    }
  });
}

/** Resolves when the share sheet has closed. On Android, `Share.share` resolves as it opens. */
export async function shareText(message: string): Promise<void> {
  await Promise.all([
    Platform.OS === "android" ? waitForChooserToClose() : null,
    Share.share({ message }),
  ]);
}
