import type { DateTime } from 'luxon';
import { getLocalDate, parseDate } from './calendarDate';
import { compareStrings } from './compareStrings';
import type { Moment } from './records';

const MONTH_DAY_INDEX = 'YYYY-'.length;

export interface FeaturedMoment {
  moment: Moment;
  /** `null` unless today is the moment's anniversary. */
  yearsAgo: number | null;
}

/** A tie goes to the greater id, so that both devices select the same moment. */
function findLatestMoment(moments: readonly Moment[]): Moment | null {
  return moments.reduce<Moment | null>((latest, moment) => {
    if (latest === null) return moment;
    const order =
      compareStrings(moment.data.date, latest.data.date) || compareStrings(moment.id, latest.id);
    return order > 0 ? moment : latest;
  }, null);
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
