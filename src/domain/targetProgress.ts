import type { DateTime } from 'luxon';
import { getAnniversary } from './anniversary';
import { countDaysAway, getElapsedFraction } from './calendarDate';
import type { CountdownTarget } from './countdownTargets';
import { getPlanProgress } from './planTime';
import type { CoupleData } from './recordData';

/**
 * Returns the elapsed fraction of the interval that ends at `target`, from 0 to 1. It starts at a
 * plan's creation, at the previous anniversary, or for a milestone at the start date.
 */
export function getTargetProgress(
  target: CountdownTarget,
  { startDate }: CoupleData,
  now: DateTime,
): number {
  if (countDaysAway(target.date, now) <= 0) return 1;
  if ('plan' in target) return getPlanProgress(target.plan, now);
  const firstDate =
    target.kind === 'anniversary'
      ? getAnniversary(startDate, target.yearCount - 1).date
      : startDate;
  return getElapsedFraction(firstDate, target.date, now);
}
