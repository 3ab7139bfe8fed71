import { memoizeAsync } from '../async/memoizeAsync';
import { combineUnsubscribes } from '../async/subscriptions';
import type { Services } from '../services/Services';
import type { Unsubscribe } from '../services/Unsubscribe';
import { startBackgroundRegistration } from './backgroundRefresh';
import { startMatchDetection } from './partner/matchDetection';
import { startProfileTimeZoneUpdates } from './profileTimeZone';
import { createRuntimeCore, type RuntimeCore } from './runtimeCore';
import { createRuntimeModules, type RuntimeModules } from './runtimeModules';

export interface AppRuntime extends RuntimeCore, RuntimeModules {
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
  const modules = createRuntimeModules(core);
  const unsubscribes: Unsubscribe[] = [];

  const startRuntime = memoizeAsync(async () => {
    await store.openStore();
    await store.records.loadAllRows();
    const { sync, media, premium, reminders, notifier, widgets } = modules;
    unsubscribes.push(
      // Media starts first, or sync's expiry sweep would remove the row of an interrupted keep.
      await media.startMedia(),
      await sync.startSync(time),
      time.startTicking(),
      startProfileTimeZoneUpdates(core),
      premium.startPremium(),
      reminders.startReminders(),
      notifier.startNotifying(),
      startMatchDetection(core, sync, notifier),
      widgets.startWidgetUpdates(),
      startBackgroundRegistration(core),
    );
  });

  async function deleteAllData(): Promise<void> {
    const { sync, notifier, reminders, widgets } = modules;
    await sync.pairing.eraseStory();
    await services.keyStore.deleteSecret('deviceKey');
    await services.files.emptyDirectory('temporary');
    await store.settings.resetValue();
    await notifier.clearEvents();
    await reminders.clearNotifications();
    await widgets.refreshWidgets();
  }

  const stopRuntime = combineUnsubscribes(unsubscribes);
  // Spreading `modules` would call its getters.
  return Object.assign(modules, core, { startRuntime, stopRuntime, deleteAllData });
}
