import { deactivateUser } from "@/common/api";
import { createTestDriver } from "@/tests/support/api";

import { test } from "./fixtures";
import { Phone } from "./phone";
import { SAMPLE_DELIVERY } from "./scenario";

test("launch", async ({ phone }) => {
  await phone.overrideState({ loadState: "loading" });
  await phone.captureState("launch");
});

test("guide", async ({ phone }) => {
  await phone.captureState("guide-1");
  for (const cardNumber of [2, 3, 4]) {
    await phone.tapControl("guide.next");
    await phone.captureState(`guide-${cardNumber}`);
  }
});

test("sign in", async ({ phone }) => {
  await phone.tapControl("guide.skip");
  await phone.captureState("sign-in");
  await phone.captureState("sign-in-invalid", () => phone.tapControl("signIn.submit"));

  await phone.fillField("field.email", "marek@kilopost.test");
  await phone.fillField("field.password", "wrong password");
  await phone.tapControl("signIn.submit");
  await phone.waitForText("common:error.invalid_credentials");
  await phone.captureState("sign-in-refused");

  await phone.blockRequests("/auth/login");
  await phone.tapControl("signIn.submit");
  await phone.captureState("sign-in-pending");
});

test("create account", async ({ phone, server }) => {
  const { account } = await createTestDriver(server.url, { email: "marek@kilopost.test" });
  await phone.tapControl("guide.skip");
  await phone.tapControl("createAccount.title");
  await phone.captureState("create-account");

  await phone.fillField("field.displayName", "Marek Kowalski");
  await phone.fillField("field.email", account.email);
  await phone.fillField("field.password", account.password);
  await phone.captureState("create-account-refused", async () => {
    await phone.tapControl("createAccount.title");
    await phone.waitForText("common:error.email_taken");
  });

  await phone.tapControl("general.back");
  await phone.captureState("create-account-discard");
});

test("password reset", async ({ phone }) => {
  await phone.tapControl("guide.skip");
  await phone.fillField("field.email", "marek@kilopost.test");
  await phone.tapControl("signIn.forgotPassword");
  await phone.captureState("forgot-password");

  await phone.setOnline(false);
  await phone.tapControl("forgotPassword.submit");
  await phone.captureState("forgot-password-offline");

  await phone.setOnline(true);
  await phone.tapControl("forgotPassword.submit");
  await phone.waitForText("resetPassword.title");
  await phone.captureState("reset-password");

  await phone.fillField("field.resetCode", "1234 5678");
  await phone.fillField("field.newPassword", "a new password");
  await phone.captureState("reset-password-refused", async () => {
    await phone.tapControl("resetPassword.submit");
    await phone.waitForText("common:error.reset_code_invalid");
  });
});

test("expired session", async ({ phone, scenario, operator }) => {
  const { user } = await scenario.signInDriver();
  await deactivateUser({ client: operator.client, path: { id: user.id } });
  await phone.fillField("codeEntry.field", "WAW7K4M9");
  await phone.tapControl("codeEntry.join");
  await phone.waitForText("signIn.expiredMessage");
  await phone.captureState("sign-in-expired");
});

test("unreadable storage", async ({ page, openPreview }) => {
  await page.addInitScript(() => {
    localStorage.setItem("unreadable", "");
    Storage.prototype.getItem = () => {
      throw new Error("localStorage is unreadable");
    };
  });
  const phone = await Phone.create(page, openPreview);
  await phone.captureState("load-failed");
});

test("render error", async ({ phone, scenario }) => {
  await scenario.startDelivery(SAMPLE_DELIVERY);
  await phone.preview.evaluate(({ services }) => {
    services.chat.getDraft = () => {
      throw new Error("injected render error");
    };
  });
  await phone.openTab("chat");
  await phone.captureState("crash");
});
