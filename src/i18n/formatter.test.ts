import { createDateTime } from '../../test/builders';
import { createFormatter } from './formatter';

function buildFormatter(language, languageTag, uses24HourClock = null) {
  return createFormatter(language, {
    languageTags: [languageTag],
    uses24HourClock,
    firstWeekday: null,
  });
}

afterEach(() => jest.restoreAllMocks());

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
  ['fr', '10\u00a0000'],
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
  expect(buildFormatter('en', 'en-US').formatTime(createDateTime('2027-01-09T18:05'))).toMatch(
    /^6:05\sPM$/,
  );
});

it.each([
  ['2024-05-01', '1er mai 2024'],
  ['2021-05-21', '21 mai 2021'],
])('writes %s in French as "%s"', (date, expected) => {
  expect(buildFormatter('fr', 'fr-FR').formatDate(date, 'full')).toBe(expected);
});

it('formats a time in its own zone', () => {
  const dateTime = createDateTime('2027-01-09T18:05Z').setZone('Asia/Kathmandu');

  expect(buildFormatter('en', 'en-GB').formatTime(dateTime)).toBe('23:50');
});

it('constructs one Intl format for repeated use of a style', () => {
  const { formatDate } = buildFormatter('en', 'en-GB');
  const constructorSpy = jest.spyOn(Intl, 'DateTimeFormat');

  formatDate('2024-05-02', 'full');
  formatDate('2025-06-03', 'full');

  expect(constructorSpy).toHaveBeenCalledTimes(1);
});
