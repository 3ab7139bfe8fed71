import { DateTime } from 'luxon';
import { getLocalDate } from '../../domain/calendarDate';
import { useShortDate } from '../../hooks/useShortDate';
import { useStartOfToday } from '../../hooks/useTime';

/** Formats the local date of `sentAt`. */
export function useSentDate(sentAt: number): string {
  const { zone } = useStartOfToday();
  return useShortDate(getLocalDate(DateTime.fromMillis(sentAt, { zone })));
}
