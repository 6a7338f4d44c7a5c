export const LANGUAGES = ['en', 'fr', 'es', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

/** One value per language. English is required, because it is the fallback. */
export type Localized<Value> = { en: Value } & Partial<Record<Language, Value>>;

export function getLocalized<Value>(values: Localized<Value>, language: Language): Value {
  return values[language] ?? values.en;
}

/** Returns the first supported language in `localeTags` (`fr-CA`, `de_DE`), or English. */
export function findSupportedLanguage(localeTags: readonly string[]): Language {
  for (const localeTag of localeTags) {
    const [languageCode] = localeTag.toLowerCase().split(/[-_]/);
    const language = LANGUAGES.find(candidate => candidate === languageCode);
    if (language) return language;
  }
  return 'en';
}
