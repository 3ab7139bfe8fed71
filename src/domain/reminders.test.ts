import { createDateTime } from '../../test/builders';
import fixtures from '../../test/fixtures/dates.json';
import { addToDate } from './calendarDate';
import { buildReminderSchedule } from './reminders';

it.each(fixtures.reminders)('$name', ({ targets, now, zone, expected }) => {
  expect(buildReminderSchedule(targets, createDateTime(now, zone))).toEqual(expected);
});

it('keeps the soonest 60 of 80 reminders', () => {
  const targets = Array.from({ length: 40 }, (_, index) => ({
    id: `plan-${index}`,
    date: addToDate('2027-02-01', { months: index }),
  }));

  const schedule = buildReminderSchedule([...targets].reverse(), createDateTime());

  const expectedIds = targets.slice(0, 30).flatMap(({ id }) => [id, id]);
  expect(schedule.map(({ targetId }) => targetId)).toEqual(expectedIds);
});

it.each([
  ['08:59:59', 1],
  ['09:00:00', 0],
])('at %s, schedules %i reminders for today', (time, expectedCount) => {
  const now = createDateTime(`2027-01-09T${time}`);

  expect(buildReminderSchedule([{ id: 'a', date: '2027-01-09' }], now)).toHaveLength(expectedCount);
});
