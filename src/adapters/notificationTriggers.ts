import { SchedulableTriggerInputTypes, type NotificationTriggerInput } from 'expo-notifications';
import { DateTime } from 'luxon';
import { Platform } from 'react-native';
import type { ScheduledNotification } from '../services/Notifications';

export const REMINDERS_CHANNEL_ID = 'reminders';
export const PARTNER_CHANNEL_ID = 'partner';

/** iOS has no channels, and treats this as a `null` trigger. */
export const IMMEDIATE_TRIGGER: NotificationTriggerInput = { channelId: PARTNER_CHANNEL_ID };

/**
 * An iOS calendar trigger without a zone keeps its wall-clock time when the device changes zone.
 * Android has no calendar trigger.
 */
export function buildScheduledTrigger({
  fireAt,
  timeZone,
}: ScheduledNotification): NotificationTriggerInput {
  if (Platform.OS === 'android') {
    return {
      type: SchedulableTriggerInputTypes.DATE,
      date: fireAt,
      channelId: REMINDERS_CHANNEL_ID,
    };
  }
  const { year, month, day, hour, minute } = DateTime.fromMillis(fireAt, { zone: timeZone });
  return { type: SchedulableTriggerInputTypes.CALENDAR, year, month, day, hour, minute };
}
