import type { DateTime } from 'luxon';
import { countDaysBetween, getLocalDate } from './calendarDate';
import { compareStrings } from './compareStrings';
import type { CountdownTarget } from './countdownTargets';

type ScorableTarget = Pick<CountdownTarget, 'id' | 'kind' | 'date'> & { yearCount?: number };

function isRoundAnniversary({ yearCount }: ScorableTarget): boolean {
  return yearCount !== undefined && (yearCount === 1 || yearCount % 5 === 0);
}

/** A weight of 0 excludes the target. */
function getWeight(target: ScorableTarget): number {
  switch (target.kind) {
    case 'reunion':
      return 3;
    case 'anniversary':
      return isRoundAnniversary(target) ? 3 : 2;
    case 'plan':
      return 1;
    case 'milestone':
      return 0;
  }
}

/**
 * Selects the upcoming target with the greatest `weight / (daysAway + 1)`. A tie goes to the sooner
 * date, then to the smaller id.
 */
export function selectHighestScoredTarget<Target extends ScorableTarget>(
  targets: readonly Target[],
  now: DateTime,
): Target | null {
  const today = getLocalDate(now);
  const [highest] = targets
    .filter((target) => target.date >= today && getWeight(target) > 0)
    .map((target) => ({
      target,
      score: getWeight(target) / (countDaysBetween(today, target.date) + 1),
    }))
    .sort(
      (left, right) =>
        right.score - left.score ||
        compareStrings(left.target.date, right.target.date) ||
        compareStrings(left.target.id, right.target.id),
    );
  return highest?.target ?? null;
}
