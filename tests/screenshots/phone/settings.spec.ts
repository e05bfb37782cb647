import { createTestDelivery, setTestStatus, startTestDelivery } from "@/tests/support/api";

import { test } from "./fixtures";
import { LONG_NAME } from "./scenario";

test("settings between deliveries", async ({ phone, scenario }) => {
  await scenario.signInDriver();
  await phone.tapControl("settings.title");
  await phone.captureState("settings");

  for (const [name, key] of Object.entries({
    profile: "Marek Kowalski",
    alerts: "Alert notifications",
    permissions: "Permissions",
    credits: "Data credits",
    password: "Change password",
    "delete-account": "Delete account",
  })) {
    await phone.page.getByRole("button", { name: key }).click();
    await phone.captureState(`settings-${name}`);
    await phone.tapControl("general.back");
  }

  await phone.tapControl("settings.language");
  await phone.captureState("settings-language");
  await phone.tapControl("general.close");
  await phone.tapControl("signOut.action");
  await phone.captureState("settings-sign-out");
});

test("settings during a delivery", async ({ phone, scenario }) => {
  await scenario.startDelivery({});
  await phone.openTab("settings");
  await phone.captureState("settings-sign-out-blocked", async () =>
    (await phone.findControl("deleteAccount.title")).scrollIntoViewIfNeeded(),
  );
});

test("past deliveries", async ({ phone, scenario, operator }) => {
  const driver = await scenario.signInDriver();
  await phone.tapControl("settings.title");
  async function captureList(state: string): Promise<void> {
    await phone.tapControl("pastDeliveries.title");
    await phone.captureState(`past-deliveries-${state}`);
    await phone.tapControl("general.back");
  }

  await captureList("empty");
  for (const title of ["Warsaw → Rotterdam", LONG_NAME, "Munich → Milan"]) {
    const delivery = await createTestDelivery(operator, { title });
    await startTestDelivery(driver, delivery);
    await setTestStatus(driver, delivery.id, "UNLOADED");
  }
  await captureList("list");
  await phone.setOnline(false);
  await captureList("offline");
  await phone.blockRequests("/me/");
  await phone.setOnline(true);
  await captureList("loading");
});
