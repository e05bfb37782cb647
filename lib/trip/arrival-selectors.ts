import type { ArrivalEstimateState, PointArrival } from "@/common/api";
import { ARRIVAL_MAX_AGE_MS } from "@/constants/sync";
import type { AppState } from "@/lib/state/app-state";

/** An estimate that could not be refreshed is based on a stale position too. */
export function selectArrivalState({ arrivalEstimate, nowMs }: AppState): ArrivalEstimateState | null {
  if (arrivalEstimate?.state !== "available") return arrivalEstimate?.state ?? null;
  return nowMs - Date.parse(arrivalEstimate.estimatedAt) > ARRIVAL_MAX_AGE_MS
    ? "stale_position"
    : "available";
}

export function selectArrivals(state: AppState): PointArrival[] | undefined {
  return selectArrivalState(state) === "available" ? state.arrivalEstimate?.arrivals : undefined;
}
