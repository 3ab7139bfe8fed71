import type { z } from 'zod';
import type { CalendarDate } from './calendarDate';
import { compareStrings } from './compareStrings';
import { recordDataSchemas } from './recordData';
import type { Moment } from './records';

export const momentFormSchema = recordDataSchemas.moment.omit({ createdBy: true });

export type MomentFormValues = z.infer<typeof momentFormSchema>;

export interface YearHeading {
  type: 'year';
  /** The year's four digits. */
  id: string;
  /** The date of the year's first moment. */
  date: CalendarDate;
}

export type TimelineItem = YearHeading | Moment;

/** Equal dates are ordered by id, so that both devices show the same order. */
export function compareMoments(left: Moment, right: Moment): number {
  return compareStrings(left.data.date, right.data.date) || compareStrings(left.id, right.id);
}

/** Sorts `moments` from earliest to latest, with a heading before the first of each year. */
export function buildTimeline(moments: readonly Moment[]): TimelineItem[] {
  const items: TimelineItem[] = [];
  let previousYear = '';
  for (const moment of [...moments].sort(compareMoments)) {
    const { date } = moment.data;
    const year = date.slice(0, 4);
    if (year !== previousYear) items.push({ type: 'year', id: year, date });
    items.push(moment);
    previousYear = year;
  }
  return items;
}
