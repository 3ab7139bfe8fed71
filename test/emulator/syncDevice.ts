import { randomUUID } from 'node:crypto';
import { combineUnsubscribes } from '../../src/async/subscriptions';
import { waitForState } from '../../src/async/waitForState';
import { MINUTE_MS } from '../../src/domain/durations';
import { completeOnboarding } from '../../src/store/coupleActions';
import type { PairingResult } from '../../src/sync/pairing/pairingAttempt';
import { createFakeClock } from '../fakes/fakeClock';
import { createFakeRandom } from '../fakes/fakeRandom';
import { createFakeServices } from '../fakes/fakeServices';
import { startSyncClient } from '../startSyncClient';
import { closeEmulatorClients, createEmulatorClient } from './emulatorClient';

const WAIT_TIMEOUT_MS = 10 * MINUTE_MS;

export type SyncDevice = Awaited<ReturnType<typeof startSyncDevice>>;

const stopFunctions: (() => void)[] = [];

/** A fresh install's store and sync client, on the emulators and the real time. */
export async function startSyncDevice(backend = createEmulatorClient()) {
  const services = createFakeServices({
    clock: { ...createFakeClock(), getNowMs: Date.now },
    // The emulators outlive a test run, so a repeated seed would repeat a pairId.
    random: createFakeRandom(randomUUID()),
    loadBackend: async () => backend,
  });
  const { store, sync, stopSync } = await startSyncClient(services);
  stopFunctions.push(stopSync);
  return { services, store, sync, backend };
}

export async function startOnboardedSyncDevice(backend = createEmulatorClient(), ownName = 'Mia') {
  const device = await startSyncDevice(backend);
  const couple = { startDate: '2024-05-02', includesToday: false };
  await completeOnboarding(device.store, couple, { ownName, partnerName: '' }, 'Europe/Berlin');
  return device;
}

export async function stopSyncDevices() {
  stopFunctions.splice(0).forEach((stopSync) => stopSync());
  await closeEmulatorClients();
}

/** Evaluates `predicate` after each change of the device's store or sync status. */
export async function waitForDevice({ store, sync }: SyncDevice, predicate: () => boolean) {
  const subscribeToDevice = (listener: () => void) =>
    combineUnsubscribes([store.subscribe(listener), sync.status.subscribe(listener)]);
  const observable = { subscribe: subscribeToDevice, getState: () => null };
  await waitForState(observable, predicate, WAIT_TIMEOUT_MS);
}

export function waitUntilIdle(device: SyncDevice) {
  return waitForDevice(device, () => {
    const { connection, hasPendingChanges } = device.sync.status.getState();
    return connection !== null && !hasPendingChanges;
  });
}

function assertSuccess(result: PairingResult) {
  if (!result.ok) throw new Error(`Pairing failed with reason ${result.reason}`);
}

/** Returns the code of a new invitation, once all of the creator's records are uploaded. */
export async function uploadInvitation(creator: SyncDevice) {
  assertSuccess(await creator.sync.pairing.createInvitation({ isSamePartner: true }));
  await waitUntilIdle(creator);
  return (await creator.sync.pairing.getInvitationCode())!;
}

export async function pairSyncDevices(creator: SyncDevice, joiner: SyncDevice) {
  const code = await uploadInvitation(creator);
  assertSuccess(await joiner.sync.pairing.joinPair(code, { isSamePartner: true }));
  await waitForDevice(joiner, () => joiner.sync.status.getState().isCaughtUp);
  await waitForDevice(
    creator,
    () => creator.store.pairing.getState().partnerDeviceId === joiner.store.getDeviceId(),
  );
  await Promise.all([creator, joiner].map(waitUntilIdle));
  return { code, pairId: creator.store.pairing.getState().membership!.pairId };
}

export async function startSyncPair(creatorBackend = createEmulatorClient()) {
  const creator = await startOnboardedSyncDevice(creatorBackend);
  const joiner = await startSyncDevice();
  return { creator, joiner, ...(await pairSyncDevices(creator, joiner)) };
}
