import { UNSENT_REMINDER_DELAY_MS } from "@/constants/sync";
import type { Unsubscribe } from "@/lib/device/unsubscribe";
import { logFailure } from "@/lib/runtime/log-failure";
import type { Runtime } from "@/lib/runtime/runtime";
import type { AppState } from "@/lib/state/app-state";
import { selectNeedsBackgroundSync } from "@/lib/sync/watch-background-sync";
import { selectIsBreakSuggested } from "@/lib/tracking/tracking-selectors";

import { cancelNotification, findAddedItems, getNotificationTranslator, showNotification } from "./notifier";
import { createTrackingNotification } from "./tracking-notification";

export function watchBreakPrompt(runtime: Runtime): Unsubscribe {
  return runtime.store.subscribe(selectIsBreakSuggested, (isSuggested) => {
    const notification = createTrackingNotification(runtime, "breakPrompt");
    if (isSuggested) showNotification(runtime, { ...notification, target: { subject: "break" } });
    else cancelNotification(runtime, notification.id);
  });
}

export function watchAssignmentEnd(runtime: Runtime): Unsubscribe {
  return runtime.store.subscribe(
    (state) => state.assignmentEndReason,
    (reason) => {
      if (!reason || runtime.store.getState().isForeground) return;
      const topic = reason === "cancelled" ? "deliveryCancelled" : "assignmentEnded";
      showNotification(runtime, createTrackingNotification(runtime, topic));
    },
  );
}

export function watchSessionExpiry(runtime: Runtime): Unsubscribe {
  return runtime.store.subscribe(
    (state) => state.isSessionExpired,
    (isExpired) => {
      const notification = createTrackingNotification(runtime, "sessionExpired");
      if (!isExpired) cancelNotification(runtime, notification.id);
      else if (!runtime.store.getState().isForeground) showNotification(runtime, notification);
    },
  );
}

export function watchRejections(runtime: Runtime): Unsubscribe {
  return runtime.store.subscribe(
    (state) => state.rejections,
    (rejections, previousRejections) => {
      const state = runtime.store.getState();
      if (state.isForeground) return;
      for (const { clientId, errorCode } of findAddedItems(rejections, previousRejections)) {
        showNotification(runtime, {
          id: clientId,
          channel: "tracking",
          title: getNotificationTranslator(runtime)("rejectionTitle"),
          body: runtime.selectFormatContext(state).t([`error.${errorCode}`, "error.internal_error"]),
          target: { subject: "trip" },
        });
      }
    },
  );
}

/** The system can put background sync off for hours, whereas opening the app sends the queue at once. */
export function watchUnsentData(runtime: Runtime): Unsubscribe {
  function selectNeedsReminder(state: AppState): boolean {
    return !state.isForeground && selectNeedsBackgroundSync(state);
  }

  function updateReminder(needsReminder: boolean): void {
    const notification = createTrackingNotification(runtime, "unsentData");
    if (!needsReminder) return cancelNotification(runtime, notification.id);
    runtime.device.notifications
      .scheduleNotification(notification, UNSENT_REMINDER_DELAY_MS)
      .catch(logFailure("schedule the unsent data reminder"));
  }

  return runtime.store.subscribe(selectNeedsReminder, updateReminder, { fireImmediately: true });
}
