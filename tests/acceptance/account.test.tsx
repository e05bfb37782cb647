import { screen, waitFor } from "@testing-library/react-native";

import { renderApp } from "@/tests/fixtures/render-app";
import { fillField, findButton, tapButton } from "@/tests/fixtures/user-actions";
import { getTestServer } from "@/tests/support/jest/get-test-server";
import { prepareTrip } from "@/tests/sync/support/test-trip";

async function renderSettings(): Promise<{ password: string }> {
  const { phone, driver } = await prepareTrip();
  await renderApp(phone);
  await tapButton("Settings");
  return driver.account;
}

function waitForResetCode(email: string): Promise<string> {
  return waitFor(() => {
    const texts = getTestServer().receivedMail.flatMap(({ to, text }) => (to.includes(email) ? text : []));
    const [code] = /\b\d{4} ?\d{4}\b/.exec(texts.join("\n").replaceAll(email, "")) ?? [];
    if (!code) throw new Error(`no reset code has been mailed to ${email}`);
    return code;
  });
}

it("signs in with a new password and the mailed code", async () => {
  const { phone, driver } = await prepareTrip();
  await phone.services.account.signOut();
  await renderApp(phone);
  await fillField("E-mail", driver.account.email);
  await tapButton("Forgot your password?");
  await tapButton("Send code");

  await fillField("Code from the e-mail", await waitForResetCode(driver.account.email));
  await fillField("New password", "another password");
  await tapButton("Save and sign in");

  expect(await screen.findByText("Enter your delivery code")).toBeOnTheScreen();
});

it("returns to Settings with the saved name, without the discard question", async () => {
  await renderSettings();
  await tapButton("Marek Kowalski");
  await fillField("Your name", "Marek Nowak");

  await tapButton("Save");

  expect(await findButton("Marek Nowak")).toBeOnTheScreen();
});

it("confirms a changed password", async () => {
  const { password } = await renderSettings();
  await tapButton("Change password");
  await fillField("Current password", password);
  await fillField("New password", "another password");

  await tapButton("Save new password");

  expect(await screen.findByText("Password changed.")).toBeOnTheScreen();
});

it("returns to Sign in after the account is deleted", async () => {
  const { password } = await renderSettings();
  await tapButton("Delete account");
  await fillField("Current password", password);

  await tapButton("Delete my account");

  expect(await screen.findByText("Your account has been deleted.")).toBeOnTheScreen();
  expect(await screen.findByText("Sign in to drive")).toBeOnTheScreen();
});
