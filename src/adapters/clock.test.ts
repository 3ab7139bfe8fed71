import { DateTime } from 'luxon';
import { clock } from './clock';

jest.mock('react-native', () => ({}));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'Asia/Kolkata' }] }));

/** Like Hermes on iOS, `Intl` rejects `deviceTimeZone` until it has served as the default zone. */
function simulateHermesIntl(deviceTimeZone: string) {
  const { DateTimeFormat } = Intl;
  let isRegistered = false;
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    isRegistered ||= options?.timeZone === undefined;
    if (!isRegistered) throw new RangeError('Incorrect timeZone information provided');
    return new DateTimeFormat(locale, { timeZone: deviceTimeZone, ...options });
  });
}

afterEach(() => jest.restoreAllMocks());

it('leaves the device zone usable in luxon when Hermes does not list it', () => {
  simulateHermesIntl('Asia/Kolkata');

  clock.getTimeZone();

  expect(DateTime.fromMillis(0, { zone: 'Asia/Kolkata' }).offset).toBe(330);
});
