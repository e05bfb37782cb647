import { isSameDay } from "date-fns/isSameDay";
import { Fragment, type ReactElement, useEffect, useRef, useState } from "react";
import { MdChat } from "react-icons/md";

import type { ChatMessage, Delivery } from "@/common/api";
import { hasEnded } from "@/common/delivery/status";
import { formatDayHeading } from "@/common/format/times";
import { useMessages } from "@/desk/src/api/delivery-queries";
import { useNow } from "@/desk/src/live/use-now";
import { useLocalization } from "@/desk/src/preferences/localization-provider";
import { EmptyState } from "@/desk/src/ui/empty-state";
import { LoadMoreButton } from "@/desk/src/ui/load-more-button";
import { QueryContent } from "@/desk/src/ui/query-content";

import { OutgoingBubble, SentBubble } from "./message-bubble";
import { useOutgoingMessages } from "./outbox";
import { useReadMark } from "./use-read-mark";

/** Less than the height of a message. */
const SCROLL_TOLERANCE_PX = 24;

export function ChatTab({ delivery }: { delivery: Delivery }): ReactElement {
  const { t } = useLocalization();
  const scrollRef = useRef<HTMLDivElement>(null);
  const [isNewestInView, setIsNewestInView] = useState(true);
  const messagesQuery = useMessages(delivery.id);
  const messages = messagesQuery.data ?? [];
  // The socket can deliver a message before the response to its request does.
  const outgoingMessages = useOutgoingMessages(delivery.id).filter(
    ({ clientId }) => !messages.some((message) => message.clientId === clientId),
  );
  const lastOutgoingId = outgoingMessages.at(-1)?.clientId;
  useReadMark(delivery, messages, isNewestInView);

  useEffect(() => {
    if (lastOutgoingId) scrollRef.current?.scrollTo({ top: 0 });
  }, [lastOutgoingId]);

  const emptyDescription = hasEnded(delivery) ? t("chat.emptyEndedDescription") : t("chat.emptyDescription");
  return (
    // The reversed column anchors the scroll position at the newest message.
    <div
      ref={scrollRef}
      role="log"
      aria-label={t("detail.tab.chat")}
      tabIndex={0}
      className="flex min-h-0 flex-1 flex-col-reverse overflow-y-auto -outline-offset-2"
      onScroll={(event) => setIsNewestInView(event.currentTarget.scrollTop > -SCROLL_TOLERANCE_PX)}
    >
      <div className="flex grow flex-col justify-end gap-1.5 px-4 py-3">
        <LoadMoreButton queries={[messagesQuery]} label={t("chat.loadEarlier")} />
        <QueryContent
          query={messagesQuery}
          empty={
            !lastOutgoingId && (
              <EmptyState icon={MdChat} title={t("chat.emptyTitle")} description={emptyDescription} />
            )
          }
        >
          {() => <MessageHistory messages={messages} driverReadSequence={delivery.driverReadSequence} />}
        </QueryContent>
        {outgoingMessages.map((message) => (
          <OutgoingBubble key={message.clientId} message={message} />
        ))}
      </div>
    </div>
  );
}

function MessageHistory({
  messages,
  driverReadSequence,
}: {
  messages: ChatMessage[];
  driverReadSequence: number;
}): ReactElement[] {
  const { format } = useLocalization();
  const nowMs = useNow();
  const thread = messages.toSorted((first, second) => first.sequence - second.sequence);
  return thread.map((message, index) => {
    const previous = thread[index - 1];
    return (
      <Fragment key={message.id}>
        {!(previous && isSameDay(previous.occurredAt, message.occurredAt)) && (
          <p className="py-2 text-center text-xs font-medium text-textSecondary">
            {formatDayHeading(format, message.occurredAt, nowMs)}
          </p>
        )}
        {previous?.senderName !== message.senderName && (
          <p
            className={`mt-1 truncate px-1 text-xs text-textSecondary ${message.senderRole === "operator" ? "text-right" : ""}`}
          >
            {message.senderName}
          </p>
        )}
        <SentBubble message={message} isRead={message.sequence <= driverReadSequence} />
      </Fragment>
    );
  });
}
