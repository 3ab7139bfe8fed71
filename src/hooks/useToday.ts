import { getLocalDate, type CalendarDate } from '../domain/calendarDate';
import { useStartOfToday } from './useTime';

export function useToday(): CalendarDate {
  return getLocalDate(useStartOfToday());
}
