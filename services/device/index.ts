import { fetch } from "expo/fetch";
import * as Haptics from "expo-haptics";
import * as Linking from "expo-linking";
import { AccessibilityInfo, Platform } from "react-native";
import { createHttpAudioSource } from "../../core/online/http-audio-source";
import { createHttpExampleSource } from "../../core/online/http-example-source";
import SystemModule from "../../modules/daricheh-system";
import { androidWidget } from "../android-widget/android-widget";
import type { Services } from "../services";
import { accelerometer } from "./accelerometer";
import { createClipFiles } from "./clip-files";
import { clipboard } from "./clipboard";
import { createDictionaryStorage } from "./dictionary-storage";
import { externalLinks } from "./external-links";
import { observeForeground } from "./foreground";
import { createIosWidget } from "./ios-widget";
import { observeNetwork } from "./network";
import { shareText } from "./share";
import { shortcutMenu } from "./shortcut-menu";
import { speaker } from "./speaker";
import { createUserDataStorage } from "./user-data-storage";

// app.config.js refuses a template that is not HTTPS or lacks a placeholder.
const AUDIO_URL_TEMPLATE = process.env.EXPO_PUBLIC_AUDIO_URL_TEMPLATE;
const EXAMPLES_URL_TEMPLATE = process.env.EXPO_PUBLIC_EXAMPLES_URL_TEMPLATE;

export function createDeviceServices(): Services {
  const clipFiles = createClipFiles();
  return {
    dictionaryStorage: createDictionaryStorage(),
    userDataStorage: createUserDataStorage(),
    isInForeground: observeForeground(),
    isOnline: observeNetwork(),
    accelerometer,
    speaker,
    clipFiles,
    audioSource: AUDIO_URL_TEMPLATE
      ? createHttpAudioSource(AUDIO_URL_TEMPLATE, fetch, clipFiles)
      : null,
    createExampleSource: EXAMPLES_URL_TEMPLATE
      ? (dictionary) => createHttpExampleSource(EXAMPLES_URL_TEMPLATE, fetch, dictionary)
      : null,
    clipboard,
    widget: Platform.OS === "ios" ? createIosWidget() : androidWidget,
    searchIndex: SystemModule,
    shortcutMenu,
    externalLinks,
    playHapticTap: () =>
      void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium).catch(() => undefined),
    announce: (message) =>
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
    shareText,
    async openWebPage(url) {
      await Linking.openURL(url);
    },
  };
}
