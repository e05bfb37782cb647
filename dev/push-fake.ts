import type { DeliveryEvent } from "@/common/api";
import { ConnectionError } from "@/common/api/api-error";
import type { PushGateway, PushMessage, PushRegistration, PushToken } from "@/lib/device/push-gateway";
import { createEmitter } from "@/lib/runtime/emitter";

/** Delivers only scripted events. It reports itself connected, so the app does not poll. */
export class FakePushGateway implements PushGateway {
  token: PushToken | null = null;
  private readonly messages = createEmitter<PushMessage>();
  readonly onMessage = this.messages.subscribe;

  register(token: PushToken): PushRegistration {
    this.token = token;
    this.messages.emit({ type: "connection", isConnected: true });
    return {
      sendChatMessage: () => Promise.reject(new ConnectionError("the push fake sends no messages")),
      reconnectNow: () => this.messages.emit({ type: "connection", isConnected: true }),
      unregister: () => (this.token = null),
    };
  }

  /** The delivery, sequence and time default to those of the registered delivery's next event. */
  emitEvent(event: Partial<DeliveryEvent> & Pick<DeliveryEvent, "event">): void {
    if (!this.token) throw new Error(`emit ${event.event}: no delivery is registered`);
    const defaults = {
      deliveryId: this.token.deliveryId,
      sequence: this.token.getEventCursor() + 1,
      at: new Date().toISOString(),
    };
    this.messages.emit({ type: "event", event: { ...defaults, ...event } });
  }
}
