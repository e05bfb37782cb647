import type { ChatMessage } from "@/common/api";
import type { CommandOfKind } from "@/lib/outbox/command";
import { createCommandSelector } from "@/lib/outbox/outbox-selectors";
import type { AppState } from "@/lib/state/app-state";
import { createSelector } from "@/lib/state/create-selector";
import { hasJobFailed } from "@/lib/sync/sync-job";

/** `received` is the dispatcher's message. `failed` is still queued, and is retried automatically. */
type MessageState = "received" | "sending" | "failed" | "sent" | "read";

export type ThreadMessage = Pick<
  ChatMessage,
  "clientId" | "senderRole" | "senderName" | "text" | "phraseKey" | "imageUrl" | "occurredAt"
> & { state: MessageState };

const selectServerMessages = createSelector(
  [(state) => state.messages, (state) => state.snapshot?.operatorReadSequence ?? 0],
  (messages, operatorReadSequence): ThreadMessage[] =>
    messages.map((message) => {
      if (message.senderRole === "operator") return { ...message, state: "received" };
      return { ...message, state: message.sequence <= operatorReadSequence ? "read" : "sent" };
    }),
);

function selectIsOutboxStalled(state: AppState): boolean {
  return hasJobFailed(state, "outbox") && !state.isFlushingOutbox;
}

/** Oldest first: the server's messages, then those still queued on the phone. */
export const selectThread = createSelector(
  [selectServerMessages, createCommandSelector(["message"]), selectIsOutboxStalled],
  (serverMessages, commands, isOutboxStalled): ThreadMessage[] => {
    if (commands.length === 0) return serverMessages;
    const serverClientIds = new Set(serverMessages.map((message) => message.clientId));
    const queuedMessages = commands
      .filter((command) => !serverClientIds.has(command.clientId))
      .map((command) => createQueuedMessage(command, isOutboxStalled ? "failed" : "sending"));
    return [...serverMessages, ...queuedMessages];
  },
);

export const selectUnreadMessages = createSelector(
  [
    (state) => state.messages,
    (state) => state.snapshot?.driverReadSequence ?? 0,
    createCommandSelector(["readMark"]),
  ],
  (messages, driverReadSequence, readMarks) => {
    const readSequence = Math.max(driverReadSequence, ...readMarks.map((readMark) => readMark.sequence));
    return messages.filter((message) => message.senderRole === "operator" && message.sequence > readSequence);
  },
);

function createQueuedMessage(command: CommandOfKind<"message">, unsentState: MessageState): ThreadMessage {
  const { clientId, text, phraseKey, occurredAt } = command;
  return {
    clientId,
    senderRole: "driver",
    senderName: null,
    text,
    phraseKey,
    imageUrl: command.photo?.fileName ?? null,
    occurredAt,
    state: command.isAcknowledged ? "sent" : unsentState,
  };
}
