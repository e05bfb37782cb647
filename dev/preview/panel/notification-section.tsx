import { type ReactElement, useSyncExternalStore } from "react";

import type { LocalNotification } from "@/lib/device/notifications";

import type { PreviewHandle } from "../preview-handle";
import { Section } from "./controls";

const MAX_LISTED_COUNT = 5;

export function NotificationSection({ preview: { device } }: { preview: PreviewHandle }): ReactElement {
  const { notifications, appState } = device;
  const shownCount = useSyncExternalStore(notifications.onShow, () => notifications.shown.length);
  const latestNotifications = notifications.shown.slice(-MAX_LISTED_COUNT).reverse();

  function openNotification(notification: LocalNotification): void {
    appState.setForeground(true);
    notifications.tapNotification(notification);
  }

  return (
    <Section title="Notifications" hint={shownCount === 0 ? "None yet." : "Click one to open it in the app."}>
      {latestNotifications.map((notification, index) => (
        <button
          key={shownCount - index}
          type="button"
          onClick={() => openNotification(notification)}
          className="w-full rounded-[10px] bg-fill px-3 py-2 text-left hover:opacity-80"
        >
          <span className="block truncate font-semibold">{notification.title}</span>
          <span className="block truncate text-[13px] text-textSecondary">{notification.body}</span>
        </button>
      ))}
    </Section>
  );
}
