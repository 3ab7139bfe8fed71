import type { DateTime } from 'luxon';
import type { CalendarDate } from '../domain/calendarDate';
import { MINUTE_MS } from '../domain/durations';
import { isCjkLanguage, matchesLanguage, type Language } from '../domain/languages';
import type { LocalePreferences } from '../services/Localization';
import { getCityName } from './placeNames';

const MONDAY = 1;

/** The examples are British English. */
const DATE_STYLES = {
  /** 2 May 2024 */
  full: { day: 'numeric', month: 'long', year: 'numeric' },
  /** 2 May */
  dayMonth: { day: 'numeric', month: 'long' },
  /** Thu 2 May */
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'long' },
  /** Thu */
  weekday: { weekday: 'short' },
  /** T */
  weekdayInitial: { weekday: 'narrow' },
  /** May */
  month: { month: 'long' },
  /** 2024 */
  year: { year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export interface Formatter {
  /** The ISO weekday that starts a calendar row. */
  firstWeekday: number;
  uses24HourClock: boolean;
  formatNumber: (value: number) => string;
  formatDate: (date: CalendarDate, style: DateStyle) => string;
  /** Formats the wall-clock time of `dateTime` in its own zone. */
  formatTime: (dateTime: DateTime) => string;
  /** Names an IANA zone by its city. */
  formatCity: (timeZone: string) => string;
}

/** Returns the device's regional variant of `language`, without calendar or numeral extensions. */
function getLocale(language: Language, languageTags: readonly string[]): string {
  const regionalTag = languageTags.find((languageTag) => matchesLanguage(languageTag, language));
  // A regional Chinese tag can select Traditional characters, which the catalogue does not use.
  if (regionalTag === undefined || language === 'zh-Hans') return language;
  return regionalTag.replace(/-u-.*/, '');
}

/** Intl puts U+202F in French numbers and before AM and PM. The bundled fonts lack that glyph. */
function replaceNarrowSpaces(text: string): string {
  return text.replace(/\u202f/g, '\u00a0');
}

/** French writes the first of a month as an ordinal ("1er mai"), which Intl does not. */
function addFrenchOrdinal(dateText: string): string {
  return dateText.replace(/\b1(?=\s)/, '1er');
}

export function createFormatter(language: Language, preferences: LocalePreferences): Formatter {
  const locale = getLocale(language, preferences.languageTags);
  const numberFormat = new Intl.NumberFormat(
    locale,
    isCjkLanguage(language) ? { useGrouping: false } : {},
  );
  const uses24HourClock =
    preferences.uses24HourClock ??
    !new Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions().hour12;
  const timeOptions = {
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
  } as const;
  const formatsByOptions = new Map<Intl.DateTimeFormatOptions, Intl.DateTimeFormat>();

  /** Constructing a format is slow on Hermes. Formatting in UTC lets every zone share one. */
  function formatInUtc(timestampMs: number, options: Intl.DateTimeFormatOptions): string {
    const dateTimeFormat =
      formatsByOptions.get(options) ??
      new Intl.DateTimeFormat(`${locale}-u-ca-gregory-nu-latn`, { ...options, timeZone: 'UTC' });
    formatsByOptions.set(options, dateTimeFormat);
    return replaceNarrowSpaces(dateTimeFormat.format(timestampMs));
  }

  return {
    firstWeekday: preferences.firstWeekday ?? MONDAY,
    uses24HourClock,
    formatNumber: (value) => replaceNarrowSpaces(numberFormat.format(value)),
    formatDate(date, style) {
      const dateText = formatInUtc(Date.parse(date), DATE_STYLES[style]);
      return language === 'fr' ? addFrenchOrdinal(dateText) : dateText;
    },
    formatTime: (dateTime) =>
      formatInUtc(dateTime.toMillis() + dateTime.offset * MINUTE_MS, timeOptions),
    formatCity: (timeZone) => getCityName(timeZone, language),
  };
}
