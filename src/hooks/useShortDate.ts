import { parseDate, type CalendarDate } from '../domain/calendarDate';
import { useFormatter } from './useLocale';
import { useStartOfToday } from './useTime';

/** Formats `date`, without the year when that is the current one. */
export function useShortDate(date: CalendarDate): string {
  const { formatDate } = useFormatter();
  const isCurrentYear = parseDate(date).year === useStartOfToday().year;
  return formatDate(date, isCurrentYear ? 'dayMonth' : 'full');
}
