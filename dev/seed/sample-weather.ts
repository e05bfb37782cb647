import { WEATHER_PRESETS, type WeatherConditions, type WeatherPreset } from "@/dev/weather-conditions";

interface WeatherArea {
  preset: WeatherPreset;
  south: number;
  north: number;
  west: number;
  east: number;
}

/** Each area lies on one sample route. */
const WEATHER_AREAS: Record<string, WeatherArea> = {
  limburg: { preset: "ice_risk", south: 50.6, north: 51.4, west: 4.2, east: 6.1 },
  greaterPoland: { preset: "low_visibility", south: 51.8, north: 52.6, west: 17.2, east: 18.6 },
  brenner: { preset: "ice_risk", south: 46.6, north: 47.3, west: 11, east: 11.8 },
  schleswig: { preset: "strong_wind", south: 54.1, north: 55.8, west: 8.5, east: 11.3 },
  roussillon: { preset: "heavy_rain", south: 42.4, north: 43.2, west: 2.4, east: 3.3 },
};

export function getSampleWeather(lat: number, lon: number): WeatherConditions {
  const area = Object.values(WEATHER_AREAS).find(
    ({ south, north, west, east }) => lat >= south && lat <= north && lon >= west && lon <= east,
  );
  return WEATHER_PRESETS[area?.preset ?? "clear"];
}
