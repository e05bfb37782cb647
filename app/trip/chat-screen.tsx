import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import { joinDetails } from "@/common/format/join-details";
import { CallButton } from "@/components/chat/call-button";
import { Composer } from "@/components/chat/composer";
import { MessageList } from "@/components/chat/message-list";
import { OfflineBanner } from "@/components/notices/offline-banner";
import { Banner } from "@/components/ui/banner";
import { Divider } from "@/components/ui/list-group";
import { Screen } from "@/components/ui/screen";
import { BackButton, ScreenHeader } from "@/components/ui/screen-header";
import { useAppServices } from "@/hooks/app-context";
import { useAction } from "@/hooks/use-action";
import { useChat, useUnreadMessageCount } from "@/hooks/use-chat";
import { useDelivery } from "@/hooks/use-delivery";
import { useIsInTab } from "@/hooks/use-is-in-tab";
import { useIsScreenVisible } from "@/hooks/use-is-screen-visible";

export function ChatScreen(): ReactElement | null {
  const { t } = useTranslation(["app", "common"]);
  const delivery = useDelivery();
  const { isReadOnly } = useChat();
  const isInTab = useIsInTab();
  useReadMark();
  if (!delivery) return null;

  const phone = delivery.operator?.phone;
  return (
    <Screen>
      <KeyboardAvoidingView testID="chat-keyboard-view" behavior="padding" style={{ flex: 1 }}>
        <ScreenHeader
          title={t("common:role.operator")}
          subtitle={joinDetails(delivery.operator?.displayName, delivery.title)}
          subtitleLineCount={1}
          leading={!isInTab && <BackButton />}
          trailing={phone ? <CallButton phone={phone} /> : null}
        />
        <Divider />
        {!isReadOnly && <OfflineBanner message={t("offline.messagesSaved")} className="px-4 py-2" />}

        <MessageList operatorName={delivery.operator?.displayName} />
        {isReadOnly ? (
          <View className="px-4 pb-3">
            <Banner
              icon="lock"
              tone="textSecondary"
              title={t("chat.readOnlyTitle")}
              message={t("chat.readOnlyMessage")}
            />
          </View>
        ) : (
          <Composer />
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

function useReadMark(): void {
  const { chat } = useAppServices();
  const unreadCount = useUnreadMessageCount();
  const isVisible = useIsScreenVisible();
  const { mutate: markRead } = useAction(() => chat.markMessagesRead());
  useEffect(() => {
    if (isVisible && unreadCount > 0) markRead();
  }, [isVisible, markRead, unreadCount]);
}
