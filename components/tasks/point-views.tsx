import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { isOperatorPoint } from "@/common/delivery/points";
import { Card, CardSegment, type SegmentPosition } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import type { PointProgress } from "@/lib/trip/trip-progress";

import { StalePositionNote } from "./arrival-time";
import { PointButtons } from "./point-buttons";
import { PointSummary } from "./point-summary";

interface PointRowProps extends SegmentPosition {
  progress: PointProgress;
  /** Not called for a city or border, which has no actions. */
  onPress: () => void;
}

export function PointRow({ progress, onPress, ...position }: PointRowProps): ReactElement {
  const summary = <PointSummary progress={progress} {...position} />;
  return (
    <CardSegment {...position}>
      {isOperatorPoint(progress.point) ? (
        <Pressable role="button" onPress={onPress} className="active:opacity-60">
          {summary}
        </Pressable>
      ) : (
        <View accessible>{summary}</View>
      )}
    </CardSegment>
  );
}

interface PointCardProps {
  progress: PointProgress;
  onMarkedDone: () => void;
}

export function PointCard({ progress, onMarkedDone }: PointCardProps): ReactElement {
  const { point } = progress;
  return (
    <Card isHighlighted className="mb-3 pt-1">
      <PointSummary progress={progress} isFirst isLast />
      {point.state === "pending" && <StalePositionNote className="pb-2" />}
      {point.note ? <Text className="pb-3">{point.note}</Text> : null}
      <PointButtons point={point} onMarkedDone={onMarkedDone} />
    </Card>
  );
}
