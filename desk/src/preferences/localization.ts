import type { TFunction } from "i18next";

import { createFormatContext, type FormatContext, type FormatOptions } from "@/common/format/format-context";
import { createI18n } from "@/common/i18n/create-i18n";
import de from "@/common/locales/de/desk.json";
import en from "@/common/locales/en/desk.json";
import es from "@/common/locales/es/desk.json";
import pl from "@/common/locales/pl/desk.json";
import uk from "@/common/locales/uk/desk.json";

export interface Localization {
  /** The desk's own texts; `format.t` has those that it shares with the app. */
  t: TFunction<"desk">;
  format: FormatContext;
}

const i18n = createI18n("en", {
  en: { desk: en },
  de: { desk: de },
  pl: { desk: pl },
  es: { desk: es },
  uk: { desk: uk },
});

export function createLocalization(options: FormatOptions): Localization {
  return { t: i18n.getFixedT(options.language, "desk"), format: createFormatContext(i18n, options) };
}
