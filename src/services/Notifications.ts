import type { Unsubscribe } from './Unsubscribe';

/** `undetermined` means that `requestPermission` can still show the system prompt. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  /** A notification replaces an earlier one with the same `id`. */
  id: string;
  title: string;
  body: string;
  /** The route that a tap opens, for example `/partner`. */
  path: string;
}

export interface ScheduledNotification extends LocalNotification {
  /** Epoch milliseconds. */
  fireAt: number;
  /** The device's zone at scheduling time, which gives `fireAt` its wall-clock time. */
  timeZone: string;
}

/** The names that Android's settings show for scheduled and for immediate notifications. */
export interface ChannelNames {
  reminders: string;
  partner: string;
}

/** Local notifications. No operation uses the network. */
export interface Notifications {
  /** Creates or renames the channels. Must precede `requestPermission`. */
  configureChannels: (names: ChannelNames) => Promise<void>;
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  listScheduledNotifications: () => Promise<ScheduledNotification[]>;
  scheduleNotification: (notification: ScheduledNotification) => Promise<void>;
  cancelNotification: (id: string) => Promise<void>;
  /** Shows `notification` now, in the foreground too. Does nothing without permission. */
  presentNotification: (notification: LocalNotification) => Promise<void>;
  /** Removes the delivered notifications from the notification centre. */
  dismissAllNotifications: () => Promise<void>;
  /** Delivers the `path` of each tap once, including the tap that launched the app. */
  subscribeToTaps: (listener: (path: string) => void) => Unsubscribe;
}
