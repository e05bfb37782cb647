import type { ReactElement } from "react";

import { formatDayHeading } from "@/common/format/times";
import { mergeClasses } from "@/common/presentation/merge-classes";
import { useNowMs } from "@/hooks/use-now";
import { useFormatContext } from "@/hooks/use-settings";

import { Text } from "./text";

/** It reads the clock itself, so that a new minute re-renders this line and not its list. */
export function DayHeading({
  timestamp,
  className,
}: {
  timestamp: string;
  className?: string;
}): ReactElement {
  const format = useFormatContext();
  const nowMs = useNowMs();
  return (
    <Text role="heading" variant="overline" className={mergeClasses("py-2", className)}>
      {formatDayHeading(format, timestamp, nowMs)}
    </Text>
  );
}
