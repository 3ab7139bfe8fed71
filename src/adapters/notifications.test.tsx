import type * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { CALENDAR: 'calendar', DATE: 'date' },
  getAllScheduledNotificationsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library =
  jest.requireMock<Record<keyof typeof ExpoNotifications, jest.Mock>>('expo-notifications');

const REMINDER = {
  id: 'day-1000:morning',
  title: 'Day 1,000',
  body: 'Today',
  path: '/countdown/day-1000',
  fireAt: Date.parse('2027-01-27T09:00+09:00'),
  timeZone: 'Asia/Tokyo',
};

async function scheduleReminder() {
  await createNotifications().scheduleNotification(REMINDER);
  return library.scheduleNotificationAsync.mock.lastCall[0];
}

it('uses a wall-clock trigger on iOS and a date trigger on Android', async () => {
  const { trigger } = await scheduleReminder();

  expect(trigger).toEqual(
    Platform.OS === 'ios'
      ? { type: 'calendar', year: 2027, month: 1, day: 27, hour: 9, minute: 0 }
      : { type: 'date', date: REMINDER.fireAt, channelId: 'reminders' },
  );
});

it('reads back a scheduled notification unchanged', async () => {
  library.getAllScheduledNotificationsAsync.mockResolvedValue([await scheduleReminder()]);

  expect(await createNotifications().listScheduledNotifications()).toEqual([REMINDER]);
});

it.each([
  [{ status: 'granted', canAskAgain: true }, 'granted'],
  [{ status: 'denied', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: false }, 'denied'],
])('maps the response %j to %s', async (response, expected) => {
  library.getPermissionsAsync.mockResolvedValue(response);

  expect(await createNotifications().getPermission()).toBe(expected);
});
