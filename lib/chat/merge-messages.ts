import type { ChatMessage } from "@/common/api";
import { mergeByClientId } from "@/lib/state/merge-by-client-id";

export function mergeMessages(messages: ChatMessage[], fetchedMessages: ChatMessage[]): ChatMessage[] {
  return mergeByClientId(messages, fetchedMessages).sort((first, second) => first.sequence - second.sequence);
}
