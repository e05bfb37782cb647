import type { WeatherSnapshot, WeatherWarning } from "@/common/api";
import type { FormatContext } from "@/common/format/format-context";
import {
  formatDistance,
  formatPrecipitation,
  formatSpeed,
  formatTemperature,
} from "@/common/format/measurements";

type Measurements = Partial<Omit<WeatherSnapshot, "lat" | "lon" | "fetchedAt">>;

// WMO weather interpretation codes.
const FREEZING_RAIN_CODES = [56, 57, 66, 67];
const SNOW_CODES = [71, 73, 75, 77, 85, 86];

/** The measurement behind a warning, such as "−2 °C with snow" or "64 km/h"; null when it is unknown. */
export function describeWeatherMeasurement(
  context: FormatContext,
  warning: WeatherWarning,
  {
    temperatureC = null,
    visibilityKm = null,
    windKmh = null,
    precipitationMmH = null,
    weatherCode = null,
  }: Measurements,
): string | null {
  switch (warning) {
    case "ice_risk":
      if (temperatureC === null) return null;
      return context.t(`weather.temperatureWith.${classifyPrecipitation(weatherCode)}`, {
        temperature: formatTemperature(temperatureC),
      });
    case "low_visibility":
      return visibilityKm === null ? null : formatDistance(context, visibilityKm);
    case "strong_wind":
      return windKmh === null ? null : formatSpeed(context, windKmh);
    case "heavy_rain":
      return precipitationMmH === null ? null : formatPrecipitation(context, precipitationMmH);
  }
}

function classifyPrecipitation(weatherCode: number | null): "freezingRain" | "snow" | "precipitation" {
  if (weatherCode === null) return "precipitation";
  if (FREEZING_RAIN_CODES.includes(weatherCode)) return "freezingRain";
  return SNOW_CODES.includes(weatherCode) ? "snow" : "precipitation";
}
