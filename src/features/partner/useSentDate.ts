import { DateTime } from 'luxon';
import { getLocalDate } from '../../domain/calendarDate';
import { useFormatter } from '../../hooks/useLocale';
import { useStartOfToday } from '../../hooks/useTime';

/** Formats the local date of `sentAt`, without the year when that is the current one. */
export function useSentDate(sentAt: number): string {
  const { formatDate } = useFormatter();
  const { zone, year } = useStartOfToday();
  const sentTime = DateTime.fromMillis(sentAt, { zone });
  return formatDate(getLocalDate(sentTime), sentTime.year === year ? 'dayMonth' : 'full');
}
