import type { WeatherSnapshot, WeatherWarning } from "@/common/api";

export type WeatherConditions = Omit<WeatherSnapshot, "lat" | "lon" | "fetchedAt">;

export type WeatherPreset = "clear" | WeatherWarning;

/** Each preset except `clear` triggers exactly the warning that it is named after. */
export const WEATHER_PRESETS: Record<WeatherPreset, WeatherConditions> = {
  clear: { temperatureC: 9, precipitationMmH: 0, windKmh: 14, visibilityKm: 24, weatherCode: 1 },
  ice_risk: { temperatureC: -2, precipitationMmH: 0.5, windKmh: 18, visibilityKm: 6, weatherCode: 66 },
  low_visibility: { temperatureC: 4, precipitationMmH: 0, windKmh: 5, visibilityKm: 0.3, weatherCode: 45 },
  strong_wind: { temperatureC: 8, precipitationMmH: 0, windKmh: 72, visibilityKm: 20, weatherCode: 3 },
  heavy_rain: { temperatureC: 11, precipitationMmH: 12, windKmh: 30, visibilityKm: 3, weatherCode: 65 },
};
