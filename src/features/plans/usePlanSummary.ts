import { useTranslation } from 'react-i18next';
import { countDaysAway, getLocalDate } from '../../domain/calendarDate';
import { getPlanTime } from '../../domain/planTime';
import type { Plan } from '../../domain/records';
import { useFormatter } from '../../hooks/useLocale';
import { useStartOfToday } from '../../hooks/useTime';
import { formatDaysAway } from '../../i18n/targetText';

interface PlanSummary {
  daysAway: number;
  /** Includes the year only when it is not the current one. */
  dateText: string;
  accessibilityLabel: string;
}

export function usePlanSummary(plan: Plan): PlanSummary {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const startOfToday = useStartOfToday();
  const localTime = getPlanTime(plan, startOfToday);
  const date = getLocalDate(localTime);
  const daysAway = countDaysAway(date, startOfToday);
  const dateText = formatDate(date, localTime.year === startOfToday.year ? 'dayMonth' : 'full');

  const labelParts = [plan.data.title, dateText];
  if (daysAway >= 0) labelParts.push(formatDaysAway(daysAway, t));
  if (!plan.data.shared) labelParts.push(t('plans.onlyYou'));
  return { daysAway, dateText, accessibilityLabel: labelParts.join(', ') };
}
