import * as api from "@/common/api";
import type { ApiClient } from "@/common/api/api-client";

import type { Command, CommandOfKind } from "./command";

/** Sends the command to its route. Its photo, if any, has been uploaded. */
export function sendCommand(client: ApiClient, command: Command): Promise<unknown> {
  const { clientId, occurredAt } = command;
  const path = { id: command.deliveryId };
  const photoUrl = command.photo?.url;
  switch (command.kind) {
    case "checklist": {
      const body = { clientId, occurredAt, photoUrl, done: command.done };
      return api.setChecklistItem({ client, path: { ...path, itemId: command.itemId }, body });
    }
    case "status": {
      const { to, note, stopUntil } = command;
      const stopReason = command.stopReason ?? undefined;
      const body = { clientId, occurredAt, photoUrl, to, note, stopReason, stopUntil };
      return api.changeStatus({ client, path, body });
    }
    case "pointState": {
      const body = { clientId, occurredAt, state: command.state };
      return api.setPointState({ client, path: { id: command.pointId }, body });
    }
    case "pointArrival": {
      const body: api.PointStateCommand = { clientId, occurredAt, state: "arrived", byGeofence: true };
      return api.setPointState({ client, path: { id: command.pointId }, body });
    }
    case "pointDeparture":
      return api.recordPointDeparture({
        client,
        path: { id: command.pointId },
        body: { clientId, occurredAt },
      });
    case "message":
      return api.sendMessage({ client, path, body: createMessageBody(command) });
    case "readMark":
      return api.markMessagesRead({ client, path, body: { sequence: command.sequence } });
    case "alert": {
      const body = { clientId, occurredAt, type: command.type, params: command.params };
      return api.recordAlert({ client, path, body });
    }
    case "locationReport": {
      const body = {
        clientId,
        occurredAt,
        enabled: !command.offReason,
        reason: command.offReason ?? undefined,
      };
      return api.reportLocationAccess({ client, path, body });
    }
    case "leave":
      return api.leaveDelivery({ client, path, body: { clientId } });
  }
}

export function createMessageBody(command: CommandOfKind<"message">): api.MessageCommand {
  const { clientId, occurredAt, text, phraseKey, photo } = command;
  return { clientId, occurredAt, text, phraseKey: phraseKey ?? undefined, imageUrl: photo?.url };
}
