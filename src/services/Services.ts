import type { AppLifecycle } from './AppLifecycle';
import type { AudioPlayer } from './AudioPlayer';
import type { AudioRecorder } from './AudioRecorder';
import type { BackendLoader } from './Backend';
import type { BackgroundScheduler } from './BackgroundScheduler';
import type { Billing } from './Billing';
import type { Clipboard } from './Clipboard';
import type { Clock } from './Clock';
import type { DocumentPicker } from './DocumentPicker';
import type { FileStore } from './FileStore';
import type { KeyStore } from './KeyStore';
import type { KeyValueStorage } from './KeyValueStorage';
import type { Links } from './Links';
import type { Localization } from './Localization';
import type { Logger } from './Logger';
import type { NetworkMonitor } from './NetworkMonitor';
import type { Notifications } from './Notifications';
import type { Photos } from './Photos';
import type { RandomSource } from './RandomSource';
import type { ShareSheet } from './ShareSheet';
import type { Widgets } from './Widgets';

/** Every platform and server capability of the app. An entry point supplies the implementations. */
export interface Services {
  audioPlayer: AudioPlayer;
  audioRecorder: AudioRecorder;
  backgroundScheduler: BackgroundScheduler;
  billing: Billing;
  clipboard: Clipboard;
  clock: Clock;
  documentPicker: DocumentPicker;
  files: FileStore;
  keyStore: KeyStore;
  lifecycle: AppLifecycle;
  links: Links;
  /** `null` when the build has no Firebase settings. */
  loadBackend: BackendLoader | null;
  localization: Localization;
  logger: Logger;
  network: NetworkMonitor;
  notifications: Notifications;
  photos: Photos;
  random: RandomSource;
  shareSheet: ShareSheet;
  storage: KeyValueStorage;
  widgets: Widgets;
}
