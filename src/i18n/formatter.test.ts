import { createDateTime } from '../../test/builders';
import { createFormatter } from './formatter';

function buildFormatter(language, languageTag, uses24HourClock = null) {
  return createFormatter(language, {
    languageTags: [languageTag],
    uses24HourClock,
    firstWeekday: null,
  });
}

it.each([
  ['en', 'en-GB', '2 May 2024'],
  ['en', 'en-US', 'May 2, 2024'],
  ['de', 'en-US', '2. Mai 2024'],
  ['ja', 'ja-JP-u-ca-japanese', '2024年5月2日'],
])('formats a Gregorian date in %s on a device set to %s', (language, languageTag, expected) => {
  expect(buildFormatter(language, languageTag).formatDate('2024-05-02', 'full')).toBe(expected);
});

it.each([
  ['en', '10,000'],
  ['de', '10.000'],
  ['ja', '10000'],
  ['ko', '10000'],
  ['zh-Hans', '10000'],
])('groups digits as %s does', (language, expected) => {
  expect(buildFormatter(language, language).formatNumber(10_000)).toBe(expected);
});

it("prefers the device's 24-hour setting to the locale's", () => {
  expect(buildFormatter('en', 'en-US', true).formatTime(createDateTime('2027-01-09T18:05'))).toBe(
    '18:05',
  );
});

it("uses the locale's hour cycle when the device reports none", () => {
  expect(buildFormatter('en', 'en-US').formatTime(createDateTime('2027-01-09T18:05'))).toBe(
    '6:05 PM',
  );
});
