import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";

/** A small surface that keeps an icon and its text readable over the map. */
export function Pill({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="min-h-12 shrink flex-row items-center gap-2 rounded-button border border-border bg-surface px-3.5 py-0.5">
      {children}
    </View>
  );
}
