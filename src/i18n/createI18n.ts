// Hermes has no Intl.PluralRules, without which i18next selects the wrong plural form.
import 'intl-pluralrules';
import { createInstance, type BackendModule, type i18n as I18n } from 'i18next';
import { selectLanguage, type Language } from '../domain/languages';
import { getCatalogue, type EnglishCatalogue } from './catalogues';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: EnglishCatalogue };
  }
}

/** `read` calls back synchronously, so `init` and `changeLanguage` apply before they return. */
const catalogueBackend: BackendModule = {
  type: 'backend',
  init: () => undefined,
  read(languageTag, _namespace, callback) {
    callback(null, getCatalogue(selectLanguage([languageTag])));
  },
};

/** `formatNumber` renders the `{{value, number}}` placeholders. */
export function createI18n(language: Language, formatNumber: (value: number) => string): I18n {
  const i18n = createInstance().use(catalogueBackend);
  void i18n.init({
    lng: language,
    load: 'currentOnly',
    // Every catalogue is complete, and a fallback would load a second one at start.
    fallbackLng: false,
    initAsync: false,
    // Translations are rendered as text, never as markup.
    interpolation: { escapeValue: false },
  });
  i18n.services.formatter?.add('number', formatNumber);
  return i18n;
}
