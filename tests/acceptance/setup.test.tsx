import { screen } from "@testing-library/react-native";

import { renderApp } from "@/tests/fixtures/render-app";
import { TestPhone } from "@/tests/fixtures/test-phone";
import { fillField, findButton, takePhoto, tapButton } from "@/tests/fixtures/user-actions";
import { createTestDriver } from "@/tests/support/api";
import { getTestServer } from "@/tests/support/jest/get-test-server";
import { createTestDesk, prepareTrip } from "@/tests/sync/support/test-trip";

it("opens the operator's checklist when a fresh install joins with a lowercase code", async () => {
  const serverUrl = getTestServer().url;
  const desk = await createTestDesk({ checklist: [{ label: "Tyres checked" }, { label: "CMR on board" }] });
  const { account } = await createTestDriver(serverUrl);
  await renderApp(new TestPhone({ serverUrl, startTimeMs: Date.now() }));
  await tapButton("Skip");
  await fillField("E-mail", account.email);
  await fillField("Password", account.password);
  await tapButton("Sign in");

  await fillField("Delivery code", desk.delivery.code.toLowerCase());
  await tapButton("Join");

  expect(await screen.findByText("Trip checklist")).toBeOnTheScreen();
  expect(screen.getByRole("checkbox", { name: "Tyres checked" })).not.toBeChecked();
  expect(screen.getByRole("checkbox", { name: "CMR on board" })).not.toBeChecked();
});

it("disables Start until the required photo is attached", async () => {
  const { phone, desk } = await prepareTrip({ checklist: [{ label: "Load strapped", requiresPhoto: true }] });
  await phone.services.delivery.joinDelivery(desk.delivery.code);
  await renderApp(phone);
  expect(await findButton("Start")).toBeDisabled();

  await tapButton("Take photo: Load strapped");
  await takePhoto();

  expect(await screen.findByRole("button", { name: "Start", disabled: false })).toBeOnTheScreen();
});

it("disables Start delivery and offers Fix when only foreground location is granted", async () => {
  const { phone, desk } = await prepareTrip();
  await phone.services.delivery.joinDelivery(desk.delivery.code);
  phone.device.permissions.setGrants({ backgroundLocation: false });
  await phone.restartApp();
  await renderApp(phone);

  await tapButton("Start");

  expect(await findButton("Start delivery")).toBeDisabled();
  expect(await findButton("Fix: Location “Always”")).toBeEnabled();
});
