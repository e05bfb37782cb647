import { getName, registerLocale } from "i18n-iso-countries/index";
import de from "i18n-iso-countries/langs/de.json";
import en from "i18n-iso-countries/langs/en.json";
import es from "i18n-iso-countries/langs/es.json";
import pl from "i18n-iso-countries/langs/pl.json";
import uk from "i18n-iso-countries/langs/uk.json";

import type { FormatContext } from "./format-context";

// Hermes has no Intl.DisplayNames.
[en, de, pl, es, uk].forEach(registerLocale);

export function formatCountryName({ language }: FormatContext, countryCode: string): string {
  return getName(countryCode, language) ?? countryCode;
}
