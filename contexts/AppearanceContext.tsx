import { useMemo, type ReactNode } from "react";
import { useColorScheme, useWindowDimensions } from "react-native";
import { FONT_SCALES } from "../constants/typography";
import { createRequiredContext } from "./required-context";
import { useSetting } from "./UserDataContext";

type Appearance = {
  isDark: boolean;
  /** From the app's font size setting. */
  appFontScale: number;
  /** From the system's text size, which React Native applies on top. */
  systemFontScale: number;
  windowWidth: number;
};

const [AppearanceContext, useAppearance] = createRequiredContext<Appearance>("AppearanceContext");

export { useAppearance };

/** Subscribes once for the whole app. A subscription in every text made each keystroke slower. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const isDark = useColorScheme() === "dark";
  const appFontScale = FONT_SCALES[useSetting("fontSize")];
  const { fontScale: systemFontScale, width: windowWidth } = useWindowDimensions();
  const appearance = useMemo(
    () => ({ isDark, appFontScale, systemFontScale, windowWidth }),
    [isDark, appFontScale, systemFontScale, windowWidth]
  );
  return <AppearanceContext value={appearance}>{children}</AppearanceContext>;
}
