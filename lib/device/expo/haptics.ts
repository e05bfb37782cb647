import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";

import { logFailure } from "@/lib/runtime/log-failure";

import type { HapticsService } from "../haptics";

const NOTIFICATION_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export const hapticsService: HapticsService = {
  playFeedback(feedback) {
    const playback =
      feedback === "selection" ? selectionAsync() : notificationAsync(NOTIFICATION_TYPES[feedback]);
    playback.catch(logFailure(`play ${feedback} haptic feedback`));
  },
};
