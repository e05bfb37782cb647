import { createInstance, type i18n as I18n, type ResourceLanguage } from "i18next";

import type { Language } from "@/common/api";
import de from "@/common/locales/de/common.json";
import en from "@/common/locales/en/common.json";
import es from "@/common/locales/es/common.json";
import pl from "@/common/locales/pl/common.json";
import uk from "@/common/locales/uk/common.json";

import { LANGUAGES } from "./languages";

const COMMON_RESOURCES = { en, de, pl, es, uk };

/** `resources` holds the calling program's own namespaces; the `common` namespace is added to them. */
export function createI18n(language: Language, resources: Record<Language, ResourceLanguage>): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: "en",
    defaultNS: "common",
    initAsync: false,
    resources: Object.fromEntries(
      LANGUAGES.map((code) => [code, { common: COMMON_RESOURCES[code], ...resources[code] }]),
    ),
    // React and the notification APIs render strings as text, so HTML escaping would show as entities.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
