import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from "expo-router";
import type { ReactNode } from "react";
import { useColorScheme } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useColors } from "../../hooks/useColors";
import { useExternalLinks } from "../../hooks/useExternalLinks";
import { useShakeToSearch } from "../../hooks/useShake";
import { ConfirmDialog } from "../dialog/ConfirmDialog";

export function RootStack(): ReactNode {
  const { background, surface, text, accent } = useColors();
  const baseTheme = useColorScheme() === "dark" ? DarkTheme : DefaultTheme;
  const isMotionReduced = useReducedMotion();
  useShakeToSearch();
  useExternalLinks();

  return (
    <ThemeProvider
      value={{
        ...baseTheme,
        colors: { ...baseTheme.colors, background, card: surface, text, primary: accent },
      }}
    >
      <Stack
        screenOptions={{ headerShown: false, animation: isMotionReduced ? "none" : "default" }}
      />
      <ConfirmDialog />
    </ThemeProvider>
  );
}
