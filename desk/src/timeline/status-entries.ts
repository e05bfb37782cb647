import type { Delivery, StatusChange } from "@/common/api";
import { joinDetails } from "@/common/format/join-details";
import { formatElapsedTime } from "@/common/format/times";
import { STATUS_APPEARANCE } from "@/common/presentation/appearance";
import { describeStopReason } from "@/common/presentation/describe-stop-reason";
import { SHARED_ICONS } from "@/desk/src/ui/shared-icons";

import type { TimelineContext, TimelineEntry } from "./timeline-entry";

export function createStatusEntries(context: TimelineContext, { statusChanges }: Delivery): TimelineEntry[] {
  const appliedChanges = statusChanges.filter((change) => change.outcome === "applied");
  const endTimes = new Map(
    appliedChanges.map((change, index) => [change.id, appliedChanges[index + 1]?.occurredAt]),
  );
  return statusChanges.map((change) => {
    const { icon, tone } = STATUS_APPEARANCE[change.to];
    return {
      key: change.id,
      at: change.occurredAt,
      icon: SHARED_ICONS[icon],
      tone: change.outcome === "rejected" ? "textSecondary" : tone,
      title: formatTitle(context, change, endTimes.get(change.id)),
      detail: joinDetails(
        describeStopReason(context.format, change, context.nowMs),
        describeActor(context, change),
      ),
      note: change.note,
      photoUrl: change.photoUrl,
    };
  });
}

function formatTitle(
  { t, format }: TimelineContext,
  change: StatusChange,
  endedAt: string | undefined,
): string {
  const status = format.t(`status.${change.to}`);
  if (change.outcome !== "applied") return t(`timeline.outcome.${change.outcome}`, { status });
  if (change.from === "CHECKLIST_DONE" && change.to === "IN_TRANSIT") return t("timeline.started");
  const isInterruption = change.from === "IN_TRANSIT";
  if (!isInterruption || !endedAt) return status;
  return t("timeline.statusDuration", {
    status,
    duration: formatElapsedTime(format, change.occurredAt, endedAt),
  });
}

function describeActor({ format }: TimelineContext, { by, actorName }: StatusChange): string {
  if (by === "system" || !actorName) return format.t(`changedBy.${by}`);
  return `${format.t(`role.${by}`)} ${actorName}`;
}
