import * as ExpoNotifications from 'expo-notifications';
import { z } from 'zod';
import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
  ScheduledNotification,
} from '../services/Notifications';
import type { Unsubscribe } from '../services/Unsubscribe';
import {
  buildScheduledTrigger,
  configureChannels,
  IMMEDIATE_TRIGGER,
} from './notificationPlatform';

const tapDataSchema = z.object({ path: z.string() });
/** The platforms serialise triggers differently, so the fire time is read back from `data`. */
const scheduledDataSchema = tapDataSchema.extend({ fireAt: z.number(), timeZone: z.string() });

/** Android 13 reports the status `denied` before the first prompt, so `canAskAgain` decides. */
function parsePermission({
  status,
  canAskAgain,
}: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission {
  if (status === ExpoNotifications.PermissionStatus.GRANTED) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function getPermission(): Promise<NotificationPermission> {
  return parsePermission(await ExpoNotifications.getPermissionsAsync());
}

async function submitRequest(
  { id, title, body, ...data }: LocalNotification,
  trigger: ExpoNotifications.NotificationTriggerInput,
): Promise<void> {
  await ExpoNotifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data, sound: true },
    trigger,
  });
}

async function listScheduledNotifications(): Promise<ScheduledNotification[]> {
  const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
  return requests.flatMap(({ identifier, content }) => {
    const { data } = scheduledDataSchema.safeParse(content.data);
    if (!data) return [];
    return [{ id: identifier, title: content.title ?? '', body: content.body ?? '', ...data }];
  });
}

function subscribeToTaps(listener: (path: string) => void): Unsubscribe {
  function deliverTap(response: ExpoNotifications.NotificationResponse | null): void {
    const { data } = tapDataSchema.safeParse(response?.notification.request.content.data);
    if (!data) return;
    // Otherwise the next subscriber would receive this response again.
    ExpoNotifications.clearLastNotificationResponse();
    listener(data.path);
  }

  deliverTap(ExpoNotifications.getLastNotificationResponse());
  const subscription = ExpoNotifications.addNotificationResponseReceivedListener(deliverTap);
  return () => subscription.remove();
}

/** expo-notifications registers a push token only after `getExpoPushTokenAsync`, which is unused. */
export function createNotifications(): Notifications {
  ExpoNotifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    configureChannels,
    getPermission,
    requestPermission: () => ExpoNotifications.requestPermissionsAsync().then(parsePermission),
    listScheduledNotifications,
    scheduleNotification: (notification) =>
      submitRequest(notification, buildScheduledTrigger(notification)),
    cancelNotification: ExpoNotifications.cancelScheduledNotificationAsync,
    async presentNotification(notification) {
      if ((await getPermission()) !== 'granted') return;
      await submitRequest(notification, IMMEDIATE_TRIGGER);
    },
    dismissAllNotifications: ExpoNotifications.dismissAllNotificationsAsync,
    subscribeToTaps,
  };
}
