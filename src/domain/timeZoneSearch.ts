import { rawTimeZones, type RawTimeZone } from '@vvo/tzdb';
import { compareStrings } from './compareStrings';
import { getTimeZoneCity, listTimeZoneCities } from './timeZones';

/** The names that differ from English. */
export interface PlaceNames {
  /** By English name. */
  cities: Partial<Record<string, string>>;
  /** By ISO 3166 code. */
  countries: Partial<Record<string, string>>;
}

/** Common names that neither tzdb nor CLDR lists, in any language, by ISO 3166 code. */
const COUNTRY_ALIASES: Partial<Record<string, string[]>> = {
  AE: ['UAE', '阿联酋'],
  CZ: ['Czech Republic'],
  GB: [
    'UK',
    'Great Britain',
    'England',
    'Scotland',
    'Wales',
    'Англия',
    'Anglia',
    'Inglaterra',
    'Angleterre',
  ],
  KR: ['Korea', 'Южная Корея', '한국'],
  NL: ['Netherlands', 'Holland', 'Голландия'],
  TR: ['Türkiye'],
  US: ['US', 'USA', 'America', 'США', 'Америка', 'EE. UU.', 'EEUU'],
};

/** The outputs of `foldText` for the names of one city or country. */
type SearchKeys = [displayed: string, ...others: string[]];

export interface CityOption {
  timeZone: string;
  city: string;
  /** Whether the zone is named after `city`. */
  isZoneCity: boolean;
  country: string;
  cityKeys: SearchKeys;
  countryKeys: SearchKeys;
}

/** Removes case, accents and punctuation, so that "lodz" matches "Łódź" and "St." matches "Saint". */
function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\bst[.\s-]+/g, 'saint ')
    .replace(/[\u0300-\u036f.'‘’]/g, '')
    .replace(/ł/g, 'l')
    .replace(/[\s,、-]+/g, ' ')
    .trim();
}

function buildSearchKeys(displayedName: string, otherNames: string[]): SearchKeys {
  return [foldText(displayedName), ...otherNames.map(foldText)];
}

function listZoneCities(zone: RawTimeZone, names: PlaceNames): CityOption[] {
  const country = names.countries[zone.countryCode] ?? zone.countryName;
  const countryAliases = COUNTRY_ALIASES[zone.countryCode] ?? [];
  const countryKeys = buildSearchKeys(country, [zone.countryName, ...countryAliases]);
  const zoneCity = getTimeZoneCity(zone.name);
  // tzdb may spell the zone's own city differently: "New York City", "São Paulo".
  const zoneCityAliases = [
    ...listTimeZoneCities(zone.name),
    ...zone.mainCities.filter((name) => foldText(name).startsWith(foldText(zoneCity))),
  ];
  const otherCities = zone.mainCities.filter((name) => name && !zoneCityAliases.includes(name));
  return [zoneCity, ...new Set(otherCities)].map((englishName) => {
    const city = names.cities[englishName] ?? englishName;
    const isZoneCity = englishName === zoneCity;
    const cityKeys = buildSearchKeys(city, isZoneCity ? zoneCityAliases : [englishName]);
    return { timeZone: zone.name, city, isZoneCity, country, cityKeys, countryKeys };
  });
}

/** Lists each zone's own city, followed by its largest cities. */
export function listCityOptions(names: PlaceNames): CityOption[] {
  return rawTimeZones.flatMap((zone) => listZoneCities(zone, names));
}

/** Lists each zone's own city: those of `preferredTimeZones`, then the rest alphabetically. */
export function listDefaultOptions(
  options: readonly CityOption[],
  preferredTimeZones: readonly string[],
): CityOption[] {
  const preferred = preferredTimeZones
    .map(getTimeZoneCity)
    .flatMap((city) => options.find(({ timeZone }) => getTimeZoneCity(timeZone) === city) ?? []);
  const sorted = options
    .filter(({ isZoneCity }) => isZoneCity)
    .sort((left, right) => compareStrings(left.cityKeys[0], right.cityKeys[0]));
  return [...new Set([...preferred, ...sorted])];
}

/** Lists the closest matches first. The last match each word, as "Tokyo, Japan" does. */
export function searchCityOptions(options: readonly CityOption[], query: string): CityOption[] {
  const key = foldText(query);
  const words = key.split(' ');
  const startsWithKey = (name: string) => name.startsWith(key);
  const startsWithKeyWords = (name: string) => `${name} `.startsWith(`${key} `);
  const includesWords = (text: string) => words.every((word) => text.includes(word));
  return [
    ...new Set([
      ...options.filter(({ cityKeys }) => cityKeys.some(startsWithKeyWords)),
      ...options.filter(({ countryKeys }) => countryKeys.includes(key)),
      ...options.filter(({ cityKeys }) => cityKeys.some(startsWithKey)),
      ...options.filter(({ countryKeys }) => countryKeys.some(startsWithKey)),
      ...options.filter(({ cityKeys, countryKeys }) =>
        includesWords([...cityKeys, ...countryKeys].join(' ')),
      ),
    ]),
  ];
}
