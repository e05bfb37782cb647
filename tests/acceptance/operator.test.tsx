import { screen, waitFor } from "@testing-library/react-native";

import { listUpdates } from "@/common/api";
import { POLL_INTERVAL_MS } from "@/constants/sync";
import { FakePushGateway } from "@/dev/push-fake";
import { applyChange, renderApp } from "@/tests/fixtures/render-app";
import { TestPhone } from "@/tests/fixtures/test-phone";
import { findButton, openTab, tapButton } from "@/tests/fixtures/user-actions";
import { createTestDriver } from "@/tests/support/api";
import { getTestServer } from "@/tests/support/jest/get-test-server";
import { createTestDesk } from "@/tests/sync/support/test-trip";

import { renderTrip } from "./render-trip";

describe("DELAYED, set by the operator, updates the Trip chip and adds an alert", () => {
  async function expectDelayByOperator(): Promise<void> {
    expect(await screen.findByLabelText("Status: Delayed")).toBeOnTheScreen();
    await openTab("Alerts");
    expect(await findButton(/Status set to Delayed/)).toHaveTextContent(/By the dispatcher, Anna Weber/);
  }

  it("through the socket", async () => {
    const { desk } = await renderTrip();

    await applyChange(() => desk.setStatus("DELAYED"));

    await expectDelayByOperator();
  });

  it("through one poll", async () => {
    const { phone, desk } = await renderTrip();
    phone.device.network.setInterceptor((_request, forwardRequest) => forwardRequest());
    await waitFor(() => expect(phone.state.isPushConnected).toBe(false));
    await applyChange(() => phone.services.sync.sendNow());
    await applyChange(() => desk.setStatus("DELAYED"));
    expect(screen.getByLabelText("Status: In transit")).toBeOnTheScreen();

    await applyChange(() => phone.device.clock.advanceTime(POLL_INTERVAL_MS));

    await expectDelayByOperator();
  });

  it("through the push fake", async () => {
    const serverUrl = getTestServer().url;
    const push = new FakePushGateway();
    const phone = new TestPhone({ serverUrl, push, startTimeMs: Date.now() });
    const desk = await createTestDesk();
    await phone.signIn((await createTestDriver(serverUrl)).account);
    await phone.startDelivery(desk.delivery.code);
    await renderApp(phone);
    await applyChange(() => desk.setStatus("DELAYED"));
    const { data: updates } = await listUpdates({
      ...desk.request,
      query: { since: push.token!.getEventCursor() },
    });
    expect(screen.getByLabelText("Status: In transit")).toBeOnTheScreen();

    await applyChange(() => updates.events.forEach((event) => push.emitEvent(event)));

    await expectDelayByOperator();
  });
});

it("stops tracking, opens Summary and makes the chat read-only when the operator sets UNLOADED", async () => {
  const { phone, desk } = await renderTrip();
  expect(phone.device.location.isRunning).toBe(true);

  await applyChange(() => desk.setStatus("UNLOADED"));

  expect(await screen.findByText("Delivered")).toBeOnTheScreen();
  await waitFor(() => expect(phone.device.location.isRunning).toBe(false));
  await tapButton("Read the chat");
  expect(await screen.findByText("This chat is read-only.")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Message")).not.toBeOnTheScreen();
});
