import type { DateTime } from 'luxon';
import { getAnniversary } from './anniversary';
import { countDaysAway, countDaysBetween } from './calendarDate';
import type { CountdownTarget } from './countdownTargets';
import { getPlanProgress } from './planTime';
import type { CoupleData } from './recordData';

/**
 * Returns the elapsed fraction of the wait for `target`, from 0 to 1. The wait starts at a plan's
 * creation, at the previous anniversary, or for a milestone at the start date.
 */
export function getTargetProgress(
  target: CountdownTarget,
  { startDate }: CoupleData,
  now: DateTime,
): number {
  const daysAway = countDaysAway(target.date, now);
  if (daysAway <= 0) return 1;
  if ('plan' in target) return getPlanProgress(target.plan, now);
  const firstDate =
    target.kind === 'anniversary'
      ? getAnniversary(startDate, target.yearCount - 1).date
      : startDate;
  return Math.max(0, 1 - daysAway / countDaysBetween(firstDate, target.date));
}
