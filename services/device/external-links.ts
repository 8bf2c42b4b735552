import * as Linking from "expo-linking";
import * as QuickActions from "expo-quick-actions";
import { Platform } from "react-native";
import type { Unsubscribe } from "../../core/subscription";
import SystemModule from "../../modules/daricheh-system";
import type { ExternalLinks } from "../services";

type LinkListener = (url: string) => void;

/** The local module keeps the URL of a system search result or iOS shortcut until it is taken. */
function subscribeToPendingLinks(listener: LinkListener): Unsubscribe {
  function reportPendingLink(): void {
    const url = SystemModule.takePendingLink();
    if (url) {
      listener(url);
    }
  }
  const subscription = SystemModule.addListener("onPendingLink", reportPendingLink);
  reportPendingLink();
  return () => subscription.remove();
}

function subscribeToAndroidShortcuts(
  listener: LinkListener,
  isFirstSubscription: boolean
): Unsubscribe {
  if (isFirstSubscription && QuickActions.initial) {
    listener(QuickActions.initial.id);
  }
  const subscription = QuickActions.addListener(({ id }) => listener(id));
  return () => subscription.remove();
}

export function createExternalLinks(): ExternalLinks {
  let isFirstSubscription = true;
  return {
    subscribe(listener) {
      // Android can destroy the activity and keep this module, so each mount asks for its own URL.
      void Linking.getInitialURL().then((url) => url && listener(url));
      const urlSubscription = Linking.addEventListener("url", ({ url }) => listener(url));
      const unsubscribeNative =
        Platform.OS === "ios"
          ? subscribeToPendingLinks(listener)
          : subscribeToAndroidShortcuts(listener, isFirstSubscription);
      isFirstSubscription = false;
      return () => {
        urlSubscription.remove();
        unsubscribeNative();
      };
    },
  };
}
