import { screen } from "@testing-library/react-native";

import type { PermissionGrants } from "@/lib/device/permissions";
import { joinFakeDelivery } from "@/tests/fixtures/fake-api-trip";
import { renderApp } from "@/tests/fixtures/render-app";
import { silenceWarnings } from "@/tests/fixtures/silence-warnings";
import type { TestPhone } from "@/tests/fixtures/test-phone";
import { findButton, tapButton } from "@/tests/fixtures/user-actions";

const NO_LOCATION = { foregroundLocation: false, backgroundLocation: false };

silenceWarnings();

async function renderPermissionsCheck(grants: Partial<PermissionGrants>): Promise<TestPhone> {
  const { phone } = await joinFakeDelivery();
  phone.device.permissions.setGrants(grants);
  phone.device.battery.setState({ charging: false });
  await renderApp(phone);
  await tapButton("Start");
  return phone;
}

it("shows the background-location disclosure before any system prompt", async () => {
  const phone = await renderPermissionsCheck(NO_LOCATION);

  await tapButton("Fix: Location");

  expect(screen.getByText(/even when the app is closed or not in use/)).toBeOnTheScreen();
  expect(phone.device.permissions.requestedKinds).toEqual([]);
});

it("requests nothing when the driver declines the disclosure", async () => {
  const phone = await renderPermissionsCheck(NO_LOCATION);

  await tapButton("Fix: Location");
  await tapButton("Not now");

  expect(phone.device.permissions.requestedKinds).toEqual([]);
});

it("enables Start delivery after one consent grants both location permissions", async () => {
  await renderPermissionsCheck(NO_LOCATION);

  await tapButton("Fix: Location");
  await tapButton("Agree and continue");

  expect(await screen.findByRole("button", { name: "Start delivery", disabled: false })).toBeOnTheScreen();
});

it("does not block Start delivery for notifications, battery saving or power", async () => {
  await renderPermissionsCheck({ notifications: false, batteryExemption: false });

  expect(await findButton("Start delivery")).toBeEnabled();
});

it.each([
  { batteryExemption: false, expectedRowCount: 1 },
  { batteryExemption: true, expectedRowCount: 0 },
])(
  "lists $expectedRowCount battery rows when the exemption is $batteryExemption",
  async ({ batteryExemption, expectedRowCount }) => {
    await renderPermissionsCheck({ batteryExemption });

    expect(screen.queryAllByText("Battery saving")).toHaveLength(expectedRowCount);
  },
);
