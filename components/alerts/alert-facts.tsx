import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { joinDetails } from "@/common/format/join-details";
import { formatDateTime } from "@/common/format/times";
import { STATUS_APPEARANCE } from "@/common/presentation/appearance";
import { MapCard } from "@/components/map/map-card";
import { PointSummary } from "@/components/tasks/point-summary";
import { Card } from "@/components/ui/card";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow, ValueRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { WeatherMeasurements } from "@/components/weather/weather-measurements";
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
        {status && (
          <ListRow
            appearance={STATUS_APPEARANCE[status]}
            title={t(`common:status.${status}`)}
            detail={t("general.status")}
          />
        )}
        {by === "system" ? (
          <ListRow appearance={{ icon: "autorenew", tone: "info" }} title={t("common:changedBy.system")} />
        ) : (
          <ListRow
            appearance={{ icon: "support-agent", tone: "info" }}
            title={joinDetails(t(`common:role.${by}`), actorName)}
            detail={t("alerts.changedBy")}
          />
        )}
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
  const problem = useAlertProblem(alert);
  const { problemKind, batteryPercent } = alert.params;
  const milestones = [
    { label: t("alerts.problemStarted"), timestamp: problem?.startedAt },
    { label: t("alerts.problemReported"), timestamp: problem?.openedAt ?? alert.occurredAt },
    { label: t("alerts.problemSeen"), timestamp: problem?.acknowledgedAt },
    { label: t("alerts.resolved"), timestamp: problem?.resolvedAt },
  ];
  return (
    <ListGroup>
      {problemKind === "low_battery" && batteryPercent !== undefined && (
        <ValueRow label={t("alerts.battery")} value={t("alerts.percent", { percent: batteryPercent })} />
      )}
      {milestones.map(({ label, timestamp }) =>
        timestamp ? (
          <ValueRow key={label} label={label} value={formatDateTime(format, timestamp, nowMs)} />
        ) : null,
      )}
    </ListGroup>
  );
}
