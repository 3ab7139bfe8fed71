import type { DateTime } from 'luxon';
import {
  addToDate,
  countDaysAway,
  getElapsedFraction,
  parseDate,
  type CalendarDate,
} from './calendarDate';

const MATERIALS = [
  [1, 'paper'],
  [2, 'cotton'],
  [3, 'leather'],
  [4, 'linen'],
  [5, 'wood'],
  [10, 'tin'],
  [15, 'crystal'],
  [20, 'china'],
  [25, 'silver'],
  [30, 'pearl'],
  [40, 'ruby'],
  [50, 'gold'],
  [60, 'diamond'],
] as const;

export type AnniversaryMaterial = (typeof MATERIALS)[number][1];

const MATERIAL_BY_YEAR_COUNT = new Map<number, AnniversaryMaterial>(MATERIALS);

export interface Anniversary {
  yearCount: number;
  date: CalendarDate;
  material: AnniversaryMaterial | null;
}

export function getAnniversary(startDate: CalendarDate, yearCount: number): Anniversary {
  return {
    yearCount,
    date: addToDate(startDate, { years: yearCount }),
    material: MATERIAL_BY_YEAR_COUNT.get(yearCount) ?? null,
  };
}

/** An anniversary stays the next one for its whole local day. */
export function getNextAnniversary(
  startDate: CalendarDate,
  now: DateTime,
): Anniversary & { daysAway: number } {
  const candidate = getAnniversary(startDate, Math.max(1, now.year - parseDate(startDate).year));
  const hasPassed = countDaysAway(candidate.date, now) < 0;
  const anniversary = hasPassed ? getAnniversary(startDate, candidate.yearCount + 1) : candidate;
  return { ...anniversary, daysAway: countDaysAway(anniversary.date, now) };
}

/** Returns the elapsed fraction of the year that ends at the next anniversary, from 0 to 1. */
export function getAnniversaryProgress(startDate: CalendarDate, now: DateTime): number {
  const next = getNextAnniversary(startDate, now);
  const previous = getAnniversary(startDate, next.yearCount - 1);
  return getElapsedFraction(previous.date, next.date, now);
}
