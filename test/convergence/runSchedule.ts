import { setImmediate } from 'node:timers/promises';
import { MAX_RETRY_DELAY_MS } from '../../src/async/backoff';
import { DAY_MS } from '../../src/domain/durations';
import { completeOnboarding } from '../../src/store/coupleActions';
import { derivePairKey } from '../../src/sync/encryption';
import { createFakeServer } from '../fakes/fakeBackend';
import { OPERATIONS } from './operations';
import { startSimulatedDevice, type SimulatedDevice } from './simulatedDevice';

/** Beyond the expiry of a note sent with the clock a year ahead. */
const FINAL_CLOCK_OFFSET_MS = 400 * DAY_MS;

export interface Step {
  operation: string;
  deviceIndex: number;
  choice: number;
  /** Starts the next step after this many microtasks, or once both clients are idle if `null`. */
  microtaskCount: number | null;
}

export type Simulation = Awaited<ReturnType<typeof startSimulation>>;

async function startSimulation() {
  const server = createFakeServer();
  const creator = await startSimulatedDevice(server, 'creator');
  const joiner = await startSimulatedDevice(server, 'joiner');
  const couple = { startDate: '2024-05-02', includesToday: false };
  await completeOnboarding(creator.process.store, couple, { ownName: '', partnerName: '' }, 'UTC');
  await creator.process.sync.pairing.createInvitation();
  const code = (await creator.process.sync.pairing.getInvitationCode())!;
  await joiner.process.sync.pairing.joinPair(code);
  return { server, devices: [creator, joiner], key: derivePairKey(code).key };
}

async function waitForMicrotasks(microtaskCount: number | null) {
  if (microtaskCount === null) await setImmediate();
  else for (let index = 0; index < microtaskCount; index += 1) await Promise.resolve();
}

async function restartCrashedDevices(devices: SimulatedDevice[]) {
  for (const device of devices) {
    if (device.process.storage.hasCrashed()) await device.restartProcess();
  }
}

async function runStep({ server, devices }: Simulation, step: Step, stepIndex: number) {
  const device = devices[step.deviceIndex]!;
  const { store, storage } = device.process;

  function advanceTime(durationMs: number) {
    server.clock.advanceTime(durationMs);
    devices.forEach(({ services }) => services.clock.advanceTime(durationMs));
    jest.advanceTimersByTime(durationMs);
  }

  const input = { device, store, advanceTime, serverClock: server.clock, choice: step.choice };
  const result = OPERATIONS[step.operation]!({ ...input, title: `Step ${stepIndex}` });
  await Promise.race([result, storage.crash]).catch((error: Error) => {
    // The partner's tombstone was stored between the selection of a record and its edit.
    if (error.name !== 'RecordNotFoundError') throw error;
  });
  await waitForMicrotasks(step.microtaskCount);
  await restartCrashedDevices(devices);
}

/** Restarts only a crashed client, so that a stalled one fails the test. */
async function removeAllFaults({ server, devices }: Simulation) {
  devices.forEach(({ process }) => process.storage.setCrashPoint(null));
  await restartCrashedDevices(devices);
  for (const { services, backend } of devices) {
    backend.transport.shouldRefuseWrite = () => false;
    Object.values(backend.transport.channels).forEach((channel) => channel.setPaused(false));
    services.network.setOnline(true);
    services.lifecycle.setForeground(true);
    services.clock.setNowMs(server.clock.getNowMs() + FINAL_CLOCK_OFFSET_MS);
  }
}

/** Runs `steps` on two freshly paired clients, then lets them sync without faults. */
export async function runSchedule(steps: Step[]) {
  const simulation = await startSimulation();
  for (const [index, step] of steps.entries()) await runStep(simulation, step, index);

  await removeAllFaults(simulation);
  await setImmediate();
  jest.advanceTimersByTime(MAX_RETRY_DELAY_MS);
  await setImmediate();
  return simulation;
}
