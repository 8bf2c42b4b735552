import { NativeTabs } from "expo-router/unstable-native-tabs";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { ICONS } from "../../constants/icons";
import { TABS } from "../../constants/tabs";
import { FONT_FAMILIES } from "../../constants/typography";
import { IsAboveTabBarContext } from "../../contexts/BottomInsetContext";
import { useColors } from "../../hooks/useColors";

export function NativeTabNavigator(): ReactNode {
  const colors = useColors();
  // On iOS a screen extends under the tab bar, and its safe area inset includes that bar.
  const isAndroid = Platform.OS === "android";
  return (
    <IsAboveTabBarContext value={isAndroid}>
      <NativeTabs
        tintColor={colors.accent}
        backgroundColor={colors.surface}
        indicatorColor={colors.accentSurface}
        iconColor={{ default: colors.textMuted, selected: colors.accent }}
        labelStyle={{ fontFamily: FONT_FAMILIES.en.regular }}
        labelVisibilityMode="labeled"
        disableTransparentOnScrollEdge
      >
        {TABS.map(({ route, label, icon }) => (
          <NativeTabs.Trigger key={route} name={route} disableAutomaticContentInsets={!isAndroid}>
            <NativeTabs.Trigger.Icon sf={ICONS[icon][0]} md={ICONS[icon][1]} />
            <NativeTabs.Trigger.Label>{label}</NativeTabs.Trigger.Label>
          </NativeTabs.Trigger>
        ))}
      </NativeTabs>
    </IsAboveTabBarContext>
  );
}
