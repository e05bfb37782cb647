import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { isOperatorPoint } from "@/common/delivery/points";
import { joinDetails } from "@/common/format/join-details";
import { formatDistance } from "@/common/format/measurements";
import { formatDateTime } from "@/common/format/times";
import { POINT_APPEARANCE } from "@/common/presentation/appearance";
import { formatPointName } from "@/common/presentation/describe-point";
import { Badge } from "@/components/ui/badge";
import type { SegmentPosition } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { TimelineRow } from "@/components/ui/timeline-row";
import { useNowMs } from "@/hooks/use-now";
import { useFormatContext } from "@/hooks/use-settings";
import type { PointProgress } from "@/lib/trip/trip-progress";

import { ArrivalLine } from "./arrival-time";

/** A longer name gets the row's full width, with its state or distance on the next line. */
export const LONG_NAME_LENGTH = 32;

const STATE_BADGES = {
  pending: { labelKey: "common:pointState.pending", tone: "textSecondary" },
  arrived: { labelKey: "common:pointState.arrived", tone: "info" },
  done: { labelKey: "common:pointState.done", tone: "success" },
  passed: { labelKey: "common:pointState.passed", tone: "textSecondary" },
  notDone: { labelKey: "tasks.notDone", tone: "warning" },
} as const;

export function PointSummary({
  progress,
  ...position
}: SegmentPosition & { progress: PointProgress }): ReactElement {
  const { t } = useTranslation(["app", "common"]);
  const format = useFormatContext();
  const timeText = usePointTimeText(progress);
  const { point, arrival, isAlongRoute } = progress;
  const name = formatPointName(format, point);
  const isNameLong = name.length > LONG_NAME_LENGTH;
  const state = getDisplayState(progress);
  const distanceKm = state === "pending" ? progress.distanceKm : null;

  const stateOrDistance =
    distanceKm === null ? (
      <Badge label={t(STATE_BADGES[state].labelKey)} tone={STATE_BADGES[state].tone} />
    ) : (
      <Text variant="label" isNumeric>
        {formatDistance(format, distanceKm)}
      </Text>
    );
  return (
    <TimelineRow
      {...position}
      appearance={state === "done" ? { icon: "check", tone: "success" } : POINT_APPEARANCE[point.type]}
      title={name}
      titleTrailing={!isNameLong && stateOrDistance}
      detail={joinDetails(t(`common:pointType.${point.type}`), timeText)}
      detailTrailing={
        <>
          {isNameLong && stateOrDistance}
          {distanceKm !== null && !isAlongRoute && (
            <Text variant="caption" className="ml-auto">
              {t("tasks.straightLine")}
            </Text>
          )}
        </>
      }
    >
      {arrival && <ArrivalLine arrival={arrival} />}
    </TimelineRow>
  );
}

/** A city or border counts as pending inside its wide radius, until the truck has passed it. */
function getDisplayState({ point, isPassed }: PointProgress): keyof typeof STATE_BADGES {
  if (point.state === "done") return "done";
  if (isPassed) return point.type === "task" ? "notDone" : "passed";
  return isOperatorPoint(point) ? point.state : "pending";
}

/** The latest recorded time at the point or, before the truck reaches it, its due time. */
function usePointTimeText({ point, isPassed }: PointProgress): string | null {
  const { t } = useTranslation("app");
  const format = useFormatContext();
  const nowMs = useNowMs();
  if (!isOperatorPoint(point))
    return isPassed && point.arrivedAt ? formatDateTime(format, point.arrivedAt, nowMs) : null;

  for (const field of ["departedAt", "doneAt", "arrivedAt", "dueAt"] as const) {
    const timestamp = point[field];
    if (timestamp) return t(`tasks.${field}`, { time: formatDateTime(format, timestamp, nowMs) });
  }
  return null;
}
