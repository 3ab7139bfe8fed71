import { DEV_SETTINGS_KEY, type DevSettings } from '../../../dev/controls/devSettings';
import { addGeneratedRecords } from '../../../dev/sampleData/generatedRecords';
import { addSampleData } from '../../../dev/sampleData/sampleStory';
import { createAppStore } from '../../../src/store/appStore';
import { createFakeClock } from '../../fakes/fakeClock';
import { createFakeLogger } from '../../fakes/fakeLogger';
import { createFakeRandom } from '../../fakes/fakeRandom';
import { createFakeStorage } from '../../fakes/fakeStorage';
import { DEFAULT_TIME_ZONE, type DeviceOptions } from './deviceOptions';

function buildDevSettings(options: DeviceOptions): Partial<DevSettings> {
  const { startTime, billingScenario, storeAccountId, fontScale } = options;
  const clockOffsetMs = startTime ? Date.parse(startTime) - Date.now() : 0;
  return { clockOffsetMs, billingScenario, storeAccountId, fontScale };
}

/** Returns a device's `localStorage` entries. Running the app's store in Node saves a page load. */
export async function buildInitialStorage(options: DeviceOptions) {
  const {
    data,
    recordCount,
    recordSeed,
    themeId,
    language,
    startTime,
    timeZone = DEFAULT_TIME_ZONE,
  } = options;
  const services = {
    clock: createFakeClock({ now: startTime ?? new Date().toISOString(), timeZone }),
    logger: createFakeLogger(),
    random: createFakeRandom(),
    storage: createFakeStorage({ [DEV_SETTINGS_KEY]: JSON.stringify(buildDevSettings(options)) }),
  };
  const store = createAppStore(services);

  // A fresh install has no stored key at all.
  if (data || recordCount || themeId || language) await store.openStore();
  if (data) await addSampleData(store, services, { ...options, data });
  if (recordCount) await addGeneratedRecords(store, services, recordCount, recordSeed);
  if (themeId) await store.updateSettings({ themeId });
  if (language) await store.updateSettings({ language });

  return [...services.storage.items].map(([name, value]) => ({ name, value }));
}
