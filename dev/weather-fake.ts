import { type HttpServer, startHttpServer } from "./stack/http-server";
import { WEATHER_PRESETS, type WeatherConditions } from "./weather-conditions";

/** A function makes the weather depend on the position; null makes each request fail. */
export type WeatherSource = WeatherConditions | ((lat: number, lon: number) => WeatherConditions) | null;

export interface WeatherFake extends HttpServer {
  /** The Kilopost server caches by map cell, so a change shows only in cells that it has not read yet. */
  setWeather(source: WeatherSource): void;
}

const INTERVAL_S = 900;
const SECONDS_PER_HOUR = 3_600;

/** Answers `GET /v1/forecast` in Open-Meteo's format, with clear weather at first. */
export async function startWeatherFake(): Promise<WeatherFake> {
  let source: WeatherSource = WEATHER_PRESETS.clear;

  const server = await startHttpServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url ?? "/", "http://localhost");
    const lat = Number(searchParams.get("latitude"));
    const lon = Number(searchParams.get("longitude"));
    response.setHeader("Content-Type", "application/json");
    if (pathname !== "/v1/forecast" || source === null) {
      response.writeHead(400).end(JSON.stringify({ error: true, reason: `No data for ${pathname}` }));
      return;
    }
    response.end(
      JSON.stringify(createForecast(lat, lon, typeof source === "function" ? source(lat, lon) : source)),
    );
  });

  return {
    ...server,
    setWeather(nextSource) {
      source = nextSource;
    },
  };
}

function createForecast(lat: number, lon: number, conditions: WeatherConditions): object {
  const { precipitationMmH, visibilityKm } = conditions;
  return {
    latitude: lat,
    longitude: lon,
    current: {
      time: Math.floor(Date.now() / 1_000 / INTERVAL_S) * INTERVAL_S,
      interval: INTERVAL_S,
      temperature_2m: conditions.temperatureC,
      precipitation: precipitationMmH === null ? null : (precipitationMmH * INTERVAL_S) / SECONDS_PER_HOUR,
      wind_speed_10m: conditions.windKmh,
      visibility: visibilityKm === null ? null : visibilityKm * 1_000,
      weather_code: conditions.weatherCode,
    },
  };
}
