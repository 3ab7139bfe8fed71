import { buildPlanData, buildRecord, createDateTime } from '../../test/builders';
import { getPlanProgress, getRemainingTime } from './planTime';

it.each([
  ['2027-01-09T09:41:00', { days: 5, hours: 0, minutes: 19 }],
  ['2027-01-14T09:59:30', { days: 0, hours: 0, minutes: 1 }],
  ['2027-01-14T10:00:00', null],
])('counts down from %s', (now, expected) => {
  const time = createDateTime('2027-01-14T10:00');

  expect(getRemainingTime(time, createDateTime(now))).toEqual(expected);
});

it.each([
  ['2027-01-01T00:00Z', 0],
  ['2027-01-11T00:00Z', 0.25],
  ['2027-02-01T00:00Z', 1],
])('measures the progress at %s', (now, expected) => {
  const data = buildPlanData({ createdAt: Date.parse('2027-01-10'), at: '2027-01-14T00:00:00Z' });

  expect(getPlanProgress(buildRecord('plan', data), createDateTime(now))).toBe(expected);
});
