import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";

import { mergeClasses } from "@/common/presentation/merge-classes";

interface CardProps extends PropsWithChildren {
  /** Marks the current, selected or unread item. */
  isHighlighted?: boolean;
  className?: string;
}

export function Card({ isHighlighted = false, className, children }: CardProps): ReactElement {
  return (
    <View
      className={mergeClasses(
        "overflow-hidden rounded-card border bg-surface p-4",
        isHighlighted ? "border-brand" : "border-border",
        className,
      )}
    >
      {isHighlighted && <View className="absolute inset-0 bg-brand/7" />}
      {children}
    </View>
  );
}

export interface SegmentPosition {
  isFirst: boolean;
  isLast: boolean;
}

/** One row's part of a card, for a virtualized list, which cannot wrap its rows in one view. */
export function CardSegment({ isFirst, isLast, children }: PropsWithChildren<SegmentPosition>): ReactElement {
  return (
    <View
      className={mergeClasses(
        "border-x border-border bg-surface px-4",
        isFirst && "rounded-t-card border-t pt-1",
        isLast && "mb-3 rounded-b-card border-b pb-1",
      )}
    >
      {children}
    </View>
  );
}
