import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";

import { LANGUAGES } from "@/common/i18n/languages";

import { compareTranslations, type Translations } from "./compare-translations";

const LOCALES_DIRECTORY = "common/locales";

/** Compares every locale file with its English counterpart. */
export async function findLocaleErrors(): Promise<string[]> {
  const errors: string[] = [];
  for (const fileName of await readdir(join(LOCALES_DIRECTORY, "en"))) {
    const english = await readTranslations(join(LOCALES_DIRECTORY, "en", fileName));
    for (const language of LANGUAGES) {
      const path = join(LOCALES_DIRECTORY, language, fileName);
      const fileErrors = compareTranslations(english, await readTranslations(path), language);
      errors.push(...fileErrors.map((error) => `${path}: ${error}`));
    }
  }
  return errors;
}

async function readTranslations(path: string): Promise<Translations> {
  return JSON.parse(await readFile(path, "utf8"));
}
