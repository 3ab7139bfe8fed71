import { unavailableBilling } from '../../src/adapters/billing';
import type { BackendLoader } from '../../src/services/Backend';
import type { Services } from '../../src/services/Services';
import { createFakeAudioPlayer } from './fakeAudioPlayer';
import { createFakeAudioRecorder } from './fakeAudioRecorder';
import { createFakeBackgroundScheduler } from './fakeBackgroundScheduler';
import { createFakeClipboard } from './fakeClipboard';
import { createFakeClock } from './fakeClock';
import { createFakeDocumentPicker } from './fakeDocumentPicker';
import { createFakeFileStore } from './fakeFileStore';
import { createFakeKeyStore } from './fakeKeyStore';
import { createFakeLifecycle } from './fakeLifecycle';
import { createFakeLinks } from './fakeLinks';
import { createFakeLocalization } from './fakeLocalization';
import { createFakeLogger } from './fakeLogger';
import { createFakeNetwork } from './fakeNetwork';
import { createFakeNotifications } from './fakeNotifications';
import { createFakePhotos } from './fakePhotos';
import { createFakeRandom } from './fakeRandom';
import { createFakeShareSheet } from './fakeShareSheet';
import { createFakeStorage } from './fakeStorage';
import { createFakeWidgets } from './fakeWidgets';

/** The services of one device. A second runtime on the same services simulates a restart. */
export function createFakeServices<Overrides extends Partial<Services>>(
  overrides = {} as Overrides,
) {
  const files = createFakeFileStore();
  return {
    audioPlayer: createFakeAudioPlayer(),
    audioRecorder: createFakeAudioRecorder(),
    backgroundScheduler: createFakeBackgroundScheduler(),
    billing: unavailableBilling,
    clipboard: createFakeClipboard(),
    clock: createFakeClock(),
    documentPicker: createFakeDocumentPicker(files),
    files,
    keyStore: createFakeKeyStore(),
    lifecycle: createFakeLifecycle(),
    links: createFakeLinks(),
    loadBackend: null as BackendLoader | null,
    localization: createFakeLocalization(),
    logger: createFakeLogger(),
    network: createFakeNetwork(),
    notifications: createFakeNotifications(),
    photos: createFakePhotos(),
    random: createFakeRandom(),
    shareSheet: createFakeShareSheet(files),
    storage: createFakeStorage(),
    widgets: createFakeWidgets(),
    ...overrides,
  };
}
