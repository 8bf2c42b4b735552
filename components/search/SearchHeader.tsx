import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { STRINGS } from "../../constants/strings";
import { useAppearance } from "../../contexts/AppearanceContext";
import { TitleHeader } from "../screen/ScreenHeader";
import { AppText } from "../text/AppText";

/** In a window shorter than this, the keyboard would leave no room for results below a title. */
const MINIMUM_HEIGHT_FOR_TITLE = 480;
/** The width that the title and the language pair need at the normal text size. */
const MINIMUM_WIDTH_FOR_LANGUAGES = 350;

export function SearchHeader(): ReactNode {
  const { height } = useWindowDimensions();
  const { appFontScale, systemFontScale, appWidth } = useAppearance();
  const textScale = appFontScale * systemFontScale;
  if (height < MINIMUM_HEIGHT_FOR_TITLE) {
    return <View style={styles.spacer} />;
  }
  return (
    <TitleHeader title={STRINGS.appName}>
      <AppText lang="fa" variant="field" fontStyle="bold" color="accent" style={styles.persianName}>
        {STRINGS.appNamePersian}
      </AppText>
      {appWidth >= MINIMUM_WIDTH_FOR_LANGUAGES * textScale && (
        <View style={styles.languages}>
          <AppText variant="note" color="textMuted">
            {STRINGS.search.english}
          </AppText>
          <AppText lang="fa" variant="note" color="textMuted">
            {STRINGS.search.persian}
          </AppText>
        </View>
      )}
    </TitleHeader>
  );
}

const styles = StyleSheet.create({
  spacer: { height: 8 },
  persianName: { marginTop: 8 },
  languages: { flexDirection: "row", alignItems: "baseline", marginLeft: "auto", marginTop: 8 },
});
