const { version } = require("./package.json");
const checkUrlTemplate = require("./plugins/check-url-template");

const { APP_VARIANT, APPLE_TEAM_ID, BUILD_NUMBER = "1" } = process.env;
const isProduction = APP_VARIANT === "production";
const applicationId = isProduction ? "app.daricheh" : "app.daricheh.dev";
const TURQUOISE = "#0B6B70";
const IMAGES = "./assets/images";

checkUrlTemplate("EXPO_PUBLIC_AUDIO_URL_TEMPLATE", process.env.EXPO_PUBLIC_AUDIO_URL_TEMPLATE, [
  "{headword}",
  "{accent}",
]);
checkUrlTemplate(
  "EXPO_PUBLIC_EXAMPLES_URL_TEMPLATE",
  process.env.EXPO_PUBLIC_EXAMPLES_URL_TEMPLATE,
  ["{headword}", "{lang}"]
);

const WIDGET_FONTS = [
  "literata/400Regular/Literata_400Regular",
  "literata/400Regular_Italic/Literata_400Regular_Italic",
  "literata/600SemiBold/Literata_600SemiBold",
  "vazirmatn/400Regular/Vazirmatn_400Regular",
  "vazirmatn/700Bold/Vazirmatn_700Bold",
].map((font) => `./node_modules/@expo-google-fonts/${font}.ttf`);

const SHORTCUT_ICONS = Object.fromEntries(
  ["search", "favourite", "recent"].map((name) => [
    `shortcut_${name}`,
    { foregroundImage: `${IMAGES}/shortcut-${name}.png`, backgroundColor: TURQUOISE },
  ])
);

/** The reason codes for the APIs that React Native, Expo, SQLite and the widget use. */
const PRIVACY_REASONS = {
  UserDefaults: ["CA92.1", "1C8F.1"],
  FileTimestamp: ["C617.1"],
  DiskSpace: ["E174.1"],
  SystemBootTime: ["35F9.1"],
};

/** @type {import("expo/config").ExpoConfig} */
module.exports = {
  name: isProduction ? "Daricheh" : "Daricheh Dev",
  slug: "daricheh",
  version,
  scheme: "daricheh",
  platforms: ["ios", "android"],
  orientation: "default",
  userInterfaceStyle: "automatic",
  icon: `${IMAGES}/${isProduction ? "icon" : "icon-dev"}.png`,
  ios: {
    bundleIdentifier: applicationId,
    buildNumber: BUILD_NUMBER,
    appleTeamId: APPLE_TEAM_ID,
    supportsTablet: true,
    entitlements: { "com.apple.security.application-groups": [`group.${applicationId}`] },
    infoPlist: {
      ITSAppUsesNonExemptEncryption: false,
      // Otherwise a shake also opens the "Undo Typing" dialog over the search field.
      UIApplicationSupportsShakeToEdit: false,
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(PRIVACY_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: applicationId,
    versionCode: Number(BUILD_NUMBER),
    adaptiveIcon: {
      foregroundImage: `${IMAGES}/adaptive-foreground.png`,
      monochromeImage: `${IMAGES}/adaptive-monochrome.png`,
      backgroundColor: isProduction ? TURQUOISE : "#26231D",
    },
    // Without this permission, Android 12 and later report motion at about 5 Hz.
    permissions: ["android.permission.HIGH_SAMPLING_RATE_SENSORS"],
    blockedPermissions: [
      "ACTIVITY_RECOGNITION",
      "READ_EXTERNAL_STORAGE",
      "WRITE_EXTERNAL_STORAGE",
      "SYSTEM_ALERT_WINDOW",
      "ACCESS_WIFI_STATE",
    ].map((name) => `android.permission.${name}`),
  },
  plugins: [
    "expo-router",
    "expo-sqlite",
    "expo-font",
    "expo-asset",
    "@bacons/apple-targets",
    "./plugins/with-android-settings",
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    ["expo-sensors", { motionPermission: false }],
    [
      "expo-audio",
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ["expo-quick-actions", { androidIcons: SHORTCUT_ICONS }],
    [
      "expo-splash-screen",
      {
        image: `${IMAGES}/splash.png`,
        imageWidth: 180,
        backgroundColor: "#F1ECE1",
        dark: { image: `${IMAGES}/splash-dark.png`, backgroundColor: "#14171A" },
      },
    ],
    [
      "react-native-android-widget",
      {
        fonts: WIDGET_FONTS,
        widgets: [
          {
            name: "CopiedWord",
            label: "Copied word",
            description: "The meaning of the word you copied.",
            minWidth: "180dp",
            minHeight: "110dp",
            targetCellWidth: 4,
            targetCellHeight: 2,
            resizeMode: "horizontal|vertical",
            previewImage: `${IMAGES}/widget-preview.png`,
          },
        ],
      },
    ],
  ],
};
