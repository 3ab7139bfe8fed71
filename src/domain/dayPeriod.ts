export type DayPeriod = 'morning' | 'day' | 'evening' | 'night';

/** `hour` is from 0 to 23. The periods are fixed, since the app never uses location. */
export function getDayPeriod(hour: number): DayPeriod {
  if (hour < 5 || hour >= 21) return 'night';
  if (hour < 9) return 'morning';
  return hour < 17 ? 'day' : 'evening';
}
