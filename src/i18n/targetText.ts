import type { TFunction } from 'i18next';
import type { CountdownTarget } from '../domain/countdownTargets';

/** For example "Cotton", "7 years", "Day 400", "3 months", or a plan's own title. */
export function getTargetTitle(target: CountdownTarget, t: TFunction): string {
  switch (target.kind) {
    case 'anniversary':
      return target.material
        ? t(`targets.material.${target.material}`)
        : t('targets.yearCount', { count: target.yearCount });
    case 'milestone':
      return target.unit === 'day'
        ? t('targets.dayNumber', { dayNumber: target.count })
        : t('targets.monthCount', { count: target.count });
    case 'plan':
    case 'reunion':
      return target.plan.data.title;
  }
}

/** For example "Today!", "Tomorrow" or "in 18 days". `daysAway` must not be negative. */
export function formatDaysAway(daysAway: number, t: TFunction): string {
  if (daysAway === 0) return t('targets.today');
  if (daysAway === 1) return t('targets.tomorrow');
  return t('targets.daysAway', { count: daysAway });
}
