import { createContext, type PropsWithChildren, type ReactElement, use, useEffect, useMemo } from "react";

import { selectLanguage } from "@/common/i18n/languages";

import { createLocalization, type Localization } from "./localization";
import { usePreferences } from "./preferences-store";

const LocalizationContext = createContext<Localization | null>(null);

export function LocalizationProvider({ children }: PropsWithChildren): ReactElement {
  const language = usePreferences(
    (preferences) => preferences.language ?? selectLanguage(navigator.languages),
  );
  const units = usePreferences((preferences) => preferences.units);
  const localization = useMemo(
    () => createLocalization({ language, units, deviceLocales: navigator.languages }),
    [language, units],
  );
  useEffect(() => document.documentElement.setAttribute("lang", language), [language]);
  return <LocalizationContext value={localization}>{children}</LocalizationContext>;
}

export function useLocalization(): Localization {
  const localization = use(LocalizationContext);
  if (!localization) throw new Error("useLocalization requires a LocalizationProvider ancestor");
  return localization;
}
