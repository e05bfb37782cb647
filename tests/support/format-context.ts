import { createFormatContext, type FormatContext, type FormatOptions } from "@/common/format/format-context";
import { createI18n } from "@/common/i18n/create-i18n";

export function createTestFormatContext(options: Partial<FormatOptions> = {}): FormatContext {
  const i18n = createI18n("en", { en: {}, de: {}, pl: {}, es: {}, uk: {} });
  return createFormatContext(i18n, { language: "en", units: "km", deviceLocales: [], ...options });
}
