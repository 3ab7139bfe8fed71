import type { DateTime } from 'luxon';
import {
  addToDate,
  countDaysBetween,
  countWholeMonths,
  getLocalDate,
  type CalendarDate,
} from './calendarDate';
import type { CoupleData } from './recordData';

export const COUNTER_UNITS = ['days', 'weeks', 'months', 'breakdown'] as const;

export type CounterUnit = (typeof COUNTER_UNITS)[number];

export interface CounterBreakdown {
  years: number;
  months: number;
  days: number;
  hours: number;
  minutes: number;
}

export function getNextCounterUnit(unit: CounterUnit): CounterUnit {
  return COUNTER_UNITS[COUNTER_UNITS.indexOf(unit) + 1] ?? COUNTER_UNITS[0];
}

/** Returns the counter's value on `date`. No other function computes a day number. */
export function getDayNumber({ startDate, includesToday }: CoupleData, date: CalendarDate): number {
  return Math.max(1, countDaysBetween(startDate, date) + (includesToday ? 1 : 0));
}

/** The inverse of `getDayNumber`, for a `dayNumber` above 1. */
export function getDateOfDayNumber(
  { startDate, includesToday }: CoupleData,
  dayNumber: number,
): CalendarDate {
  return addToDate(startDate, { days: dayNumber - (includesToday ? 1 : 0) });
}

export function countDaysTogether(couple: CoupleData, now: DateTime): number {
  return getDayNumber(couple, getLocalDate(now));
}

export function getElapsedWeeks(
  startDate: CalendarDate,
  now: DateTime,
): { weeks: number; days: number } {
  const elapsedDays = Math.max(0, countDaysBetween(startDate, getLocalDate(now)));
  return { weeks: Math.floor(elapsedDays / 7), days: elapsedDays % 7 };
}

export function getElapsedMonths(
  startDate: CalendarDate,
  now: DateTime,
): { months: number; days: number } {
  const today = getLocalDate(now);
  const months = countWholeMonths(startDate, today);
  const days = Math.max(0, countDaysBetween(addToDate(startDate, { months }), today));
  return { months, days };
}

/** The hours and minutes are those of `now`. A `startDate` after today gives all zeros. */
export function getCounterBreakdown(startDate: CalendarDate, now: DateTime): CounterBreakdown {
  if (startDate > getLocalDate(now)) {
    return { years: 0, months: 0, days: 0, hours: 0, minutes: 0 };
  }
  const { months, days } = getElapsedMonths(startDate, now);
  return {
    years: Math.floor(months / 12),
    months: months % 12,
    days,
    hours: now.hour,
    minutes: now.minute,
  };
}
