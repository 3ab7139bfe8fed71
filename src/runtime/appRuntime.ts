import type { Services } from '../services/Services';
import type { Unsubscribe } from '../services/Unsubscribe';
import { memoizeAsync } from '../store/memoizeAsync';
import { combineUnsubscribes } from '../store/subscriptions';
import { createSyncClient, type SyncClient } from '../sync/syncClient';
import { createBackup, type Backup } from './backup/backup';
import { createKeptFiles } from './media/keptFiles';
import { startProfileTimeZoneUpdates } from './profileTimeZone';
import { createReminders, type Reminders } from './reminders/reminders';
import { createRuntimeCore, type RuntimeCore } from './runtimeCore';
import { createWidgetUpdater, type WidgetUpdater } from './widgets/widgetUpdater';

export interface AppRuntime extends RuntimeCore {
  sync: SyncClient;
  reminders: Reminders;
  widgets: WidgetUpdater;
  backup: Backup;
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
  const sync = createSyncClient(services, store);
  const reminders = createReminders(core);
  const widgets = createWidgetUpdater(core);
  const keptFiles = createKeptFiles(services);
  const backup = createBackup(core, sync, keptFiles);
  const unsubscribes: Unsubscribe[] = [];

  const startRuntime = memoizeAsync(async () => {
    await store.openStore();
    await store.records.loadAllRows();
    await services.files.emptyDirectory('temporary');
    unsubscribes.push(
      time.startTicking(),
      await sync.startSync(time),
      startProfileTimeZoneUpdates(core),
      reminders.startReminders(),
      widgets.startWidgetUpdates(),
    );
  });

  async function deleteAllData(): Promise<void> {
    await sync.pairing.eraseStory();
    await services.keyStore.deleteSecret('deviceKey');
    await services.files.emptyDirectory('temporary');
    await store.settings.resetValue();
    await reminders.clearNotifications();
    await widgets.refreshWidgets();
  }

  return {
    ...core,
    sync,
    reminders,
    widgets,
    backup,
    startRuntime,
    stopRuntime: combineUnsubscribes(unsubscribes),
    deleteAllData,
  };
}
