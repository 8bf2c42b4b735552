import type { ReactNode } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import type { ColorName } from "../../constants/colors";
import {
  FONT_FAMILIES,
  LINE_HEIGHT_RATIOS,
  type FontStyle,
  type Script,
  type TextVariant,
} from "../../constants/typography";
import { detectLanguage } from "../../core/dictionary/normalization";
import { DIRECTION_MARKS } from "../../core/dictionary/share-text";
import { useColors } from "../../hooks/useColors";
import { useTextMetrics } from "../../hooks/useTextMetrics";

export type AppTextProps = TextProps & {
  lang?: Script;
  variant?: TextVariant;
  fontStyle?: FontStyle;
  color?: ColorName;
};

/** Android ignores `writingDirection` and takes the direction from the first letter. */
function markPersianText(children: ReactNode): ReactNode {
  const startsInLatin = typeof children === "string" && detectLanguage(children) === "en";
  return startsInLatin ? DIRECTION_MARKS.fa + children : children;
}

/** All text in the app. `lang` sets the font, direction and line height. */
export function AppText({
  lang = "en",
  variant = "body",
  fontStyle = "regular",
  color = "text",
  style,
  children,
  ...textProps
}: AppTextProps): ReactNode {
  const colors = useColors();
  const { fontSize, maxFontSizeMultiplier } = useTextMetrics(variant);
  const isPersian = lang === "fa";
  const fontAppearance = {
    color: colors[color],
    fontFamily: FONT_FAMILIES[lang][fontStyle],
    fontSize,
    lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIOS[lang]),
  };
  return (
    <Text
      accessibilityLanguage={isPersian ? "fa-IR" : undefined}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[isPersian ? styles.rightToLeft : styles.leftToRight, fontAppearance, style]}
      {...textProps}
    >
      {isPersian ? markPersianText(children) : children}
    </Text>
  );
}

const styles = StyleSheet.create({
  leftToRight: { writingDirection: "ltr", textAlign: "left" },
  rightToLeft: { writingDirection: "rtl", textAlign: "right" },
});
