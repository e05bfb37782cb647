import type { ReactElement, ReactNode } from "react";
import { MdCheck } from "react-icons/md";

import type { Point, PointArrival } from "@/common/api";
import { isOperatorPoint } from "@/common/delivery/points";
import { joinDetails } from "@/common/format/join-details";
import { formatDistance } from "@/common/format/measurements";
import { formatDateTime } from "@/common/format/times";
import { POINT_APPEARANCE } from "@/common/presentation/appearance";
import { describePunctuality, formatPointName } from "@/common/presentation/describe-point";
import { useNow } from "@/desk/src/live/use-now";
import { useLocalization } from "@/desk/src/preferences/localization-provider";
import { Badge } from "@/desk/src/ui/badge";
import { SHARED_ICONS } from "@/desk/src/ui/shared-icons";
import { StepItem, StepNote } from "@/desk/src/ui/step-item";

const TIME_FIELDS = ["dueAt", "arrivedAt", "departedAt"] as const;

interface PointItemProps {
  point: Point;
  /** The stop's number on the map. */
  number?: number;
  arrival?: PointArrival;
  menu: ReactNode;
}

export function PointItem({ point, number, arrival, menu }: PointItemProps): ReactElement {
  const { t, format } = useLocalization();
  const nowMs = useNow();
  const { icon, tone } = POINT_APPEARANCE[point.type];
  const isStop = isOperatorPoint(point);
  const isDone = isStop && point.state === "done";
  const punctuality = describePunctuality(format, arrival?.lateByMinutes ?? null);
  const times = isStop
    ? TIME_FIELDS.map(
        (field) =>
          point[field] && t(`stop.time.${field}`, { time: formatDateTime(format, point[field], nowMs) }),
      )
    : [point.arrivedAt && formatDateTime(format, point.arrivedAt, nowMs)];

  return (
    <StepItem
      icon={isDone ? MdCheck : SHARED_ICONS[icon]}
      tone={isDone ? "success" : tone}
      title={formatPointName(format, point)}
      detail={joinDetails(
        number !== undefined && t("stop.numbered", { number }),
        format.t(`pointType.${point.type}`),
        arrival && formatDistance(format, arrival.distanceKm),
        ...times,
      )}
      trailing={
        <>
          <StateBadge point={point} />
          {menu}
        </>
      }
    >
      {arrival && (
        <p className="mt-1 flex flex-wrap items-center gap-x-2 text-[13px] font-semibold">
          {t("stop.time.arrivesAt", { time: formatDateTime(format, arrival.arrivesAt, nowMs) })}
          {punctuality && <Badge tone={punctuality.tone}>{punctuality.text}</Badge>}
        </p>
      )}
      <StepNote note={point.note} />
    </StepItem>
  );
}

function StateBadge({ point }: { point: Point }): ReactElement | null {
  const { format } = useLocalization();
  if (point.state === "pending") return null;
  if (!isOperatorPoint(point))
    return (
      <Badge tone="textSecondary">
        {format.t(point.departedAt ? "pointState.passed" : "pointState.arrived")}
      </Badge>
    );
  return (
    <Badge tone={point.state === "done" ? "success" : "info"}>{format.t(`pointState.${point.state}`)}</Badge>
  );
}
