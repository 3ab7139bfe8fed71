import { HOUR_MS, MINUTE_MS } from '../domain/durations';
import { createI18n } from './createI18n';
import { formatDuration, formatRoundedDuration } from './durationText';

const { t } = createI18n('en', String);

it.each([
  [8 * HOUR_MS, '8 h'],
  [4.5 * HOUR_MS, '4 h 30 min'],
  [15 * MINUTE_MS, '15 min'],
])('formats %i ms as "%s"', (durationMs, expectedText) => {
  expect(formatDuration(durationMs, t)).toBe(expectedText);
});

it.each([
  [24 * HOUR_MS - 1, '23 h'],
  [HOUR_MS - 1, '59 min'],
  [1, '1 min'],
])('rounds %i ms to "%s"', (durationMs, expectedText) => {
  expect(formatRoundedDuration(durationMs, t)).toBe(expectedText);
});
