import type { i18n as I18n } from "i18next";

import type { Language } from "@/common/api";
import { createFormatContext, type FormatContext } from "@/common/format/format-context";
import { createI18n } from "@/common/i18n/create-i18n";
import { selectLanguage } from "@/common/i18n/languages";
import deApp from "@/common/locales/de/app.json";
import deNotifications from "@/common/locales/de/notifications.json";
import enApp from "@/common/locales/en/app.json";
import enNotifications from "@/common/locales/en/notifications.json";
import esApp from "@/common/locales/es/app.json";
import esNotifications from "@/common/locales/es/notifications.json";
import plApp from "@/common/locales/pl/app.json";
import plNotifications from "@/common/locales/pl/notifications.json";
import ukApp from "@/common/locales/uk/app.json";
import ukNotifications from "@/common/locales/uk/notifications.json";
import type { AppState } from "@/lib/state/app-state";
import { createSelector } from "@/lib/state/create-selector";

export interface Localization {
  i18n: I18n;
  selectFormatContext(state: AppState): FormatContext;
}

const RESOURCES = {
  de: { app: deApp, notifications: deNotifications },
  en: { app: enApp, notifications: enNotifications },
  es: { app: esApp, notifications: esNotifications },
  pl: { app: plApp, notifications: plNotifications },
  uk: { app: ukApp, notifications: ukNotifications },
};

export const selectAppLanguage = createSelector(
  [(state) => state.settings.language, (state) => state.deviceLocales],
  (language, deviceLocales): Language => language ?? selectLanguage(deviceLocales),
);

export function createLocalization(initialState: AppState): Localization {
  const i18n = createI18n(selectAppLanguage(initialState), RESOURCES);
  const selectFormatContext = createSelector(
    // A date formatter keeps the time zone in which it was created.
    [
      selectAppLanguage,
      (state) => state.settings.units,
      (state) => state.deviceLocales,
      (state) => state.deviceTimeZone,
    ],
    (language, units, deviceLocales) => createFormatContext(i18n, { language, units, deviceLocales }),
  );
  return { i18n, selectFormatContext };
}
