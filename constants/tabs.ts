import type { IconName } from "./icons";

export const TABS: { route: string; label: string; icon: IconName }[] = [
  { route: "index", label: "Search", icon: "search" },
  { route: "history", label: "History", icon: "history" },
  { route: "favourites", label: "Favourites", icon: "star" },
  { route: "verbs", label: "Verbs", icon: "table" },
  { route: "settings", label: "Settings", icon: "settings" },
];
