import { Settings } from 'luxon';
import fixtures from '../../test/fixtures/dates.json';
import { resolveZonedTime } from './zonedTime';

afterEach(() => {
  jest.useRealTimers();
});

describe.each(['2027-01-09', '2027-07-09'])('when today is %s', (today) => {
  beforeEach(() => {
    jest.useFakeTimers({ now: Date.parse(today) });
    Settings.resetCaches();
  });

  it.each(fixtures.zonedTime)('$name', ({ localTime, zone, expected }) => {
    expect(resolveZonedTime(localTime, zone).toMillis()).toBe(Date.parse(expected));
  });
});

it('names an unknown timeZone in its error', () => {
  expect(() => resolveZonedTime('2027-01-14T18:00', 'Mars/Olympus')).toThrow('Mars/Olympus');
});
