import { focusManager, useMutation } from "@tanstack/react-query";
import { useEffect, useSyncExternalStore } from "react";

import { type ChatMessage, type DeliveryHeader, markMessagesRead } from "@/common/api";
import { ConnectionError } from "@/common/api/api-error";
import { client } from "@/desk/src/api/session";

/** `messages` and the result are newest first. */
export function selectUnreadMessages(delivery: DeliveryHeader, messages: ChatMessage[]): ChatMessage[] {
  return messages.filter(
    ({ senderRole, sequence }) => senderRole === "driver" && sequence > delivery.operatorReadSequence,
  );
}

/** Marks the driver's messages as read while the browser tab is visible. */
export function useReadMark(delivery: DeliveryHeader, messages: ChatMessage[]): void {
  const isTabVisible = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const unreadSequence = selectUnreadMessages(delivery, messages)[0]?.sequence;
  const { mutate: sendReadMark } = useMutation({
    mutationFn: (sequence: number) =>
      markMessagesRead({ client, path: { id: delivery.id }, body: { sequence } }),
    retry: (_failureCount, error) => error instanceof ConnectionError,
  });
  useEffect(() => {
    if (isTabVisible && unreadSequence) sendReadMark(unreadSequence);
  }, [isTabVisible, unreadSequence, sendReadMark]);
}
