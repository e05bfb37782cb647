import { HOUR_MS, MINUTE_MS } from "@/constants/time";
import { WEATHER_PRESETS } from "@/dev/weather-conditions";
import { selectAlerts } from "@/lib/alerts/alert-selectors";
import { selectTripProgress } from "@/lib/trip/trip-progress";
import { selectTripWeather } from "@/lib/weather/weather-selectors";
import { buildPosition, buildRouteLine } from "@/tests/fixtures/build-fix";
import { getTestServer } from "@/tests/support/jest/get-test-server";

import { respondWithError, interceptPath } from "./support/interceptors";
import { reconnectPhone, signInOnNewPhone, startTrip } from "./support/test-trip";

const ICE_EAST_OF_M = 200_000;
const TASK = { ...buildPosition(2_085), name: "Depot", type: "task", radiusM: 120 } as const;

beforeAll(() => {
  const iceEastOfLon = buildPosition(ICE_EAST_OF_M).lon;
  getTestServer().setWeather((_lat, lon) =>
    lon > iceEastOfLon ? WEATHER_PRESETS.ice_risk : WEATHER_PRESETS.clear,
  );
});

describe("points", () => {
  it("sends the alert and the times of a 120 m radius crossed offline at 100 km/h", async () => {
    const { phone, desk } = await startTrip({ points: [TASK] });
    phone.device.network.setOnline(false);
    await phone.driveTo(5_000, 100);
    const { arrivedAt, departedAt } = phone.delivery!.points[0]!;

    await reconnectPhone(phone);

    const point = (await desk.fetchDelivery()).points.find(({ name }) => name === TASK.name);
    expect(point?.state).toBe("arrived");
    expect([point!.arrivedAt!, point!.departedAt!].map(Date.parse)).toEqual(
      [arrivedAt!, departedAt!].map(Date.parse),
    );
    expect(await desk.fetchAlerts("task")).toHaveLength(1);
    expect(phone.notificationTitles).toEqual(["Depot"]);
  });

  it("lists an alert on a new phone without announcing or repeating it", async () => {
    const { phone, driver } = await startTrip({ points: [{ ...TASK, ...buildPosition(0) }] });
    await phone.parkFor(MINUTE_MS);

    const newPhone = await signInOnNewPhone(driver, phone.device.clock.getNowMs());
    await newPhone.parkFor(MINUTE_MS);
    await newPhone.services.sync.sendNow();

    expect(selectAlerts(newPhone.state)).toMatchObject([{ type: "task", isRead: true }]);
    expect(newPhone.notificationTitles).toEqual([]);
  });

  it("shows the server's arrival time for the next stop", async () => {
    const dueAt = new Date(Date.now() + 5 * HOUR_MS).toISOString();
    const { phone } = await startTrip(
      { points: [{ ...TASK, ...buildPosition(40_000), dueAt }] },
      Date.now() - MINUTE_MS,
    );
    await phone.driveTo(1_000);

    phone.device.appState.setForeground(true);
    await phone.services.sync.sendNow();

    expect(selectTripProgress(phone.state).nextStop?.arrival).toMatchObject({ lateByMinutes: 0 });
  });
});

describe("weather", () => {
  it("warns of ice once within 3 hours, across a restart", async () => {
    const { phone, desk } = await startTrip();
    await phone.services.delivery.changeStatus({ to: "STOPPED" });
    phone.eastM = ICE_EAST_OF_M + 50_000;

    await phone.parkFor(MINUTE_MS);
    await phone.restartApp();
    phone.device.clock.advanceTime(2 * HOUR_MS);
    await phone.parkFor(MINUTE_MS);

    expect(phone.notificationTitles).toEqual(["Ice risk"]);
    expect(await desk.fetchAlerts("weather")).toMatchObject([
      { params: { warning: "ice_risk", temperatureC: -2 } },
    ]);
  });

  it("warns of ice on the route ahead, and not again on reaching it", async () => {
    const { phone } = await startTrip({
      routeLine: buildRouteLine(ICE_EAST_OF_M - 30_000, ICE_EAST_OF_M + 100_000),
    });
    phone.eastM = ICE_EAST_OF_M - 30_000;

    await phone.parkFor(MINUTE_MS);
    await phone.driveTo(ICE_EAST_OF_M + 25_000);

    const warnings = phone.device.notifications.shown.filter(({ channel }) => channel === "weather");
    expect(warnings).toMatchObject([{ title: "Ice risk in 60\u00A0km" }]);
    expect(phone.state.weather?.temperatureC).toBe(-2);
  });

  it.each([
    { trigger: "30 minutes", speedKmh: 20, distanceM: 10_500 },
    { trigger: "50 km", speedKmh: 180, distanceM: 51_000 },
  ])("fetches again after $trigger", async ({ speedKmh, distanceM }) => {
    const { phone } = await startTrip();
    const onWeatherRequest = jest.fn((_request, forwardRequest) => forwardRequest());
    phone.device.network.setInterceptor(interceptPath("/weather", onWeatherRequest));

    await phone.driveTo(distanceM * 0.9, speedKmh);
    expect(onWeatherRequest).toHaveBeenCalledTimes(1);
    await phone.driveTo(distanceM, speedKmh);

    expect(onWeatherRequest).toHaveBeenCalledTimes(2);
  });

  it("keeps the last snapshot through failures until it is 2 hours old", async () => {
    const { phone } = await startTrip();
    await phone.parkFor(MINUTE_MS);
    const { weather } = phone.state;
    const expiresAtMs = Date.parse(weather!.fetchedAt) + 2 * HOUR_MS;

    phone.device.network.setInterceptor(
      interceptPath("/weather", respondWithError(503, "weather_unavailable")),
    );
    await phone.services.sync.sendNow();

    expect(selectTripWeather({ ...phone.state, nowMs: expiresAtMs }).snapshot).toBe(weather);
    expect(selectTripWeather({ ...phone.state, nowMs: expiresAtMs + 1 }).snapshot).toBeNull();
  });
});
