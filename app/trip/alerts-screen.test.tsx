import { screen } from "@testing-library/react-native";

import { buildAlert } from "@/tests/fixtures/api-fixtures";
import { startFakeTrip } from "@/tests/fixtures/fake-api-trip";
import { applyChange, renderApp } from "@/tests/fixtures/render-app";
import { silenceWarnings } from "@/tests/fixtures/silence-warnings";
import type { TestPhone } from "@/tests/fixtures/test-phone";
import { goBack, openTab, selectOption, tapButton } from "@/tests/fixtures/user-actions";

let phone: TestPhone;

silenceWarnings();

beforeEach(async () => {
  const trip = await startFakeTrip();
  phone = trip.phone;
  for (const alert of [
    buildAlert({ type: "weather", params: { warning: "strong_wind", windKmh: 64 } }),
    buildAlert({ type: "status", params: { status: "DELAYED", by: "operator", actorName: "Anna Weber" } }),
  ]) {
    trip.push.emitEvent({ event: "alert:new", alert });
    await phone.flushPromises();
  }
  await renderApp(phone);
  await openTab("Alerts");
});

it("filters the list by kind", async () => {
  await selectOption("Weather");

  expect(screen.getByText("Strong wind")).toBeOnTheScreen();
  expect(screen.queryByText("Status set to Delayed")).not.toBeOnTheScreen();
});

it("marks an alert read when its detail opens", async () => {
  await tapButton("Strong wind");
  await goBack();

  expect(await screen.findByRole("tab", { name: "Alerts, 1 unread" })).toBeOnTheScreen();
});

it("removes the tab's badge when all alerts are marked read", async () => {
  await tapButton("Mark all as read");

  await screen.findByText("Nothing unread");
  expect(screen.getByRole("tab", { name: /^Alerts/ })).not.toHaveTextContent(/\d/);
});

it("credits Open-Meteo in a weather alert's detail", async () => {
  await tapButton("Strong wind");

  expect(await screen.findByText("Weather data by Open-Meteo.com")).toBeOnTheScreen();
});

it("names the operator in a status alert's detail", async () => {
  await tapButton("Status set to Delayed");

  expect(await screen.findByText("Dispatcher · Anna Weber")).toBeOnTheScreen();
});

it("offers to fix denied notifications", async () => {
  phone.device.permissions.setGrants({ notifications: false });
  await applyChange(() => phone.device.clock.advanceTime(0));

  await tapButton("Notifications are off.");

  expect(phone.device.permissions.requestedKinds).toEqual(["notifications"]);
});
