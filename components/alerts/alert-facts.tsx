import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { isOperatorPoint } from "@/common/delivery/points";
import { joinDetails } from "@/common/format/join-details";
import { formatDateTime } from "@/common/format/times";
import { MapCard } from "@/components/map/map-card";
import { usePermissionRequest } from "@/components/permissions/use-permission-request";
import { PointButtons } from "@/components/tasks/point-buttons";
import { PointSummary } from "@/components/tasks/point-views";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ListGroup } from "@/components/ui/list-group";
import { ValueRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { WeatherMeasurements } from "@/components/weather/weather-measurements";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useAppStage } from "@/hooks/use-app-stage";
import { usePermissions } from "@/hooks/use-device-status";
import { useNowMs } from "@/hooks/use-now";
import { useFormatContext } from "@/hooks/use-settings";
import { useTripProgress } from "@/hooks/use-trip";
import type { DriverAlert } from "@/lib/alerts/alert-selectors";

import { useAlertProblem } from "./use-alert-description";

export interface AlertFactsProps {
  alert: DriverAlert;
}

export function WeatherFacts({ alert }: AlertFactsProps): ReactElement {
  return <WeatherMeasurements measurements={alert.params} />;
}

export function PointFacts({ alert }: AlertFactsProps): ReactElement {
  const { t } = useTranslation("app");
  const isEnRoute = useAppStage() === "trip";
  const { points, position } = useTripProgress();
  const progress = points.find(({ point }) => point.id === alert.params.pointId);
  const point = progress?.point;
  const mapPoints = useMemo(() => (point ? [point] : []), [point]);
  if (!progress) return <Text variant="secondary">{t("alerts.pointRemoved")}</Text>;

  return (
    <>
      <ListGroup>
        <PointSummary progress={progress} isFirst isLast />
      </ListGroup>
      {isEnRoute && isOperatorPoint(progress.point) && <PointButtons point={progress.point} />}
      <MapCard
        accessibilityLabel={t("trip.map")}
        points={mapPoints}
        position={progress.isPassed ? null : position}
      />
    </>
  );
}

export function StatusFacts({ alert: { params } }: AlertFactsProps): ReactElement {
  const { t } = useTranslation(["app", "common"]);
  const { status, by = "system", actorName, note } = params;
  return (
    <>
      <ListGroup>
        {status && <ValueRow label={t("general.status")} value={t(`common:status.${status}`)} />}
        <ValueRow
          label={t("alerts.changedBy")}
          value={
            by === "system" ? t("common:changedBy.system") : joinDetails(t(`common:role.${by}`), actorName)
          }
        />
      </ListGroup>
      {note ? (
        <Card className="gap-1">
          <Text variant="secondary">{t("alerts.note")}</Text>
          <Text selectable>{note}</Text>
        </Card>
      ) : null}
    </>
  );
}

export function ProblemFacts({ alert }: AlertFactsProps): ReactElement {
  const { t } = useTranslation("app");
  const format = useFormatContext();
  const nowMs = useNowMs();
  const isEnRoute = useAppStage() === "trip";
  const problem = useAlertProblem(alert);
  const { batteryPercent } = alert.params;
  return (
    <>
      <ListGroup>
        {problem && (
          <ValueRow
            label={t("alerts.problemStarted")}
            value={formatDateTime(format, problem.startedAt, nowMs)}
          />
        )}
        <ValueRow
          label={t("alerts.problemReported")}
          value={formatDateTime(format, alert.occurredAt, nowMs)}
        />
        {problem?.acknowledgedAt ? (
          <ValueRow
            label={t("alerts.problemSeen")}
            value={formatDateTime(format, problem.acknowledgedAt, nowMs)}
          />
        ) : null}
        {problem?.resolvedAt ? (
          <ValueRow label={t("alerts.resolved")} value={formatDateTime(format, problem.resolvedAt, nowMs)} />
        ) : null}
        {batteryPercent !== undefined && (
          <ValueRow label={t("alerts.battery")} value={t("alerts.percent", { percent: batteryPercent })} />
        )}
      </ListGroup>
      {isEnRoute && !problem?.resolvedAt && <ProblemRemedy alert={alert} />}
    </>
  );
}

function ProblemRemedy({ alert }: AlertFactsProps): ReactElement | null {
  const { t } = useTranslation("app");
  const navigation = useAppNavigation();
  const { missingLocationPermission } = usePermissions();
  const { requestPermission, disclosureSheet } = usePermissionRequest();
  const { problemKind } = alert.params;

  if (problemKind === "unplanned_stop" || problemKind === "stop_near_city_or_border") {
    return (
      <Button
        label={t("changeStatus.title")}
        icon="swap-horiz"
        onPress={() => navigation.navigate("ChangeStatus")}
      />
    );
  }
  if (problemKind !== "location_off" || !missingLocationPermission) return null;
  return (
    <>
      <Button
        label={t("alerts.turnOnLocation")}
        icon="my-location"
        onPress={() => requestPermission(missingLocationPermission)}
      />
      {disclosureSheet}
    </>
  );
}
