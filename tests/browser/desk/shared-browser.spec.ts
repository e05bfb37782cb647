import type { BrowserContext, Page } from "@playwright/test";

import { listMessages } from "@/common/api";
import type { Account } from "@/dev/seed/accounts";
import { createTestDriver } from "@/tests/support/api";

import { DeskPage } from "./desk-page";
import { expect, test as deskTest } from "./fixtures";
import type { Trip } from "./samples";

const OUTBOX_RETRY_DELAY_MS = 15_000;

const test = deskTest.extend<{ trip: Trip; colleague: Account }>({
  trip: [
    async ({ page, desk, startTrip }, provide) => {
      const trip = await startTrip();
      await page.clock.install();
      await desk.openPath(`/deliveries/${trip.delivery.id}/chat`);
      await page.getByLabel("Message the driver").fill("Use gate 4");
      await provide(trip);
    },
    { auto: true },
  ],

  async colleague({ server }, provide) {
    const { account, user } = await createTestDriver(server.url, { displayName: "Jan de Vries" });
    await server.runSql("UPDATE users SET role = 'operator' WHERE id = $1", [user.id]);
    await provide(account);
  },
});

async function failToSendDraft(page: Page, scope: Page | BrowserContext): Promise<void> {
  await scope.route("**/messages", (route) =>
    route.request().method() === "POST" ? route.abort() : route.continue(),
  );
  await page.getByLabel("Message the driver").press("Enter");
  await expect(page.getByRole("log").getByText("Not sent")).toBeVisible();
}

async function openSecondTab(page: Page): Promise<DeskPage> {
  const secondPage = await page.context().newPage();
  await secondPage.goto(page.url());
  return new DeskPage(secondPage);
}

async function signOut(desk: DeskPage): Promise<void> {
  await desk.chooseMenuItem("Account", "Sign out");
  await expect(desk.page).toHaveURL(/sign-in/);
}

async function signIn(desk: DeskPage, { email, password }: Account): Promise<void> {
  await desk.getField("E-mail").fill(email);
  await desk.getField("Password").fill(password);
  await desk.getButton("Sign in").click();
  await expect(desk.getRows()).toBeVisible();
}

test("the next dispatcher does not see the previous one's draft", async ({ desk, colleague }) => {
  await signOut(desk);

  await signIn(desk, colleague);
  await desk.getRows().click();

  await expect(desk.getField("Message the driver")).toHaveValue("");
});

test("an unsent message is not sent as the dispatcher who signs in from another tab", async ({
  page,
  desk,
  trip,
  colleague,
}) => {
  await failToSendDraft(page, page);
  await signOut(desk);
  await page.unrouteAll();

  await signIn(await openSecondTab(page), colleague);
  await page.clock.fastForward(OUTBOX_RETRY_DELAY_MS);
  await expect(page.getByText("Live", { exact: true })).toBeVisible();

  const { data } = await listMessages({ client: trip.driver.client, path: { id: trip.delivery.id } });
  expect(data.items).toEqual([]);
});

test("a draft that one tab sends leaves the other tab's composer", async ({ page, desk }) => {
  const secondTab = await openSecondTab(page);

  await secondTab.getButton("Send").click();

  await expect(desk.getField("Message the driver")).toHaveValue("");
});

test("a message that one tab discards leaves the other tab's outbox", async ({ page }) => {
  await failToSendDraft(page, page.context());
  const secondTab = await openSecondTab(page);

  await secondTab.getButton("Discard message").click();

  await expect(page.getByRole("heading", { name: "No messages" })).toBeVisible();
});
