import type { AlertEvent, AlertParams, PointType } from "@/common/api";
import type { FormatContext } from "@/common/format/format-context";
import { joinDetails } from "@/common/format/join-details";
import { formatDistance } from "@/common/format/measurements";

import { type Appearance, POINT_APPEARANCE, PROBLEM_APPEARANCE, WEATHER_APPEARANCE } from "./appearance";
import { formatPointName } from "./describe-point";
import { describeWeatherMeasurement } from "./describe-weather";

export interface AlertDescription extends Appearance {
  title: string;
  /** The facts, for any reader. */
  detail: string | null;
  /** What the driver should do. */
  advice: string | null;
}

/** Renders an alert's type and parameters in the reader's language and units. */
export function describeAlert(
  context: FormatContext,
  { type, params }: Pick<AlertEvent, "type" | "params">,
): AlertDescription {
  switch (type) {
    case "weather":
      return describeWeatherAlert(context, params);
    case "status":
      return describeStatusAlert(context, params);
    case "problem":
      return describeProblemAlert(context, params);
    default:
      return describePointAlert(context, type, params);
  }
}

function describeWeatherAlert(context: FormatContext, params: AlertParams): AlertDescription {
  const { t } = context;
  const { warning } = params;
  if (!warning)
    return { icon: "cloud", tone: "info", title: t("alertType.weather"), detail: null, advice: null };
  return {
    ...WEATHER_APPEARANCE[warning],
    title: appendDistance(context, t(`weather.warning.${warning}`), params.distanceKm),
    detail: describeWeatherMeasurement(context, warning, params),
    advice: t(`weather.advice.${warning}`),
  };
}

function describeStatusAlert(
  { t }: FormatContext,
  { status, by = "system", actorName, note }: AlertParams,
): AlertDescription {
  const actor =
    by === "operator" && actorName ? t("changedBy.namedOperator", { name: actorName }) : t(`changedBy.${by}`);
  return {
    icon: "swap-horiz",
    tone: "warning",
    title: status ? t("alert.statusSet", { status: t(`status.${status}`) }) : t("alertType.status"),
    detail: joinDetails(actor, note),
    advice: null,
  };
}

function describeProblemAlert({ t }: FormatContext, { problemKind }: AlertParams): AlertDescription {
  const detail = t("alert.problemReported");
  if (!problemKind)
    return { icon: "report", tone: "danger", title: t("alertType.problem"), detail, advice: null };
  return {
    ...PROBLEM_APPEARANCE[problemKind],
    title: t(`problem.kind.${problemKind}`),
    detail,
    advice: t(`problem.advice.${problemKind}`),
  };
}

function describePointAlert(context: FormatContext, type: PointType, params: AlertParams): AlertDescription {
  const { t } = context;
  const name = formatPointName(context, { ...params, name: params.pointName ?? t(`pointType.${type}`) });
  const shared = { ...POINT_APPEARANCE[type], advice: params.note ?? null };
  switch (type) {
    case "city":
      return {
        ...shared,
        title: appendDistance(context, name, params.distanceKm),
        detail: t("alert.cityAhead"),
      };
    case "border":
      return {
        ...shared,
        title: appendDistance(context, t("pointType.border"), params.distanceKm),
        detail: name,
        advice: params.note ?? t("alert.borderAdvice"),
      };
    case "task":
      return { ...shared, title: name, detail: t("alert.taskReached") };
    case "poi":
      return { ...shared, title: name, detail: t("alert.poiNearby") };
  }
}

function appendDistance(context: FormatContext, subject: string, distanceKm: number | undefined): string {
  if (!distanceKm) return subject;
  return context.t("alert.inDistance", { subject, distance: formatDistance(context, distanceKm) });
}
