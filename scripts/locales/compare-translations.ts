export interface Translations {
  [key: string]: string | Translations;
}

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

/** Lists the missing keys, plural forms and placeholders of a translation, and the keys that English lacks. */
export function compareTranslations(
  english: Translations,
  translated: Translations,
  language: string,
): string[] {
  const expectedTexts = expandPluralForms(flattenKeys(english), language);
  const actualTexts = new Map(flattenKeys(translated));
  const errors = [...actualTexts.keys()]
    .filter((key) => !expectedTexts.has(key))
    .map((key) => `unknown key ${key}`);

  for (const [key, englishText] of expectedTexts) {
    const text = actualTexts.get(key);
    if (!text) {
      errors.push(`missing key ${key}`);
    } else if (listPlaceholders(text) !== listPlaceholders(englishText)) {
      errors.push(
        `key ${key} has placeholders [${listPlaceholders(text)}], expected [${listPlaceholders(englishText)}]`,
      );
    }
  }
  return errors;
}

function flattenKeys(translations: Translations, prefix = ""): [string, string][] {
  return Object.entries(translations).flatMap<[string, string]>(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flattenKeys(value, `${prefix}${key}.`),
  );
}

function expandPluralForms(entries: [string, string][], language: string): Map<string, string> {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  return new Map(
    entries.flatMap(([key, text]) =>
      pluralCategories.map((category) => [key.replace(PLURAL_SUFFIX, `_${category}`), text]),
    ),
  );
}

/** `count` is left out, because a singular form can spell the number as a word. */
function listPlaceholders(text: string): string {
  const names = [...text.matchAll(/{{(\w+)/g)].map((match) => match[1]).filter((name) => name !== "count");
  return [...new Set(names)].sort().join(", ");
}
