import type { DeliveryEvent } from "@/common/api";
import { formatProblemTitle } from "@/common/presentation/describe-problem";
import { loadDelivery } from "@/desk/src/api/delivery-queries";
import { formatMessageText } from "@/desk/src/chat/format-message";
import type { Localization } from "@/desk/src/preferences/localization";
import { usePreferences } from "@/desk/src/preferences/preferences-store";

import { useIsUserActive } from "./use-is-user-active";

/** Safari on an iPad has no Notification API outside an installed web app. */
export function getNotificationPermission(): NotificationPermission {
  return "Notification" in window ? Notification.permission : "denied";
}

/** Announces a new problem or a driver's message, unless the operator is already looking at it. */
export async function showEventNotification(
  localization: Localization,
  event: DeliveryEvent,
  openPath: (path: string) => void,
): Promise<void> {
  if (getNotificationPermission() !== "granted" || !usePreferences.getState().notificationsEnabled) return;
  const body = describeEvent(localization, event);
  const path = `/deliveries/${event.deliveryId}${event.message ? "/chat" : ""}`;
  if (!body || (useIsUserActive.getState() && location.pathname.endsWith(path))) return;

  const title = await loadDelivery(event.deliveryId).then(
    (delivery) => delivery.title,
    () => "Kilopost",
  );
  // The tag merges the notifications that several open tabs show for one subject.
  const notification = new Notification(title, { body, tag: event.message?.id ?? event.problem?.id });
  notification.onclick = () => {
    window.focus();
    openPath(path);
    notification.close();
  };
}

function describeEvent({ t, format }: Localization, { message, problem }: DeliveryEvent): string | null {
  if (message?.senderRole === "driver")
    return formatMessageText(format, message) ?? t("timeline.photoFrom.driver");
  if (problem && !problem.resolvedAt && !problem.acknowledgedAt)
    return formatProblemTitle(format, problem, Date.now());
  return null;
}
