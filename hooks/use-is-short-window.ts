import { useWindowDimensions } from "react-native";

const SHORT_WINDOW_MAX_HEIGHT_DP = 760;

/** Large text makes a window short too, because fewer lines fit in it. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / Math.max(1, fontScale) <= SHORT_WINDOW_MAX_HEIGHT_DP;
}
