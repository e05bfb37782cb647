import { HOUR_MS } from "@/constants/time";
import { buildWeather, NOW_MS } from "@/tests/fixtures/api-fixtures";

import { selectNewWarnings } from "./weather-rules";

const FREEZING_RAIN = buildWeather({ temperatureC: -2, precipitationMmH: 0.5 });

it.each([
  [{ temperatureC: 1, precipitationMmH: 0.11 }, ["ice_risk"]],
  [{ temperatureC: 1.1, precipitationMmH: 0.5 }, []],
  [{ temperatureC: -5, precipitationMmH: 0.1 }, []],
  [{ visibilityKm: 0.99 }, ["low_visibility"]],
  [{ visibilityKm: 1 }, []],
  [{ windKmh: 60 }, ["strong_wind"]],
  [{ windKmh: 59.9 }, []],
  [{ precipitationMmH: 7.6 }, ["heavy_rain"]],
  [{ precipitationMmH: 7.5 }, []],
  [{ visibilityKm: null }, []],
  [{ temperatureC: null, precipitationMmH: 0.5 }, []],
])("maps %j to %j", (measurements, expected) => {
  expect(selectNewWarnings(buildWeather(measurements), {}, NOW_MS)).toEqual(expected);
});

it("suppresses a repeated warning within 3 hours", () => {
  expect(selectNewWarnings(FREEZING_RAIN, { ice_risk: NOW_MS - 3 * HOUR_MS + 1 }, NOW_MS)).toEqual([]);
});

it("repeats a warning after 3 hours", () => {
  expect(selectNewWarnings(FREEZING_RAIN, { ice_risk: NOW_MS - 3 * HOUR_MS }, NOW_MS)).toEqual(["ice_risk"]);
});

it("suppresses each warning separately", () => {
  expect(selectNewWarnings({ ...FREEZING_RAIN, windKmh: 70 }, { ice_risk: NOW_MS }, NOW_MS)).toEqual([
    "strong_wind",
  ]);
});

it("ignores a snapshot over 2 hours old", () => {
  expect(selectNewWarnings(FREEZING_RAIN, {}, NOW_MS + 2 * HOUR_MS + 1)).toEqual([]);
});
