import { listMessages } from "@/common/api";
import { requireActiveDelivery } from "@/lib/delivery/delivery-selectors";
import { restrictToDelivery } from "@/lib/delivery/delivery-state";
import type { SubmitCommand } from "@/lib/outbox/submit-command";
import { logFailure } from "@/lib/runtime/log-failure";
import type { Runtime } from "@/lib/runtime/runtime";

import { selectUnreadMessages } from "./chat-selectors";
import { createMessagePayload, type MessageContent } from "./create-message-payload";
import { mergeMessages } from "./merge-messages";

export interface ChatActions {
  /** Sending text clears the draft. */
  sendMessage(content: MessageContent): Promise<void>;
  getDraft(): string;
  saveDraft(draft: string): Promise<void>;
  markMessagesRead(): Promise<void>;
  loadOlderMessages(): Promise<void>;
}

export function createChatActions(runtime: Runtime, submitCommand: SubmitCommand): ChatActions {
  const { store } = runtime;
  const saveDraft = (draft: string): Promise<void> => store.applyChange(() => ({ draft }));
  return {
    async sendMessage(content) {
      requireActiveDelivery(store.getState());
      await submitCommand(createMessagePayload(content), content.picture);
      if (content.text) await saveDraft("");
    },
    getDraft: () => store.getState().draft,
    saveDraft,
    async markMessagesRead() {
      const sequence = selectUnreadMessages(store.getState()).at(-1)?.sequence;
      if (sequence) await submitCommand({ kind: "readMark", sequence }).catch(logFailure("store read mark"));
    },
    loadOlderMessages: createHistoryPager(runtime),
  };
}

/** Cursors are opaque, so the first call pages through the stored messages until it reaches an older one. */
function createHistoryPager({ store, session }: Runtime): () => Promise<void> {
  let lastPage: { oldestClientId?: string; nextCursor?: string } = {};
  return async () => {
    const { snapshot, messages, hasOlderMessages } = store.getState();
    const [oldestMessage] = messages;
    if (!snapshot || !oldestMessage || !hasOlderMessages) return;

    const { client } = session.getConnection();
    if (lastPage.oldestClientId !== oldestMessage.clientId) lastPage = {};
    let hasReachedOlderMessage = false;
    do {
      const query = { cursor: lastPage.nextCursor };
      const { data } = await listMessages({ client, path: { id: snapshot.id }, query });
      await store.applyChange(
        restrictToDelivery(snapshot.id, (state) => ({
          messages: mergeMessages(state.messages, data.items),
          hasOlderMessages: data.nextCursor !== null,
        })),
      );
      lastPage = { oldestClientId: data.items.at(-1)?.clientId, nextCursor: data.nextCursor ?? undefined };
      hasReachedOlderMessage = data.items.some((message) => message.sequence < oldestMessage.sequence);
    } while (lastPage.nextCursor && !hasReachedOlderMessage);
  };
}
