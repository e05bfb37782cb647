import { ConnectionError } from "@/common/api/api-error";
import { openSocketClient } from "@/common/api/socket-client";
import type { PushGateway, PushMessage } from "@/lib/device/push-gateway";
import { createEmitter } from "@/lib/runtime/emitter";

/** The production PushGateway: the server's own WebSocket. */
export function createSocketPushGateway(
  serverUrl: string,
  createWebSocket: (url: string) => WebSocket,
): PushGateway {
  const messages = createEmitter<PushMessage>();
  return {
    onMessage: messages.subscribe,
    register(token) {
      const socket = openSocketClient({
        baseUrl: serverUrl,
        tokenSource: token,
        createWebSocket,
        getRoomRequest: () => ({ room: `delivery:${token.deliveryId}`, since: token.getEventCursor() }),
        onEvent: (event) => messages.emit({ type: "event", event }),
        onConnectionChange: (isConnected) => messages.emit({ type: "connection", isConnected }),
        onRoomClosed: () => messages.emit({ type: "refusal" }),
      });
      return {
        async sendChatMessage(command) {
          const { message } = await socket.sendRequest("message:send", command);
          if (!message) throw new ConnectionError(`message:send ${command.clientId}: ack has no message`);
          return message;
        },
        reconnectNow: socket.reconnectNow,
        unregister: socket.close,
      };
    },
  };
}
