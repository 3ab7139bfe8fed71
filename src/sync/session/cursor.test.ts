import { HOUR_MS, MINUTE_MS } from '../../domain/durations';
import { advanceCursor, getResumeTimeMs } from './cursor';

it('resumes an empty cursor at 0', () => {
  expect(getResumeTimeMs([])).toBe(0);
});

it('resumes five minutes before the latest document', () => {
  expect(getResumeTimeMs(advanceCursor([], [1, HOUR_MS]))).toBe(55 * MINUTE_MS);
});

it('overlaps only the last six documents of a bulk upload', () => {
  const syncedAtValues = Array.from({ length: 100 }, (_, index) => HOUR_MS + index);

  expect(getResumeTimeMs(advanceCursor([], syncedAtValues))).toBe(HOUR_MS + 94);
});

it('is unchanged by a repeated snapshot', () => {
  expect(advanceCursor([10, 20], [20, 10])).toEqual([10, 20]);
});
