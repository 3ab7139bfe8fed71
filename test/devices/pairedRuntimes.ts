import { setImmediate } from 'node:timers/promises';
import type { Services } from '../../src/services/Services';
import { completeOnboarding } from '../../src/store/coupleActions';
import { createFakeServer, type FakeServer } from '../fakes/fakeBackend';
import { createFakeServices } from '../fakes/fakeServices';
import { startRuntime } from '../startRuntime';

export const START_DATE = '2024-05-02';

export interface DeviceOptions {
  name?: string;
  /** `null` leaves the device before onboarding. */
  startDate?: string | null;
  services?: Partial<Services>;
}

export type FakeDevice = Awaited<ReturnType<typeof startDevice>>;

/** Starts a runtime whose backend is `server`. It is stopped after the current test. */
export async function startDevice(server: FakeServer, options: DeviceOptions = {}) {
  const { name = 'Mia', startDate = START_DATE } = options;
  const loadBackend = jest.fn(async () => backend);
  const services = createFakeServices({ loadBackend, ...options.services });
  const backend = server.createBackend(services.network);
  const { runtime } = await startRuntime(services);
  if (startDate !== null) {
    const couple = { startDate, includesToday: false };
    const names = { ownName: name, partnerName: '' };
    await completeOnboarding(runtime.store, couple, names, services.clock.getTimeZone());
  }
  return { services, backend, runtime };
}

/** Replaces `device.runtime` with a new one on the same storage, key store and session. */
export async function restartDevice(device: FakeDevice) {
  device.runtime.stopRuntime();
  device.backend.transport.dropMessages();
  device.runtime = (await startRuntime(device.services)).runtime;
  await waitUntilSynced(device);
}

/** Resolves once every message that can be delivered without a retry has been processed. */
export async function waitUntilSynced(...devices: FakeDevice[]) {
  do {
    await setImmediate();
  } while (devices.some(({ runtime }) => runtime.sync.status.getState().downloadProgress));
}

/** Opens an invitation on `creator`, confirming "Same partner" if asked, and returns its code. */
export async function openInvitation({ runtime }: FakeDevice) {
  await runtime.sync.pairing.createInvitation({ isSamePartner: true });
  return (await runtime.sync.pairing.getInvitationCode())!;
}

export async function pairDevices(creator: FakeDevice, joiner: FakeDevice) {
  const code = await openInvitation(creator);
  await joiner.runtime.sync.pairing.joinPair(code, { isSamePartner: true });
  await waitUntilSynced(creator, joiner);
  await creator.runtime.sync.pairing.dismissNotice();
  await joiner.runtime.sync.pairing.dismissNotice();
}

/** Returns two onboarded, paired and synced devices: Mia's (the creator) and Ren's. */
export async function createPairedRuntimes(
  firstOptions: DeviceOptions = {},
  secondOptions: DeviceOptions = {},
) {
  const server = createFakeServer();
  const first = await startDevice(server, { name: 'Mia', ...firstOptions });
  const second = await startDevice(server, { name: 'Ren', ...secondOptions });
  await pairDevices(first, second);

  /** Advances the server's clock and both devices' clocks, then waits for the consequences. */
  async function advanceTime(durationMs: number) {
    const clocks = new Set([server.clock, first.services.clock, second.services.clock]);
    clocks.forEach((clock) => clock.advanceTime(durationMs));
    await waitUntilSynced(first, second);
  }

  return { server, first, second, advanceTime };
}
