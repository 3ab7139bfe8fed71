// Hermes has no Intl.PluralRules, without which i18next selects the wrong plural form.
import 'intl-pluralrules';
import { createInstance, type i18n as I18n } from 'i18next';
import type { Language } from '../domain/languages';
import english from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

/** `formatNumber` renders the `{{value, number}}` placeholders. */
export function createI18n(language: Language, formatNumber: (value: number) => string): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: english } },
    initAsync: false,
    // Translations are rendered as text, never as markup.
    interpolation: { escapeValue: false },
  });
  i18n.services.formatter?.add('number', formatNumber);
  return i18n;
}
