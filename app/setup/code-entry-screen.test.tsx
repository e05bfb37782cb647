import { fireEvent, screen } from "@testing-library/react-native";

import { createJoinLink } from "@/common/delivery/delivery-code";
import { buildDelivery } from "@/tests/fixtures/api-fixtures";
import { signInToFakeApi, startFakeTrip } from "@/tests/fixtures/fake-api-trip";
import { applyChange, renderApp } from "@/tests/fixtures/render-app";
import { silenceWarnings } from "@/tests/fixtures/silence-warnings";
import type { TestPhone } from "@/tests/fixtures/test-phone";
import { fillField, tapButton } from "@/tests/fixtures/user-actions";

const FREE_CODE = "FREE2345";
const USED_CODE = "USED2345";

silenceWarnings();

async function renderCodeEntry(): Promise<TestPhone> {
  const { phone, api } = await signInToFakeApi();
  api.addDelivery(buildDelivery({ code: FREE_CODE }));
  api.addDelivery(buildDelivery({ code: USED_CODE, driverId: "another-driver" }));
  await renderApp(phone);
  return phone;
}

it.each([
  { code: "ABC", isOnline: true, expected: "A code has 6 to 12 letters and digits." },
  { code: "NONE2345", isOnline: true, expected: "Code not found" },
  { code: USED_CODE, isOnline: true, expected: "Code already in use" },
  { code: FREE_CODE, isOnline: false, expected: "No connection; joining needs internet" },
])("shows “$expected” and keeps the typed code", async ({ code, isOnline, expected }) => {
  const phone = await renderCodeEntry();
  await applyChange(() => phone.device.network.setOnline(isOnline));

  await fillField("Delivery code", code);
  await tapButton("Join");

  expect(await screen.findByRole("alert")).toHaveTextContent(expected, { exact: false });
  expect(screen.getByLabelText("Delivery code")).toHaveDisplayValue(code);
});

it("joins from a scanned QR code", async () => {
  await renderCodeEntry();
  await tapButton("Scan QR code");

  fireEvent(screen.getByTestId("camera"), "qrCode", createJoinLink(FREE_CODE));

  expect(await screen.findByText("Trip checklist")).toBeOnTheScreen();
});

it("says that a QR code with other content is no delivery code", async () => {
  await renderCodeEntry();
  await tapButton("Scan QR code");

  fireEvent(screen.getByTestId("camera"), "qrCode", "PALLET0042");

  expect(screen.getByText("This is not a Kilopost delivery code.")).toBeOnTheScreen();
});

it("joins from a link only after the driver confirms", async () => {
  const phone = await renderCodeEntry();

  await applyChange(() => phone.device.links.receiveLink(createJoinLink(FREE_CODE)));
  expect(phone.delivery).toBeNull();
  await tapButton("Join delivery");

  expect(await screen.findByText("Trip checklist")).toBeOnTheScreen();
});

it("refuses a join link during a delivery", async () => {
  const { phone } = await startFakeTrip();
  await renderApp(phone);

  await applyChange(() => phone.device.links.receiveLink(createJoinLink(FREE_CODE)));

  expect(screen.getByText("Finish the current delivery first.")).toBeOnTheScreen();
});
