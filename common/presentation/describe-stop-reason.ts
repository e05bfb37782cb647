import type { DeliveryHeader } from "@/common/api";
import type { FormatContext } from "@/common/format/format-context";
import { formatDateTime } from "@/common/format/times";

/** "Resting until 05:40"; null when neither a reason nor an end time was given. */
export function describeStopReason(
  context: FormatContext,
  { stopReason, stopUntil }: Pick<DeliveryHeader, "stopReason" | "stopUntil">,
  nowMs: number,
): string | null {
  if (!stopReason && !stopUntil) return null;
  const activity = stopReason ? context.t(`stopActivity.${stopReason}`) : context.t("status.STOPPED");
  if (!stopUntil) return activity;
  return context.t("stopActivity.until", { activity, time: formatDateTime(context, stopUntil, nowMs) });
}
