import type { AlertType } from "@/common/api";

import type { Unsubscribe } from "./unsubscribe";

export type NotificationChannel = AlertType | "chat" | "tracking";

/** What a tap on the notification opens. */
export type NotificationTarget =
  | { subject: "alert"; alertClientId: string }
  | { subject: "chat" }
  | { subject: "trip" }
  | { subject: "break" };

export interface LocalNotification {
  /** A notification replaces an earlier one with the same ID. */
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface NotificationService {
  /** Creates or renames the Android channels. */
  configureChannels(names: Record<NotificationChannel, string>): Promise<void>;
  showNotification(notification: LocalNotification): Promise<void>;
  scheduleNotification(notification: LocalNotification, delayMs: number): Promise<void>;
  /** Removes the notification, whether it is scheduled or already shown. */
  cancelNotification(id: string): Promise<void>;
  /** Also reports, once, the tap that launched the app. */
  onTap(listener: (target: NotificationTarget) => void): Unsubscribe;
}
