import type { LocalNotification } from "@/lib/device/notifications";
import type { Runtime } from "@/lib/runtime/runtime";

import { getNotificationTranslator } from "./notifier";

type TrackingTopic =
  | "trackingStopped"
  | "breakPrompt"
  | "unsentData"
  | "sessionExpired"
  | "assignmentEnded"
  | "deliveryCancelled";

/** The topic is the notification's ID, so there is at most one of each. */
export function createTrackingNotification(runtime: Runtime, topic: TrackingTopic): LocalNotification {
  const t = getNotificationTranslator(runtime);
  return {
    id: topic,
    channel: "tracking",
    title: t(`${topic}.title`),
    body: t(`${topic}.body`),
    target: { subject: "trip" },
  };
}
