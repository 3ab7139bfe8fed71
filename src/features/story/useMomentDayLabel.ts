import { useTranslation } from 'react-i18next';
import type { CalendarDate } from '../../domain/calendarDate';
import { getDayNumber } from '../../domain/counter';
import { useAppStore } from '../../hooks/useAppStore';
import { selectCouple } from '../../store/selectors';

/** For example "The beginning" or "Day 236". */
export function useMomentDayLabel(date: CalendarDate): string {
  const { t } = useTranslation();
  const couple = useAppStore(selectCouple);
  if (!couple || date < couple.startDate) return t('story.beforeBeginning');
  if (date === couple.startDate) return t('story.beginning');
  return t('targets.dayNumber', { dayNumber: getDayNumber(couple, date) });
}
