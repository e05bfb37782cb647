import { useState } from "react";
import type { ScrollViewProps } from "react-native";

/** Less overflow than this hides only the content's bottom padding. */
const OVERFLOW_TOLERANCE_DP = 16;

interface ScrollOverflow {
  isOverflowing: boolean;
  /** Spread them onto the scroll view or list. */
  measurementProps: Pick<ScrollViewProps, "onLayout" | "onContentSizeChange">;
}

export function useScrollOverflow(): ScrollOverflow {
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  return {
    isOverflowing: contentHeight > viewportHeight + OVERFLOW_TOLERANCE_DP,
    measurementProps: {
      onLayout: (event) => setViewportHeight(event.nativeEvent.layout.height),
      onContentSizeChange: (_width, height) => setContentHeight(height),
    },
  };
}
