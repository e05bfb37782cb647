import type { ArrivalEstimateState } from "@/common/api";
import { selectTrackingHealth, type TrackingHealth } from "@/lib/tracking/tracking-health";
import { selectIsBreakSuggested } from "@/lib/tracking/tracking-selectors";
import { selectArrivalState } from "@/lib/trip/arrival-selectors";
import { selectTripProgress, type TripProgress } from "@/lib/trip/trip-progress";
import { selectTripWeather, type TripWeather } from "@/lib/weather/weather-selectors";

import { useForegroundState } from "./use-app-state";

export function useTripProgress(): TripProgress {
  return useForegroundState(selectTripProgress);
}

export function useArrivalState(): ArrivalEstimateState | null {
  return useForegroundState(selectArrivalState);
}

export function useWeather(): TripWeather {
  return useForegroundState(selectTripWeather);
}

export function useIsBreakSuggested(): boolean {
  return useForegroundState(selectIsBreakSuggested);
}

export function useTrackingHealth(): TrackingHealth {
  return useForegroundState(selectTrackingHealth);
}
