import majorCities from '../i18n/majorCities.json';
import { getPlaceNames } from '../i18n/placeNames';
import { listCityOptions, listDefaultOptions, searchCityOptions } from './timeZoneSearch';

const englishOptions = listCityOptions(getPlaceNames('en'));

it.each([
  [' TOKYO ', 'Asia/Tokyo'],
  ['osaka', 'Asia/Tokyo'],
  ['japan', 'Asia/Tokyo'],
  ['São Paulo', 'America/Sao_Paulo'],
  ['lodz', 'Europe/Warsaw'],
  ['port au prince', 'America/Port-au-Prince'],
  ['New York City', 'America/New_York'],
  ['Tokyo, Japan', 'Asia/Tokyo'],
  ['paris,france', 'Europe/Paris'],
  ['St. Petersburg', 'Europe/Moscow'],
  ['St.Petersburg', 'Europe/Moscow'],
  ['Mexico', 'America/Mexico_City'],
  ['Kiev', 'Europe/Kyiv'],
  ['UK', 'Europe/London'],
])('finds "%s" in %s', (query, expected) => {
  expect(searchCityOptions(englishOptions, query)[0]?.timeZone).toBe(expected);
});

it.each([
  ['ja', '東京'],
  ['ko', '도쿄'],
  ['ru', 'япония'],
  ['ru', 'Tokyo'],
] as const)('finds Tokyo in language %s by "%s"', (language, query) => {
  const options = listCityOptions(getPlaceNames(language));

  expect(searchCityOptions(options, query)[0]?.timeZone).toBe('Asia/Tokyo');
});

it.each([
  ['zh-Hans', '北京', 'Asia/Shanghai'],
  ['ja', '大阪', 'Asia/Tokyo'],
  ['ko', '부산', 'Asia/Seoul'],
  ['de', 'München', 'Europe/Berlin'],
  ['ru', 'Санкт-Петербург', 'Europe/Moscow'],
] as const)('finds a major city in language %s by "%s"', (language, query, expected) => {
  const options = listCityOptions(getPlaceNames(language));

  expect(searchCityOptions(options, query)[0]?.timeZone).toBe(expected);
});

it('translates only major cities that tzdb lists', () => {
  const listedCities = listCityOptions({ cities: {}, countries: {} }).map(({ city }) => city);

  expect(listedCities).toEqual(
    expect.arrayContaining(Object.values(majorCities).flatMap(Object.keys)),
  );
});

it('ranks a country abbreviation above the cities that contain it', () => {
  expect(searchCityOptions(englishOptions, 'U.S.A.')[0]?.country).toBe('United States');
});

it('lists a city once when tzdb has two spellings of it', () => {
  expect(searchCityOptions(englishOptions, 'new york')).toHaveLength(1);
});

it('finds nothing for an unknown name', () => {
  expect(searchCityOptions(englishOptions, 'Atlantis')).toEqual([]);
});

it('lists the preferred zones once, before the alphabetical rest', () => {
  const options = listDefaultOptions(englishOptions, ['Asia/Tokyo', 'Asia/Calcutta', 'Asia/Tokyo']);

  expect(options.slice(0, 3).map(({ city }) => city)).toEqual(['Tokyo', 'Kolkata', 'Abidjan']);
});
