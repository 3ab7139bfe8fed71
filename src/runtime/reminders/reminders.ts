import { createStore } from 'zustand/vanilla';
import { memoizeAsync } from '../../async/memoizeAsync';
import { createSerialQueue } from '../../async/serialQueue';
import { combineUnsubscribes, observeInputs } from '../../async/subscriptions';
import type { NotificationPermission, ScheduledNotification } from '../../services/Notifications';
import type { Unsubscribe } from '../../services/Unsubscribe';
import type { Observable } from '../../store/Observable';
import { selectCouple } from '../../store/selectors';
import type { RuntimeCore } from '../runtimeCore';
import {
  listOverdueNotifications,
  reconcileNotifications,
  rescheduleUpcomingNotifications,
} from './reconcileNotifications';
import { buildReminderNotifications } from './reminderNotifications';

/** Lets a save render first, and merges a burst of synced records into one refresh. */
const REFRESH_DEBOUNCE_MS = 100;

export interface Reminders {
  /** `null` until it is first read. */
  permission: Observable<NotificationPermission | null>;
  /** Keeps the device's scheduled notifications equal to the reminder schedule. */
  startReminders: () => Unsubscribe;
  /** Resolves when the scheduled notifications are current. Logs a failure. */
  refreshReminders: () => Promise<void>;
  /** Requests permission if the system still allows it, and returns the result. */
  enableReminders: () => Promise<NotificationPermission>;
  /** Calls `enableReminders` unless permission was requested before. Logs a failure. */
  requestPermissionOnce: () => Promise<void>;
  /** Cancels the scheduled notifications and dismisses the delivered ones. */
  clearNotifications: () => Promise<void>;
}

export function createReminders(core: RuntimeCore): Reminders {
  const { store, time, locale } = core;
  const { notifications, clock, lifecycle, logger } = core.services;
  const permission = createStore<NotificationPermission | null>(() => null);
  const runSerially = createSerialQueue();
  const rescheduleUpcomingOnce = memoizeAsync(() =>
    rescheduleUpcomingNotifications(notifications, clock.getNowMs()),
  );

  function configureChannels(): Promise<void> {
    return notifications.configureChannels({
      reminders: locale.i18n.t('reminders.channel.reminders'),
      partner: locale.i18n.t('reminders.channel.partner'),
    });
  }

  async function listExpectedNotifications(): Promise<ScheduledNotification[]> {
    const overdue = await listOverdueNotifications(notifications, clock.getNowMs());
    return [...overdue, ...buildReminderNotifications(core)];
  }

  async function applySchedule(): Promise<void> {
    await store.records.loadAllRows();
    await configureChannels();
    permission.setState(await notifications.getPermission());
    const isActive =
      permission.getState() === 'granted' && store.settings.getState().areRemindersEnabled;
    if (isActive) await rescheduleUpcomingOnce();
    await reconcileNotifications(notifications, isActive ? await listExpectedNotifications() : []);
  }

  function refreshReminders(): Promise<void> {
    return runSerially(applySchedule).catch((error: unknown) =>
      logger.logError('Failed to schedule reminders', error),
    );
  }

  async function enableReminders(): Promise<NotificationPermission> {
    await configureChannels();
    const result = await notifications.requestPermission();
    permission.setState(result);
    // Saved after a refusal too, so that a later grant in the system settings starts the reminders.
    await store.updateSettings({
      areRemindersEnabled: true,
      hasRequestedNotificationPermission: true,
    });
    return result;
  }

  function startReminders(): Unsubscribe {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function scheduleRefresh(): void {
      clearTimeout(timer);
      timer = setTimeout(() => void refreshReminders(), REFRESH_DEBOUNCE_MS);
    }

    const selectInputs = () => ({
      couple: selectCouple(store),
      plans: store.records.listRecords('plan'),
      areRemindersEnabled: store.settings.getState().areRemindersEnabled,
      permission: permission.getState(),
      startOfToday: time.getState().startOfToday,
      locale: locale.getState(),
    });

    return combineUnsubscribes([
      observeInputs([store, time, locale, permission], selectInputs, scheduleRefresh),
      // Timers stop in the background, so leaving the foreground also refreshes, without a delay.
      lifecycle.subscribeToForeground(() => void refreshReminders()),
      () => clearTimeout(timer),
    ]);
  }

  return {
    permission,
    startReminders,
    refreshReminders,
    enableReminders,

    async requestPermissionOnce() {
      if (store.settings.getState().hasRequestedNotificationPermission) return;
      await enableReminders().catch((error: unknown) =>
        logger.logError('Failed to request notification permission', error),
      );
    },

    clearNotifications: () =>
      runSerially(async () => {
        await reconcileNotifications(notifications, []);
        await notifications.dismissAllNotifications();
      }),
  };
}
