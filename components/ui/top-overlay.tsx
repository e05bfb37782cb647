import type { PropsWithChildren, ReactElement } from "react";
import type { ViewStyle } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "@/hooks/use-theme";

import { TRANSITION_DURATION_MS } from "./motion";

const FRAME: ViewStyle = { position: "absolute", left: 12, right: 12, marginTop: 8, borderRadius: 18 };
const SHADOW_ALPHA_HEX = "66";

/** Floats over the current screen's header, where it hides neither the main action nor the keyboard. */
export function TopOverlay({ children }: PropsWithChildren): ReactElement {
  const { top } = useSafeAreaInsets();
  const { palette } = useTheme();
  return (
    <Animated.View
      entering={FadeInUp.duration(TRANSITION_DURATION_MS)}
      style={{ ...FRAME, top, boxShadow: `0 6px 24px ${palette.scrim}${SHADOW_ALPHA_HEX}` }}
    >
      {children}
    </Animated.View>
  );
}
