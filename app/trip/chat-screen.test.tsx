import { screen } from "@testing-library/react-native";

import type { ChatMessage } from "@/common/api";
import { HOUR_MS } from "@/constants/time";
import type { FakePushGateway } from "@/dev/push-fake";
import { buildMessage, NOW_MS } from "@/tests/fixtures/api-fixtures";
import { startFakeTrip } from "@/tests/fixtures/fake-api-trip";
import { applyChange, renderApp } from "@/tests/fixtures/render-app";
import { silenceWarnings } from "@/tests/fixtures/silence-warnings";
import type { TestPhone } from "@/tests/fixtures/test-phone";
import { fillField, findButton, openTab, takePhoto, tapButton } from "@/tests/fixtures/user-actions";

const OPERATOR = { id: "operator", displayName: "Anna Weber", phone: "+49 30 23125 100" };

let phone: TestPhone;
let push: FakePushGateway;

silenceWarnings();

beforeEach(async () => {
  ({ phone, push } = await startFakeTrip({ operator: OPERATOR }));
  await renderApp(phone);
  await openTab("Chat");
});

function receiveMessage(overrides: Partial<ChatMessage> = {}): Promise<void> {
  return applyChange(() => push.emitEvent({ event: "message:new", message: buildMessage(overrides) }));
}

it("keeps the message field above the keyboard", () => {
  expect(screen.getByTestId("chat-keyboard-view")).toContainElement(screen.getByLabelText("Message"));
});

it("moves sent text from the field to the thread", async () => {
  await fillField("Message", "At gate 4");

  await tapButton("Send");

  expect(await screen.findByText("At gate 4")).toBeOnTheScreen();
  expect(screen.getByLabelText("Message")).toHaveDisplayValue("");
});

it("shows the retry mark on a phrase that the server has not accepted", async () => {
  await tapButton("Traffic jam");

  expect(await findButton("Not sent. Tap to retry")).toBeOnTheScreen();
});

it("restores the draft after a restart", async () => {
  await fillField("Message", "At gate");
  await applyChange(() => phone.flushPromises());
  screen.unmount();

  await phone.restartApp();
  await renderApp(phone);
  await openTab("Chat");

  expect(screen.getByLabelText("Message")).toHaveDisplayValue("At gate");
});

it("allows a message of 2,000 emoji", async () => {
  await fillField("Message", "🚚".repeat(2_000));

  expect(await findButton("Send")).toBeEnabled();
});

it("says by how much a message is too long instead of cutting it", async () => {
  await fillField("Message", "🚚".repeat(2_001));

  expect(screen.getByText("This message is 1 character too long.")).toBeOnTheScreen();
  expect(await findButton("Send")).toBeDisabled();
});

it("separates the messages of different days", async () => {
  await receiveMessage({ sequence: 1, occurredAt: new Date(NOW_MS - 24 * HOUR_MS).toISOString() });
  await receiveMessage({ sequence: 2 });
  await receiveMessage({ sequence: 3 });

  expect(screen.getAllByText("Yesterday")).toHaveLength(1);
  expect(screen.getAllByText("Today")).toHaveLength(1);
});

it("marks a message read only once the app is in the foreground", async () => {
  await openTab("Trip");
  await receiveMessage();
  await applyChange(() => phone.device.appState.setForeground(false));
  await openTab("Chat");
  expect(screen.getByLabelText("Chat, 1 unread")).toBeOnTheScreen();

  await applyChange(() => phone.device.appState.setForeground(true));

  expect(await screen.findByLabelText("Chat")).toBeOnTheScreen();
});

it("opens a queued photo in the viewer", async () => {
  await tapButton("Add a photo");
  await takePhoto("Send photo");

  await tapButton("Open the photo");

  expect(await screen.findByLabelText("Photo")).toBeOnTheScreen();
});

it("dials the operator's number", async () => {
  await tapButton("Call the dispatcher");

  expect(phone.device.links.dialedPhones).toEqual([OPERATOR.phone]);
});
