import type { Language } from '../domain/languages';
import type english from './locales/en.json';

export type EnglishCatalogue = typeof english;

/** The parts that native configuration reads. Elsewhere, plural keys differ between languages. */
export interface Catalogue {
  permissions: EnglishCatalogue['permissions'];
  widgets: Pick<EnglishCatalogue['widgets'], 'picker'>;
}

/** Metro's inline requires do not defer a default import, which would evaluate all nine at start. */
const CATALOGUE_LOADERS: Record<Language, () => Catalogue> = {
  en: () => require('./locales/en.json') as Catalogue,
  pl: () => require('./locales/pl.json') as Catalogue,
  'zh-Hans': () => require('./locales/zh-Hans.json') as Catalogue,
  ja: () => require('./locales/ja.json') as Catalogue,
  ko: () => require('./locales/ko.json') as Catalogue,
  ru: () => require('./locales/ru.json') as Catalogue,
  de: () => require('./locales/de.json') as Catalogue,
  es: () => require('./locales/es.json') as Catalogue,
  fr: () => require('./locales/fr.json') as Catalogue,
};

export function getCatalogue(language: Language): Catalogue {
  return CATALOGUE_LOADERS[language]();
}
