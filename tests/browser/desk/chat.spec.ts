import type { Page } from "@playwright/test";
import sharp from "sharp";

import { listMessages, markMessagesRead } from "@/common/api";
import { renderSamplePhoto } from "@/dev/seed/render-photo";
import { fetchDelivery, setTestStatus, uploadTestPhoto } from "@/tests/support/api";

import { expect, test as deskTest } from "./fixtures";
import { createJpeg, getPastTime, sendDriverMessage, type Trip } from "./samples";

const test = deskTest.extend<{ trip: Trip }>({
  trip: [
    async ({ page, desk, startTrip }, provide) => {
      const trip = await startTrip({ driver: { phone: "+49 (0)30 23125-101" } });
      await desk.openPath(`/deliveries/${trip.delivery.id}/chat`);
      await expect(page.getByRole("heading", { name: "No messages" })).toBeVisible();
      await provide(trip);
    },
    { auto: true },
  ],
});

function getComposer(page: Page) {
  return page.getByLabel("Message the driver");
}

async function sendText(page: Page, text: string): Promise<void> {
  await getComposer(page).fill(text);
  await getComposer(page).press("Enter");
}

async function fetchMessages({ driver, delivery }: Trip) {
  return (await listMessages({ client: driver.client, path: { id: delivery.id } })).data.items.reverse();
}

test("a message is marked when the driver has read it", async ({ page, trip }) => {
  await sendText(page, "Use gate 4");
  await expect(page.getByRole("log")).toContainText("· Sent");

  const { sequence } = (await fetchMessages(trip))[0]!;
  await markMessagesRead({ client: trip.driver.client, path: { id: trip.delivery.id }, body: { sequence } });

  await expect(page.getByRole("log")).toContainText("· Read");
});

test("a driver's message in the open chat is marked as read", async ({ page, trip }) => {
  await sendDriverMessage(trip, { phraseKey: "traffic_jam" });

  await expect(page.getByRole("log")).toContainText("Traffic jam");
  await expect
    .poll(async () => (await fetchDelivery(trip.driver, trip.delivery.id)).operatorReadSequence)
    .toBeGreaterThan(0);
});

test("a phrase is sent as its key", async ({ desk, trip }) => {
  await desk.chooseMenuItem("More phrases", "Drive safely");

  await expect.poll(() => fetchMessages(trip)).toMatchObject([{ phraseKey: "drive_safely", text: null }]);
});

test("a draft survives a reload", async ({ page }) => {
  await getComposer(page).fill("Half a sentence");

  await page.reload();

  await expect(getComposer(page)).toHaveValue("Half a sentence");
});

test("unsent messages survive a reload and arrive once, in order", async ({ page, trip }) => {
  await page.route("**/messages", (route) =>
    route.request().method() === "POST" ? route.abort() : route.continue(),
  );
  await sendText(page, "First");
  await sendText(page, "Second");
  await expect(page.getByRole("log").getByText("Not sent")).toHaveCount(2);

  await page.reload();
  await expect(page.getByRole("log").getByText("Not sent")).toHaveCount(2);
  await page.unrouteAll();
  await sendText(page, "Third");

  await expect
    .poll(() => fetchMessages(trip))
    .toMatchObject([{ text: "First" }, { text: "Second" }, { text: "Third" }]);
});

test("a failed message shows in its delivery's row", async ({ page, desk }) => {
  await page.context().setOffline(true);

  await sendText(page, "Use gate 4");

  await expect(desk.getRows()).toContainText("Your message was not sent");
});

test("the length limit counts an emoji once", async ({ page, desk }) => {
  await getComposer(page).fill("🚚".repeat(2_001));
  await expect(desk.getButton("Send")).toBeDisabled();

  await sendText(page, "🚚".repeat(2_000));

  await expect(page.getByRole("log")).toContainText("· Sent");
});

test("earlier messages load on request", async ({ page, desk, trip }) => {
  for (let index = 0; index <= 50; index++) await sendDriverMessage(trip, { text: `Message ${index}.` });
  await page.reload();

  await desk.getButton("Show earlier messages").click();

  await expect(page.getByText(/^Message \d+\.$/)).toHaveCount(51);
});

test("a photo that arrives after unloading is marked late", async ({ page, operator, trip }) => {
  const imageUrl = await uploadTestPhoto(trip.driver, trip.delivery.id);
  await setTestStatus(operator, trip.delivery.id, "UNLOADED");

  await sendDriverMessage(trip, { imageUrl, occurredAt: getPastTime(5) });

  await expect(page.getByRole("log")).toContainText("Delivered late");
  await expect(page.getByRole("log").locator("img")).toBeVisible();
});

test("a picked 12 MP photo is sent upright at 1,600 px", async ({ page, desk, trip }) => {
  const rotatedClockwise = 6;
  await desk.pickFile("IMG_0001.JPG", await createJpeg(4_000, 3_000, rotatedClockwise));
  await desk.getButton("Send").click();
  await expect(page.getByRole("log")).toContainText("· Sent");

  const { imageUrl } = (await fetchMessages(trip))[0]!;
  const { data } = await trip.driver.client.instance.get(imageUrl!, { responseType: "arraybuffer" });

  expect(await sharp(data).metadata()).toMatchObject({ width: 1_200, height: 1_600 });
});

test("a photo shows its progress while it uploads", async ({ page, desk }) => {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send("Network.enable");
  await devTools.send("Network.emulateNetworkConditions", {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: 3_000,
  });
  await desk.pickFile("note.jpg", await (await renderSamplePhoto("document")).bytes());

  await desk.getButton("Send").click();

  await expect(page.getByRole("log")).toContainText(/Sending · [1-9]\d?%/);
});

test("a dropped photo is attached without being enlarged", async ({ page, desk }) => {
  await desk.dragFile(page.getByRole("log"), "note.jpg", await createJpeg(40, 30));

  await expect(page.getByRole("img", { name: "Attached photo" })).toHaveJSProperty("naturalWidth", 40);
});

test("a pasted photo is attached", async ({ page }) => {
  await getComposer(page).evaluate(
    (composer, bytes) => {
      const clipboardData = new DataTransfer();
      clipboardData.items.add(new File([new Uint8Array(bytes)], "image.jpg"));
      composer.dispatchEvent(new ClipboardEvent("paste", { clipboardData, bubbles: true }));
    },
    [...(await createJpeg(40, 30))],
  );

  await expect(page.getByRole("img", { name: "Attached photo" })).toBeVisible();
});

test("a file that is no photo is refused by name", async ({ page, desk }) => {
  await desk.pickFile("order.pdf", "%PDF-1.7");

  await expect(page.getByText("order.pdf: This file is not a JPEG").first()).toBeVisible();
});

test("the call link holds a number that can be dialled", async ({ page }) => {
  await expect(page.getByRole("link", { name: /^Call/ })).toHaveAttribute("href", "tel:+493023125101");
});
