import { getDayPeriod } from './dayPeriod';

it.each([
  [4, 'night'],
  [5, 'morning'],
  [9, 'day'],
  [17, 'evening'],
  [21, 'night'],
])('classifies hour %i as %s', (hour, expected) => {
  expect(getDayPeriod(hour)).toBe(expected);
});
