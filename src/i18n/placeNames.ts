import type { Language } from '../domain/languages';
import { getTimeZoneCity } from '../domain/timeZones';
import type { PlaceNames } from '../domain/timeZoneSearch';
import german from './placeNames/de.json';
import spanish from './placeNames/es.json';
import french from './placeNames/fr.json';
import japanese from './placeNames/ja.json';
import korean from './placeNames/ko.json';
import polish from './placeNames/pl.json';
import russian from './placeNames/ru.json';
import chinese from './placeNames/zh-Hans.json';

/** Functions, so that inline requires evaluate the active language's file only. */
const PLACE_NAME_GETTERS: Record<Language, () => PlaceNames> = {
  en: () => ({ cities: {}, countries: {} }),
  de: () => german,
  es: () => spanish,
  fr: () => french,
  ja: () => japanese,
  ko: () => korean,
  pl: () => polish,
  ru: () => russian,
  'zh-Hans': () => chinese,
};

/** dev/scripts/generatePlaceNames.ts generates the data. */
export function getPlaceNames(language: Language): PlaceNames {
  return PLACE_NAME_GETTERS[language]();
}

export function getCityName(timeZone: string, language: Language): string {
  const englishName = getTimeZoneCity(timeZone);
  return getPlaceNames(language).cities[englishName] ?? englishName;
}
