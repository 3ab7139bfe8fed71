import { addToDate, getLocalDate, parseDate, type CalendarDate } from './calendarDate';

export const DAYS_PER_WEEK = 7;
const MONTHS_PER_YEAR = 12;
const KNOWN_MONDAY = '2024-01-01';

/** Both ends are included. */
export interface DateRange {
  minDate: CalendarDate;
  maxDate: CalendarDate;
}

export function clampDate(date: CalendarDate, { minDate, maxDate }: DateRange): CalendarDate {
  if (date < minDate) return minDate;
  return date > maxDate ? maxDate : date;
}

/** Returns the first day of the month of `date`, or of the nearest month that overlaps `range`. */
export function clampMonth(date: CalendarDate, range: DateRange): CalendarDate {
  return getLocalDate(parseDate(clampDate(date, range)).startOf('month'));
}

function listDates(
  startDate: CalendarDate,
  unit: 'days' | 'months' | 'years',
  count: number,
): CalendarDate[] {
  return Array.from({ length: count }, (_, index) => addToDate(startDate, { [unit]: index }));
}

/** Returns seven consecutive dates, of which the first falls on the ISO `firstWeekday`. */
export function listWeekdayDates(firstWeekday: number): CalendarDate[] {
  return listDates(addToDate(KNOWN_MONDAY, { days: firstWeekday - 1 }), 'days', DAYS_PER_WEEK);
}

/** Returns rows of seven cells. A cell outside the month of `monthStart` is `null`. */
export function listMonthWeeks(
  monthStart: CalendarDate,
  firstWeekday: number,
): (CalendarDate | null)[][] {
  const start = parseDate(monthStart);
  const dates = listDates(monthStart, 'days', start.endOf('month').day);
  const leadingCellCount = (start.weekday - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weekCount = Math.ceil((leadingCellCount + dates.length) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    Array.from(
      { length: DAYS_PER_WEEK },
      (_, dayIndex) => dates[weekIndex * DAYS_PER_WEEK + dayIndex - leadingCellCount] ?? null,
    ),
  );
}

/** Returns the first day of each month in the year of `date`. */
export function listMonthStarts(date: CalendarDate): CalendarDate[] {
  return listDates(getLocalDate(parseDate(date).startOf('year')), 'months', MONTHS_PER_YEAR);
}

/** Returns `monthStart` in each year that overlaps `range`, earliest first. */
export function listMonthInEachYear(monthStart: CalendarDate, range: DateRange): CalendarDate[] {
  const firstYear = parseDate(range.minDate).year;
  const yearCount = parseDate(range.maxDate).year - firstYear + 1;
  return listDates(
    getLocalDate(parseDate(monthStart).set({ year: firstYear })),
    'years',
    yearCount,
  );
}
