import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { mergeClasses } from "@/common/presentation/merge-classes";
import { useBottomInset } from "@/hooks/use-bottom-inset";

/** Paints the background from edge to edge and keeps the content inside the safe area. */
export function Screen({ className, children }: PropsWithChildren<{ className?: string }>): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  const bottom = useBottomInset();
  return (
    <View
      testID="screen"
      className={mergeClasses("flex-1 bg-background", className)}
      style={{ paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
    >
      {children}
    </View>
  );
}
