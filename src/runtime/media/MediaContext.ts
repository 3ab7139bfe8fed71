import type { SyncClient } from '../../sync/syncClient';
import type { RuntimeCore } from '../runtimeCore';
import type { KeptFiles } from './keptFiles';

export interface MediaContext extends Pick<RuntimeCore, 'services' | 'store'> {
  sync: SyncClient;
  keptFiles: KeptFiles;
}
