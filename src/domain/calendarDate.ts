import { DateTime, type DurationLike } from 'luxon';
import { DAY_MS } from './durations';

/** A Gregorian date without a time zone, as `YYYY-MM-DD`. String order is date order. */
export type CalendarDate = string;

/** Returns the date of `dateTime` in its own zone. */
export function getLocalDate(dateTime: DateTime): CalendarDate {
  const date = dateTime.toISODate();
  if (date === null) {
    throw new RangeError(`dateTime is invalid: ${dateTime.invalidExplanation}`);
  }
  return date;
}

/** Returns UTC midnight of `date`, for arithmetic that no daylight-saving change affects. */
export function parseDate(date: CalendarDate): DateTime {
  return DateTime.fromMillis(Date.parse(date), { zone: 'utc' });
}

/** Adding months or years clamps the day to the end of the resulting month. */
export function addToDate(date: CalendarDate, duration: DurationLike): CalendarDate {
  return getLocalDate(parseDate(date).plus(duration));
}

/** The result is negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Counts local calendar days from today to `date`: 0 is today, and a past date is negative. */
export function countDaysAway(date: CalendarDate, now: DateTime): number {
  return countDaysBetween(getLocalDate(now), date);
}

/** Returns the most months that can be added to `startDate` without passing `endDate`, or 0. */
export function countWholeMonths(startDate: CalendarDate, endDate: CalendarDate): number {
  const start = parseDate(startDate);
  const end = parseDate(endDate);
  const monthCount = (end.year - start.year) * 12 + (end.month - start.month);
  const isPastEnd = addToDate(startDate, { months: monthCount }) > endDate;
  return Math.max(0, isPastEnd ? monthCount - 1 : monthCount);
}

/** Returns the elapsed fraction of the days from `startDate` to a later `endDate`, from 0 to 1. */
export function getElapsedFraction(
  startDate: CalendarDate,
  endDate: CalendarDate,
  now: DateTime,
): number {
  const fraction = 1 - countDaysAway(endDate, now) / countDaysBetween(startDate, endDate);
  return Math.min(Math.max(fraction, 0), 1);
}
