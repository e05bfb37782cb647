import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CountBadge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { LinkRow } from "@/components/ui/list-row";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useUnreadMessageCount } from "@/hooks/use-chat";

/** Opens the chat before Start, when there is no tab bar yet. */
export function ChatLink(): ReactElement {
  const { t } = useTranslation("app");
  const navigation = useAppNavigation();
  const unreadCount = useUnreadMessageCount();
  return (
    <Card isHighlighted={unreadCount > 0} className="py-0">
      <LinkRow
        appearance={{ icon: "chat", tone: "info" }}
        title={t("checklist.askDispatcher")}
        detail={unreadCount > 0 ? t("general.unread", { count: unreadCount }) : null}
        onPress={() => navigation.navigate("StandaloneChat")}
      />
    </Card>
  );
}

/** Opens the read-only chat after UNLOADED. */
export function ChatButton(): ReactElement {
  const { t } = useTranslation("app");
  const navigation = useAppNavigation();
  const unreadCount = useUnreadMessageCount();
  return (
    <View>
      <IconButton
        icon="chat"
        label={t("summary.openChat")}
        variant="secondary"
        size="button"
        onPress={() => navigation.navigate("StandaloneChat")}
      />
      <View pointerEvents="none" className="absolute right-1.5 top-1.5">
        <CountBadge count={unreadCount} />
      </View>
    </View>
  );
}
