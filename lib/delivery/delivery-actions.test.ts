import { ConnectionError } from "@/common/api/api-error";
import { MINUTE_MS } from "@/constants/time";
import { SAMPLE_PICTURE } from "@/dev/photos-fake";
import { buildChecklistItem, buildDelivery, buildPoint, NOW_MS } from "@/tests/fixtures/api-fixtures";
import { joinFakeDelivery, signInToFakeApi, startFakeTrip } from "@/tests/fixtures/fake-api-trip";

const PHOTO_ITEM = buildChecklistItem({ requiresPhoto: true });

describe("joinDelivery", () => {
  it("ignores case, spaces and hyphens in the code", async () => {
    const { phone, api } = await signInToFakeApi();
    api.addDelivery(buildDelivery({ code: "WAW7K4M9" }));

    await phone.services.delivery.joinDelivery(" waw7-k4m9 ");

    expect(phone.stage).toBe("preparation");
  });

  it.each([
    { code: "ABC", expected: "code_invalid" },
    { code: "UNKNOWN1", expected: "code_not_found" },
    { code: "WAW7K4M9", expected: "code_in_use" },
  ])("rejects $code with $expected", async ({ code, expected }) => {
    const { phone, api } = await signInToFakeApi();
    api.addDelivery(buildDelivery({ code: "WAW7K4M9", driverId: "another-driver" }));

    await expect(phone.services.delivery.joinDelivery(code)).rejects.toMatchObject({
      details: { code: expected },
    });
  });

  it("needs a connection", async () => {
    const { phone } = await signInToFakeApi();
    phone.device.network.setOnline(false);

    await expect(phone.services.delivery.joinDelivery("WAW7K4M9")).rejects.toBeInstanceOf(ConnectionError);
  });
});

describe("checklist", () => {
  it("blocks Start while an item is open", async () => {
    const { phone } = await joinFakeDelivery({ checklist: [PHOTO_ITEM] });

    await expect(phone.services.delivery.startDelivery()).rejects.toThrow("checklist_incomplete");
  });

  it("refuses to complete a photo item without a photo", async () => {
    const { phone } = await joinFakeDelivery({ checklist: [PHOTO_ITEM] });

    const completion = phone.services.delivery.setChecklistItem({ itemId: PHOTO_ITEM.id, done: true });

    await expect(completion).rejects.toThrow("photo_required");
  });

  it("is ready to start once the last item is done", async () => {
    const { phone } = await joinFakeDelivery({ checklist: [PHOTO_ITEM] });

    await phone.services.delivery.setChecklistItem({
      itemId: PHOTO_ITEM.id,
      done: true,
      picture: SAMPLE_PICTURE,
    });

    expect(phone.delivery?.status).toBe("CHECKLIST_DONE");
  });

  it("displays a queued photo from its local file", async () => {
    const { phone } = await joinFakeDelivery({ checklist: [PHOTO_ITEM] });
    await phone.services.delivery.setChecklistItem({
      itemId: PHOTO_ITEM.id,
      done: true,
      picture: SAMPLE_PICTURE,
    });

    const uri = await phone.services.loadPhotoUri(phone.delivery!.checklist[0]!.photoUrl!, "thumbnail");

    expect(uri).toBe(SAMPLE_PICTURE.uri);
  });
});

describe("changeStatus", () => {
  it("shows a queued stop with its end time after a restart", async () => {
    const { phone } = await startFakeTrip();

    await phone.services.delivery.changeStatus({
      to: "STOPPED",
      stopReason: "break",
      stopDurationMinutes: 45,
    });
    await phone.restartApp();

    const stopUntil = new Date(NOW_MS + 45 * MINUTE_MS).toISOString();
    expect(phone.delivery).toMatchObject({ status: "STOPPED", stopReason: "break", stopUntil });
  });

  it("refuses a transition that is not allowed", async () => {
    const { phone } = await joinFakeDelivery({ status: "STOPPED" });

    await expect(phone.services.delivery.changeStatus({ to: "DELAYED" })).rejects.toThrow("status_conflict");
  });

  it("does not confirm a change that could not be stored", async () => {
    const { phone } = await startFakeTrip();
    phone.device.storage.isFull = true;

    await expect(phone.services.delivery.changeStatus({ to: "UNLOADED" })).rejects.toThrow("full");

    expect(phone.delivery?.status).toBe("IN_TRANSIT");
  });

  it("deletes at the next launch the photo of a change that could not be stored", async () => {
    const { phone } = await startFakeTrip();
    phone.device.storage.isFull = true;
    await Promise.allSettled([
      phone.services.delivery.changeStatus({ to: "PROBLEM", picture: SAMPLE_PICTURE }),
    ]);

    phone.device.storage.isFull = false;
    await phone.restartApp();

    expect(await phone.device.photos.listPhotos()).toEqual([]);
  });
});

describe("setPointDone", () => {
  const task = buildPoint();

  it("returns a reached task to arrived on undo", async () => {
    const { phone } = await startFakeTrip({ points: [task] });
    await phone.parkFor(MINUTE_MS);

    await phone.services.delivery.setPointDone(task.id, true);
    await phone.services.delivery.setPointDone(task.id, false);

    expect(phone.delivery?.points).toMatchObject([{ state: "arrived", doneAt: null }]);
  });

  it("sets a task to arrived on undo when the truck reached it while it was done", async () => {
    const { phone } = await startFakeTrip({ points: [task] });
    await phone.services.delivery.setPointDone(task.id, true);
    await phone.parkFor(MINUTE_MS);

    await phone.services.delivery.setPointDone(task.id, false);

    expect(phone.delivery?.points).toMatchObject([{ state: "arrived", arrivedAt: expect.any(String) }]);
  });

  it("keeps a task done when the truck enters its radius", async () => {
    const { phone } = await startFakeTrip({ points: [task] });

    await phone.services.delivery.setPointDone(task.id, true);
    await phone.parkFor(MINUTE_MS);

    expect(phone.delivery?.points).toMatchObject([{ state: "done" }]);
  });
});

it("does not close a delivery that is still active", async () => {
  const { phone } = await startFakeTrip();

  await phone.services.delivery.closeDelivery();

  expect(phone.stage).toBe("trip");
});

it("refuses to leave after Start", async () => {
  const { phone } = await startFakeTrip();

  await expect(phone.services.delivery.leaveDelivery()).rejects.toThrow("delivery_started");
});
