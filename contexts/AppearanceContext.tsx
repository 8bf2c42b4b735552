import { useMemo, useState, type ReactNode } from "react";
import { StyleSheet, useColorScheme, useWindowDimensions, View } from "react-native";
import { FONT_SCALES } from "../constants/typography";
import { createRequiredContext } from "./required-context";
import { useSetting } from "./UserDataContext";

type Appearance = {
  isDark: boolean;
  /** From the app's font size setting. */
  appFontScale: number;
  /** From the system's text size, which React Native applies on top. */
  systemFontScale: number;
  /** Measured, because the root view can be narrower than its window. */
  appWidth: number;
};

const [AppearanceContext, useAppearance] = createRequiredContext<Appearance>("AppearanceContext");

export { useAppearance };

/** Subscribes once for the whole app. A subscription in every text made each keystroke slower. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const isDark = useColorScheme() === "dark";
  const appFontScale = FONT_SCALES[useSetting("fontSize")];
  const { fontScale: systemFontScale, width: windowWidth } = useWindowDimensions();
  const [appWidth, setAppWidth] = useState(windowWidth);
  const appearance = useMemo(
    () => ({ isDark, appFontScale, systemFontScale, appWidth }),
    [isDark, appFontScale, systemFontScale, appWidth]
  );
  return (
    <View style={styles.app} onLayout={({ nativeEvent }) => setAppWidth(nativeEvent.layout.width)}>
      <AppearanceContext value={appearance}>{children}</AppearanceContext>
    </View>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
