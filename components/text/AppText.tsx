import type { ReactNode } from "react";
import { StyleSheet, Text, type TextProps, type TextStyle } from "react-native";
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

const textStyles = new Map<string, TextStyle>();

/** Returns the same object for the same look, so that an updated row has no style to compare. */
function getTextStyle(
  lang: Script,
  fontStyle: FontStyle,
  fontSize: number,
  color: string
): TextStyle {
  const key = `${lang} ${fontStyle} ${fontSize} ${color}`;
  if (!textStyles.has(key)) {
    const { text } = StyleSheet.create<{ text: TextStyle }>({
      text: {
        color,
        fontSize,
        fontFamily: FONT_FAMILIES[lang][fontStyle],
        lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIOS[lang]),
        writingDirection: lang === "fa" ? "rtl" : "ltr",
        textAlign: lang === "fa" ? "right" : "left",
      },
    });
    textStyles.set(key, text);
  }
  return textStyles.get(key)!;
}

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
  return (
    <Text
      accessibilityLanguage={isPersian ? "fa-IR" : undefined}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[getTextStyle(lang, fontStyle, fontSize, colors[color]), style]}
      {...textProps}
    >
      {isPersian ? markPersianText(children) : children}
    </Text>
  );
}
