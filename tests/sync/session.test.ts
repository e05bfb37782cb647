import { getProfile, logOut, refreshSession } from "@/common/api";
import { MINUTE_MS } from "@/constants/time";
import { OPERATOR_ACCOUNT } from "@/dev/seed/accounts";
import { waitUntil } from "@/dev/stack/wait-until";
import { selectThread } from "@/lib/chat/chat-selectors";
import type { TestPhone } from "@/tests/fixtures/test-phone";
import { createTestDriver } from "@/tests/support/api";
import { getTestServer } from "@/tests/support/jest/get-test-server";

import { dropResponse, interceptPath } from "./support/interceptors";
import { prepareTrip, reconnectPhone, signInOnNewPhone, startTrip, type TestTrip } from "./support/test-trip";

async function readTokens({ device }: TestPhone): Promise<{ refreshToken: string }> {
  return JSON.parse((await device.tokenStorage.readTokens())!);
}

async function invalidateAccessToken(phone: TestPhone): Promise<void> {
  await phone.device.tokenStorage.writeTokens(
    JSON.stringify({ ...(await readTokens(phone)), accessToken: "expired" }),
  );
  await phone.restartApp();
}

async function revokeSession({ phone, driver }: TestTrip): Promise<void> {
  const { refreshToken } = await readTokens(phone);
  await logOut({ client: driver.client, body: { refreshToken } });
  await phone.services.sync.sendNow();
}

it("refreshes an expired access token and repeats the request", async () => {
  const { phone, desk } = await startTrip();
  await invalidateAccessToken(phone);
  const onRefresh = jest.fn((_request, forwardRequest) => forwardRequest());
  phone.device.network.setInterceptor(interceptPath("/auth/refresh", onRefresh));

  await phone.services.delivery.changeStatus({ to: "DELAYED" });
  await waitUntil("the command is confirmed", () => phone.state.outbox.length === 0);

  expect((await desk.fetchDelivery()).status).toBe("DELAYED");
  expect(onRefresh).toHaveBeenCalledTimes(1);
});

it("stays signed in when a refresh response is lost", async () => {
  const { phone, desk } = await startTrip();
  await invalidateAccessToken(phone);

  phone.device.network.setInterceptor(interceptPath("/auth/refresh", dropResponse));
  await phone.driveTo(2_000);
  await reconnectPhone(phone);

  expect(phone.stage).toBe("trip");
  expect(await desk.fetchFixes()).toHaveLength(9);
});

it("stays signed in and records while the token storage is locked", async () => {
  const { phone, desk } = await startTrip();
  phone.device.tokenStorage.isLocked = true;
  await phone.restartApp();

  await phone.driveTo(2_000);
  expect(phone.stage).toBe("trip");
  phone.device.tokenStorage.isLocked = false;
  await phone.services.sync.sendNow();

  expect(await desk.fetchFixes()).toHaveLength(9);
});

it("requests a new sign-in when the session is revoked", async () => {
  const trip = await startTrip();

  await revokeSession(trip);

  expect([trip.phone.stage, trip.phone.notificationTitles]).toEqual(["signIn", ["Please sign in again"]]);
});

it("records after its session is revoked, and sends once the same account signs in", async () => {
  const trip = await startTrip();
  const { phone, desk, driver } = trip;
  await revokeSession(trip);

  await phone.driveTo(2_000);
  await phone.signIn(driver.account);
  await waitUntil("the queue is empty", () => phone.health.queuedCount === 0);

  expect(await desk.fetchFixes()).toHaveLength(9);
});

it("keeps one account's queues unsent while another is signed in", async () => {
  const trip = await startTrip();
  const { phone, desk, driver } = trip;
  await revokeSession(trip);
  await phone.driveTo(2_000);
  await phone.services.chat.sendMessage({ text: "Queued" });

  await phone.signIn((await createTestDriver(getTestServer().url)).account);
  await phone.services.sync.sendNow();
  expect([phone.stage, phone.device.location.isRunning, await desk.fetchFixes()]).toEqual([
    "codeEntry",
    false,
    [],
  ]);
  await phone.services.account.signOut();
  await phone.signIn(driver.account);
  await phone.services.sync.sendNow();

  expect(await desk.fetchFixes()).toHaveLength(9);
  expect(await desk.fetchMessages()).toMatchObject([{ text: "Queued" }]);
});

it("resumes tracking the active delivery on a new phone", async () => {
  const { driver } = await startTrip();

  const newPhone = await signInOnNewPhone(driver);
  await newPhone.flushPromises();

  expect([newPhone.stage, newPhone.device.location.isRunning]).toEqual(["trip", true]);
});

it("leaves an idle signed-in phone untracked when the driver starts on another", async () => {
  const { phone, desk, driver } = await prepareTrip();
  const idlePhone = await signInOnNewPhone(driver);
  await phone.startDelivery(desk.delivery.code);

  idlePhone.device.clock.advanceTime(10 * MINUTE_MS);
  idlePhone.device.appState.setForeground(false);
  await idlePhone.device.location.emitLocations([]);

  expect(idlePhone.stage).toBe("codeEntry");
});

it("loads the chat history on a new phone", async () => {
  const { desk, driver } = await startTrip();
  await desk.sendMessage({ text: "Use gate 4" });

  const newPhone = await signInOnNewPhone(driver);
  await waitUntil("the history is loaded", () => newPhone.state.isHistoryLoaded);

  expect(selectThread(newPhone.state)).toMatchObject([{ text: "Use gate 4" }]);
});

it("blocks sign-out during an active delivery", async () => {
  const { phone } = await startTrip();

  await expect(phone.services.account.signOut()).rejects.toThrow("active_delivery_exists");
});

it("blocks account deletion during an active delivery", async () => {
  const { phone, driver } = await startTrip();

  await expect(phone.services.account.deleteAccount(driver.account.password)).rejects.toThrow(
    "active_delivery_exists",
  );
});

it("revokes the refresh token at sign-out", async () => {
  const { phone, driver } = await prepareTrip();
  const { refreshToken } = await readTokens(phone);

  await phone.services.account.signOut();

  const { client } = driver;
  await expect(refreshSession({ client, body: { refreshToken } })).rejects.toThrow("unauthorized");
});

it("refuses an operator's account", async () => {
  const { phone } = await prepareTrip();
  await phone.services.account.signOut();

  await expect(phone.signIn(OPERATOR_ACCOUNT)).rejects.toThrow("forbidden");
});

it("stays signed in after changing the password", async () => {
  const { phone, driver } = await prepareTrip();

  await phone.services.account.changePassword({
    currentPassword: driver.account.password,
    newPassword: "new-password",
  });
  await invalidateAccessToken(phone);
  await phone.services.sync.sendNow();

  expect(phone.stage).toBe("codeEntry");
});

it("signs out and deletes the tokens when the account is deleted", async () => {
  const { phone, driver } = await prepareTrip();

  await phone.services.account.deleteAccount(driver.account.password);

  expect([phone.state.user, await phone.device.tokenStorage.readTokens()]).toEqual([null, null]);
});

it("copies the selected language to the account", async () => {
  const { phone, driver } = await prepareTrip();

  await phone.services.settings.updateSettings({ language: "uk" });
  await phone.services.sync.sendNow();

  expect((await getProfile({ client: driver.client })).data.language).toBe("uk");
});
