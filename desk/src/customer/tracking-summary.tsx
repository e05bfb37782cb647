import type { PropsWithChildren, ReactElement } from "react";
import { MdCheck, MdFlag, MdLocalShipping, MdTripOrigin } from "react-icons/md";

import type { PublicTracking } from "@/common/api";
import { joinDetails } from "@/common/format/join-details";
import { formatDistance } from "@/common/format/measurements";
import { formatAge, formatClockTime, formatDateTime, formatDayHeading } from "@/common/format/times";
import { describePunctuality } from "@/common/presentation/describe-point";
import { useNow } from "@/desk/src/live/use-now";
import { formatTimeZone } from "@/desk/src/preferences/format-time-zone";
import { useLocalization } from "@/desk/src/preferences/localization-provider";
import { Badge, StatusBadge } from "@/desk/src/ui/badge";
import { StepItem } from "@/desk/src/ui/step-item";

export function TrackingSummary({ tracking }: { tracking: PublicTracking }): ReactElement {
  const { t, format } = useLocalization();
  const nowMs = useNow();
  const { startedAt, endedAt, position, destination } = tracking;
  return (
    <div className="rounded-card border bg-surface px-5 pb-1 pt-5 text-[15px] md:w-96 md:self-start">
      <div className="flex flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <h1 className="min-w-0 break-words text-lg font-bold tracking-tight">{tracking.title}</h1>
        <StatusBadge status={tracking.status} />
      </div>
      <ArrivalHeadline tracking={tracking} />
      <ol className="mt-4 border-t pt-4">
        <StepItem
          icon={startedAt ? MdCheck : MdTripOrigin}
          tone={startedAt ? "success" : "textSecondary"}
          title={startedAt ? t("timeline.started") : t("customer.preparing")}
          detail={startedAt ? formatDateTime(format, startedAt, nowMs) : t("customer.positionAfterStart")}
        />
        {position && (
          <StepItem
            icon={MdLocalShipping}
            tone="brandText"
            title={
              destination?.distanceKm
                ? t("customer.remaining", { distance: formatDistance(format, destination.distanceKm) })
                : t("list.onTheRoad")
            }
            detail={t("customer.positionAge", { age: formatAge(format, position.at, nowMs) })}
          />
        )}
        {destination && (
          <StepItem
            icon={endedAt ? MdCheck : MdFlag}
            tone={endedAt ? "success" : "textSecondary"}
            title={destination.name}
            detail={joinDetails(
              t("customer.destination"),
              destination.dueAt &&
                t("stop.time.dueAt", { time: formatDateTime(format, destination.dueAt, nowMs) }),
            )}
          />
        )}
      </ol>
    </div>
  );
}

function ArrivalHeadline({
  tracking: { endedAt, destination, estimateState },
}: {
  tracking: PublicTracking;
}): ReactElement | null {
  const { t, format } = useLocalization();
  if (endedAt) return <LargeTime label={format.t("status.UNLOADED")} timestamp={endedAt} />;
  if (destination?.arrivesAt) {
    const punctuality = describePunctuality(format, destination.lateByMinutes);
    return (
      <LargeTime label={t("customer.estimatedArrival")} timestamp={destination.arrivesAt}>
        {punctuality && <Badge tone={punctuality.tone}>{punctuality.text}</Badge>}
      </LargeTime>
    );
  }
  if (destination?.arrivedAt)
    return <LargeTime label={format.t("pointState.arrived")} timestamp={destination.arrivedAt} />;
  if (estimateState === "available") return null;
  return <p className="mt-2 text-textSecondary">{format.t(`arrival.unavailable.${estimateState}`)}</p>;
}

function LargeTime({
  label,
  timestamp,
  children,
}: PropsWithChildren<{ label: string; timestamp: string }>): ReactElement {
  const { format } = useLocalization();
  return (
    <div className="mt-3">
      <p className="text-textSecondary">
        {joinDetails(label, formatDayHeading(format, timestamp, useNow()))}
      </p>
      <p className="flex flex-wrap items-center gap-x-3">
        <time dateTime={timestamp} className="text-5xl font-extrabold leading-tight tracking-tight">
          {formatClockTime(format, timestamp)}
        </time>
        {children}
      </p>
      <p className="text-[13px] text-textSecondary">{formatTimeZone(format)}</p>
    </div>
  );
}
