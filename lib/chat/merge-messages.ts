import type { ChatMessage } from "@/common/api";
import { upsertItems } from "@/common/delivery/upsert-items";

export function mergeMessages(messages: ChatMessage[], fetchedMessages: ChatMessage[]): ChatMessage[] {
  return upsertItems(messages, fetchedMessages, "clientId").sort(
    (first, second) => first.sequence - second.sequence,
  );
}
