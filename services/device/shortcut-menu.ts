import * as QuickActions from "expo-quick-actions";
import { Platform } from "react-native";
import type { Shortcut, ShortcutMenu } from "../../core/system-integration/shortcuts";

const IOS_ICONS: Record<Shortcut["icon"], string> = {
  search: "symbol:magnifyingglass",
  favourite: "symbol:star",
  recent: "symbol:clock.arrow.circlepath",
};

export const shortcutMenu: ShortcutMenu = {
  setShortcuts: (shortcuts) =>
    QuickActions.setItems(
      // The id is the URL, so that external-links.ts treats a shortcut like any other link.
      shortcuts.map(({ url, title, subtitle, icon }) => ({
        id: url,
        title,
        subtitle,
        icon: Platform.OS === "ios" ? IOS_ICONS[icon] : `shortcut_${icon}`,
      }))
    ),
};
