import { useTranslation } from 'react-i18next';
import { countDaysAway, getLocalDate } from '../../domain/calendarDate';
import { getPlanTime } from '../../domain/planTime';
import type { Plan } from '../../domain/records';
import { useShortDate } from '../../hooks/useShortDate';
import { useStartOfToday } from '../../hooks/useTime';
import { formatDaysAway } from '../../i18n/targetText';

interface PlanSummary {
  daysAway: number;
  dateText: string;
  accessibilityLabel: string;
}

export function usePlanSummary(plan: Plan): PlanSummary {
  const { t } = useTranslation();
  const startOfToday = useStartOfToday();
  const date = getLocalDate(getPlanTime(plan, startOfToday));
  const daysAway = countDaysAway(date, startOfToday);
  const dateText = useShortDate(date);

  const labelParts = [plan.data.title, dateText];
  if (daysAway >= 0) labelParts.push(formatDaysAway(daysAway, t));
  if (!plan.data.shared) labelParts.push(t('plans.onlyYou'));
  return { daysAway, dateText, accessibilityLabel: labelParts.join(', ') };
}
