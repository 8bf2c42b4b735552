import type { ReactNode } from "react";
import { View } from "react-native";
import { GUTTER, ROW_HEIGHT } from "../../constants/spacing";
import { createStyleHook } from "../../hooks/useColors";
import { Touchable } from "../button/Touchable";
import { PressableRow } from "../card/PressableRow";
import { AppText } from "../text/AppText";
import { SwitchTrack } from "./SwitchTrack";

type SwitchProps = {
  label: string;
  hint?: string;
  value: boolean;
  isDisabled?: boolean;
  onChange(value: boolean): void;
};

/** The whole row is the switch, for touch and for screen readers. */
export function SwitchRow({
  label,
  hint,
  value,
  isDisabled = false,
  onChange,
}: SwitchProps): ReactNode {
  const styles = useStyles();
  const isOn = value && !isDisabled;
  return (
    <PressableRow
      role="switch"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
    >
      <View style={styles.switchText}>
        <AppText color={isDisabled ? "textMuted" : "text"}>{label}</AppText>
        {hint && (
          <AppText variant="caption" color="textMuted">
            {hint}
          </AppText>
        )}
      </View>
      <SwitchTrack isOn={isOn} isDisabled={isDisabled} />
    </PressableRow>
  );
}

type ChoiceProps<Value> = {
  label: string;
  options: readonly Value[];
  value: Value;
  formatOption?(option: Value): string;
  onChange(value: Value): void;
};

export function ChoiceRow<Value extends string | number>({
  label,
  options,
  value,
  formatOption = String,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <AppText>{label}</AppText>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {options.map((option) => (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === value}
            onPress={() => onChange(option)}
          >
            <View style={[styles.option, option === value && styles.selectedOption]}>
              <AppText
                variant="note"
                fontStyle={option === value ? "bold" : "regular"}
                color={option === value ? "surface" : "text"}
              >
                {formatOption(option)}
              </AppText>
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  switchText: { flex: 1 },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "space-between",
    columnGap: 12,
    rowGap: 6,
    minHeight: ROW_HEIGHT,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
  options: {
    flexDirection: "row",
    flexWrap: "wrap",
    maxWidth: "100%",
    paddingHorizontal: 2,
    borderRadius: 13,
    backgroundColor: colors.background,
  },
  option: {
    minWidth: 40,
    minHeight: 36,
    marginVertical: 4,
    paddingHorizontal: 10,
    borderRadius: 10,
    alignItems: "center",
    justifyContent: "center",
  },
  selectedOption: { backgroundColor: colors.accent },
}));
