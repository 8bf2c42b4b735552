import { Tabs } from "expo-router/js-tabs";
import type { ComponentProps, ReactNode } from "react";
import { Text, View } from "react-native";
import { Touchable } from "../components/button/Touchable";
import { Icon } from "../components/icon/Icon";
import { TABS } from "../constants/tabs";
import { FONT_FAMILIES } from "../constants/typography";
import { IsAboveTabBarContext } from "../contexts/BottomInsetContext";
import { createStyleHook } from "../hooks/useColors";

type TabBarProps = Parameters<NonNullable<ComponentProps<typeof Tabs>["tabBar"]>>[0];

function PlainTabBar({ state, navigation }: TabBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.bar}>
      {TABS.map(({ route, label, icon }) => {
        const isSelected = state.routes[state.index].name === route;
        return (
          <Touchable
            key={route}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route)}
            style={styles.tab}
          >
            <Icon name={icon} size={24} color={isSelected ? "accent" : "textMuted"} />
            <Text style={[styles.label, isSelected && styles.selectedLabel]}>{label}</Text>
          </Touchable>
        );
      })}
    </View>
  );
}

/** Stands in for the phone's native tab bar. */
export function PlainTabNavigator(): ReactNode {
  return (
    <IsAboveTabBarContext value>
      <Tabs tabBar={(props) => <PlainTabBar {...props} />} screenOptions={{ headerShown: false }} />
    </IsAboveTabBarContext>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: {
    flexDirection: "row",
    paddingTop: 6,
    paddingBottom: 18,
    borderTopWidth: 1,
    borderTopColor: colors.separator,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, gap: 3, minHeight: 48 },
  label: { fontFamily: FONT_FAMILIES.en.regular, fontSize: 11, color: colors.textMuted },
  selectedLabel: { color: colors.accent },
}));
