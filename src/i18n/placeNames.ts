import type { Language } from '../domain/languages';
import { getTimeZoneCity } from '../domain/timeZones';
import type { PlaceNames } from '../domain/timeZoneSearch';
import majorCities from './majorCities.json';

/**
 * dev/scripts/generatePlaceNames.ts generates the files. Unlike a default import, `require`
 * evaluates only the active language's.
 */
const CLDR_NAME_GETTERS: Record<Language, () => PlaceNames> = {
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

/** CLDR names only the city of each zone, so `majorCities` adds others, such as Beijing. */
export function getPlaceNames(language: Language): PlaceNames {
  const { cities, countries } = CLDR_NAME_GETTERS[language]();
  return { cities: { ...majorCities[language], ...cities }, countries };
}

export function getCityName(timeZone: string, language: Language): string {
  const englishName = getTimeZoneCity(timeZone);
  return CLDR_NAME_GETTERS[language]().cities[englishName] ?? englishName;
}
