import { createDateTime } from '../../test/builders';
import { listUpcomingTargets } from './countdownTargets';
import { findTarget } from './findTarget';

const couple = { startDate: '2026-10-01', includesToday: false };
const now = createDateTime();

it('finds every upcoming anniversary and milestone by its id', () => {
  const targets = listUpcomingTargets({ couple, plans: [], language: 'zh-Hans' }, now);

  expect(targets.map(({ id }) => findTarget(id, couple, null, now))).toEqual(targets);
});

it('finds a past milestone', () => {
  expect(findTarget('month-1', couple, null, now)?.date).toBe('2026-11-01');
});

it.each(['', 'day-0', 'day--5', 'week-2', 'anniversary-99999'])('finds nothing for "%s"', (id) => {
  expect(findTarget(id, couple, null, now)).toBeNull();
});
