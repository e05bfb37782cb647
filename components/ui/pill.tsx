import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";

import { mergeClasses } from "@/common/presentation/merge-classes";

/** A small surface that keeps an icon and its text readable over the map. */
export function Pill({ className, children }: PropsWithChildren<{ className?: string }>): ReactElement {
  return (
    <View
      className={mergeClasses(
        "min-h-12 shrink flex-row items-center gap-2 rounded-button border border-border bg-surface px-3.5 py-0.5",
        className,
      )}
    >
      {children}
    </View>
  );
}
