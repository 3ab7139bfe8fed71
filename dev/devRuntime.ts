import { memoizeAsync } from '../src/async/memoizeAsync';
import { createAppRuntime, type AppRuntime } from '../src/runtime/appRuntime';
import type { Services } from '../src/services/Services';
import { createEmulatorBackendLoader } from './backend/emulatorBackendLoader';
import {
  withClockOffset,
  withOfflineControl,
  withWriteFailure,
} from './controls/controlledServices';
import { createDevControls, type DevControls } from './controls/devControls';
import { createDevSettings, type SynchronousStorage } from './controls/devSettings';
import { withOfflineBackend } from './controls/offlineBackend';
import { createFakeBilling } from './fakes/fakeBilling';

interface DevRuntimeOptions {
  services: Omit<Services, 'loadBackend'>;
  settingsStorage: SynchronousStorage;
  emulatorHost: string;
}

export interface DevRuntime {
  runtime: AppRuntime;
  controls: DevControls;
}

/** Creates the app's runtime on the emulators and the fake store, under the dev controls. */
export function createDevRuntime({
  services,
  settingsStorage,
  emulatorHost,
}: DevRuntimeOptions): DevRuntime {
  const settings = createDevSettings(settingsStorage);
  const clock = withClockOffset(services.clock, settings);
  const loadBackend = createEmulatorBackendLoader(emulatorHost);
  const runtime = createAppRuntime({
    ...services,
    billing: createFakeBilling({ ...services, clock }, settings),
    clock,
    loadBackend: memoizeAsync(async () => withOfflineBackend(await loadBackend(), settings)),
    network: withOfflineControl(services.network, settings),
    storage: withWriteFailure(services.storage, settings),
  });
  return { runtime, controls: createDevControls(runtime, settings) };
}
