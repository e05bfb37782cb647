import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";

import { type ChatMessage, type DeliveryHeader, markMessagesRead } from "@/common/api";
import { ConnectionError } from "@/common/api/api-error";
import { client } from "@/desk/src/api/session";
import { useIsUserActive } from "@/desk/src/live/use-is-user-active";

/** `messages` and the result are newest first. */
export function selectUnreadMessages(delivery: DeliveryHeader, messages: ChatMessage[]): ChatMessage[] {
  return messages.filter(
    ({ senderRole, sequence }) => senderRole === "driver" && sequence > delivery.operatorReadSequence,
  );
}

/** All operators share one read mark, so an unattended browser tab must not move it. */
export function useReadMark(
  delivery: DeliveryHeader,
  messages: ChatMessage[],
  isNewestInView: boolean,
): void {
  const isReading = useIsUserActive() && isNewestInView;
  const unreadSequence = selectUnreadMessages(delivery, messages)[0]?.sequence;
  const { mutate: sendReadMark } = useMutation({
    mutationFn: (sequence: number) =>
      markMessagesRead({ client, path: { id: delivery.id }, body: { sequence } }),
    retry: (_failureCount, error) => error instanceof ConnectionError,
  });
  useEffect(() => {
    if (isReading && unreadSequence) sendReadMark(unreadSequence);
  }, [isReading, unreadSequence, sendReadMark]);
}
