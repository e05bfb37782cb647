import { once } from "node:events";

import type { AxiosProgressEvent, InternalAxiosRequestConfig } from "axios";

import { REQUEST_TIMEOUT_MS } from "@/constants/sync";
import { SECOND_MS } from "@/constants/time";
import { SAMPLE_PICTURE } from "@/dev/photos-fake";
import { waitUntil } from "@/dev/stack/wait-until";
import type { TestPhone } from "@/tests/fixtures/test-phone";

import { interceptPath } from "./support/interceptors";
import { reconnectPhone, startTrip } from "./support/test-trip";

/** Sends a photo whose uploads get no response until they are aborted. Returns the growing list of their requests. */
async function sendStalledPhoto(phone: TestPhone): Promise<InternalAxiosRequestConfig[]> {
  const uploads: InternalAxiosRequestConfig[] = [];
  phone.device.network.setInterceptor(
    interceptPath("/photos", async (request) => {
      uploads.push(request);
      await once(request.signal as AbortSignal, "abort");
      throw new Error(`${request.url}: the request was aborted`);
    }),
  );
  await phone.services.chat.sendMessage({ picture: SAMPLE_PICTURE });
  await waitUntil("the upload has started", () => uploads.length === 1);
  return uploads;
}

it("sends a status change whose photo the server refuses", async () => {
  const { phone, desk } = await startTrip();
  const picture = { ...SAMPLE_PICTURE, uri: `data:image/png;base64,${btoa("no image")}` };

  await phone.services.delivery.changeStatus({ to: "UNLOADED", picture });
  await phone.services.sync.sendNow();

  expect((await desk.fetchDelivery()).status).toBe("UNLOADED");
  expect(phone.state.rejections).toMatchObject([{ subject: "photo", errorCode: "photo_not_image" }]);
});

it("sends fixes and receives updates while a photo is uploading", async () => {
  const { phone, desk } = await startTrip();
  phone.device.network.setInterceptor(interceptPath("/photos", () => new Promise(jest.fn())));
  await phone.services.chat.sendMessage({ picture: SAMPLE_PICTURE });
  await desk.setStatus("DELAYED");

  void phone.replayInOneTask(phone.generateDriveTo(5_000));
  await waitUntil("the fixes are sent", () => phone.state.lastFixSentAtMs !== null);
  await waitUntil("the status has arrived", () => phone.delivery?.status === "DELAYED");

  expect(await desk.fetchFixes()).toHaveLength(21);
});

it("sends the later commands after a photo upload has stalled for 30 s", async () => {
  const { phone, desk } = await startTrip();
  await sendStalledPhoto(phone);
  await phone.services.delivery.changeStatus({ to: "PROBLEM" });

  phone.device.clock.advanceTime(30 * SECOND_MS);
  await reconnectPhone(phone);

  expect(await desk.fetchMessages()).toHaveLength(1);
  expect((await desk.fetchDelivery()).status).toBe("PROBLEM");
});

it("does not abort a slow upload that reports progress", async () => {
  const { phone } = await startTrip();
  const [upload] = await sendStalledPhoto(phone);

  for (const progress of [0.2, 0.4, 0.6, 0.8]) {
    phone.device.clock.advanceTime(29 * SECOND_MS);
    upload?.onUploadProgress?.({ progress } as AxiosProgressEvent);
  }

  expect(upload?.signal?.aborted).toBe(false);
});

it("doubles the stall timeout for the next attempt", async () => {
  const { phone } = await startTrip();
  const uploads = await sendStalledPhoto(phone);
  phone.device.clock.advanceTime(30 * SECOND_MS);
  void phone.services.sync.sendNow();
  await waitUntil("the second upload has started", () => uploads.length === 2);

  phone.device.clock.advanceTime(59 * SECOND_MS);

  expect(uploads.map((upload) => upload.signal?.aborted)).toEqual([true, false]);
});

it("signs out within 10 s while a photo upload is stalled", async () => {
  const { phone } = await startTrip();
  await sendStalledPhoto(phone);
  await phone.services.delivery.changeStatus({ to: "UNLOADED" });

  const signOut = phone.services.account.signOut();
  phone.device.clock.advanceTime(REQUEST_TIMEOUT_MS);
  await signOut;

  expect(phone.stage).toBe("signIn");
});
