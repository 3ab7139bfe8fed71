import type { Services } from '../../services/Services';
import type { AppStore } from '../../store/appStore';
import type { SyncClient } from '../../sync/syncClient';
import type { KeptFiles } from '../media/keptFiles';

export interface BackupContext {
  services: Services;
  store: AppStore;
  sync: SyncClient;
  keptFiles: KeptFiles;
}
