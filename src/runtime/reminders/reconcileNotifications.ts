import { shallow } from 'zustand/vanilla/shallow';
import { HOUR_MS } from '../../domain/durations';
import type { Notifications, ScheduledNotification } from '../../services/Notifications';

/** Android's alarms are inexact, and may fire this long after their time. */
const MAX_DELIVERY_DELAY_MS = HOUR_MS;

/** Lists the notifications that are due, but that the system has yet to deliver. */
export async function listOverdueNotifications(
  notifications: Notifications,
  nowMs: number,
): Promise<ScheduledNotification[]> {
  const scheduled = await notifications.listScheduledNotifications();
  return scheduled.filter(
    ({ fireAt }) => fireAt <= nowMs && nowMs < fireAt + MAX_DELIVERY_DELAY_MS,
  );
}

/** A force stop on Android cancels the alarms, while the notifications stay listed as scheduled. */
export async function rescheduleUpcomingNotifications(
  notifications: Notifications,
  nowMs: number,
): Promise<void> {
  for (const notification of await notifications.listScheduledNotifications()) {
    if (notification.fireAt > nowMs) await notifications.scheduleNotification(notification);
  }
}

/** Makes the device's scheduled notifications equal to `expected`, changing only what differs. */
export async function reconcileNotifications(
  notifications: Notifications,
  expected: readonly ScheduledNotification[],
): Promise<void> {
  const actual = await notifications.listScheduledNotifications();
  const actualById = new Map(actual.map((notification) => [notification.id, notification]));
  const expectedById = new Map(expected.map((notification) => [notification.id, notification]));

  // Cancelling first keeps the count below the limit of iOS.
  for (const { id } of actual) {
    if (!expectedById.has(id)) await notifications.cancelNotification(id);
  }
  for (const notification of expectedById.values()) {
    const isUnchanged = shallow(actualById.get(notification.id), notification);
    if (!isUnchanged) await notifications.scheduleNotification(notification);
  }
}
