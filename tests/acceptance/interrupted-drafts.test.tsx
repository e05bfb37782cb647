import { screen, waitFor } from "@testing-library/react-native";

import { type ChatMessage, listMessages, releaseDelivery } from "@/common/api";
import type { AppStore } from "@/lib/state/app-store";
import { applyChange, renderApp } from "@/tests/fixtures/render-app";
import { fillField, findButton, openTab, takePhoto, tapButton } from "@/tests/fixtures/user-actions";
import type { TestTrip } from "@/tests/sync/support/test-trip";

import { renderTrip } from "./render-trip";

const TEXT = "Two pallets are damaged";

let phone: TestTrip["phone"];
let desk: TestTrip["desk"];

beforeEach(async () => {
  ({ phone, desk } = await renderTrip());
});

async function typeChatDraft(): Promise<void> {
  await openTab("Chat");
  await fillField("Message", TEXT);
}

async function typeStatusNote(): Promise<void> {
  await tapButton("Change status");
  await fillField("Add a note (optional)", TEXT);
}

async function endDelivery(
  runEnding: () => Promise<unknown> = () => desk.setStatus("UNLOADED"),
): Promise<void> {
  await applyChange(runEnding);
  await screen.findByText("Send this to your dispatcher?");
}

async function expectLateMessage(content: Partial<ChatMessage>): Promise<void> {
  await waitFor(async () => {
    const { data } = await listMessages(desk.request);
    expect(data.items).toMatchObject([{ ...content, late: true }]);
  });
}

it.each([
  ["the operator sets UNLOADED", () => desk.setStatus("UNLOADED")],
  ["the operator releases the code", () => releaseDelivery(desk.request)],
  ["the driver sets UNLOADED", () => phone.services.delivery.changeStatus({ to: "UNLOADED" })],
])("sends a chat draft on request after %s", async (_ending, runEnding) => {
  await typeChatDraft();
  await endDelivery(runEnding);

  await tapButton("Send");

  await expectLateMessage({ text: TEXT });
});

it("sends the note and photo of an unconfirmed status change on request", async () => {
  await typeStatusNote();
  await tapButton("Add a photo");
  await takePhoto();
  await endDelivery(() => releaseDelivery(desk.request));

  await tapButton("Send");

  await expectLateMessage({ text: TEXT, imageUrl: expect.any(String) });
});

it("sends a photo that was under review on request", async () => {
  await openTab("Chat");
  await tapButton("Add a photo");
  await tapButton("Take the photo");
  await findButton("Send photo");
  await endDelivery();

  await tapButton("Send");

  await expectLateMessage({ imageUrl: expect.any(String) });
});

it("offers a status note again after a restart", async () => {
  await typeStatusNote();
  await endDelivery();
  screen.unmount();

  await phone.restartApp();
  await renderApp(phone);

  expect(await screen.findByText(TEXT)).toBeOnTheScreen();
});

it("offers a status note after the driver signs in again", async () => {
  const store = phone.services.store as AppStore;
  await typeStatusNote();
  await applyChange(() => store.applyChange(() => ({ isSessionExpired: true })));
  await screen.findByText("Please sign in again.");
  expect(screen.queryByText(TEXT)).not.toBeOnTheScreen();

  await applyChange(() => store.applyChange(() => ({ isSessionExpired: false })));

  expect(await screen.findByText(TEXT)).toBeOnTheScreen();
});

it("disables Done until the driver discards the draft", async () => {
  await typeChatDraft();
  await endDelivery();
  expect(await findButton("Done")).toBeDisabled();

  await tapButton("Discard");

  expect(await screen.findByRole("button", { name: "Done", disabled: false })).toBeOnTheScreen();
});
