import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/card";
import { LinkRow } from "@/components/ui/list-row";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useUnreadMessageCount } from "@/hooks/use-chat";

/** The way to the chat from a screen without the tab bar. */
export function ChatLink({ title }: { title: string }): ReactElement {
  const { t } = useTranslation("app");
  const navigation = useAppNavigation();
  const unreadCount = useUnreadMessageCount();
  return (
    <Card isHighlighted={unreadCount > 0} className="py-0">
      <LinkRow
        appearance={{ icon: "chat", tone: "info" }}
        title={title}
        detail={unreadCount > 0 ? t("general.unread", { count: unreadCount }) : null}
        onPress={() => navigation.navigate("StandaloneChat")}
      />
    </Card>
  );
}
