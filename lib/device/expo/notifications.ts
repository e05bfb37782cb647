import * as Notifications from "expo-notifications";

import { SECOND_MS } from "@/constants/time";

import type { LocalNotification, NotificationService, NotificationTarget } from "../notifications";

async function submitNotification(
  { id, title, body, target }: LocalNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { target } },
    trigger,
  });
}

export function createNotificationService(): NotificationService {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async configureChannels(names) {
      for (const [channelId, name] of Object.entries(names)) {
        await Notifications.setNotificationChannelAsync(channelId, {
          name,
          importance: Notifications.AndroidImportance.HIGH,
          enableVibrate: true,
        });
      }
    },

    showNotification: (notification) => submitNotification(notification, { channelId: notification.channel }),

    scheduleNotification: (notification, delayMs) =>
      submitNotification(notification, {
        type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
        seconds: Math.ceil(delayMs / SECOND_MS),
        channelId: notification.channel,
      }),

    async cancelNotification(id) {
      await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.dismissNotificationAsync(id);
    },

    onTap(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        const target = response?.notification.request.content.data?.target;
        if (!target) return;
        Notifications.clearLastNotificationResponse();
        listener(target as NotificationTarget);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      handleResponse(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
