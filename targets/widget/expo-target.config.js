const APP_GROUPS_KEY = "com.apple.security.application-groups";

/** @type {import("@bacons/apple-targets/app.plugin").ConfigFunction} */
module.exports = (config) => ({
  type: "widget",
  name: "CopiedWord",
  displayName: config.name,
  // Snapshot.swift finds the App Group by removing this suffix from its bundle identifier.
  bundleIdentifier: ".widget",
  deploymentTarget: "17.0",
  entitlements: { [APP_GROUPS_KEY]: config.ios.entitlements[APP_GROUPS_KEY] },
  // The same values as constants/colors.ts.
  colors: {
    $widgetBackground: { light: "#FBF8F1", dark: "#1F2428" },
    $accent: { light: "#0B6B70", dark: "#63C7C2" },
    accentSurface: { light: "#DCEBE7", dark: "#1B3839" },
    text: { light: "#26231D", dark: "#EEE9DE" },
    textMuted: { light: "#6A6152", dark: "#A6A295" },
  },
});
