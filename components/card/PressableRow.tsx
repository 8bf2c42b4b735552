import type { ReactNode } from "react";
import { Pressable } from "react-native";
import { GUTTER, ROW_HEIGHT } from "../../constants/spacing";
import { createStyleHook } from "../../hooks/useColors";
import type { TouchableProps } from "../button/Touchable";

export function PressableRow({ style, ...pressableProps }: TouchableProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.row, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    columnGap: 12,
    minHeight: ROW_HEIGHT,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    backgroundColor: colors.surface,
  },
  pressed: { backgroundColor: colors.accentSurface },
}));
