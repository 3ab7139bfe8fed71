import type { DateTime } from 'luxon';
import { getLocalDate, type CalendarDate } from '../domain/calendarDate';
import { listMoodMatches, type MoodMatch } from '../domain/moods';
import type { DailyMood } from '../domain/records';
import { getRemoteTime } from '../domain/timeZones';
import type { AppStore } from './appStore';
import { isOwnDevice, selectPartnerProfile } from './selectors';

/** A user who changed devices can have two records for `date`, of which the later one counts. */
export function selectMood(
  store: AppStore,
  author: 'own' | 'partner',
  date: CalendarDate,
): DailyMood | undefined {
  const isOwn = author === 'own';
  return store.records
    .listRecords('dailyMood')
    .filter(({ data }) => data.date === date && isOwnDevice(store, data.deviceId) === isOwn)
    .sort((left, right) => right.updatedAt - left.updatedAt)[0];
}

/** Returns today's date in the partner's time zone. */
export function selectPartnerDate(store: AppStore, now: DateTime): CalendarDate {
  const timeZone = selectPartnerProfile(store)?.data.timeZone;
  const remoteTime = timeZone === undefined ? null : getRemoteTime(now, timeZone);
  return getLocalDate(remoteTime?.dateTime ?? now);
}

export function selectMoodMatches(store: AppStore, date: CalendarDate): MoodMatch[] {
  return listMoodMatches(
    selectMood(store, 'own', date)?.data,
    selectMood(store, 'partner', date)?.data,
  );
}
