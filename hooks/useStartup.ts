import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState } from "react";
import { FONT_ASSETS } from "../constants/fonts";
import { useServices } from "../contexts/ServicesContext";
import {
  createDictionaryInstallation,
  type DictionaryState,
} from "../core/dictionary/installation";
import { mirrorUserData } from "../core/system-integration/mirror";
import { openUserData, type OpenedUserData } from "../core/user-data/open";
import { useLoadedValue } from "./useLoadedValue";
import { useObservable } from "./useObservable";

type Startup = { userData: OpenedUserData; dictionary: DictionaryState; retry(): void };

/** Opens both databases. Returns null until there are fonts and settings to draw text with. */
export function useStartup(): Startup | null {
  const services = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [installation] = useState(() => createDictionaryInstallation(services.dictionaryStorage));
  const dictionary = useObservable(installation);
  const loadedUserData = useLoadedValue("user-data", () => openUserData(services.userDataStorage));
  const userData = loadedUserData.status === "loaded" ? loadedUserData.value : null;
  const canDraw = userData !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void installation.start();
  }, [installation]);

  useEffect(
    () => (userData ? mirrorUserData(userData.store, services) : undefined),
    [userData, services]
  );

  useEffect(() => {
    if (canDraw && dictionary.status !== "loading") {
      SplashScreen.hide();
    }
  }, [canDraw, dictionary.status]);

  return canDraw ? { userData, dictionary, retry: () => void installation.start() } : null;
}
