import { clampMonth, listMonthInEachYear, listMonthWeeks, listWeekdayDates } from './calendarGrid';

const MONDAY = 1;
const SUNDAY = 7;
const RANGE = { minDate: '2025-03-15', maxDate: '2027-01-09' };

describe('listMonthWeeks', () => {
  it.each([
    { firstWeekday: MONDAY, expectedIndex: 6 },
    { firstWeekday: SUNDAY, expectedIndex: 0 },
  ])(
    'puts a Sunday at index $expectedIndex when firstWeekday is $firstWeekday',
    ({ firstWeekday, expectedIndex }) => {
      const [firstWeek] = listMonthWeeks('2026-11-01', firstWeekday);

      expect(firstWeek?.indexOf('2026-11-01')).toBe(expectedIndex);
    },
  );

  it('pads the last week after a leap day', () => {
    const lastWeek = listMonthWeeks('2024-02-01', MONDAY).at(-1);

    expect(lastWeek).toEqual([
      '2024-02-26',
      '2024-02-27',
      '2024-02-28',
      '2024-02-29',
      null,
      null,
      null,
    ]);
  });

  it('adds no empty week to a month that fills its rows', () => {
    expect(listMonthWeeks('2027-02-01', MONDAY)).toHaveLength(4);
  });
});

describe('listWeekdayDates', () => {
  it('starts on firstWeekday', () => {
    const weekdays = listWeekdayDates(SUNDAY).map((date) => new Date(date).getUTCDay());

    expect(weekdays).toEqual([0, 1, 2, 3, 4, 5, 6]);
  });
});

describe('clampMonth', () => {
  it.each([
    ['2025-01-01', '2025-03-01'],
    ['2026-06-20', '2026-06-01'],
    ['2027-11-01', '2027-01-01'],
  ])('maps %s to %s', (date, expectedMonthStart) => {
    expect(clampMonth(date, RANGE)).toBe(expectedMonthStart);
  });
});

describe('listMonthInEachYear', () => {
  it('runs from the year of minDate to the year of maxDate', () => {
    expect(listMonthInEachYear('2026-06-01', RANGE)).toEqual([
      '2025-06-01',
      '2026-06-01',
      '2027-06-01',
    ]);
  });
});
