import type { BackendLoader } from '../../src/services/Backend';
import type { Services } from '../../src/services/Services';
import { createFakeClipboard } from './fakeClipboard';
import { createFakeClock } from './fakeClock';
import { createFakeFileStore } from './fakeFileStore';
import { createFakeKeyStore } from './fakeKeyStore';
import { createFakeLifecycle } from './fakeLifecycle';
import { createFakeLinks } from './fakeLinks';
import { createFakeLocalization } from './fakeLocalization';
import { createFakeLogger } from './fakeLogger';
import { createFakeNetwork } from './fakeNetwork';
import { createFakeRandom } from './fakeRandom';
import { createFakeShareSheet } from './fakeShareSheet';
import { createFakeStorage } from './fakeStorage';

/** The services of one device. A second runtime on the same services simulates a restart. */
export function createFakeServices<Overrides extends Partial<Services>>(
  overrides = {} as Overrides,
) {
  const files = createFakeFileStore();
  return {
    clipboard: createFakeClipboard(),
    clock: createFakeClock(),
    files,
    keyStore: createFakeKeyStore(),
    lifecycle: createFakeLifecycle(),
    links: createFakeLinks(),
    loadBackend: null as BackendLoader | null,
    localization: createFakeLocalization(),
    logger: createFakeLogger(),
    network: createFakeNetwork(),
    random: createFakeRandom(),
    shareSheet: createFakeShareSheet(files),
    storage: createFakeStorage(),
    ...overrides,
  };
}
