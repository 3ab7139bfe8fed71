import type { Services } from '../services/Services';
import type { Unsubscribe } from '../services/Unsubscribe';
import { memoizeAsync } from '../store/memoizeAsync';
import { combineUnsubscribes } from '../store/subscriptions';
import { startProfileTimeZoneUpdates } from './profileTimeZone';
import { createReminders, type Reminders } from './reminders/reminders';
import { createRuntimeCore, type RuntimeCore } from './runtimeCore';
import { createWidgetUpdater, type WidgetUpdater } from './widgets/widgetUpdater';

export interface AppRuntime extends RuntimeCore {
  reminders: Reminders;
  widgets: WidgetUpdater;
  /** Opens the store, loads every row and starts the subscribers, once. */
  startRuntime: () => Promise<void>;
  stopRuntime: () => void;
  /** Unpairs, then removes everything that the user has stored on this device. */
  deleteAllData: () => Promise<void>;
}

/** An entry point creates one runtime, which the screens and the background handlers share. */
export function createAppRuntime(services: Services): AppRuntime {
  const core = createRuntimeCore(services);
  const { store, time } = core;
  const reminders = createReminders(core);
  const widgets = createWidgetUpdater(core);
  const unsubscribes: Unsubscribe[] = [];

  const startRuntime = memoizeAsync(async () => {
    await store.openStore();
    await store.records.loadAllRows();
    unsubscribes.push(
      time.startTicking(),
      startProfileTimeZoneUpdates(core),
      reminders.startReminders(),
      widgets.startWidgetUpdates(),
    );
  });

  async function deleteAllData(): Promise<void> {
    await store.records.removeAllRows();
    await store.settings.resetValue();
    await reminders.clearNotifications();
    await widgets.refreshWidgets();
  }

  return {
    ...core,
    reminders,
    widgets,
    startRuntime,
    stopRuntime: combineUnsubscribes(unsubscribes),
    deleteAllData,
  };
}
