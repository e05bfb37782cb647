import sharp from "sharp";

import type { PreviewHandle } from "@/dev/preview/preview-handle";
import { PHOTO_DRAWINGS } from "@/dev/seed/photo-drawings";
import { createTestDelivery } from "@/tests/support/api";

import { expect, test } from "./fixtures";

const EXIF_ROTATE_CLOCKWISE = 6;

/** As a phone held upright saves it: 4,000 × 3,000 pixels that EXIF turns to portrait. */
function createCameraJpeg(): Promise<Buffer> {
  return sharp(Buffer.from(PHOTO_DRAWINGS.document.svg))
    .rotate(-90)
    .resize(4_000, 3_000)
    .withMetadata({ orientation: EXIF_ROTATE_CLOCKWISE })
    .jpeg({ quality: 95 })
    .toBuffer();
}

/** The server also limits a photo's size, so only the upload itself shows what the phone did. */
function interceptNextUpload({ device }: PreviewHandle): { file: Promise<File> } {
  const file = new Promise<File>((resolve) => {
    device.network.setInterceptor((request, forwardRequest) => {
      if (request.url?.endsWith("/photos")) resolve(request.data.get("file"));
      return forwardRequest();
    });
  });
  return { file };
}

async function describeUpload(upload: { file: Promise<File> }): Promise<object> {
  const file = await upload.file;
  const { width, height } = await createImageBitmap(file);
  return { type: file.type, width, height };
}

test("a 12 MP chat photo is sent upright at 1,600 px, and the dispatcher sees its thumbnail", async ({
  desk,
  phone,
  driver,
  operator,
}) => {
  const delivery = await createTestDelivery(operator);
  await phone.startDelivery(driver.account, delivery.code);
  await desk.openPath(`/deliveries/${delivery.id}`);
  await desk.page.getByRole("tab", { name: "Chat" }).click();
  const upload = await phone.preview.evaluateHandle(interceptNextUpload);

  await phone.openTab("Chat");
  await phone.tapButton("Add a photo");
  const fileChooser = phone.page.waitForEvent("filechooser");
  await phone.tapButton("Choose from library");
  await (
    await fileChooser
  ).setFiles({ name: "cmr.jpg", mimeType: "image/jpeg", buffer: await createCameraJpeg() });
  await phone.tapButton("Send photo");

  const thumbnail = desk.getButton("Enlarge: Photo from the driver").locator("img");
  await expect(thumbnail).toBeVisible();
  await expect(thumbnail).not.toHaveJSProperty("naturalWidth", 0);
  expect(await upload.evaluate(describeUpload)).toEqual({ type: "image/jpeg", width: 1_200, height: 1_600 });
});
