import type { AppLifecycle } from './AppLifecycle';
import type { BackendLoader } from './Backend';
import type { Clipboard } from './Clipboard';
import type { Clock } from './Clock';
import type { FileStore } from './FileStore';
import type { KeyStore } from './KeyStore';
import type { KeyValueStorage } from './KeyValueStorage';
import type { Links } from './Links';
import type { Localization } from './Localization';
import type { Logger } from './Logger';
import type { NetworkMonitor } from './NetworkMonitor';
import type { RandomSource } from './RandomSource';
import type { ShareSheet } from './ShareSheet';

/** Every platform and server capability of the app. An entry point supplies the implementations. */
export interface Services {
  clipboard: Clipboard;
  clock: Clock;
  files: FileStore;
  keyStore: KeyStore;
  lifecycle: AppLifecycle;
  links: Links;
  /** `null` when the build has no Firebase settings. */
  loadBackend: BackendLoader | null;
  localization: Localization;
  logger: Logger;
  network: NetworkMonitor;
  random: RandomSource;
  shareSheet: ShareSheet;
  storage: KeyValueStorage;
}
