import { getCalendars, getLocales } from "expo-localization";

import type { LocalizationService } from "../localization";

export const localizationService: LocalizationService = {
  getLocales: () => getLocales().map((locale) => locale.languageTag),
  getTimeZone: () => getCalendars()[0].timeZone ?? "UTC",
};
