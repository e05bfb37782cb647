import type { Language } from "@/common/api";
import type { Unsubscribe } from "@/lib/device/unsubscribe";
import { logFailure } from "@/lib/runtime/log-failure";
import type { Runtime } from "@/lib/runtime/runtime";

import { selectAppLanguage } from "./localization";

/** Keeps i18next and the notification channels' names in the selected language. */
export function watchLanguage({ store, i18n, device }: Runtime): Unsubscribe {
  function applyLanguage(language: Language): void {
    void i18n.changeLanguage(language);
    const channelNames = {
      ...i18n.getFixedT(language, "common")("alertType", { returnObjects: true }),
      ...i18n.getFixedT(language, "notifications")("channel", { returnObjects: true }),
    };
    device.notifications.configureChannels(channelNames).catch(logFailure("configure notification channels"));
  }

  return store.subscribe(selectAppLanguage, applyLanguage, { fireImmediately: true });
}
