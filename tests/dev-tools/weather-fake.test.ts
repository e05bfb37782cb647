import { getWeather } from "@/common/api";
import { WEATHER_PRESETS } from "@/dev/weather-conditions";
import { logInOperator } from "@/tests/support/api";
import { getTestServer } from "@/tests/support/jest/get-test-server";

const server = getTestServer();

async function fetchWeather(lat: number) {
  return (await getWeather({ client: (await logInOperator(server.url)).client, query: { lat, lon: 10 } }))
    .data;
}

it("passes its conditions through the server's Open-Meteo client unchanged", async () => {
  server.setWeather(WEATHER_PRESETS.heavy_rain);

  expect(await fetchWeather(50)).toMatchObject(WEATHER_PRESETS.heavy_rain);
});

it("makes the weather unavailable when it has none", async () => {
  server.setWeather(null);

  await expect(fetchWeather(51)).rejects.toThrow("weather_unavailable");
});
