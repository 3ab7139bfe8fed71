import { createSyncClient, type SyncClient } from '../sync/syncClient';
import { createBackup, type Backup } from './backup/backup';
import { createEventNotifier, type EventNotifier } from './events/eventNotifier';
import { createKeptFiles, type KeptFiles } from './media/keptFiles';
import { createMedia, type Media } from './media/media';
import { createPartnerCommands, type PartnerCommands } from './partner/partnerCommands';
import { createPremium, type Premium } from './premium/premium';
import { createReminders, type Reminders } from './reminders/reminders';
import type { RuntimeCore } from './runtimeCore';
import { createWidgetUpdater, type WidgetUpdater } from './widgets/widgetUpdater';

export interface RuntimeModules {
  sync: SyncClient;
  premium: Premium;
  reminders: Reminders;
  partner: PartnerCommands;
  notifier: EventNotifier;
  widgets: WidgetUpdater;
  media: Media;
  backup: Backup;
}

/** Creates each module on its first access, so that the first frame evaluates none of their code. */
export function createRuntimeModules(core: RuntimeCore): RuntimeModules {
  const cache: Partial<RuntimeModules & { keptFiles: KeptFiles }> = {};
  const getKeptFiles = () => (cache.keptFiles ??= createKeptFiles(core.services));

  return {
    get sync() {
      return (cache.sync ??= createSyncClient(core.services, core.store));
    },
    get premium() {
      return (cache.premium ??= createPremium(core, this.sync.status));
    },
    get reminders() {
      return (cache.reminders ??= createReminders(core));
    },
    get partner() {
      return (cache.partner ??= createPartnerCommands(core, this.sync));
    },
    get notifier() {
      return (cache.notifier ??= createEventNotifier(core, this.sync));
    },
    get widgets() {
      return (cache.widgets ??= createWidgetUpdater(core));
    },
    get media() {
      return (cache.media ??= createMedia(core, this.sync, getKeptFiles()));
    },
    get backup() {
      return (cache.backup ??= createBackup(core, this.sync, getKeptFiles()));
    },
  };
}
