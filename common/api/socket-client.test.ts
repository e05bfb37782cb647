import { ConnectionError } from "./api-error";
import { openSocketClient } from "./socket-client";

class FakeWebSocket {
  sentFrames: { event: string; data: unknown }[] = [];
  isResponsive = true;
  onopen?: () => void;
  onmessage?: (message: { data: string }) => void;
  onclose?: (event: { code: number }) => void;
  close = jest.fn();

  send(text: string) {
    const { ackId, ...frame } = JSON.parse(text);
    this.sentFrames.push(frame);
    if (this.isResponsive) this.receiveFrame({ event: "ack", ackId, data: { ok: true } });
  }

  receiveFrame(frame: object) {
    this.onmessage?.({ data: JSON.stringify(frame) });
  }
}

async function openTestClient() {
  const sockets: FakeWebSocket[] = [];
  const room = { room: "delivery:1", since: 0 };
  const listeners = { onEvent: jest.fn(), onConnectionChange: jest.fn() };
  const client = openSocketClient({
    ...listeners,
    baseUrl: "http://127.0.0.1",
    tokenSource: { getAccessToken: async () => "first", refreshAccessToken: async () => "second" },
    getRoomRequest: () => room,
    createWebSocket: () => {
      const socket = new FakeWebSocket();
      sockets.push(socket);
      void Promise.resolve().then(() => socket.onopen?.());
      return socket as unknown as WebSocket;
    },
  });
  await jest.advanceTimersByTimeAsync(0);
  return { client, sockets, room, ...listeners };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("sends the handshake and then joins the room", async () => {
  const { sockets } = await openTestClient();

  expect(sockets[0]!.sentFrames).toEqual([
    { event: "handshake", data: { auth: { token: "first" } } },
    { event: "room:join", data: { room: "delivery:1", since: 0 } },
  ]);
});

it("passes a room's events to the listener", async () => {
  const { sockets, onEvent } = await openTestClient();

  sockets[0]!.receiveFrame({ event: "status:changed", data: { sequence: 4 } });

  expect(onEvent).toHaveBeenCalledWith({ sequence: 4 });
});

it("rejoins from the current cursor after the connection drops", async () => {
  const { sockets, room } = await openTestClient();
  room.since = 7;

  sockets[0]!.onclose?.({ code: 1006 });
  await jest.advanceTimersByTimeAsync(1_000);

  expect(sockets[1]!.sentFrames[1]!.data).toEqual({ room: "delivery:1", since: 7 });
});

it("refreshes the token after the server closes with 4401", async () => {
  const { sockets } = await openTestClient();

  sockets[0]!.onclose?.({ code: 4401 });
  await jest.advanceTimersByTimeAsync(1_000);

  expect(sockets[1]!.sentFrames[0]!.data).toEqual({ auth: { token: "second" } });
});

it("reports a disconnection when a ping gets no ack", async () => {
  const { sockets, onConnectionChange } = await openTestClient();

  sockets[0]!.isResponsive = false;
  await jest.advanceTimersByTimeAsync(40_000);

  expect(onConnectionChange.mock.calls).toEqual([[true], [false]]);
});

it("rejects a pending request when the connection drops", async () => {
  const { client, sockets } = await openTestClient();
  sockets[0]!.isResponsive = false;

  const request = client.sendRequest("message:send", { clientId: "1", text: "Hello" });
  sockets[0]!.onclose?.({ code: 1006 });

  await expect(request).rejects.toBeInstanceOf(ConnectionError);
});

it("does not reconnect after close", async () => {
  const { client, sockets } = await openTestClient();

  client.close();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(sockets).toHaveLength(1);
});
