import type { Position } from "@/common/api";
import { BREAK_PROMPT_DELAY_MS } from "@/constants/tracking";
import { selectTrackedDelivery } from "@/lib/delivery/delivery-selectors";
import type { AppState } from "@/lib/state/app-state";

export function selectPosition({ recording, snapshot }: AppState): Position | null {
  return recording.lastFix ?? snapshot?.lastPosition ?? null;
}

/** A legal 45-minute break that the driver does not declare would be reported as an unplanned stop. */
export function selectIsBreakSuggested(state: AppState): boolean {
  const delivery = selectTrackedDelivery(state);
  const { lastFix, stationaryAnchor } = state.recording;
  if (delivery?.status !== "IN_TRANSIT" || !lastFix || !stationaryAnchor) return false;
  const stationarySinceMs = Math.max(Date.parse(stationaryAnchor.at), Date.parse(delivery.statusSince));
  return Date.parse(lastFix.at) - stationarySinceMs >= BREAK_PROMPT_DELAY_MS;
}
