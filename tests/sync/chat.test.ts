import { markMessagesRead } from "@/common/api";
import { MINUTE_MS } from "@/constants/time";
import { SAMPLE_PICTURE } from "@/dev/photos-fake";
import { waitUntil } from "@/dev/stack/wait-until";
import { selectThread, selectUnreadMessages } from "@/lib/chat/chat-selectors";

import { reconnectPhone, startTrip } from "./support/test-trip";

it("delivers messages written offline once and in order, across a restart", async () => {
  const { phone, desk } = await startTrip();
  phone.device.network.setOnline(false);

  await phone.services.chat.sendMessage({ text: "First" });
  await phone.services.chat.sendMessage({ picture: SAMPLE_PICTURE });
  await phone.restartApp();
  await phone.services.chat.sendMessage({ phraseKey: "traffic_jam" });
  await reconnectPhone(phone);

  const expected = [
    { text: "First" },
    { imageUrl: expect.stringContaining("/photos/") },
    { phraseKey: "traffic_jam" },
  ];
  expect(await desk.fetchMessages()).toMatchObject(expected);
  expect(selectThread(phone.state)).toMatchObject(expected);
});

it("marks a message as failed while it cannot be sent", async () => {
  const { phone } = await startTrip();
  phone.device.network.setOnline(false);

  await phone.services.chat.sendMessage({ text: "Queue at the border" });
  await phone.flushPromises();

  expect(selectThread(phone.state)).toMatchObject([{ state: "failed" }]);
});

it("sends a message over the socket while it is connected", async () => {
  const { phone, desk } = await startTrip();
  phone.device.appState.setForeground(true);
  await waitUntil("the socket is connected", () => phone.state.isPushConnected);
  const httpAdapter = jest.spyOn(phone.device.network, "httpAdapter");

  await phone.services.chat.sendMessage({ text: "Loaded" });
  await phone.services.sync.sendNow();

  expect(await desk.fetchMessages()).toMatchObject([{ text: "Loaded" }]);
  expect(httpAdapter).not.toHaveBeenCalledWith(
    expect.objectContaining({ url: expect.stringContaining("/messages") }),
  );
});

it("counts an emoji as one character, like the server", async () => {
  const { phone, desk } = await startTrip();

  await phone.services.chat.sendMessage({ text: "🚚".repeat(2_000) });
  await expect(phone.services.chat.sendMessage({ text: "🚚".repeat(2_001) })).rejects.toThrow(
    "message_too_long",
  );
  await phone.services.sync.sendNow();

  expect(await desk.fetchMessages()).toHaveLength(1);
});

it("notifies of a phrase in the driver's language in the background", async () => {
  const { phone, desk } = await startTrip();
  await phone.services.settings.updateSettings({ language: "pl" });

  await desk.sendMessage({ phraseKey: "thanks" });
  await phone.parkFor(MINUTE_MS);

  expect(phone.device.notifications.shown).toMatchObject([{ body: "Dziękuję", target: { subject: "chat" } }]);
});

it("marks messages read offline, and tells the server later", async () => {
  const { phone, desk } = await startTrip();
  await desk.sendMessage({ text: "Use gate 4" });
  await phone.services.sync.sendNow();
  const [unreadMessage] = selectUnreadMessages(phone.state);
  phone.device.network.setOnline(false);

  await phone.services.chat.markMessagesRead();
  expect(selectUnreadMessages(phone.state)).toEqual([]);
  await reconnectPhone(phone);

  expect((await desk.fetchDelivery()).driverReadSequence).toBe(unreadMessage!.sequence);
});

it("shows that the operator has read a message", async () => {
  const { phone, desk } = await startTrip();
  await phone.services.chat.sendMessage({ text: "Loaded" });
  await phone.services.sync.sendNow();

  await markMessagesRead({ ...desk.request, body: { sequence: phone.state.messages[0]!.sequence } });
  await phone.services.sync.sendNow();

  expect(selectThread(phone.state)).toMatchObject([{ state: "read" }]);
});

it("pages back through a history longer than the phone stores", async () => {
  const { phone, desk } = await startTrip();
  const texts = Array.from({ length: 160 }, (_item, index) => `Message ${index}`);
  for (const text of texts) await desk.sendMessage({ text });
  await phone.services.sync.sendNow();
  await phone.restartApp();

  const messageCounts = [phone.state.messages.length];
  while (phone.state.hasOlderMessages) {
    await phone.services.chat.loadOlderMessages();
    messageCounts.push(phone.state.messages.length);
  }

  expect(messageCounts).toEqual([100, 150, 160]);
  expect(selectThread(phone.state).map((message) => message.text)).toEqual(texts);
});

it("keeps the draft across a restart until its text is sent", async () => {
  const { phone } = await startTrip();
  await phone.services.chat.saveDraft("Arriving at");
  await phone.services.chat.sendMessage({ phraseKey: "ok" });
  await phone.restartApp();
  expect(phone.services.chat.getDraft()).toBe("Arriving at");

  await phone.services.chat.sendMessage({ text: "Arriving at 5" });

  expect(phone.services.chat.getDraft()).toBe("");
});

it("deletes the file of a sent photo", async () => {
  const { phone } = await startTrip();

  await phone.services.chat.sendMessage({ picture: SAMPLE_PICTURE });
  await phone.services.sync.sendNow();

  expect(await phone.device.photos.listPhotos()).toEqual([]);
});

it("loads a downloaded photo from the cache while offline", async () => {
  const { phone } = await startTrip();
  await phone.services.chat.sendMessage({ picture: SAMPLE_PICTURE });
  await phone.services.sync.sendNow();
  const imageUrl = selectThread(phone.state)[0]!.imageUrl!;

  const downloadedUri = await phone.services.loadPhotoUri(imageUrl, "thumbnail");
  phone.device.network.setOnline(false);

  expect(await phone.services.loadPhotoUri(imageUrl, "thumbnail")).toBe(downloadedUri);
});

it("sends later messages when a queued photo's file is missing", async () => {
  const { phone, desk } = await startTrip();
  phone.device.network.setOnline(false);
  await phone.services.chat.sendMessage({ picture: SAMPLE_PICTURE });
  await phone.services.chat.sendMessage({ text: "Signed" });

  await phone.device.photos.deletePhoto(selectThread(phone.state)[0]!.imageUrl!);
  await reconnectPhone(phone);

  expect(await desk.fetchMessages()).toMatchObject([{ text: "Signed" }]);
  expect(phone.state.rejections).toMatchObject([{ subject: "message", errorCode: "photo_url_invalid" }]);
});

it("is read-only after UNLOADED", async () => {
  const { phone } = await startTrip();

  await phone.services.delivery.changeStatus({ to: "UNLOADED" });

  await expect(phone.services.chat.sendMessage({ text: "Bye" })).rejects.toThrow("delivery_ended");
});
