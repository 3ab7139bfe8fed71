export const LANGUAGES = ['en', 'pl', 'zh-Hans', 'ja', 'ko', 'ru', 'de', 'es', 'fr'] as const;

export type Language = (typeof LANGUAGES)[number];

export function isCjkLanguage(language: Language): boolean {
  return language === 'zh-Hans' || language === 'ja' || language === 'ko';
}

/** Compares primary subtags, so `de-AT` matches `de` and `zh-CN` matches `zh-Hans`. */
export function matchesLanguage(languageTag: string, language: Language): boolean {
  return languageTag.split('-')[0] === language.split('-')[0];
}

/** Returns the first supported language among `languageTags`, or English. */
export function selectLanguage(languageTags: readonly string[]): Language {
  const supportedLanguages = languageTags.flatMap((languageTag) =>
    LANGUAGES.filter((language) => matchesLanguage(languageTag, language)),
  );
  return supportedLanguages[0] ?? 'en';
}
