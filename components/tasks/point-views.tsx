import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import type { Point } from "@/common/api";
import { isOperatorPoint } from "@/common/delivery/points";
import { joinDetails } from "@/common/format/join-details";
import { formatDistance } from "@/common/format/measurements";
import { formatDateTime } from "@/common/format/times";
import { POINT_APPEARANCE } from "@/common/presentation/appearance";
import { formatPointName } from "@/common/presentation/describe-point";
import { Badge } from "@/components/ui/badge";
import { Card, CardSegment, type SegmentPosition } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { TimelineRow } from "@/components/ui/timeline-row";
import { useNowMs } from "@/hooks/use-now";
import { useFormatContext } from "@/hooks/use-settings";
import type { PointProgress } from "@/lib/trip/trip-progress";

import { ArrivalLine } from "./arrival-time";
import { PointButtons } from "./point-buttons";

interface PointViewProps {
  progress: PointProgress;
}

export function PointRow({
  progress,
  onPress,
  ...position
}: PointViewProps & SegmentPosition & { onPress: () => void }): ReactElement {
  return (
    <CardSegment {...position}>
      {isOperatorPoint(progress.point) ? (
        <Pressable role="button" onPress={onPress} className="active:opacity-60">
          <PointSummary progress={progress} {...position} />
        </Pressable>
      ) : (
        <View accessible>
          <PointSummary progress={progress} {...position} />
        </View>
      )}
    </CardSegment>
  );
}

export function PointCard({
  progress,
  onMarkedDone,
}: PointViewProps & { onMarkedDone: () => void }): ReactElement {
  const { point } = progress;
  return (
    <Card isHighlighted className="mb-3 pt-1">
      <PointSummary progress={progress} isFirst isLast />
      {point.note ? <Text className="pb-3">{point.note}</Text> : null}
      <PointButtons point={point} onMarkedDone={onMarkedDone} />
    </Card>
  );
}

export function PointSummary({ progress, ...position }: PointViewProps & SegmentPosition): ReactElement {
  const format = useFormatContext();
  const { point, arrival } = progress;
  const timeText = usePointTimeText(point);
  return (
    <TimelineRow
      {...position}
      appearance={point.state === "done" ? { icon: "check", tone: "success" } : POINT_APPEARANCE[point.type]}
      title={formatPointName(format, point)}
      detail={joinDetails(format.t(`pointType.${point.type}`), timeText)}
      trailing={<PointStateOrDistance progress={progress} />}
    >
      {arrival && point.state === "pending" && <ArrivalLine arrival={arrival} />}
    </TimelineRow>
  );
}

function PointStateOrDistance({
  progress: { point, distanceKm, isAlongRoute, isPassed },
}: PointViewProps): ReactElement {
  const { t } = useTranslation(["app", "common"]);
  const format = useFormatContext();
  if (point.state === "done") return <Badge label={t("common:pointState.done")} tone="success" />;
  if (point.state === "arrived" && isOperatorPoint(point) && !isPassed)
    return <Badge label={t("common:pointState.arrived")} tone="info" />;
  if (isPassed && point.type === "task") return <Badge label={t("tasks.notDone")} tone="warning" />;
  if (isPassed) return <Badge label={t("common:pointState.passed")} tone="textSecondary" />;
  if (distanceKm === null) return <Badge label={t("common:pointState.pending")} tone="textSecondary" />;
  return (
    <View className="items-end">
      <Text variant="label" isNumeric>
        {formatDistance(format, distanceKm)}
      </Text>
      {!isAlongRoute && <Text variant="caption">{t("tasks.straightLine")}</Text>}
    </View>
  );
}

/** The latest recorded time at the point or, before the truck reaches it, its due time. */
function usePointTimeText(point: Point): string | null {
  const { t } = useTranslation("app");
  const format = useFormatContext();
  const nowMs = useNowMs();
  if (!isOperatorPoint(point)) return point.arrivedAt && formatDateTime(format, point.arrivedAt, nowMs);

  for (const field of ["departedAt", "doneAt", "arrivedAt", "dueAt"] as const) {
    const timestamp = point[field];
    if (timestamp) return t(`tasks.${field}`, { time: formatDateTime(format, timestamp, nowMs) });
  }
  return null;
}
