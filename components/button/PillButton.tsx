import type { ReactNode } from "react";
import { GUTTER, TOUCH_TARGET } from "../../constants/spacing";
import { createStyleHook } from "../../hooks/useColors";
import { Touchable, type TouchableProps } from "./Touchable";

export function PillButton({ style, ...touchableProps }: TouchableProps): ReactNode {
  const styles = useStyles();
  return <Touchable style={[styles.pill, style]} {...touchableProps} />;
}

const useStyles = createStyleHook((colors) => ({
  pill: {
    flexDirection: "row",
    gap: 8,
    maxWidth: "100%",
    paddingHorizontal: GUTTER,
    paddingVertical: 6,
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: colors.accentSurface,
  },
}));
