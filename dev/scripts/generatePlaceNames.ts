/**
 * Writes src/i18n/placeNames/ from Unicode CLDR, because Hermes has no `Intl.DisplayNames`.
 * Usage: npx tsx dev/scripts/generatePlaceNames.ts <directory of the cldr-dates-full package>
 */
import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { rawTimeZones } from '@vvo/tzdb';
import { LANGUAGES, type Language } from '../../src/domain/languages';
import { getTimeZoneCity } from '../../src/domain/timeZones';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../src/i18n/placeNames');

/** Nested by the segments of a zone's name. */
interface ZoneTree {
  [segment: string]: ZoneTree | string;
}

interface CldrTimeZoneNames {
  main: Record<string, { dates: { timeZoneNames: { zone: ZoneTree } } }>;
}

function listCityNames(tree: ZoneTree, segments: string[]): [string, string][] {
  return Object.entries(tree).flatMap(([key, value]): [string, string][] => {
    if (typeof value !== 'string') return listCityNames(value, [...segments, key]);
    return key === 'exemplarCity' ? [[getTimeZoneCity(segments.join('/')), value]] : [];
  });
}

function readCityNames(cldrDirectory: string, language: Language): [string, string][] {
  const locale = language === 'zh-Hans' ? 'zh' : language;
  const json = readFileSync(path.join(cldrDirectory, 'main', locale, 'timeZoneNames.json'), 'utf8');
  return Object.values((JSON.parse(json) as CldrTimeZoneNames).main)
    .flatMap(({ dates }) => listCityNames(dates.timeZoneNames.zone, []))
    .filter(([englishName, name]) => name !== englishName);
}

function listCountryNames(language: Language): [string, string][] {
  const displayNames = new Intl.DisplayNames(language, { type: 'region' });
  return rawTimeZones.flatMap(({ countryCode, countryName }): [string, string][] => {
    const name = displayNames.of(countryCode) ?? countryName;
    return name === countryName ? [] : [[countryCode, name]];
  });
}

const [cldrDirectory] = process.argv.slice(2);
if (!cldrDirectory) throw new Error('The first argument must be the cldr-dates-full directory');

copyFileSync(path.join(cldrDirectory, 'LICENSE'), path.join(OUTPUT_DIRECTORY, 'LICENSE'));
for (const language of LANGUAGES.filter((tag) => tag !== 'en')) {
  const placeNames = {
    cities: Object.fromEntries(readCityNames(cldrDirectory, language).sort()),
    countries: Object.fromEntries(listCountryNames(language).sort()),
  };
  const json = `${JSON.stringify(placeNames, null, 2)}\n`;
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${language}.json`), json);
}
