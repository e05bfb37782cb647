import type { AlertType } from "@/common/api";
import { joinDetails } from "@/common/format/join-details";
import { selectLocale } from "@/common/i18n/languages";
import { describeAlert } from "@/common/presentation/describe-alert";
import { MAX_RESTING_SPEED_KMH } from "@/constants/alerts";
import { type DriverAlert, selectAlerts } from "@/lib/alerts/alert-selectors";
import { selectDelivery } from "@/lib/delivery/delivery-selectors";
import type { Unsubscribe } from "@/lib/device/unsubscribe";
import type { Runtime } from "@/lib/runtime/runtime";
import type { AppState } from "@/lib/state/app-state";

import { findAddedItems, showNotification } from "./notifier";

const TYPES_SILENT_DURING_REST: AlertType[] = ["weather", "city", "border"];

/** Announces each alert once, when it enters the list, whether the phone or the server raised it. */
export function watchAlerts(runtime: Runtime): Unsubscribe {
  return runtime.store.subscribe(selectAlerts, (alerts, previousAlerts) => {
    for (const alert of findAddedItems(alerts, previousAlerts).reverse()) {
      if (!alert.isRead && !isSilenced(runtime.store.getState(), alert.type)) announceAlert(runtime, alert);
    }
  });
}

function isSilenced(state: AppState, type: AlertType): boolean {
  return !state.settings.alertToggles[type] || (isResting(state) && TYPES_SILENT_DURING_REST.includes(type));
}

/** The server ends a rest when the truck drives on, but an offline phone does not learn of that. */
function isResting(state: AppState): boolean {
  const delivery = selectDelivery(state);
  const isDriving = (state.recording.lastFix?.speedKmh ?? 0) > MAX_RESTING_SPEED_KMH;
  return delivery?.status === "STOPPED" && delivery.stopReason === "rest" && !isDriving;
}

function announceAlert(runtime: Runtime, alert: DriverAlert): void {
  const state = runtime.store.getState();
  const context = runtime.selectFormatContext(state);
  const { title, detail, advice } = describeAlert(context, alert);
  showNotification(runtime, {
    id: alert.clientId,
    channel: alert.type,
    title,
    body: joinDetails(detail, advice),
    target: { subject: "alert", alertClientId: alert.clientId },
  });

  // Speech is unreliable in the background, where the notification's sound serves instead.
  if (!state.isForeground) return;
  runtime.device.haptics.playFeedback("warning");
  if (!state.settings.speakAlerts) return;
  // A speech engine would read the separator symbols by name.
  const spokenText = joinDetails(title, detail, advice).replace(/ · /g, ". ").replace(/ → /g, ", ");
  runtime.device.speech.speakText(spokenText, selectLocale(context.language, state.deviceLocales));
}
