import { addToDate, type CalendarDate } from './calendarDate';
import { compareStrings } from './compareStrings';
import { getDateOfDayNumber, getDayNumber } from './counter';
import type { Language } from './languages';
import type { CoupleData } from './recordData';

const MILESTONE_MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11];
/** In Mandarin, these numbers sound like "I love you", "for ever" and "a lifetime". */
const CHINESE_MILESTONE_DAYS = [520, 999, 1314];

export type MilestoneUnit = 'day' | 'month';

export interface Milestone {
  unit: MilestoneUnit;
  count: number;
  date: CalendarDate;
}

export function getMilestone(couple: CoupleData, unit: MilestoneUnit, count: number): Milestone {
  const date =
    unit === 'day'
      ? getDateOfDayNumber(couple, count)
      : addToDate(couple.startDate, { months: count });
  return { unit, count, date };
}

/** Lists the milestones from `firstDate` to `lastDate` inclusive, soonest first. */
export function listMilestones(
  couple: CoupleData,
  language: Language,
  firstDate: CalendarDate,
  lastDate: CalendarDate,
): Milestone[] {
  const dayNumbers = [
    ...listRoundDayNumbers(getDayNumber(couple, lastDate)),
    ...(language === 'zh-Hans' ? CHINESE_MILESTONE_DAYS : []),
  ];
  return [
    ...MILESTONE_MONTHS.map((count) => getMilestone(couple, 'month', count)),
    ...dayNumbers.map((count) => getMilestone(couple, 'day', count)),
  ]
    .filter(({ date }) => date >= firstDate && date <= lastDate)
    .sort((left, right) => compareStrings(left.date, right.date));
}

/** Lists multiples of 100 through 1,000, and multiples of 500 above it. */
function listRoundDayNumbers(maxDayNumber: number): number[] {
  const dayNumbers = [];
  for (let dayNumber = 100; dayNumber <= maxDayNumber; dayNumber += dayNumber < 1000 ? 100 : 500) {
    dayNumbers.push(dayNumber);
  }
  return dayNumbers;
}
