import type { Language } from '../domain/languages';
import german from './locales/de.json';
import english from './locales/en';
import spanish from './locales/es.json';
import french from './locales/fr.json';
import japanese from './locales/ja.json';
import korean from './locales/ko.json';
import polish from './locales/pl.json';
import russian from './locales/ru.json';
import chinese from './locales/zh-Hans.json';

/** Functions, so that inline requires evaluate a catalogue only when it is requested. */
const CATALOGUE_GETTERS = {
  en: () => english,
  pl: () => polish,
  'zh-Hans': () => chinese,
  ja: () => japanese,
  ko: () => korean,
  ru: () => russian,
  de: () => german,
  es: () => spanish,
  fr: () => french,
};

export type EnglishCatalogue = typeof english;

/** A union, because the plural keys differ between languages. */
export type Catalogue = ReturnType<(typeof CATALOGUE_GETTERS)[Language]>;

export function getCatalogue(language: Language): Catalogue {
  return CATALOGUE_GETTERS[language]();
}
