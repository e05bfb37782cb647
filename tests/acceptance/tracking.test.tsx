import { screen } from "@testing-library/react-native";

import { HOUR_MS, MINUTE_MS } from "@/constants/time";
import { WEATHER_PRESETS } from "@/dev/weather-conditions";
import { buildPosition } from "@/tests/fixtures/build-fix";
import { applyChange, renderApp } from "@/tests/fixtures/render-app";
import { silenceWarnings } from "@/tests/fixtures/silence-warnings";
import { openTab, tapButton } from "@/tests/fixtures/user-actions";
import { getTestServer } from "@/tests/support/jest/get-test-server";
import { prepareTrip } from "@/tests/sync/support/test-trip";

import { renderTrip } from "./render-trip";

silenceWarnings();

it("queues the fixes of a 10-minute drive offline and sends them in order once online", async () => {
  const { phone, desk } = await prepareTrip();
  await phone.services.delivery.joinDelivery(desk.delivery.code);
  phone.device.network.setOnline(false);
  await renderApp(phone);
  await tapButton("Start");
  await tapButton("Start delivery");
  await screen.findByLabelText("Status: In transit");

  await applyChange(() => phone.driveTo(15_000, 90));
  const { queuedCount, queuedFixCount } = phone.health;
  expect(queuedFixCount).toBeGreaterThan(50);
  expect(screen.getByText(`Nothing sent yet · ${queuedCount} queued`)).toBeOnTheScreen();

  // The phone's clock stands still from here on, so sending needs no timer at all.
  await applyChange(() => phone.device.network.setOnline(true));

  expect(await screen.findByText("Last sent just now · nothing queued")).toBeOnTheScreen();
  const longitudes = (await desk.fetchFixes()).map(({ lon }) => lon);
  expect(longitudes).toHaveLength(queuedFixCount);
  expect(longitudes).toEqual(longitudes.toSorted((first, second) => first - second));
});

it("alerts once for a task's radius, also after leaving to 1.5 times the radius and returning", async () => {
  const { phone } = await renderTrip({
    points: [{ type: "task", name: "Depot", radiusM: 400, ...buildPosition(2_000) }],
  });

  await applyChange(() => phone.driveTo(2_000));
  await openTab("Tasks");
  expect(await screen.findByText("Arrived")).toBeOnTheScreen();

  await applyChange(() => phone.driveTo(2_600));
  await applyChange(() => phone.driveTo(2_000));

  await openTab("Alerts");
  expect(await screen.findAllByText("Depot")).toHaveLength(1);
  expect(phone.notificationTitles).toEqual(["Depot"]);
});

it("warns of ice once within 3 hours at −2 °C with 0.5 mm/h", async () => {
  const { phone, desk } = await prepareTrip({}, Date.now() - HOUR_MS);
  getTestServer().setWeather({ ...WEATHER_PRESETS.clear, temperatureC: -2, precipitationMmH: 0.5 });
  // The server has cached the weather where the other tests drove.
  phone.eastM = -60_000;
  let fetchCount = 0;
  phone.device.network.setInterceptor(async (request, forwardRequest) => {
    const response = await forwardRequest();
    if (request.url?.includes("/weather")) fetchCount += 1;
    return response;
  });
  await phone.startDelivery(desk.delivery.code);
  phone.device.appState.setForeground(false);
  await renderApp(phone);
  await openTab("Alerts");

  await applyChange(() => phone.parkFor(MINUTE_MS));
  expect(await screen.findByText("Ice risk")).toBeOnTheScreen();
  await applyChange(() => phone.device.clock.advanceTime(30 * MINUTE_MS));
  await applyChange(() => phone.parkFor(MINUTE_MS));

  expect(fetchCount).toBe(2);
  expect(screen.getAllByText("Ice risk")).toHaveLength(1);
});

it("shows the power banner only while the charger is unplugged", async () => {
  const { phone } = await renderTrip();

  await applyChange(() => phone.device.battery.setState({ charging: false }));
  expect(await screen.findByText("Plug in your phone.")).toBeOnTheScreen();

  await applyChange(() => phone.device.battery.setState({ charging: true }));
  expect(screen.queryByText("Plug in your phone.")).not.toBeOnTheScreen();
});
