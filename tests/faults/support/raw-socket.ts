import { once } from "node:events";

import NodeWebSocket from "ws";

import type { SocketAck } from "@/common/api";
import type { LoadClient } from "@/tests/support/installation/load-client";

import { addCleanup } from "./test-installation";

/** A signed-in socket without the app's client, which would reconnect and would send only valid frames. */
export async function openRawSocket({ serverUrl, accessToken }: LoadClient): Promise<NodeWebSocket> {
  const socket = new NodeWebSocket(`${serverUrl}/ws`);
  addCleanup(() => socket.terminate());
  await once(socket, "open");
  await sendFrame(socket, "handshake", { auth: { token: accessToken } });
  return socket;
}

/** Resolves with the next frame's data, which is the ack as long as no event is on its way. */
export async function sendFrame(socket: NodeWebSocket, event: string, data: unknown): Promise<SocketAck> {
  socket.send(JSON.stringify({ event, data, ackId: 1 }));
  const [frame] = await once(socket, "message");
  return JSON.parse(String(frame)).data;
}
