import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Point } from "@/common/api";
import { joinDetails } from "@/common/format/join-details";
import { formatDistance, formatDistanceParts } from "@/common/format/measurements";
import { ArrivalTime } from "@/components/tasks/arrival-time";
import { useMarkDoneWithUndo } from "@/components/tasks/use-point-actions";
import { Button } from "@/components/ui/button";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { useFormatContext } from "@/hooks/use-settings";
import type { PointProgress, TripProgress } from "@/lib/trip/trip-progress";

/** A more distant border would only push the stop's note out of its line. */
const BORDER_MENTION_DISTANCE_KM = 100;

interface NextStopSummaryProps {
  deliveryTitle: string;
  progress: TripProgress;
}

/** The distance to the next stop or, when there is none, the distance driven. */
export function NextStopSummary({ deliveryTitle, progress }: NextStopSummaryProps): ReactElement {
  const { t } = useTranslation("app");
  const format = useFormatContext();
  const { nextStop, nextStopNumber, stopCount, nextBorder, drivenKm, completedFraction } = progress;
  const borderText =
    nextBorder?.distanceKm && nextBorder.distanceKm <= BORDER_MENTION_DISTANCE_KM
      ? format.t("alert.inDistance", {
          subject: format.t("pointType.border"),
          distance: formatDistance(format, nextBorder.distanceKm),
        })
      : null;

  return (
    <>
      {nextStop ? (
        <SummaryLayout
          overline={joinDetails(
            t("trip.nextStop"),
            t("general.step", { step: nextStopNumber, total: stopCount }),
          )}
          qualifier={
            nextStop.distanceKm !== null && !nextStop.isAlongRoute && !isAtPoint(nextStop.point)
              ? t("tasks.straightLine")
              : undefined
          }
          title={nextStop.point.name}
          detail={joinDetails(borderText, nextStop.point.note)}
        >
          {isAtPoint(nextStop.point) ? (
            <ArrivedFigure point={nextStop.point} />
          ) : (
            <ApproachFigure stop={nextStop} />
          )}
        </SummaryLayout>
      ) : (
        <SummaryLayout
          overline={t("trip.driven")}
          title={deliveryTitle}
          detail={borderText ?? t(stopCount > 0 ? "trip.noStopsLeft" : "trip.noStops")}
        >
          <DistanceFigure distanceKm={drivenKm} />
        </SummaryLayout>
      )}
      {completedFraction !== null && <ProgressBar fraction={completedFraction} label={t("trip.progress")} />}
    </>
  );
}

function isAtPoint(point: Point): boolean {
  return point.state === "arrived" && point.departedAt === null;
}

interface SummaryLayoutProps extends PropsWithChildren {
  overline: string;
  /** Says how the figure below it was measured. */
  qualifier?: string;
  title: string;
  detail: string;
}

function SummaryLayout({ overline, qualifier, title, detail, children }: SummaryLayoutProps): ReactElement {
  return (
    <View>
      <View className="flex-row flex-wrap gap-x-1.5">
        <Text variant="overline">{overline}</Text>
        {qualifier ? <Text variant="caption">({qualifier})</Text> : null}
      </View>
      <View className="min-h-[62px] flex-row flex-wrap content-center items-center justify-between gap-x-3">
        {children}
      </View>
      <Text variant="heading" numberOfLines={1}>
        {title}
      </Text>
      {detail ? (
        <Text variant="secondary" numberOfLines={1}>
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

function ApproachFigure({ stop }: { stop: PointProgress }): ReactElement {
  const { t } = useTranslation("app");
  if (stop.distanceKm === null) {
    return (
      <Text variant="title" tone="textSecondary" numberOfLines={1}>
        {t("trip.waitingForGps")}
      </Text>
    );
  }
  return (
    <>
      <DistanceFigure distanceKm={stop.distanceKm} />
      <ArrivalTime arrival={stop.arrival} />
    </>
  );
}

function ArrivedFigure({ point }: { point: Point }): ReactElement {
  const { t } = useTranslation(["app", "common"]);
  const markDone = useMarkDoneWithUndo();
  return (
    <>
      <Text variant="title" tone="success">
        {t("common:pointState.arrived")}
      </Text>
      <Button
        label={t("tasks.markDone")}
        icon="check"
        className="my-1 px-3"
        variant="secondary"
        isCompact
        onPress={() => markDone(point)}
      />
    </>
  );
}

function DistanceFigure({ distanceKm }: { distanceKm: number }): ReactElement {
  const { value, unit } = formatDistanceParts(useFormatContext(), distanceKm);
  return (
    <View accessible aria-label={`${value} ${unit}`} className="flex-row items-end gap-1.5">
      <Text variant="distance" isNumeric>
        {value}
      </Text>
      <Text variant="heading" tone="textSecondary" className="pb-1">
        {unit}
      </Text>
    </View>
  );
}
