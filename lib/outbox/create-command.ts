import { createLocalError } from "@/lib/runtime/local-error";
import type { Runtime } from "@/lib/runtime/runtime";

import type { Command, CommandPayload } from "./command";

/** Addresses `payload` to the current account and delivery. */
export function createCommand(runtime: Runtime, payload: CommandPayload, occurredAt?: string): Command {
  const { user, snapshot } = runtime.store.getState();
  if (!user || !snapshot) throw createLocalError("not_found", `${payload.kind} command has no delivery`, 404);
  return {
    ...payload,
    clientId: runtime.device.generateId(),
    accountId: user.id,
    deliveryId: snapshot.id,
    occurredAt: occurredAt ?? new Date(runtime.clock.getNowMs()).toISOString(),
    photo: null,
    isAcknowledged: false,
  };
}
