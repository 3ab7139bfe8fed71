import type {
  ChannelNames,
  LocalNotification,
  NotificationPermission,
  ScheduledNotification,
} from '../../src/services/Notifications';
import { createEmitter } from './emitter';

/** `launchPath` is the path of the notification whose tap launched the app. */
export function createFakeNotifications(launchPath: string | null = null) {
  const taps = createEmitter<string>();
  const scheduledById = new Map<string, ScheduledNotification>();

  const notifications = {
    permission: 'undetermined' as NotificationPermission,
    /** The user's answer to the system prompt. */
    promptAnswer: 'granted' as NotificationPermission,
    requestCount: 0,
    channelNames: null as ChannelNames | null,
    presented: [] as LocalNotification[],
    /** The `id` of every schedule and cancel call, in call order. */
    changedIds: [] as string[],
    tapNotification: taps.emit,

    async configureChannels(names: ChannelNames) {
      notifications.channelNames = names;
    },
    getPermission: async (): Promise<NotificationPermission> => notifications.permission,
    async requestPermission(): Promise<NotificationPermission> {
      notifications.requestCount += 1;
      if (notifications.permission === 'undetermined') {
        notifications.permission = notifications.promptAnswer;
      }
      return notifications.permission;
    },
    listScheduledNotifications: async () =>
      [...scheduledById.values()].sort((left, right) => left.fireAt - right.fireAt),
    async scheduleNotification(notification: ScheduledNotification) {
      notifications.changedIds.push(notification.id);
      scheduledById.set(notification.id, notification);
    },
    async cancelNotification(id: string) {
      notifications.changedIds.push(id);
      scheduledById.delete(id);
    },
    async presentNotification(notification: LocalNotification) {
      if (notifications.permission === 'granted') notifications.presented.push(notification);
    },
    async dismissAllNotifications() {
      notifications.presented = [];
    },
    subscribeToTaps(listener: (path: string) => void) {
      if (launchPath !== null) listener(launchPath);
      launchPath = null;
      return taps.subscribe(listener);
    },
  };
  return notifications;
}
