import { markMessagesRead } from "@/common/api";
import { HOUR_MS } from "@/constants/time";
import { setTestStatus, uploadTestPhoto } from "@/tests/support/api";

import { test } from "./fixtures";
import { LONG_NOTE, SAMPLE_DELIVERY } from "./scenario";

test("chat", async ({ phone, scenario, operator }) => {
  const delivery = await scenario.startDelivery(SAMPLE_DELIVERY);
  await phone.openTab("chat");
  await phone.captureState("chat-empty");

  const yesterday = new Date(Date.now() - 24 * HOUR_MS).toISOString();
  await scenario.sendOperatorMessage(delivery, {
    text: "Use gate 4, gate 2 is closed.",
    occurredAt: yesterday,
  });
  await scenario.sendOperatorMessage(delivery, { phraseKey: "send_documents_photo" });
  await phone.tapControl("photo.add");
  await phone.takePhoto("chat.sendPhoto");
  await phone.page.getByText("· Sent").waitFor();
  const sequence = await scenario.sendOperatorMessage(delivery, { phraseKey: "thanks" });
  await markMessagesRead({ client: operator.client, path: { id: delivery.id }, body: { sequence } });
  await phone.captureState("chat");

  await phone.tapControl("photo.open");
  await phone.captureState("photo-viewer");
  await phone.tapControl("general.close");

  await phone.setOnline(false);
  await phone.tapControl("common:phrase.traffic_jam");
  await phone.captureState("chat-offline");
  await phone.fillField("chat.message", LONG_NOTE.repeat(11));
  await phone.captureState("chat-draft-too-long");

  await phone.setOnline(true);
  await scenario.sendOperatorMessage(delivery, { text: LONG_NOTE });
  await setTestStatus(operator, delivery.id, "UNLOADED");
  await phone.waitForText("draft.title");
  await phone.captureState("summary-draft");
  await phone.tapControl("discard.confirm");
  await phone.tapControl("summary.openChat");
  await phone.captureState("chat-read-only");
});

test("chat whose older messages do not load", async ({ phone, scenario }) => {
  const delivery = await scenario.startDelivery(SAMPLE_DELIVERY);
  await scenario.sendOperatorMessage(delivery, { phraseKey: "thanks" });
  await phone.sendNow();
  await phone.setOnline(false);
  await phone.overrideState({ hasOlderMessages: true });
  await phone.openTab("chat");
  await phone.waitForText("chat.olderFailed");
  await phone.setOnline(true);
  await phone.captureState("chat-older-failed");
});

test("chat during an upload", async ({ phone, scenario }) => {
  await scenario.startDelivery(SAMPLE_DELIVERY);
  await phone.openTab("chat");
  await phone.blockRequests("/photos");
  await phone.tapControl("photo.add");
  await phone.takePhoto("chat.sendPhoto");
  await (await phone.findControl("chat.uploading", "progressbar")).waitFor();
  await phone.captureState("chat-uploading");
});

test("chat while its history loads", async ({ phone, scenario }) => {
  await phone.blockRequests("/messages");
  await scenario.joinDelivery({});
  await phone.tapControl("checklist.askDispatcher");
  await phone.captureState("chat-loading");
});

test("photo that is not downloaded", async ({ phone, scenario, operator }) => {
  const delivery = await scenario.startDelivery(SAMPLE_DELIVERY);
  await scenario.sendOperatorMessage(delivery, { imageUrl: await uploadTestPhoto(operator, delivery.id) });
  await phone.sendNow();
  await phone.setOnline(false);
  await phone.openTab("chat");
  await phone.tapControl("photo.open");
  await phone.captureState("photo-viewer-failed");

  await phone.page.route("**/photos/**", () => undefined);
  await phone.setOnline(true);
  await phone.tapControl("general.retry");
  await phone.captureState("photo-viewer-loading");
});
