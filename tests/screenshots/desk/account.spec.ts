import { describeEachVariant, expect, test } from "./fixtures";

describeEachVariant(() => {
  test("signing in", async ({ page, desk, localization: { t }, captureView }) => {
    await page.goto("/desk/invitation#token");
    await captureView("invitation");
    await page.goto("/desk/");
    await captureView("sign-in");

    await desk.getField(t("field.email")).fill("jan@example.com");
    await desk.getField(t("field.password")).fill("wrong-password");
    await desk.getButton(t("signIn.title")).click();
    await expect(page.getByRole("alert")).toBeVisible();
    await captureView("sign-in-error");

    await page.getByRole("link", { name: t("signIn.forgotPassword") }).click();
    await captureView("password-reset");
    await desk.getButton(t("passwordReset.sendCode")).click();
    await desk.getButton(t("passwordReset.submit")).click();
    await captureView("password-reset-code");
  });

  test("account and team", async ({ page, desk, localization: { t }, captureView }) => {
    await desk.openPath("/account");
    await desk.getButton(t("account.menu")).click();
    await captureView("account");

    await desk.openPath("/team");
    await desk.getButton(t("team.invite")).click();
    await desk.getField(t("field.name")).fill("Jan de Vries");
    await desk.getField(t("field.email")).fill("jan@example.com");
    await captureView("team-invite");
    await desk.getButton(t("team.sendInvitation")).click();
    await expect(page.getByRole("dialog")).toBeHidden();
    await captureView("team");
  });
});
