import type { ChatMessage } from "@/common/api";
import { selectUnreadMessages } from "@/lib/chat/chat-selectors";
import type { Unsubscribe } from "@/lib/device/unsubscribe";
import type { Runtime } from "@/lib/runtime/runtime";

import { cancelNotification, findAddedItems, getNotificationTranslator, showNotification } from "./notifier";

/** Shows a notification for each message that arrives in the background, until it is read. */
export function watchMessages(runtime: Runtime): Unsubscribe {
  return runtime.store.subscribe(selectUnreadMessages, (unreadMessages, previousUnreadMessages) => {
    const readMessages = findAddedItems(previousUnreadMessages, unreadMessages);
    for (const message of readMessages) cancelNotification(runtime, message.clientId);

    for (const message of findAddedItems(unreadMessages, previousUnreadMessages)) {
      if (runtime.store.getState().isForeground) runtime.device.haptics.playFeedback("success");
      else showMessageNotification(runtime, message);
    }
  });
}

function showMessageNotification(runtime: Runtime, message: ChatMessage): void {
  const { t } = runtime.selectFormatContext(runtime.store.getState());
  const text = message.phraseKey ? t(`phrase.${message.phraseKey}`) : message.text;
  showNotification(runtime, {
    id: message.clientId,
    channel: "chat",
    title: message.senderName ?? t("role.operator"),
    body: text ?? getNotificationTranslator(runtime)("photoMessage"),
    target: { subject: "chat" },
  });
}
