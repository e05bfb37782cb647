import type { PropsWithChildren, ReactElement } from "react";
import { View, type ViewStyle } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { TRANSITION_DURATION_MS } from "./motion";

const POSITION: ViewStyle = { position: "absolute", top: 0, left: 0, right: 0 };

/** Covers the current screen's header, where it hides neither the main action nor the keyboard. */
export function TopOverlay({ children }: PropsWithChildren): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <Animated.View entering={FadeInUp.duration(TRANSITION_DURATION_MS)} style={POSITION}>
      <View className="border-b border-border bg-background" style={{ paddingTop: top }}>
        <View className="min-h-[76px] justify-center px-4 py-3">{children}</View>
      </View>
    </Animated.View>
  );
}
