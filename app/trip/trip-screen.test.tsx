import { fireEvent, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import type { Delivery } from "@/common/api";
import { MINUTE_MS } from "@/constants/time";
import { buildPoint } from "@/tests/fixtures/api-fixtures";
import { buildPosition, buildRouteLine } from "@/tests/fixtures/build-fix";
import { startFakeTrip } from "@/tests/fixtures/fake-api-trip";
import { applyChange, renderApp } from "@/tests/fixtures/render-app";
import { silenceWarnings } from "@/tests/fixtures/silence-warnings";
import type { TestPhone } from "@/tests/fixtures/test-phone";
import { findButton, openTab, tapButton } from "@/tests/fixtures/user-actions";

const DEPOT = buildPoint({ name: "Depot", ...buildPosition(21_000) });

silenceWarnings();

beforeAll(() => Dimensions.set({ window: { width: 360, height: 640, scale: 2, fontScale: 1 } }));

async function renderTrip(delivery?: Partial<Delivery>): Promise<TestPhone> {
  const { phone } = await startFakeTrip(delivery);
  await phone.driveTo(1_000);
  await renderApp(phone);
  return phone;
}

it("shows the distance to the next stop along the route", async () => {
  await renderTrip({ routeLine: buildRouteLine(0, 21_000), points: [{ ...DEPOT, routeOffsetKm: 21 }] });

  expect(screen.getByLabelText("20 km")).toBeOnTheScreen();
});

it("labels the distance as a straight line without a route", async () => {
  await renderTrip({ points: [DEPOT] });

  expect(screen.getByText("(straight line)")).toBeOnTheScreen();
});

it("undoes Mark done at a stop from its toast", async () => {
  await renderTrip({ points: [{ ...DEPOT, ...buildPosition(1_000) }] });
  await tapButton("Mark done");
  await screen.findByText("No stops left. Set Unloaded to finish.");

  await tapButton("Undo");

  expect(await screen.findByText("Arrived")).toBeOnTheScreen();
});

it("says that the weather is unavailable when the server has none", async () => {
  await renderTrip();

  expect(await screen.findByText("Weather unavailable")).toBeOnTheScreen();
});

it("stops following the truck from a drag until the driver recentres the map", async () => {
  await renderTrip();

  fireEvent(screen.getByTestId("map"), "drag");
  expect(screen.getByTestId("map")).toHaveProp("cameraMode", "free");

  await tapButton("Follow my position");
  expect(screen.getByTestId("map")).toHaveProp("cameraMode", "follow");
});

it.each([
  { elapsedMinutes: 3, expectedClass: "text-textSecondary" },
  { elapsedMinutes: 5, expectedClass: "text-warning" },
  { elapsedMinutes: 15, expectedClass: "text-danger" },
])(
  "gives the health line $expectedClass after $elapsedMinutes min without a send",
  async ({ elapsedMinutes, expectedClass }) => {
    const phone = await renderTrip();

    await applyChange(() => phone.device.clock.advanceTime(elapsedMinutes * MINUTE_MS));

    expect(screen.getByText(/^Nothing sent yet/).props.className).toContain(expectedClass);
  },
);

it("reports in the health sheet that Send now failed", async () => {
  await renderTrip();
  await tapButton(/^Nothing sent yet/);

  await tapButton("Send now");

  expect(await screen.findByText("Still no connection.")).toBeOnTheScreen();
});

it("shows only the most urgent banner in full on a small phone", async () => {
  const { device } = await renderTrip();

  await applyChange(() => {
    device.permissions.setGrants({ locationServices: false, notifications: false });
    device.battery.setState({ charging: false });
  });

  expect(screen.getByText("Location is off.")).toBeOnTheScreen();
  expect(await findButton("More notices: Plug in your phone. Notifications are off.")).toBeOnTheScreen();
});

it("says that the phone is not charging while a more urgent banner is shown", async () => {
  const { device } = await renderTrip();

  await applyChange(() => {
    device.permissions.setGrants({ locationServices: false });
    device.battery.setState({ charging: false });
  });

  expect(screen.getByText("Not charging")).toBeOnTheScreen();
});

it("requests the lost permission from the location banner", async () => {
  const { device } = await renderTrip();
  device.permissions.setGrants({ preciseLocation: false });
  await applyChange(() => device.clock.advanceTime(0));

  await tapButton(/^Location is off/);

  expect(device.permissions.requestedKinds).toEqual(["preciseLocation"]);
});

it("keeps the screen awake only while Trip is open", async () => {
  const { device, services } = await renderTrip();

  await applyChange(() => services.settings.updateSettings({ keepAwake: true }));
  expect(device.keepAwake.isEnabled).toBe(true);

  await openTab("Tasks");
  expect(device.keepAwake.isEnabled).toBe(false);
});
