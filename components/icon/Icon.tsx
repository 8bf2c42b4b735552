import { SymbolView } from "expo-symbols";
import type { ReactNode } from "react";
import { Platform, View } from "react-native";
import type { ColorName } from "../../constants/colors";
import { ICONS, type IconName } from "../../constants/icons";
import { useAppearance } from "../../contexts/AppearanceContext";
import { useColors } from "../../hooks/useColors";

type Props = { name: IconName; size?: number; color?: ColorName };

export function Icon({ name, size = 22, color = "accent" }: Props): ReactNode {
  const colors = useColors();
  const { systemFontScale } = useAppearance();
  const [sfSymbol, materialSymbol] = ICONS[name];
  return (
    <View aria-hidden>
      <SymbolView
        name={{ ios: sfSymbol, android: materialSymbol, web: materialSymbol }}
        // Android draws the symbol as text, which the system's text size would push out of its box.
        size={Platform.OS === "android" ? size / systemFontScale : size}
        style={{ width: size, height: size }}
        tintColor={colors[color]}
      />
    </View>
  );
}
