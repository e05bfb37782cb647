import type { WeatherSnapshot, WeatherWarning } from "@/common/api";
import {
  HEAVY_RAIN_MIN_MM_H,
  ICE_MAX_TEMPERATURE_C,
  ICE_PRECIPITATION_THRESHOLD_MM_H,
  LOW_VISIBILITY_THRESHOLD_KM,
  STRONG_WIND_MIN_KMH,
  WARNING_SUPPRESSION_MS,
  WEATHER_MAX_AGE_MS,
} from "@/constants/alerts";

export type WarningTimes = Partial<Record<WeatherWarning, number>>;

export function isSnapshotCurrent(snapshot: WeatherSnapshot, nowMs: number): boolean {
  return nowMs - Date.parse(snapshot.fetchedAt) <= WEATHER_MAX_AGE_MS;
}

export function selectNewWarnings(
  snapshot: WeatherSnapshot,
  lastWarnedAtMs: WarningTimes,
  nowMs: number,
): WeatherWarning[] {
  if (!isSnapshotCurrent(snapshot, nowMs)) return [];
  return detectWarnings(snapshot).filter(
    (warning) => nowMs - (lastWarnedAtMs[warning] ?? -Infinity) >= WARNING_SUPPRESSION_MS,
  );
}

/** A null measurement is unknown, and triggers no warning. */
function detectWarnings({
  temperatureC,
  precipitationMmH,
  visibilityKm,
  windKmh,
}: WeatherSnapshot): WeatherWarning[] {
  const isFreezing = temperatureC !== null && temperatureC <= ICE_MAX_TEMPERATURE_C;
  const isWet = precipitationMmH !== null && precipitationMmH > ICE_PRECIPITATION_THRESHOLD_MM_H;
  const warnings: WeatherWarning[] = [];
  if (isFreezing && isWet) warnings.push("ice_risk");
  if (visibilityKm !== null && visibilityKm < LOW_VISIBILITY_THRESHOLD_KM) warnings.push("low_visibility");
  if (windKmh !== null && windKmh >= STRONG_WIND_MIN_KMH) warnings.push("strong_wind");
  if (precipitationMmH !== null && precipitationMmH >= HEAVY_RAIN_MIN_MM_H) warnings.push("heavy_rain");
  return warnings;
}
