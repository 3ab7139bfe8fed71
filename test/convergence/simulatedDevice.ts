import type { RecordVersion } from '../../src/domain/records';
import type { FakeServer } from '../fakes/fakeBackend';
import { createFakeRandom } from '../fakes/fakeRandom';
import { createFakeServices } from '../fakes/fakeServices';
import { startSyncClient } from '../startSyncClient';
import { createCrashingStorage } from './crashingStorage';

export type SimulatedDevice = Awaited<ReturnType<typeof startSimulatedDevice>>;

/** A real store and sync client, in a process that can crash and start again. */
export async function startSimulatedDevice(server: FakeServer, seed: string) {
  const services = createFakeServices({
    random: createFakeRandom(seed),
    loadBackend: async () => backend,
  });
  const backend = server.createBackend(services.network);
  const storedVersions: RecordVersion[] = [];

  async function startProcess() {
    const storage = createCrashingStorage(services.storage, storedVersions);
    return { storage, ...(await startSyncClient({ ...services, storage })) };
  }

  const device = {
    services,
    backend,
    /** Every record version that has reached this device's storage. */
    storedVersions,
    /** The titles of the saves that resolved, which is when a screen confirms them. */
    confirmedTitles: [] as string[],
    /** The ids of the plans that the user has tried to delete or switch. */
    retiredIds: new Set<string>(),
    process: await startProcess(),

    async restartProcess() {
      device.process.storage.crashNow();
      device.process.stopSync();
      backend.transport.dropMessages();
      device.process = await startProcess();
    },
  };
  return device;
}
