import {
  AndroidImportance,
  SchedulableTriggerInputTypes,
  setNotificationChannelAsync,
  type NotificationTriggerInput,
} from 'expo-notifications';
import type { ChannelNames, ScheduledNotification } from '../services/Notifications';

const REMINDERS_CHANNEL_ID = 'reminders';
const PARTNER_CHANNEL_ID = 'partner';

export const IMMEDIATE_TRIGGER: NotificationTriggerInput = { channelId: PARTNER_CHANNEL_ID };

export async function configureChannels(names: ChannelNames): Promise<void> {
  await setNotificationChannelAsync(REMINDERS_CHANNEL_ID, {
    name: names.reminders,
    importance: AndroidImportance.DEFAULT,
  });
  await setNotificationChannelAsync(PARTNER_CHANNEL_ID, {
    name: names.partner,
    importance: AndroidImportance.HIGH,
  });
}

/** Android has no calendar trigger. */
export function buildScheduledTrigger({ fireAt }: ScheduledNotification): NotificationTriggerInput {
  return { type: SchedulableTriggerInputTypes.DATE, date: fireAt, channelId: REMINDERS_CHANNEL_ID };
}
