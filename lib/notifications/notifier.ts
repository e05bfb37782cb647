import type { TFunction } from "i18next";

import type { LocalNotification } from "@/lib/device/notifications";
import { logFailure } from "@/lib/runtime/log-failure";
import type { Runtime } from "@/lib/runtime/runtime";
import { selectAppLanguage } from "@/lib/settings/localization";

export function getNotificationTranslator({ i18n, store }: Runtime): TFunction<"notifications"> {
  return i18n.getFixedT(selectAppLanguage(store.getState()), "notifications");
}

export function showNotification({ device }: Runtime, notification: LocalNotification): void {
  device.notifications
    .showNotification(notification)
    .catch(logFailure(`show notification ${notification.id}`));
}

export function cancelNotification({ device }: Runtime, id: string): void {
  device.notifications.cancelNotification(id).catch(logFailure(`cancel notification ${id}`));
}

export function findAddedItems<Item extends { clientId: string }>(
  items: Item[],
  previousItems: Item[],
): Item[] {
  const previousClientIds = new Set(previousItems.map((item) => item.clientId));
  return items.filter((item) => !previousClientIds.has(item.clientId));
}
