import * as Linking from "expo-linking";
import { Platform } from "react-native";
import type { Unsubscribe } from "../../core/subscription";
import SystemModule from "../../modules/daricheh-system";
import type { ExternalLinks } from "../services";

type LinkListener = (url: string) => void;

/** The local module holds Spotlight results and shortcuts on iOS, and every link on Android. */
function subscribeToPendingLinks(listener: LinkListener): Unsubscribe {
  function reportPendingLink(): void {
    const url = SystemModule.takePendingLink();
    if (url) {
      listener(url);
    }
  }
  const subscription = SystemModule.addListener("onPendingLink", reportPendingLink);
  // Navigation has to wait until the effects that mount the navigator have run.
  const timer = setTimeout(reportPendingLink);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

function subscribeToIosLinks(listener: LinkListener): Unsubscribe {
  void Linking.getInitialURL().then((url) => url && listener(url));
  const urlSubscription = Linking.addEventListener("url", ({ url }) => listener(url));
  const unsubscribePendingLinks = subscribeToPendingLinks(listener);
  return () => {
    urlSubscription.remove();
    unsubscribePendingLinks();
  };
}

export const externalLinks: ExternalLinks = {
  subscribe: Platform.OS === "ios" ? subscribeToIosLinks : subscribeToPendingLinks,
};
