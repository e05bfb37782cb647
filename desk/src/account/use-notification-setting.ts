import { getNotificationPermission } from "@/desk/src/live/browser-notifications";
import { usePreferences } from "@/desk/src/preferences/preferences-store";

interface NotificationSetting {
  isEnabled: boolean;
  isBlocked: boolean;
  setEnabled(isEnabled: boolean): Promise<void>;
}

/** Combines the operator's choice with the browser's permission. */
export function useNotificationSetting(): NotificationSetting {
  // Subscribing without a selector renders after every setEnabled, which reads the permission again.
  const { notificationsEnabled } = usePreferences();
  const permission = getNotificationPermission();
  return {
    isEnabled: notificationsEnabled && permission === "granted",
    isBlocked: permission === "denied",
    async setEnabled(isEnabled) {
      if (isEnabled) await Notification.requestPermission();
      usePreferences.setState({ notificationsEnabled: isEnabled });
    },
  };
}
