import { isSameDay } from "date-fns/isSameDay";
import { type ReactElement, useEffect, useMemo, useRef } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";

import { ActionBanner } from "@/components/ui/banner";
import { Skeleton } from "@/components/ui/skeleton";
import { StateView } from "@/components/ui/state-view";
import { useAppServices } from "@/hooks/app-context";
import { useAction } from "@/hooks/use-action";
import { useChat } from "@/hooks/use-chat";
import type { ThreadMessage } from "@/lib/chat/chat-selectors";

import { Bubble } from "./bubble";
import { MessageItem } from "./message-item";

/** A new message scrolls into view only when the driver is not reading older ones. */
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

/** `operatorName` is the name in the header. Senders are named only once another operator has written. */
export function MessageList({ operatorName }: { operatorName: string | undefined }): ReactElement {
  const { t } = useTranslation("app");
  const { chat } = useAppServices();
  const { messages, hasOlderMessages, isLoading, isReadOnly } = useChat();
  const newestFirst = useMemo(() => [...messages].reverse(), [messages]);
  const olderPage = useAction(() => chat.loadOlderMessages(), { hasInlineError: true });
  const listRef = useRef<FlatList<ThreadMessage>>(null);
  const newestOwnClientId = newestFirst[0]?.senderRole === "driver" ? newestFirst[0].clientId : null;

  useEffect(() => {
    if (newestOwnClientId) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [newestOwnClientId]);

  if (messages.length === 0 && isLoading) {
    return (
      <View className="flex-1 justify-end overflow-hidden px-4">
        <MessageSkeleton />
      </View>
    );
  }
  if (messages.length === 0) {
    return (
      <StateView
        icon="forum"
        tone="info"
        title={t("chat.emptyTitle")}
        message={t(isReadOnly ? "chat.emptyReadOnlyMessage" : "chat.emptyMessage")}
      />
    );
  }

  const operatorMessages = messages.filter(({ senderRole }) => senderRole === "operator");
  const hasSeveralOperators = operatorMessages.some(({ senderName }) => senderName !== operatorName);
  const olderPageIndicator = olderPage.isError ? (
    <ActionBanner
      icon="cloud-off"
      tone="warning"
      title={t("chat.olderFailed")}
      actionLabel={t("general.retry")}
      onPress={olderPage.mutate}
    />
  ) : (
    <MessageSkeleton />
  );
  return (
    <FlatList
      ref={listRef}
      testID="message-list"
      inverted
      data={newestFirst}
      keyExtractor={({ clientId }) => clientId}
      renderItem={({ item, index }) => {
        const previous = newestFirst[index + 1];
        const isFirstOfDay = !previous || !isSameDay(previous.occurredAt, item.occurredAt);
        return (
          <MessageItem
            message={item}
            isFirstOfDay={isFirstOfDay}
            isSenderShown={hasSeveralOperators && previous?.senderName !== item.senderName}
          />
        );
      }}
      contentContainerClassName="px-4 py-2"
      // Android's default of true prevents selecting a message's text.
      removeClippedSubviews={false}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      onEndReached={() => {
        if (hasOlderMessages && !olderPage.isPending && !olderPage.isError) olderPage.mutate();
      }}
      ListFooterComponent={hasOlderMessages ? olderPageIndicator : null}
    />
  );
}

function MessageSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View className="gap-2 py-3">
        <Bubble isOwn={false} className="h-14 w-56" />
        <Bubble isOwn className="h-14 w-40 bg-fill" />
        <Bubble isOwn={false} className="h-14 w-48" />
      </View>
    </Skeleton>
  );
}
