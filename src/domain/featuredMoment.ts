import type { DateTime } from 'luxon';
import { getLocalDate, parseDate } from './calendarDate';
import type { Moment } from './records';
import { compareMoments } from './storyTimeline';

const MONTH_DAY_INDEX = 'YYYY-'.length;

export interface FeaturedMoment {
  moment: Moment;
  /** `null` unless today is the moment's anniversary. */
  yearsAgo: number | null;
}

function findLatestMoment(moments: readonly Moment[]): Moment | null {
  return moments.reduce<Moment | null>(
    (latest, moment) => (latest === null || compareMoments(moment, latest) > 0 ? moment : latest),
    null,
  );
}

/** Selects a moment whose anniversary is today or, without one, the latest moment. */
export function selectFeaturedMoment(
  moments: readonly Moment[],
  now: DateTime,
): FeaturedMoment | null {
  const today = getLocalDate(now);
  const monthDays = [today.slice(MONTH_DAY_INDEX)];
  if (today.endsWith('02-28') && !now.isInLeapYear) monthDays.push('02-29');

  const anniversaryMoment = findLatestMoment(
    moments.filter(
      ({ data }) => data.date < today && monthDays.includes(data.date.slice(MONTH_DAY_INDEX)),
    ),
  );
  if (anniversaryMoment) {
    return {
      moment: anniversaryMoment,
      yearsAgo: now.year - parseDate(anniversaryMoment.data.date).year,
    };
  }
  const latestMoment = findLatestMoment(moments);
  return latestMoment && { moment: latestMoment, yearsAgo: null };
}
