import { getDayNumber } from './counter';
import { getMilestone, listMilestones } from './milestones';

const couple = { startDate: '2024-01-31', includesToday: false };

function listCounts(unit, language) {
  return listMilestones(couple, language, '2024-01-31', '2030-01-01')
    .filter((milestone) => milestone.unit === unit)
    .map(({ count }) => count);
}

it('lists months 1 to 11', () => {
  expect(listCounts('month', 'en')).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11]);
});

it('lists every 100th day up to 1,000, then every 500th', () => {
  expect(listCounts('day', 'en')).toEqual([
    100, 200, 300, 400, 500, 600, 700, 800, 900, 1000, 1500, 2000,
  ]);
});

it('adds days 520, 999 and 1314 in Chinese', () => {
  expect(listCounts('day', 'zh-Hans')).toEqual(expect.arrayContaining([520, 999, 1314]));
});

it('clamps a month milestone to the end of a shorter month', () => {
  expect(getMilestone(couple, 'month', 1).date).toBe('2024-02-29');
});

it.each([false, true])(
  'puts day 100 where the counter shows 100 when includesToday is %s',
  (includesToday) => {
    const countingCouple = { ...couple, includesToday };

    const { date } = getMilestone(countingCouple, 'day', 100);

    expect(getDayNumber(countingCouple, date)).toBe(100);
  },
);
