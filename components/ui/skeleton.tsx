import { type PropsWithChildren, type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from "react-native-reanimated";

import { Card } from "./card";
import { Icon } from "./icon";

const PULSE_DURATION_MS = 800;
const PULSE_MIN_OPACITY = 0.45;

/** Pulses `children`, which outline the content that is loading. */
export function Skeleton({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation("app");
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={t("general.loading")} style={pulseStyle}>
      {children}
    </Animated.View>
  );
}

export function ListSkeleton({ rowCount }: { rowCount: number }): ReactElement {
  return (
    <Card className="py-1">
      <Skeleton>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className="flex-row items-center gap-3 py-3">
            <View className="h-11 w-11 rounded-tile bg-fill" />
            <View className="flex-1 gap-2">
              <View className="h-4 w-3/4 rounded-full bg-fill" />
              <View className="h-3 w-1/2 rounded-full bg-fill" />
            </View>
          </View>
        ))}
      </Skeleton>
    </Card>
  );
}

export function PhotoSkeleton(): ReactElement {
  return (
    <View className="flex-1 justify-center p-4">
      <Skeleton>
        <View className="h-96 items-center justify-center rounded-card bg-surface">
          <Icon name="image" color="textSecondary" size={48} />
        </View>
      </Skeleton>
    </View>
  );
}
