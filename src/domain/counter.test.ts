import { createDateTime } from '../../test/builders';
import fixtures from '../../test/fixtures/dates.json';
import {
  countDaysTogether,
  getCounterBreakdown,
  getElapsedMonths,
  getElapsedWeeks,
  getNextCounterUnit,
} from './counter';

describe.each(fixtures.counter)('$name', ({ startDate, now, zone, expected }) => {
  const localNow = createDateTime(now, zone);

  it('counts the elapsed days', () => {
    expect(countDaysTogether({ startDate, includesToday: false }, localNow)).toBe(
      expected.dayCount,
    );
  });

  it('counts the days including today', () => {
    expect(countDaysTogether({ startDate, includesToday: true }, localNow)).toBe(
      expected.dayCountIncludingToday,
    );
  });

  it('breaks the elapsed time down', () => {
    expect(getCounterBreakdown(startDate, localNow)).toEqual(expected.breakdown);
  });
});

it('returns whole weeks and the remaining days', () => {
  expect(getElapsedWeeks('2025-12-05', createDateTime('2027-01-09'))).toEqual({
    weeks: 57,
    days: 1,
  });
});

it('returns whole months and the remaining days', () => {
  expect(getElapsedMonths('2025-12-05', createDateTime('2027-01-09'))).toEqual({
    months: 13,
    days: 4,
  });
});

it('returns zero weeks for a start date that is still tomorrow', () => {
  expect(getElapsedWeeks('2027-01-10', createDateTime('2027-01-09'))).toEqual({
    weeks: 0,
    days: 0,
  });
});

it('returns zero months for a start date that is still in the next month', () => {
  expect(getElapsedMonths('2027-02-01', createDateTime('2027-01-31'))).toEqual({
    months: 0,
    days: 0,
  });
});

it.each([
  ['days', 'weeks'],
  ['weeks', 'months'],
  ['months', 'breakdown'],
  ['breakdown', 'days'],
] as const)('follows the unit %s with %s', (unit, expectedUnit) => {
  expect(getNextCounterUnit(unit)).toBe(expectedUnit);
});
