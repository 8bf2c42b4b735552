import { StyleSheet } from "react-native";
import { DARK_COLORS, LIGHT_COLORS, type Colors } from "../constants/colors";
import { useAppearance } from "../contexts/AppearanceContext";

export function useColors(): Colors {
  return useAppearance().isDark ? DARK_COLORS : LIGHT_COLORS;
}

/** Builds the light and dark style sheets once, and returns a hook that picks the current one. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(createStyles(DARK_COLORS));
  return function useStyles() {
    return useAppearance().isDark ? darkStyles : lightStyles;
  };
}
