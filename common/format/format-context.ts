import type { i18n as I18n, TFunction } from "i18next";

import type { Language, Units } from "@/common/api";
import { selectLocale } from "@/common/i18n/languages";

/** A reader's language, units and Intl formatters. Creating the formatters is slow, so reuse the context. */
export interface FormatContext {
  t: TFunction<"common">;
  language: Language;
  units: Units;
  numberFormats: Record<"integer" | "decimal", Intl.NumberFormat>;
  dateFormats: Record<"time" | "weekday" | "dayAndMonth" | "date" | "longDay", Intl.DateTimeFormat>;
}

export interface FormatOptions {
  language: Language;
  units: Units;
  deviceLocales: readonly string[];
}

export function createFormatContext(
  i18n: I18n,
  { language, units, deviceLocales }: FormatOptions,
): FormatContext {
  const locale = selectLocale(language, deviceLocales);
  return {
    t: i18n.getFixedT(language, "common"),
    language,
    units,
    numberFormats: {
      integer: new Intl.NumberFormat(locale, { maximumFractionDigits: 0 }),
      decimal: new Intl.NumberFormat(locale, { maximumFractionDigits: 1 }),
    },
    dateFormats: {
      time: new Intl.DateTimeFormat(locale, { hour: "2-digit", minute: "2-digit" }),
      weekday: new Intl.DateTimeFormat(locale, { weekday: "short" }),
      dayAndMonth: new Intl.DateTimeFormat(locale, { day: "numeric", month: "short" }),
      date: new Intl.DateTimeFormat(locale, { day: "numeric", month: "short", year: "numeric" }),
      longDay: new Intl.DateTimeFormat(locale, { weekday: "long", day: "numeric", month: "long" }),
    },
  };
}
