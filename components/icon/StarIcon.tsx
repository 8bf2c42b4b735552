import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";
import { useColors } from "../../hooks/useColors";

const STAR_PATH =
  "M12 3.2l2.65 5.9 6.4.68-4.8 4.32 1.36 6.3L12 17.2l-5.61 3.2 1.36-6.3-4.8-4.32 6.4-.68z";

/** Drawn as a path, because the Material Symbols font on Android has no filled star. */
export function StarIcon({ isFilled }: { isFilled: boolean }): ReactNode {
  const colors = useColors();
  const color = isFilled ? colors.favourite : colors.accent;
  return (
    <Svg width={26} height={26} viewBox="0 0 24 24">
      <Path
        d={STAR_PATH}
        fill={isFilled ? color : "none"}
        stroke={color}
        strokeWidth={1.8}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
