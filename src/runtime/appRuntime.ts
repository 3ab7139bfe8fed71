import type { Services } from '../services/Services';
import type { Unsubscribe } from '../services/Unsubscribe';
import { memoizeAsync } from '../store/memoizeAsync';
import { combineUnsubscribes } from '../store/subscriptions';
import { createSyncClient, type SyncClient } from '../sync/syncClient';
import { startBackgroundRegistration } from './backgroundRefresh';
import { createBackup, type Backup } from './backup/backup';
import { createEventNotifier, type EventNotifier } from './events/eventNotifier';
import { createKeptFiles } from './media/keptFiles';
import { createMedia, type Media } from './media/media';
import { startMatchDetection } from './partner/matchDetection';
import { createPartnerCommands, type PartnerCommands } from './partner/partnerCommands';
import { createPremium, type Premium } from './premium/premium';
import { startProfileTimeZoneUpdates } from './profileTimeZone';
import { createReminders, type Reminders } from './reminders/reminders';
import { createRuntimeCore, type RuntimeCore } from './runtimeCore';
import { createWidgetUpdater, type WidgetUpdater } from './widgets/widgetUpdater';

export interface AppRuntime extends RuntimeCore {
  sync: SyncClient;
  premium: Premium;
  reminders: Reminders;
  partner: PartnerCommands;
  notifier: EventNotifier;
  widgets: WidgetUpdater;
  media: Media;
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
  const premium = createPremium(core, sync.status);
  const reminders = createReminders(core);
  const partner = createPartnerCommands(core, sync);
  const notifier = createEventNotifier(core, sync);
  const widgets = createWidgetUpdater(core);
  const keptFiles = createKeptFiles(services);
  const media = createMedia(core, sync, keptFiles);
  const backup = createBackup(core, sync, keptFiles);
  const unsubscribes: Unsubscribe[] = [];

  const startRuntime = memoizeAsync(async () => {
    await store.openStore();
    await store.records.loadAllRows();
    await services.files.emptyDirectory('temporary');
    unsubscribes.push(
      await sync.startSync(time),
      await media.startMedia(),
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
    await sync.pairing.eraseStory();
    await services.keyStore.deleteSecret('deviceKey');
    await services.files.emptyDirectory('temporary');
    await store.settings.resetValue();
    await notifier.clearEvents();
    await reminders.clearNotifications();
    await widgets.refreshWidgets();
  }

  return {
    ...core,
    sync,
    premium,
    reminders,
    partner,
    notifier,
    widgets,
    media,
    backup,
    startRuntime,
    stopRuntime: combineUnsubscribes(unsubscribes),
    deleteAllData,
  };
}
