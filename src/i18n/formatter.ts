import type { DateTime } from 'luxon';
import { parseDate, type CalendarDate } from '../domain/calendarDate';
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

export function createFormatter(language: Language, preferences: LocalePreferences): Formatter {
  const locale = getLocale(language, preferences.languageTags);
  const localeOptions = { locale, outputCalendar: 'gregory', numberingSystem: 'latn' } as const;
  const numberFormat = new Intl.NumberFormat(
    locale,
    isCjkLanguage(language) ? { useGrouping: false } : {},
  );
  const uses24HourClock =
    preferences.uses24HourClock ??
    !new Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions().hour12;
  const timeStyle = {
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
  } as const;

  return {
    firstWeekday: preferences.firstWeekday ?? MONDAY,
    uses24HourClock,
    formatNumber: (value) => numberFormat.format(value),
    formatDate: (date, style) => parseDate(date).toLocaleString(DATE_STYLES[style], localeOptions),
    formatTime: (dateTime) => dateTime.toLocaleString(timeStyle, localeOptions),
    formatCity: (timeZone) => getCityName(timeZone, language),
  };
}
