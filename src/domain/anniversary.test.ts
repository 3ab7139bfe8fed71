import { createDateTime } from '../../test/builders';
import fixtures from '../../test/fixtures/dates.json';
import { getAnniversaryProgress, getNextAnniversary } from './anniversary';

it.each(fixtures.counter)(
  'finds the next anniversary: $name',
  ({ startDate, now, zone, expected }) => {
    expect(getNextAnniversary(startDate, createDateTime(now, zone))).toEqual(expected.anniversary);
  },
);

it('moves to the following year on the day after an anniversary', () => {
  expect(getNextAnniversary('2024-05-02', createDateTime('2027-05-03')).yearCount).toBe(4);
});

it.each([
  { today: '2024-05-01', expectedProgress: 0 },
  { today: '2024-05-02', expectedProgress: 0 },
  { today: '2025-05-02', expectedProgress: 1 },
  { today: '2025-05-03', expectedProgress: 1 / 365 },
])('reports a progress of $expectedProgress on $today', ({ today, expectedProgress }) => {
  expect(getAnniversaryProgress('2024-05-02', createDateTime(today))).toBeCloseTo(
    expectedProgress,
    6,
  );
});
