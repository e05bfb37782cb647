import type { DeliveryEvent, MessageCommand } from "@/common/api";
import { isFinalError } from "@/common/api/api-error";
import { selectAccountId } from "@/lib/auth/session-selectors";
import { applyEvents } from "@/lib/delivery/apply-events";
import { selectAssignedDeliveryId } from "@/lib/delivery/delivery-selectors";
import type { PushMessage, PushRegistration } from "@/lib/device/push-gateway";
import type { Unsubscribe } from "@/lib/device/unsubscribe";
import type { Runtime } from "@/lib/runtime/runtime";
import type { AppState } from "@/lib/state/app-state";

import type { SyncScheduler } from "./sync-scheduler";

/** The app's registration with the PushGateway. It exists only in the foreground, because a socket needs timers. */
export class PushChannel {
  private current: { deliveryId: string; registration: PushRegistration } | null = null;

  constructor(private readonly runtime: Runtime) {}

  watchDelivery(scheduler: SyncScheduler): Unsubscribe {
    const { device, store } = this.runtime;
    const stopMessages = device.push.onMessage((message) => void this.handleMessage(scheduler, message));
    const stopWatching = store.subscribe(
      selectPushDeliveryId,
      (deliveryId) => this.registerDelivery(deliveryId),
      {
        fireImmediately: true,
      },
    );
    return () => {
      stopMessages();
      stopWatching();
      this.registerDelivery(null);
    };
  }

  reconnectNow(): void {
    this.current?.registration.reconnectNow();
  }

  /** Resolves to false when the message has to use the HTTP route instead. Rejects on a final refusal. */
  async trySendMessage(deliveryId: string, command: MessageCommand): Promise<boolean> {
    if (this.current?.deliveryId !== deliveryId) return false;
    try {
      await this.current.registration.sendChatMessage(command);
      return true;
    } catch (error) {
      if (isFinalError(error)) throw error;
      return false;
    }
  }

  private registerDelivery(deliveryId: string | null): void {
    const { device, store, session } = this.runtime;
    this.current?.registration.unregister();
    this.current = null;
    store.setState({ isPushConnected: false });
    if (deliveryId === null) return;
    const registration = device.push.register({
      ...session.getConnection().tokenSource,
      deliveryId,
      getEventCursor: () => store.getState().snapshot?.eventCursor ?? 0,
    });
    this.current = { deliveryId, registration };
  }

  private async handleMessage(scheduler: SyncScheduler, message: PushMessage): Promise<void> {
    switch (message.type) {
      case "event":
        return this.handleEvent(scheduler, message.event);
      case "refusal":
        return scheduler.forceJobs(["updates"]);
      case "connection":
        this.runtime.store.setState({ isPushConnected: message.isConnected });
        if (message.isConnected) await scheduler.cancelBackoff();
    }
  }

  private async handleEvent(scheduler: SyncScheduler, event: DeliveryEvent): Promise<void> {
    const { store } = this.runtime;
    await store.applyChange(applyEvents([event]));
    const followsGap = event.sequence > (store.getState().snapshot?.eventCursor ?? Infinity);
    await (followsGap ? scheduler.forceJobs(["updates"]) : scheduler.runDueJobs());
  }
}

function selectPushDeliveryId(state: AppState): string | null {
  return state.isForeground && selectAccountId(state) !== null ? selectAssignedDeliveryId(state) : null;
}
