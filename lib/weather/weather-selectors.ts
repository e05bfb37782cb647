import type { WeatherSnapshot } from "@/common/api";
import {
  WARNING_SUPPRESSION_MS,
  WEATHER_AHEAD_MAX_SPEED_KMH,
  WEATHER_AHEAD_MIN_DISTANCE_KM,
  WEATHER_AHEAD_MIN_SPEED_KMH,
} from "@/constants/alerts";
import { type DriverAlert, selectAlerts } from "@/lib/alerts/alert-selectors";
import type { LatLon } from "@/lib/geo/geometry";
import { findPositionAtOffset } from "@/lib/geo/route";
import type { AppState } from "@/lib/state/app-state";
import { selectPosition } from "@/lib/tracking/tracking-selectors";
import { selectMeasuredRoute, selectRouteProjection } from "@/lib/trip/route-selectors";

import { isSnapshotCurrent } from "./weather-rules";

export interface TripWeather {
  /** Null when the weather is unavailable or too old. */
  snapshot: WeatherSnapshot | null;
  /** True until the first request has finished. */
  isLoading: boolean;
  lastWarning: DriverAlert | null;
}

export function selectTripWeather(state: AppState): TripWeather {
  const { weather, nowMs } = state;
  const lastWarning = selectAlerts(state).find((alert) => alert.type === "weather");
  const isWarningCurrent = lastWarning && nowMs - Date.parse(lastWarning.occurredAt) < WARNING_SUPPRESSION_MS;
  return {
    snapshot: weather && isSnapshotCurrent(weather, nowMs) ? weather : null,
    isLoading: !weather && !state.syncAttempts.weather,
    lastWarning: isWarningCurrent ? lastWarning : null,
  };
}

/** Where on the route the truck will be in about an hour; null off the route or near its end. */
export function selectPositionAhead(state: AppState): { position: LatLon; distanceKm: number } | null {
  const route = selectMeasuredRoute(state);
  const projection = selectRouteProjection(state);
  if (!projection) return null;

  const speedKmh = selectPosition(state)?.speedKmh ?? 0;
  const hourDistanceKm = Math.min(
    Math.max(speedKmh, WEATHER_AHEAD_MIN_SPEED_KMH),
    WEATHER_AHEAD_MAX_SPEED_KMH,
  );
  const offsetKm = Math.min(projection.offsetKm + hourDistanceKm, route.lengthKm);
  const distanceKm = Math.round(offsetKm - projection.offsetKm);
  const position = findPositionAtOffset(route, offsetKm);
  return position && distanceKm >= WEATHER_AHEAD_MIN_DISTANCE_KM ? { position, distanceKm } : null;
}
