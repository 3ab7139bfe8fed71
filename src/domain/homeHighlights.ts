import type { DateTime } from 'luxon';
import { countDaysAway, getLocalDate } from './calendarDate';
import type { CountdownTarget } from './countdownTargets';

const MAX_HEART_DAYS_AWAY = 7;
const CELEBRATION_PRIORITY: readonly CountdownTarget['kind'][] = [
  'anniversary',
  'reunion',
  'milestone',
  'plan',
];

/** `upcomingTargets` must be sorted soonest first. */
export function shouldShowHearts(
  upcomingTargets: readonly CountdownTarget[],
  now: DateTime,
): boolean {
  const [soonest] = upcomingTargets;
  return soonest !== undefined && countDaysAway(soonest.date, now) <= MAX_HEART_DAYS_AWAY;
}

/** Returns today's target with the highest priority, or `null` when no target is today. */
export function selectCelebratedTarget(
  targets: readonly CountdownTarget[],
  now: DateTime,
): CountdownTarget | null {
  const today = getLocalDate(now);
  const [celebratedTarget] = targets
    .filter(({ date }) => date === today)
    .sort(
      (left, right) =>
        CELEBRATION_PRIORITY.indexOf(left.kind) - CELEBRATION_PRIORITY.indexOf(right.kind),
    );
  return celebratedTarget ?? null;
}
