import type { DeliveryHeader, DeliveryListItem, Problem } from "@/common/api";
import { isBeforeStart } from "@/common/delivery/status";
import { joinDetails } from "@/common/format/join-details";
import { formatAge, formatDateTime, formatElapsedTime } from "@/common/format/times";
import { type Appearance, PROBLEM_APPEARANCE, STATUS_APPEARANCE } from "@/common/presentation/appearance";
import { describePunctuality } from "@/common/presentation/describe-point";
import { formatProblemTitle } from "@/common/presentation/describe-problem";
import { describeStopReason } from "@/common/presentation/describe-stop-reason";
import type { Localization } from "@/desk/src/preferences/localization";
import { describeCause } from "@/desk/src/problems/describe-cause";
import { sortProblemsByUrgency } from "@/desk/src/problems/sort-problems";

export interface Situation extends Appearance {
  text: string;
}

export function formatLastSeen(
  { t, format }: Localization,
  positionAt: string | null,
  nowMs: number,
): string {
  return positionAt
    ? t("delivery.seen", { age: formatAge(format, positionAt, nowMs) })
    : t("delivery.noPosition");
}

/** The last-seen age en route; before and after that, what the delivery waits for or when it ended. */
export function describeActivity(
  localization: Localization,
  delivery: DeliveryHeader,
  nowMs: number,
): string {
  const { t, format } = localization;
  const endedAt = delivery.cancelledAt ?? delivery.endedAt;
  if (endedAt) return formatDateTime(format, endedAt, nowMs);
  if (isBeforeStart(delivery.status))
    return delivery.driver ? t("delivery.driverJoined") : t("delivery.noDriver");
  return formatLastSeen(localization, delivery.lastPositionAt, nowMs);
}

/** What a list row says beyond the status, most urgent first. Empty when the delivery runs as planned. */
export function describeSituations(
  localization: Localization,
  delivery: DeliveryListItem,
  nowMs: number,
): Situation[] {
  const problem = describeOpenProblems(localization, delivery.openProblems, nowMs);
  const status = describeStatusSituation(localization, delivery, nowMs);
  const lateness = describePunctuality(localization.format, delivery.lateByMinutes || null);
  const isStatusUrgent = status !== null && status.tone !== "textSecondary";
  const progress: Situation | null = lateness && !isStatusUrgent ? { ...lateness, icon: "schedule" } : status;
  const situations = delivery.status === "PROBLEM" ? [progress, problem] : [problem, progress];
  return situations.filter((situation) => situation !== null);
}

/** The reason for the current status. Its tone is `textSecondary` unless it needs attention. */
export function describeStatusSituation(
  { t, format }: Localization,
  delivery: DeliveryHeader & Pick<DeliveryListItem, "statusNote">,
  nowMs: number,
): Situation | null {
  const { status, statusNote, statusSince, stopUntil } = delivery;
  const { icon } = STATUS_APPEARANCE[status];
  if (status === "PROBLEM") {
    const text = joinDetails(
      statusNote || t("delivery.problemReported"),
      formatAge(format, statusSince, nowMs),
    );
    return { icon, tone: "danger", text };
  }
  if (status === "STOPPED" && stopUntil && Date.parse(stopUntil) < nowMs) {
    return {
      icon,
      tone: "warning",
      text: t("delivery.stopOverrun", { duration: formatElapsedTime(format, stopUntil, nowMs) }),
    };
  }
  if (status === "IN_TRANSIT" || status === "UNLOADED") return null;
  const text = describeStopReason(format, delivery, nowMs) ?? statusNote;
  return text ? { icon, tone: "textSecondary", text } : null;
}

function describeOpenProblems(
  localization: Localization,
  problems: Problem[],
  nowMs: number,
): Situation | null {
  const [problem] = sortProblemsByUrgency(problems);
  if (!problem) return null;
  return {
    ...PROBLEM_APPEARANCE[problem.kind],
    text: joinDetails(
      formatProblemTitle(localization.format, problem, nowMs),
      describeCause(localization, problem),
    ),
  };
}
