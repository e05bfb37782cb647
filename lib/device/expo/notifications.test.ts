import * as Notifications from "expo-notifications";

import type { LocalNotification, NotificationChannel } from "../notifications";
import { createNotificationService } from "./notifications";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { TIME_INTERVAL: "timeInterval" },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const NOTIFICATION: LocalNotification = {
  id: "message-1",
  channel: "chat",
  title: "Dispatcher",
  body: "Use gate 4",
  target: { subject: "chat" },
};
const TAP_RESPONSE = {
  notification: { request: { content: { data: { target: NOTIFICATION.target } } } },
} as unknown as Notifications.NotificationResponse;

it("shows a notification on its channel, with sound and its target", async () => {
  await createNotificationService().showNotification(NOTIFICATION);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: "message-1",
    content: { title: "Dispatcher", body: "Use gate 4", sound: true, data: { target: { subject: "chat" } } },
    trigger: { channelId: "chat" },
  });
});

it("schedules a notification in whole seconds", async () => {
  await createNotificationService().scheduleNotification(NOTIFICATION, 899_500);

  const { trigger } = jest.mocked(Notifications.scheduleNotificationAsync).mock.lastCall![0];
  expect(trigger).toEqual({ type: "timeInterval", seconds: 900, channelId: "chat" });
});

it("shows a banner while the app is in the foreground", async () => {
  createNotificationService();
  const handler = jest.mocked(Notifications.setNotificationHandler).mock.lastCall![0]!;

  expect(await handler.handleNotification(TAP_RESPONSE.notification)).toMatchObject({
    shouldShowBanner: true,
  });
});

it("creates channels that can show a banner, under their translated names", async () => {
  await createNotificationService().configureChannels({ weather: "Wetter" } as Record<
    NotificationChannel,
    string
  >);

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
    "weather",
    expect.objectContaining({ name: "Wetter", importance: Notifications.AndroidImportance.HIGH }),
  );
});

it("cancels a notification whether it is scheduled or shown", async () => {
  await createNotificationService().cancelNotification("message-1");

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith("message-1");
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith("message-1");
});

it("reports a tap while the app is running", () => {
  const listener = jest.fn();
  createNotificationService().onTap(listener);

  jest.mocked(Notifications.addNotificationResponseReceivedListener).mock.lastCall![0](TAP_RESPONSE);

  expect(listener.mock.calls).toEqual([[{ subject: "chat" }]]);
});

it("reports and clears the tap that launched the app", () => {
  const listener = jest.fn();
  jest.mocked(Notifications.getLastNotificationResponse).mockReturnValueOnce(TAP_RESPONSE);

  createNotificationService().onTap(listener);

  expect(listener.mock.calls).toEqual([[{ subject: "chat" }]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});
