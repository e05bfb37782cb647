import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";

import { mergeClasses } from "@/common/presentation/merge-classes";

interface FooterProps extends Pick<ViewProps, "onLayout" | "children"> {
  /** Set it while content scrolls behind the footer's edge. */
  hasDivider: boolean;
}

/** Holds the actions at the bottom of a screen or sheet. */
export function Footer({ hasDivider, ...props }: FooterProps): ReactElement {
  return (
    <View
      className={mergeClasses(
        "gap-3 border-t bg-background px-4 py-3",
        hasDivider ? "border-border" : "border-background",
      )}
      {...props}
    />
  );
}
