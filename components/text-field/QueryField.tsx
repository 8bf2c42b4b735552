import { useState, type ReactNode, type Ref } from "react";
import { TextInput, View } from "react-native";
import { CARD_RADIUS, GUTTER, ROW_HEIGHT } from "../../constants/spacing";
import { STRINGS } from "../../constants/strings";
import { FONT_FAMILIES } from "../../constants/typography";
import { detectLanguage } from "../../core/dictionary/normalization";
import { createStyleHook, useColors } from "../../hooks/useColors";
import { useTextMetrics } from "../../hooks/useTextMetrics";
import { Touchable } from "../button/Touchable";
import { Icon } from "../icon/Icon";

type Props = {
  ref?: Ref<TextInput>;
  label: string;
  placeholder: string;
  value: string;
  isLarge?: boolean;
  onChange(text: string): void;
  onSubmit?(text: string): void;
  onClear?(): void;
  /** Drawn behind the text. */
  children?: ReactNode;
};

/** A search or filter field whose direction follows the script of its text. */
export function QueryField({
  ref,
  label,
  placeholder,
  value,
  isLarge = false,
  onChange,
  onSubmit,
  onClear,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const { fontSize, maxFontSizeMultiplier } = useTextMetrics(isLarge ? "field" : "body");
  const lang = detectLanguage(value) ?? "en";

  function clearText(): void {
    onChange("");
    onClear?.();
  }

  return (
    <View
      style={[
        styles.field,
        isLarge && styles.large,
        lang === "fa" && styles.reversed,
        isFocused && styles.focused,
      ]}
    >
      {children}
      <View style={styles.icon}>
        <Icon name="search" color="textMuted" size={isLarge ? 24 : 20} />
      </View>
      <TextInput
        ref={ref}
        aria-label={label}
        value={value}
        placeholder={placeholder}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accent}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        smartInsertDelete={false}
        disableFullscreenUI
        enterKeyHint="search"
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        onChangeText={onChange}
        onSubmitEditing={({ nativeEvent }) => onSubmit?.(nativeEvent.text)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, styles[lang], { fontSize }]}
      />
      {value !== "" && (
        <Touchable aria-label={STRINGS.clearText} onPress={clearText} style={styles.icon}>
          <Icon name="clear" color="textMuted" size={20} />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  field: {
    flexDirection: "row",
    minHeight: 48,
    marginHorizontal: GUTTER,
    marginBottom: 14,
    overflow: "hidden",
    borderRadius: CARD_RADIUS,
    borderWidth: 1.5,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  large: { minHeight: ROW_HEIGHT + 2 },
  reversed: { flexDirection: "row-reverse" },
  focused: { borderColor: colors.accent },
  icon: { width: 48, alignItems: "center", justifyContent: "center" },
  input: {
    flex: 1,
    minWidth: 0,
    zIndex: 1,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: "solid",
    color: colors.text,
  },
  en: { fontFamily: FONT_FAMILIES.en.regular, textAlign: "left", writingDirection: "ltr" },
  fa: { fontFamily: FONT_FAMILIES.fa.regular, textAlign: "right", writingDirection: "rtl" },
}));
