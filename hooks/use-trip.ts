import type { ArrivalEstimateState } from "@/common/api";
import { selectTrackingHealth, type TrackingHealth } from "@/lib/tracking/tracking-health";
import { selectIsBreakSuggested } from "@/lib/tracking/tracking-selectors";
import { selectArrivalState } from "@/lib/trip/arrival-selectors";
import { selectTripProgress, type TripProgress } from "@/lib/trip/trip-progress";
import { selectTripWeather, type TripWeather } from "@/lib/weather/weather-selectors";

import { useAppState } from "./use-app-state";

export function useTripProgress(): TripProgress {
  return useAppState(selectTripProgress);
}

export function useArrivalState(): ArrivalEstimateState | null {
  return useAppState(selectArrivalState);
}

export function useWeather(): TripWeather {
  return useAppState(selectTripWeather);
}

export function useIsBreakSuggested(): boolean {
  return useAppState(selectIsBreakSuggested);
}

export function useTrackingHealth(): TrackingHealth {
  return useAppState(selectTrackingHealth);
}
