import { createAppRuntime, type AppRuntime } from '../src/runtime/appRuntime';
import { completeOnboarding } from '../src/store/coupleActions';
import { createFakeServices } from './fakes/fakeServices';

const startedRuntimes: AppRuntime[] = [];

afterEach(() => startedRuntimes.splice(0).forEach((runtime) => runtime.stopRuntime()));

/** Starts a runtime that is stopped after the test. */
export async function startRuntime(services = createFakeServices()) {
  const runtime = createAppRuntime(services);
  startedRuntimes.push(runtime);
  await runtime.startRuntime();
  return { runtime, services, store: runtime.store };
}

/** Starts the runtime of Mia, who has not paired with Ren. On the default clock it is day 982. */
export async function startOnboardedRuntime(services = createFakeServices()) {
  const device = await startRuntime(services);
  await completeOnboarding(
    device.store,
    { startDate: '2024-05-02', includesToday: false },
    { ownName: 'Mia', partnerName: 'Ren' },
    services.clock.getTimeZone(),
  );
  return device;
}
