import type { TFunction } from "i18next";

import type { FormatContext } from "@/common/format/format-context";
import { joinDetails } from "@/common/format/join-details";
import { formatAge } from "@/common/format/times";
import type { IconAppearance } from "@/components/ui/icon-tile";
import type { TrackingHealth } from "@/lib/tracking/tracking-health";

const LEVEL_APPEARANCE: Record<TrackingHealth["level"], IconAppearance> = {
  ok: { icon: "cloud-done", tone: "success" },
  warning: { icon: "cloud-off", tone: "warning" },
  critical: { icon: "error", tone: "danger" },
};

export function getHealthAppearance({ level, cause, lastSentAtMs }: TrackingHealth): IconAppearance {
  // A green check would be wrong before the first send, or in an outage that is still too short for a warning.
  const isWaiting = level === "ok" && (cause !== null || lastSentAtMs === null);
  return isWaiting ? { icon: "cloud-queue", tone: "textSecondary" } : LEVEL_APPEARANCE[level];
}

/** "Last sent 9 min ago · 67 queued". */
export function formatHealthLine(t: TFunction<"app">, format: FormatContext, health: TrackingHealth): string {
  const { lastSentAtMs, nowMs, queuedCount } = health;
  return joinDetails(
    lastSentAtMs === null
      ? t("health.neverSent")
      : t("health.lastSent", { age: formatAge(format, lastSentAtMs, nowMs) }),
    queuedCount === 0
      ? t("health.nothingQueued")
      : t("health.queued", { amount: format.numberFormats.integer.format(queuedCount) }),
  );
}
