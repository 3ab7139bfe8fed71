// The iOS implementation. Metro resolves notificationPlatform.android.ts on Android.
import { SchedulableTriggerInputTypes, type NotificationTriggerInput } from 'expo-notifications';
import { DateTime } from 'luxon';
import type { Notifications, ScheduledNotification } from '../services/Notifications';

export const IMMEDIATE_TRIGGER: NotificationTriggerInput = null;

/** iOS has no channels. */
export const configureChannels: Notifications['configureChannels'] = () => Promise.resolve();

/** A calendar trigger without a zone keeps its wall-clock time when the device changes zone. */
export function buildScheduledTrigger({
  fireAt,
  timeZone,
}: ScheduledNotification): NotificationTriggerInput {
  const { year, month, day, hour, minute } = DateTime.fromMillis(fireAt, { zone: timeZone });
  return { type: SchedulableTriggerInputTypes.CALENDAR, year, month, day, hour, minute };
}
