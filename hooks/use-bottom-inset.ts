import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useIsInTab } from "./use-is-in-tab";

/** The bottom safe-area inset, or 0 inside a tab, where the tab bar covers that area. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useIsInTab() ? 0 : bottom;
}
