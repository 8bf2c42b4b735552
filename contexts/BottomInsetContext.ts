import { createContext, use } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** True where a tab bar below the screen already keeps it clear of the system's bottom bar. */
export const IsAboveTabBarContext = createContext(false);

export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return use(IsAboveTabBarContext) ? 0 : bottom;
}
