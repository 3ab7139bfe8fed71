import { rawTimeZones, type RawTimeZone } from '@vvo/tzdb';
import { compareStrings } from './compareStrings';
import { getTimeZoneCity } from './timeZones';

/** The names that differ from English. */
export interface PlaceNames {
  /** By English name. */
  cities: Partial<Record<string, string>>;
  /** By ISO 3166 code. */
  countries: Partial<Record<string, string>>;
}

/** The outputs of `foldText` for one name. */
type SearchKeys = [translated: string, english: string];

export interface CityOption {
  timeZone: string;
  city: string;
  /** Whether the zone is named after `city`. */
  isZoneCity: boolean;
  country: string;
  cityKeys: SearchKeys;
  countryKeys: SearchKeys;
}

/** Removes case, accents and punctuation, so that "lodz" matches "Łódź". */
function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f.,'‘’]/g, '')
    .replace(/ł/g, 'l')
    .replace(/[\s-]+/g, ' ')
    .trim();
}

function listZoneCities(zone: RawTimeZone, names: PlaceNames): CityOption[] {
  const country = names.countries[zone.countryCode] ?? zone.countryName;
  const countryKeys: SearchKeys = [foldText(country), foldText(zone.countryName)];
  const zoneCity = getTimeZoneCity(zone.name);
  // tzdb may spell the zone's own city differently: "New York City", "São Paulo".
  const otherCities = zone.mainCities.filter(
    (name) => name !== '' && !foldText(name).startsWith(foldText(zoneCity)),
  );
  return [zoneCity, ...new Set(otherCities)].map((englishName) => {
    const city = names.cities[englishName] ?? englishName;
    const cityKeys: SearchKeys = [foldText(city), foldText(englishName)];
    return {
      timeZone: zone.name,
      city,
      isZoneCity: englishName === zoneCity,
      country,
      cityKeys,
      countryKeys,
    };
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

/** Lists the cities that start with `query`, then those of such countries, then other matches. */
export function searchCityOptions(options: readonly CityOption[], query: string): CityOption[] {
  const key = foldText(query);
  const startsWithKey = (name: string) => name.startsWith(key);
  const includesKey = (name: string) => name.includes(key);
  return [
    ...new Set([
      ...options.filter(({ cityKeys }) => cityKeys.some(startsWithKey)),
      ...options.filter(({ countryKeys }) => countryKeys.some(startsWithKey)),
      ...options.filter(({ cityKeys, countryKeys }) =>
        [...cityKeys, ...countryKeys].some(includesKey),
      ),
    ]),
  ];
}
