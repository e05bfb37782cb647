import { buildMessage } from "@/tests/fixtures/api-fixtures";
import { joinFakeDelivery } from "@/tests/fixtures/fake-api-trip";

it("applies a pushed status change", async () => {
  const { phone, push } = await joinFakeDelivery({ status: "IN_TRANSIT" });

  push.emitEvent({ event: "status:changed", delivery: { ...phone.delivery!, status: "DELAYED" } });
  await phone.flushPromises();

  expect(phone.delivery?.status).toBe("DELAYED");
});

it("ignores an event that it has already applied", async () => {
  const { phone, push } = await joinFakeDelivery({ status: "IN_TRANSIT", eventCursor: 5 });

  push.emitEvent({
    event: "status:changed",
    sequence: 5,
    delivery: { ...phone.delivery!, status: "DELAYED" },
  });
  await phone.flushPromises();

  expect(phone.delivery?.status).toBe("IN_TRANSIT");
});

it("polls from its cursor instead of applying an event after a gap", async () => {
  const { phone, push } = await joinFakeDelivery({ eventCursor: 5 });
  const urls: unknown[] = [];
  phone.device.network.setInterceptor((request, forwardRequest) => {
    urls.push(request.url);
    return forwardRequest();
  });

  push.emitEvent({ event: "message:new", sequence: 7, message: buildMessage() });
  await phone.flushPromises();

  expect(phone.state.messages).toEqual([]);
  expect(urls).toEqual([expect.stringContaining("/updates?since=5")]);
});

it("unregisters in the background", async () => {
  const { phone, push } = await joinFakeDelivery();

  phone.device.appState.setForeground(false);

  expect(push.token).toBeNull();
});
