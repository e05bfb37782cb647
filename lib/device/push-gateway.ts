import type { ChatMessage, DeliveryEvent, MessageCommand } from "@/common/api";
import type { AccessTokenSource } from "@/common/api/api-client";

import type { Unsubscribe } from "./unsubscribe";

/** Names the event stream that a device subscribes to, with the credentials for it. */
export interface PushToken extends AccessTokenSource {
  deliveryId: string;
  /** Events after this sequence are delivered. */
  getEventCursor(): number;
}

export type PushMessage =
  | { type: "event"; event: DeliveryEvent }
  /** The app polls while the gateway is not connected. */
  | { type: "connection"; isConnected: boolean }
  /** The server refuses or has closed the stream; a poll returns the reason. */
  | { type: "refusal" };

export interface PushRegistration {
  /** Rejects with a ConnectionError while disconnected. */
  sendChatMessage(command: MessageCommand): Promise<ChatMessage>;
  reconnectNow(): void;
  unregister(): void;
}

export interface PushGateway {
  register(token: PushToken): PushRegistration;
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
}
