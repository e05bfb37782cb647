import type { ReactElement } from "react";
import { MdBolt } from "react-icons/md";

import type { ArrivalEstimate, Delivery, DeliveryProgress } from "@/common/api";
import { joinDetails } from "@/common/format/join-details";
import { formatDistance, formatSpeed } from "@/common/format/measurements";
import { formatDateTime } from "@/common/format/times";
import { PROBLEM_APPEARANCE } from "@/common/presentation/appearance";
import { describePunctuality } from "@/common/presentation/describe-point";
import { describeStatusSituation, type Situation } from "@/desk/src/deliveries/describe-delivery";
import { SituationLine } from "@/desk/src/deliveries/situation-line";
import { useNow } from "@/desk/src/live/use-now";
import type { Localization } from "@/desk/src/preferences/localization";
import { useLocalization } from "@/desk/src/preferences/localization-provider";
import { hasLowBattery } from "@/desk/src/problems/describe-cause";
import { Figure } from "@/desk/src/ui/figure";

interface DeliveryFiguresProps {
  delivery: Delivery;
  progress?: DeliveryProgress;
}

const FIGURE_LIST_CLASSES = "flex flex-wrap justify-between gap-x-3 gap-y-2 px-4 py-3";

export function DeliveryFigures({ delivery, progress }: DeliveryFiguresProps): ReactElement {
  const localization = useLocalization();
  const { t, format } = localization;
  const nowMs = useNow();
  const { distanceKm, lastPosition, device } = progress ?? delivery;
  const distanceFigure = <Figure label={t("figure.driven")}>{formatDistance(format, distanceKm)}</Figure>;

  if (delivery.startedAt && delivery.endedAt) {
    return (
      <dl className={`rounded-card border ${FIGURE_LIST_CLASSES}`}>
        {distanceFigure}
        <Figure label={t("figure.started")}>{formatDateTime(format, delivery.startedAt, nowMs)}</Figure>
        <Figure label={t("figure.ended")}>{formatDateTime(format, delivery.endedAt, nowMs)}</Figure>
      </dl>
    );
  }

  const estimate = progress?.arrivalEstimate;
  const nextArrival = estimate?.arrivals[0];
  const speedKmh = estimate?.state === "stale_position" ? null : (lastPosition?.speedKmh ?? null);
  const situations = listSituations(localization, { delivery, progress }, nowMs);
  return (
    <div className="rounded-card border">
      <dl className={FIGURE_LIST_CLASSES}>
        <Figure label={t("figure.nextStop")}>
          {nextArrival && formatDateTime(format, nextArrival.arrivesAt, nowMs)}
        </Figure>
        <Figure label={t("figure.speed")}>{speedKmh !== null && formatSpeed(format, speedKmh)}</Figure>
        {distanceFigure}
        <Figure label={t("figure.battery")}>
          {typeof device?.batteryPercent === "number" && (
            <span className={`flex items-center ${hasLowBattery(device) ? "text-danger" : ""}`}>
              {t("figure.percent", { percent: device.batteryPercent })}
              {device.charging && <MdBolt role="img" className="text-success" title={t("figure.charging")} />}
            </span>
          )}
        </Figure>
      </dl>
      <div className="space-y-1 border-t px-4 py-2 empty:hidden">
        {situations.map((situation) => (
          <SituationLine key={situation.icon} {...situation} />
        ))}
      </div>
    </div>
  );
}

function listSituations(
  localization: Localization,
  { delivery, progress }: DeliveryFiguresProps,
  nowMs: number,
): Situation[] {
  const statusNote = delivery.statusChanges.findLast((change) => change.outcome === "applied")?.note ?? null;
  const locationOff = {
    ...PROBLEM_APPEARANCE.location_off,
    text: localization.format.t("problem.kind.location_off"),
  };
  return [
    describeStatusSituation(localization, { ...delivery, statusNote }, nowMs),
    progress?.device?.locationEnabled === false ? locationOff : null,
    progress ? describeNextStop(localization, delivery, progress.arrivalEstimate) : null,
  ].filter((situation) => situation !== null);
}

function describeNextStop(
  { format }: Localization,
  delivery: Delivery,
  { state, arrivals }: ArrivalEstimate,
): Situation | null {
  if (state !== "available")
    return { icon: "flag", tone: "textSecondary", text: format.t(`arrival.unavailable.${state}`) };
  const [arrival] = arrivals;
  if (!arrival) return null;
  const name = delivery.points.find((point) => point.id === arrival.pointId)?.name;
  return {
    icon: "flag",
    tone: arrival.lateByMinutes ? "warning" : "textSecondary",
    text: joinDetails(
      name,
      formatDistance(format, arrival.distanceKm),
      describePunctuality(format, arrival.lateByMinutes)?.text,
    ),
  };
}
