import type { Language } from "@/common/api";
import { LanguageSchema } from "@/common/api/generated/schemas.gen";

export const LANGUAGES: readonly Language[] = LanguageSchema.enum;

/** Each language under its own name, so that a reader finds theirs from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  de: "Deutsch",
  pl: "Polski",
  es: "Español",
  uk: "Українська",
};

const DEFAULT_LOCALES: Record<Language, string> = {
  en: "en-GB",
  de: "de-DE",
  pl: "pl-PL",
  es: "es-ES",
  uk: "uk-UA",
};

/** Returns the first supported language among the device's BCP 47 tags, or English. */
export function selectLanguage(deviceLocales: readonly string[]): Language {
  return deviceLocales.map(findLanguage).find((language) => language !== undefined) ?? "en";
}

/** Prefers the device's regional variant of `language`, which decides the clock and date formats. */
export function selectLocale(language: Language, deviceLocales: readonly string[]): string {
  return deviceLocales.find((locale) => findLanguage(locale) === language) ?? DEFAULT_LOCALES[language];
}

function findLanguage(locale: string): Language | undefined {
  return LANGUAGES.find((language) => language === locale.split("-")[0]);
}
