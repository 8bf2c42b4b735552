import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { CARD_RADIUS, GUTTER, MOTION_DURATION_MS } from "../../constants/spacing";
import { useBottomInset } from "../../contexts/BottomInsetContext";
import { useShowToast, useToast } from "../../contexts/ToastContext";
import { createStyleHook } from "../../hooks/useColors";
import { Touchable } from "../button/Touchable";
import { AppText } from "../text/AppText";

const QUOTATION_MARKS = { en: ["“", "”"], fa: ["«", "»"] };

/** Each screen has its own bar, because only the screen knows where the tab bar and keyboard end. */
export function ToastBar(): ReactNode {
  const styles = useStyles();
  const { toast } = useToast();
  const showToast = useShowToast();
  const bottomInset = useBottomInset();
  const isScreenFocused = useIsFocused();
  if (!toast || !isScreenFocused) {
    return null;
  }
  const { message, word, action } = toast;

  function handleAction(): void {
    showToast(null);
    action?.onPress();
  }

  return (
    <Animated.View
      entering={FadeIn.duration(MOTION_DURATION_MS)}
      style={[styles.bar, { bottom: bottomInset + 12 }]}
    >
      <View style={styles.text}>
        <AppText variant="detail" color="background" style={styles.shrinking}>
          {message}
        </AppText>
        {word && (
          <AppText
            lang={word.lang}
            variant="detail"
            color="background"
            numberOfLines={1}
            style={styles.shrinking}
          >
            {QUOTATION_MARKS[word.lang].join(word.headword)}
          </AppText>
        )}
      </View>
      {action && (
        <Touchable onPress={handleAction}>
          <AppText variant="detail" fontStyle="bold" color="inverseAccent">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Animated.View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: {
    position: "absolute",
    left: GUTTER,
    right: GUTTER,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    minHeight: 52,
    paddingHorizontal: 18,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.text,
  },
  text: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 4,
    paddingVertical: 12,
  },
  shrinking: { flexShrink: 1 },
}));
