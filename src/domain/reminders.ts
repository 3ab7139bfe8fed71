import type { DateTime } from 'luxon';
import { addToDate, getLocalDate, parseDate, type CalendarDate } from './calendarDate';
import { compareStrings } from './compareStrings';
import type { CountdownTarget } from './countdownTargets';

const REMINDER_HOUR = 9;
/** iOS keeps at most 64 scheduled notifications. */
const MAX_REMINDER_COUNT = 60;

const LEAD_TIMES = [
  { kind: 'twoWeeks', dayCount: 14 },
  { kind: 'morning', dayCount: 0 },
] as const;

export type ReminderKind = (typeof LEAD_TIMES)[number]['kind'];

export interface Reminder {
  targetId: string;
  /** Epoch milliseconds. */
  fireAt: number;
  kind: ReminderKind;
}

function getFireAt(date: CalendarDate, now: DateTime): number {
  const { year, month, day } = parseDate(date);
  return now
    .set({ year, month, day, hour: REMINDER_HOUR, minute: 0, second: 0, millisecond: 0 })
    .toMillis();
}

/** Returns the soonest `MAX_REMINDER_COUNT` reminders after `now`, soonest first. */
export function buildReminderSchedule(
  targets: readonly Pick<CountdownTarget, 'id' | 'date'>[],
  now: DateTime,
): Reminder[] {
  const firstDate = addToDate(getLocalDate(now), { days: now.hour < REMINDER_HOUR ? 0 : 1 });
  // A zone conversion is slow on Hermes, so only the selected reminders get a `fireAt`.
  return targets
    .flatMap(({ id, date }) =>
      LEAD_TIMES.map(({ kind, dayCount }) => ({
        targetId: id,
        kind,
        date: addToDate(date, { days: -dayCount }),
      })),
    )
    .filter(({ date }) => date >= firstDate)
    .sort(
      (left, right) =>
        compareStrings(left.date, right.date) || compareStrings(left.targetId, right.targetId),
    )
    .slice(0, MAX_REMINDER_COUNT)
    .map(({ targetId, kind, date }) => ({ targetId, fireAt: getFireAt(date, now), kind }));
}
