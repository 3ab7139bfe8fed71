import { createDateTime } from '../../test/builders';
import { findTarget } from './findTarget';
import { getTargetProgress } from './targetProgress';

const couple = { startDate: '2024-05-02', includesToday: false };
const now = createDateTime('2027-01-09T12:00');

it.each([
  ['day-1000', 982 / 1000],
  ['anniversary-3', 252 / 365],
  ['anniversary-2', 1],
  ['anniversary-4', 0],
])('measures the progress towards %s', (id, expected) => {
  const target = findTarget(id, couple, null, now)!;

  expect(getTargetProgress(target, couple, now)).toBeCloseTo(expected, 5);
});
