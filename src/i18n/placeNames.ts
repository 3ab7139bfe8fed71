import type { Language } from '../domain/languages';
import { getTimeZoneCity } from '../domain/timeZones';
import type { PlaceNames } from '../domain/timeZoneSearch';

/** Unlike a default import, `require` evaluates only the active language's file. */
const PLACE_NAME_GETTERS: Record<Language, () => PlaceNames> = {
  en: () => ({ cities: {}, countries: {} }),
  de: () => require('./placeNames/de.json') as PlaceNames,
  es: () => require('./placeNames/es.json') as PlaceNames,
  fr: () => require('./placeNames/fr.json') as PlaceNames,
  ja: () => require('./placeNames/ja.json') as PlaceNames,
  ko: () => require('./placeNames/ko.json') as PlaceNames,
  pl: () => require('./placeNames/pl.json') as PlaceNames,
  ru: () => require('./placeNames/ru.json') as PlaceNames,
  'zh-Hans': () => require('./placeNames/zh-Hans.json') as PlaceNames,
};

/** dev/scripts/generatePlaceNames.ts generates the data. */
export function getPlaceNames(language: Language): PlaceNames {
  return PLACE_NAME_GETTERS[language]();
}

export function getCityName(timeZone: string, language: Language): string {
  const englishName = getTimeZoneCity(timeZone);
  return getPlaceNames(language).cities[englishName] ?? englishName;
}
