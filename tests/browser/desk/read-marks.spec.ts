import type { Page } from "@playwright/test";

import { fetchDelivery } from "@/tests/support/api";

import { expect, test as deskTest } from "./fixtures";
import { sendDriverMessage, type Trip } from "./samples";

const IDLE_DURATION_MS = 61_000;
const LONG_TEXT = "Pallet\n".repeat(60);

const test = deskTest.extend<{ trip: Trip }>({
  async trip({ page, desk, startTrip }, provide) {
    const trip = await startTrip();
    await sendDriverMessage(trip, { text: LONG_TEXT });
    await page.clock.install();
    await desk.openPath(`/deliveries/${trip.delivery.id}/chat`);
    await expect(page.getByText("Live", { exact: true })).toBeVisible();
    await expect.poll(() => fetchReadSequence(trip)).toBeGreaterThan(0);
    await provide(trip);
  },
});

async function fetchReadSequence({ driver, delivery }: Trip): Promise<number> {
  return (await fetchDelivery(driver, delivery.id)).operatorReadSequence;
}

/** The title counts both messages only if the first is still unread after it was rendered. */
async function expectNewMessagesToStayUnread(page: Page, trip: Trip): Promise<void> {
  await sendDriverMessage(trip, { text: "Which gate?" });
  await expect(page.getByRole("log")).toContainText("Which gate?");
  await expect(page).toHaveTitle(/^\(1\)/);
  await sendDriverMessage(trip, { phraseKey: "call_me" });
  await expect(page).toHaveTitle(/^\(2\)/);
}

async function scrollChat(page: Page, top: number): Promise<void> {
  await page.getByRole("log").evaluate(async (log, scrollTop) => {
    log.scrollTo({ top: scrollTop });
    await new Promise((resolve) => log.addEventListener("scroll", resolve));
  }, top);
}

test("messages in an unattended chat stay unread until the dispatcher returns", async ({ page, trip }) => {
  await page.clock.fastForward(IDLE_DURATION_MS);
  await expectNewMessagesToStayUnread(page, trip);

  await page.getByRole("log").hover();

  await expect(page).toHaveTitle("Deliveries · Kilopost");
});

test("messages below the visible history stay unread until they are scrolled to", async ({ page, trip }) => {
  await scrollChat(page, -500);
  await expectNewMessagesToStayUnread(page, trip);

  await scrollChat(page, 0);

  await expect(page).toHaveTitle("Deliveries · Kilopost");
});
