import { screen } from "@testing-library/react-native";

import { MINUTE_MS } from "@/constants/time";
import type { FakePushGateway } from "@/dev/push-fake";
import { buildPoint, NOW, NOW_MS } from "@/tests/fixtures/api-fixtures";
import { joinFakeDelivery } from "@/tests/fixtures/fake-api-trip";
import { applyChange, renderApp } from "@/tests/fixtures/render-app";
import { silenceWarnings } from "@/tests/fixtures/silence-warnings";
import type { TestPhone } from "@/tests/fixtures/test-phone";
import {
  fillField,
  findButton,
  goBack,
  selectOption,
  takePhoto,
  tapButton,
} from "@/tests/fixtures/user-actions";

const NOTE_LABEL = "Add a note (optional)";

let phone: TestPhone;
let push: FakePushGateway;

silenceWarnings();

beforeEach(async () => {
  const points = [buildPoint({ name: "Warehouse", state: "done" }), buildPoint({ name: "Harbour" })];
  ({ phone, push } = await joinFakeDelivery({ status: "IN_TRANSIT", startedAt: NOW, points }));
  await renderApp(phone);
  await tapButton("Change status");
});

it("confirms a saved status with haptic feedback", async () => {
  await selectOption("Delayed");
  await tapButton("Confirm: Delayed");

  await screen.findByLabelText("Status: Delayed");
  expect(phone.device.haptics.played).toEqual(["selection", "success"]);
});

it("saves the note and the photo with the status", async () => {
  await selectOption("Problem");
  await fillField(NOTE_LABEL, "Flat tyre");
  await tapButton("Add a photo");
  await takePhoto();

  await tapButton("Confirm: Problem");

  await screen.findByLabelText("Status: Problem");
  expect(phone.delivery?.statusChanges.at(-1)).toMatchObject({
    note: "Flat tyre",
    photoUrl: expect.any(String),
  });
});

it("saves a stop's reason and its extended end time", async () => {
  await selectOption("Stopped");
  await selectOption("Break");
  await tapButton("Longer");

  await tapButton("Confirm: Stopped");

  expect(await screen.findByText(/^On a break until/)).toBeOnTheScreen();
  expect(phone.delivery?.stopUntil).toBe(new Date(NOW_MS + 60 * MINUTE_MS).toISOString());
});

it("drops the stop reason when the driver picks another status", async () => {
  await selectOption("Stopped");
  await selectOption("Rest");
  await selectOption("Delayed");

  await tapButton("Confirm: Delayed");

  await screen.findByLabelText("Status: Delayed");
  expect(phone.delivery).toMatchObject({ stopReason: null, stopUntil: null });
});

it("names only the open tasks in the second confirmation of UNLOADED", async () => {
  await selectOption(/^Unloaded/);

  await tapButton("Confirm: Unloaded");

  expect(screen.getByText("Harbour")).toBeOnTheScreen();
  expect(screen.queryByText("Warehouse")).not.toBeOnTheScreen();
  expect(phone.delivery?.status).toBe("IN_TRANSIT");
});

it("leads from the second confirmation through Summary to Code entry", async () => {
  await selectOption(/^Unloaded/);
  await fillField(NOTE_LABEL, "Signed at dock 9");
  await tapButton("Confirm: Unloaded");

  await tapButton("Yes, it is unloaded");
  expect(await screen.findByText("Signed at dock 9")).toBeOnTheScreen();
  await tapButton("Done");

  expect(await screen.findByText("Enter your delivery code")).toBeOnTheScreen();
});

it("offers no draft for a note that the driver confirmed with UNLOADED", async () => {
  await selectOption(/^Unloaded/);
  await fillField(NOTE_LABEL, "Signed at dock 9");
  await tapButton("Confirm: Unloaded");

  await tapButton("Yes, it is unloaded");
  await screen.findByText("Delivered");
  await applyChange(() => phone.flushPromises());

  expect(screen.queryByText("Send this to your dispatcher?")).not.toBeOnTheScreen();
});

it("asks before Back discards a typed note", async () => {
  await fillField(NOTE_LABEL, "Flat tyre");

  await goBack("Close");

  expect(screen.getByText("Discard what you entered?")).toBeOnTheScreen();
});

it("shows a failed save and keeps the note", async () => {
  await selectOption("Problem");
  await fillField(NOTE_LABEL, "Flat tyre");
  phone.device.storage.isFull = true;

  await tapButton("Confirm: Problem");

  expect(await screen.findByRole("alert")).toHaveTextContent(/Not saved. Free some storage/);
  expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue("Flat tyre");
});

it("replaces the options and keeps the note when the operator changes the status", async () => {
  await selectOption("Problem");
  await fillField(NOTE_LABEL, "Flat tyre");

  await applyChange(() =>
    push.emitEvent({ event: "status:changed", delivery: { ...phone.delivery!, status: "DELAYED" } }),
  );

  expect(screen.getByRole("radio", { name: /^In transit/ })).not.toBeChecked();
  expect(await findButton("Confirm")).toBeDisabled();
  expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue("Flat tyre");
});
