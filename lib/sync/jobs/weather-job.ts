import { type AlertParams, getWeather, type WeatherSnapshot } from "@/common/api";
import type { ApiClient } from "@/common/api/api-client";
import { WEATHER_INTERVAL_KM, WEATHER_INTERVAL_MS } from "@/constants/alerts";
import { selectIsTracking } from "@/lib/delivery/delivery-selectors";
import { restrictToDelivery } from "@/lib/delivery/delivery-state";
import { type LatLon, roundToDecimals } from "@/lib/geo/geometry";
import { createCommand } from "@/lib/outbox/create-command";
import type { Runtime } from "@/lib/runtime/runtime";
import type { StateChange } from "@/lib/state/app-store";
import type { SyncJob } from "@/lib/sync/sync-job";
import { selectNewWarnings } from "@/lib/weather/weather-rules";
import { selectPositionAhead } from "@/lib/weather/weather-selectors";

/** Checks the weather at the truck and on the route ahead. A failure keeps the last snapshot. */
export function createWeatherJob(runtime: Runtime): SyncJob {
  const { store } = runtime;
  return {
    hasWork: (state) => selectIsTracking(state) && state.recording.lastFix !== null,
    getDelayMs: ({ recording, weatherCheckedAtKm }) =>
      recording.distanceKm - weatherCheckedAtKm >= WEATHER_INTERVAL_KM ? 0 : WEATHER_INTERVAL_MS,
    async run({ client }) {
      const { snapshot, recording } = store.getState();
      if (!snapshot || !recording.lastFix) return;
      const applyChange = (change: StateChange): Promise<void> =>
        store.applyChange(restrictToDelivery(snapshot.id, change));

      await applyChange(() => ({ weatherCheckedAtKm: recording.distanceKm }));
      const weather = await fetchWeather(client, recording.lastFix);
      await applyChange((state) => ({ ...raiseWarnings(runtime, weather)(state), weather }));

      const ahead = selectPositionAhead(store.getState());
      if (!ahead) return;
      await applyChange(raiseWarnings(runtime, await fetchWeather(client, ahead.position), ahead.distanceKm));
    },
  };
}

async function fetchWeather(client: ApiClient, { lat, lon }: LatLon): Promise<WeatherSnapshot> {
  const { data } = await getWeather({
    client,
    query: { lat: roundToDecimals(lat, 3), lon: roundToDecimals(lon, 3) },
  });
  return data;
}

/** `distanceKm` is set for the weather ahead. */
function raiseWarnings(runtime: Runtime, weather: WeatherSnapshot, distanceKm?: number): StateChange {
  const measurements: AlertParams = {
    temperatureC: weather.temperatureC ?? undefined,
    precipitationMmH: weather.precipitationMmH ?? undefined,
    windKmh: weather.windKmh ?? undefined,
    visibilityKm: weather.visibilityKm ?? undefined,
    weatherCode: weather.weatherCode ?? undefined,
  };
  return (state) => {
    const nowMs = runtime.clock.getNowMs();
    const warnings = selectNewWarnings(weather, state.lastWarnedAtMs, nowMs);
    if (warnings.length === 0 || !selectIsTracking(state)) return {};
    const commands = warnings.map((warning) =>
      createCommand(runtime, {
        kind: "alert",
        type: "weather",
        params: { ...measurements, warning, distanceKm },
      }),
    );
    const warningTimes = Object.fromEntries(warnings.map((warning) => [warning, nowMs]));
    return {
      outbox: [...state.outbox, ...commands],
      lastWarnedAtMs: { ...state.lastWarnedAtMs, ...warningTimes },
    };
  };
}
