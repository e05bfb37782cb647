import { changePassword } from "@/common/api";
import { OPERATOR_ACCOUNT } from "@/dev/seed/accounts";
import { createTestDriver } from "@/tests/support/api";
import type { TestServer } from "@/tests/support/test-server";

import { expect, test } from "./fixtures";

const { email, password } = OPERATOR_ACCOUNT;

async function readFromMail(server: TestServer, pattern: RegExp): Promise<string> {
  const findMatch = () => server.receivedMail.map(({ text }) => pattern.exec(text)?.[0]).find(Boolean);
  await expect.poll(findMatch).toBeDefined();
  return findMatch()!;
}

test("signing in leads to the view that was requested", async ({ page, desk }) => {
  await page.goto("/desk/problems?state=resolved");

  await desk.getField("E-mail").fill(` ${email.toUpperCase()} `);
  await desk.getField("Password").fill(password);
  await page.keyboard.press("Enter");

  await expect(page.getByRole("heading", { name: "No past problems" })).toBeVisible();
});

test("signing out lasts across a reload", async ({ page, desk }) => {
  await desk.openPath("/team");

  await desk.chooseMenuItem("Account", "Sign out");
  await expect(page).toHaveURL(/sign-in/);
  await page.goto("/desk/team");

  await expect(page).toHaveTitle("Sign in · Kilopost");
});

test("a session that ends keeps the form, which is saved after signing in again", async ({
  page,
  desk,
  operator,
}) => {
  await desk.openPath("/deliveries/new");
  await desk.getField("Title").fill("Bremen → Metz");

  const body = { currentPassword: password, newPassword: "another-password" };
  await changePassword({ client: operator.client, body });
  await desk.getField("Password").fill(body.newPassword);
  await desk.getButton("Sign in").click();
  await desk.getButton("Create delivery").click();

  await expect(page.getByRole("dialog", { name: "Delivery code" })).toContainText("Bremen → Metz");
});

test("an e-mailed code resets the password", async ({ page, desk, server }) => {
  await page.goto("/desk/password-reset");
  await desk.getField("E-mail").fill(email);
  await desk.getButton("Send code").click();

  await desk.getField("8-digit code").fill(await readFromMail(server, /\d{4} ?\d{4}/));
  await desk.getField("New password").fill("another-password");
  await desk.getButton("Save and sign in").click();

  await expect(page).toHaveURL(/deliveries$/);
});

test("an invited dispatcher chooses a password and is signed in", async ({ page, desk, server }) => {
  await desk.openPath("/team");
  await desk.getButton("Invite a dispatcher").click();
  await desk.getField("Name").fill("Jan de Vries");
  await desk.getField("E-mail").fill("jan@kilopost.test");
  await desk.getButton("Send invitation").click();
  await expect(page.getByRole("dialog")).toBeHidden();

  await page.goto(await readFromMail(server, /http\S+invitation#\S+/));
  await desk.getField("New password").fill("another-password");
  await desk.getButton("Save and sign in").click();
  await desk.getButton("Account").click();

  await expect(page.getByRole("menu")).toContainText("Jan de Vries");
});

test("a driver can be deactivated", async ({ page, desk, server }) => {
  await createTestDriver(server.url, { displayName: "Marek Kowalski" });
  await desk.openPath("/team?role=driver");

  await desk.chooseMenuItem("Actions for Marek Kowalski", "Deactivate");
  await desk.confirmQuestion("Deactivate");

  await expect(page.getByRole("listitem")).toContainText("Deactivated");
});

test("a wrong current password is reported beside its field", async ({ desk }) => {
  await desk.openPath("/account");

  await desk.getField("Current password").fill("wrong-password");
  await desk.getField("New password").fill("another-password");
  await desk.getButton("Change password").click();

  await expect(desk.getField("Current password")).toHaveAccessibleDescription("The password is wrong.");
});

test("the chosen language lasts across a reload", async ({ page, desk }) => {
  await desk.openPath("/account");

  await desk.getField("Language").selectOption("Polski");
  await page.reload();

  await expect(page.getByRole("heading", { name: "Ustawienia konta" })).toBeVisible();
});
