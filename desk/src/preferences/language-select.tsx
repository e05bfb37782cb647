import type { ReactElement } from "react";
import { MdLanguage } from "react-icons/md";

import type { Language } from "@/common/api";
import { LANGUAGE_NAMES, LANGUAGES } from "@/common/i18n/languages";

import { useLocalization } from "./localization-provider";
import { usePreferences } from "./preferences-store";

export function LanguageOptions(): ReactElement[] {
  return LANGUAGES.map((language) => (
    <option key={language} value={language} lang={language}>
      {LANGUAGE_NAMES[language]}
    </option>
  ));
}

/** The compact language choice of the pages that need no account. */
export function LanguageSelect(): ReactElement {
  const { t, format } = useLocalization();
  return (
    <div className="flex items-center gap-1 text-textSecondary">
      <MdLanguage size={18} aria-hidden />
      <select
        aria-label={t("field.language")}
        className="min-h-11 cursor-pointer rounded-lg bg-background font-medium [field-sizing:content]"
        value={format.language}
        onChange={(event) => usePreferences.setState({ language: event.target.value as Language })}
      >
        <LanguageOptions />
      </select>
    </div>
  );
}
