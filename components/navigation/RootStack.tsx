import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from "expo-router";
import type { ReactNode } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { useAppearance } from "../../contexts/AppearanceContext";
import { useColors } from "../../hooks/useColors";
import { useExternalLinks } from "../../hooks/useExternalLinks";
import { useShakeToSearch } from "../../hooks/useShake";
import { ConfirmDialog } from "../dialog/ConfirmDialog";

export function RootStack(): ReactNode {
  const { background, surface, text, accent } = useColors();
  const baseTheme = useAppearance().isDark ? DarkTheme : DefaultTheme;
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
