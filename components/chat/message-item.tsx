import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { joinDetails } from "@/common/format/join-details";
import { formatClockTime } from "@/common/format/times";
import { mergeClasses } from "@/common/presentation/merge-classes";
import { PhotoThumbnail } from "@/components/photo/photo-thumbnail";
import { DayHeading } from "@/components/ui/day-heading";
import { Icon } from "@/components/ui/icon";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { useAppServices } from "@/hooks/app-context";
import { useAction } from "@/hooks/use-action";
import { useUploadProgress } from "@/hooks/use-chat";
import { useFormatContext } from "@/hooks/use-settings";
import type { ThreadMessage } from "@/lib/chat/chat-selectors";

import { Bubble, BubbleText } from "./bubble";

const STATE_ICONS = { sending: "schedule", sent: "done", read: "done-all" } as const;

interface MessageItemProps {
  message: ThreadMessage;
  isFirstOfDay: boolean;
  isSenderShown: boolean;
}

export const MessageItem = memo(function MessageItem({
  message,
  isFirstOfDay,
  isSenderShown,
}: MessageItemProps): ReactElement {
  const { t } = useTranslation();
  const isOwn = message.senderRole === "driver";
  const text = message.phraseKey ? t(`phrase.${message.phraseKey}`) : message.text;
  return (
    <View className="py-1">
      {isFirstOfDay && <DayHeading timestamp={message.occurredAt} className="pb-3 text-center" />}
      {isSenderShown && !isOwn && message.senderName ? (
        <Text variant="caption" numberOfLines={1} className="px-1 pb-1 font-semibold">
          {message.senderName}
        </Text>
      ) : null}
      <Bubble isOwn={isOwn} className={mergeClasses("pb-1.5", message.imageUrl && "w-60")}>
        {message.imageUrl !== null && (
          <MessagePhoto clientId={message.clientId} photoUrl={message.imageUrl} />
        )}
        {text ? <BubbleText isOwn={isOwn} text={text} /> : null}
        <MessageFooter message={message} isOwn={isOwn} />
      </Bubble>
      {message.state === "failed" && <RetryMark />}
    </View>
  );
});

function MessagePhoto({ clientId, photoUrl }: { clientId: string; photoUrl: string }): ReactElement {
  const { t } = useTranslation("app");
  const uploadedFraction = useUploadProgress(clientId);
  return (
    <View className="-mx-2.5 -mt-1.5 mb-1">
      <PhotoThumbnail photoUrl={photoUrl} className="h-40" />
      {uploadedFraction !== null && (
        <View className="absolute bottom-2 left-2 right-2 rounded-full bg-surface p-2">
          <ProgressBar fraction={uploadedFraction} label={t("chat.uploading")} />
        </View>
      )}
    </View>
  );
}

function MessageFooter({
  message: { state, occurredAt },
  isOwn,
}: {
  message: ThreadMessage;
  isOwn: boolean;
}): ReactElement {
  const { t } = useTranslation("app");
  const format = useFormatContext();
  const hasMark = state !== "received" && state !== "failed";
  return (
    <View className="flex-row items-center justify-end gap-1">
      <Text variant="caption" className={mergeClasses(isOwn && "text-onBrand")}>
        {joinDetails(formatClockTime(format, occurredAt), hasMark && t(`chat.${state}`))}
      </Text>
      {hasMark && <Icon name={STATE_ICONS[state]} color="onBrand" size={16} />}
    </View>
  );
}

function RetryMark(): ReactElement {
  const { t } = useTranslation("app");
  const { sync } = useAppServices();
  const retry = useAction(() => sync.sendNow(), { successFeedback: "selection" });
  return (
    <Pressable
      role="button"
      disabled={retry.isPending}
      onPress={() => retry.mutate()}
      className="-mb-1 -mt-2 min-h-12 flex-row items-center gap-1 self-end active:opacity-60"
    >
      <Icon name="refresh" color="danger" size={18} />
      <Text variant="secondaryLabel" tone="danger">
        {t(retry.isPending ? "chat.sending" : "chat.failed")}
      </Text>
    </Pressable>
  );
}
