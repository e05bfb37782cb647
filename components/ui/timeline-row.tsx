import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { mergeClasses } from "@/common/presentation/merge-classes";

import type { SegmentPosition } from "./card";
import { type IconAppearance, IconTile } from "./icon-tile";
import { Text } from "./text";

interface TimelineRowProps extends PropsWithChildren, SegmentPosition {
  appearance: IconAppearance;
  title: string;
  titleTrailing: ReactNode;
  detail: string;
  detailTrailing: ReactNode;
}

/** A row whose icon is joined by a line to those of its neighbours. */
export function TimelineRow({
  appearance,
  title,
  titleTrailing,
  detail,
  detailTrailing,
  isFirst,
  isLast,
  children,
}: TimelineRowProps): ReactElement {
  return (
    <View className={mergeClasses("flex-row gap-3", isFirst && "pt-3", isLast && "pb-3")}>
      <View className={mergeClasses(!isLast && "min-h-16")}>
        <IconTile icon={appearance.icon} tone={appearance.tone} />
        {!isLast && <View className="absolute bottom-1 left-[21px] top-12 w-0.5 rounded-full bg-border" />}
      </View>
      <View className={mergeClasses("flex-1", !isLast && "pb-4")}>
        <View className="flex-row items-start gap-2">
          <Text variant="label" className="min-w-0 flex-1">
            {title}
          </Text>
          {titleTrailing}
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="secondary" className="shrink">
            {detail}
          </Text>
          {detailTrailing}
        </View>
        {children}
      </View>
    </View>
  );
}
