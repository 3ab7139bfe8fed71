import { buildMomentData } from '../../test/builders';
import {
  createPairedRuntimes,
  restartDevice,
  startDevice,
  waitUntilSynced,
} from '../../test/devices/pairedRuntimes';
import { createFakeServer } from '../../test/fakes/fakeBackend';
import { SYNC_ONCE_TIMEOUT_MS } from './connectionManager';

beforeEach(() => jest.useFakeTimers());

async function createPairInBackground() {
  const { first, second } = await createPairedRuntimes();
  first.services.lifecycle.setForeground(false);
  return { device: first, partner: second };
}

it('never loads the backend in solo use', async () => {
  const device = await startDevice(createFakeServer());

  await device.runtime.store.createRecord('moment', buildMomentData());
  await restartDevice(device);
  await device.runtime.sync.syncOnce();
  await device.runtime.deleteAllData();
  await waitUntilSynced(device);

  expect(device.services.loadBackend).not.toHaveBeenCalled();
});

it('does not listen in the background', async () => {
  const { device, partner } = await createPairInBackground();

  const id = await partner.runtime.store.createRecord('moment', buildMomentData());
  await waitUntilSynced(device, partner);

  expect(device.runtime.store.records.getRow(id)).toBeUndefined();
});

it('finishes an upload that is pending when the app leaves the foreground', async () => {
  const { first } = await createPairedRuntimes();
  first.backend.transport.channels.requests.setPaused(true);
  await first.runtime.store.createRecord('moment', buildMomentData());
  await first.runtime.store.createRecord('moment', buildMomentData());

  first.services.lifecycle.setForeground(false);
  first.backend.transport.channels.requests.setPaused(false);
  await waitUntilSynced(first);

  expect(first.runtime.store.records.countPendingRows()).toBe(0);
});

describe('syncOnce', () => {
  it('exchanges records in the background', async () => {
    const { device, partner } = await createPairInBackground();
    await device.runtime.store.createRecord('moment', buildMomentData());
    await partner.runtime.store.createRecord('moment', buildMomentData());
    await waitUntilSynced(partner);

    await device.runtime.sync.syncOnce();
    await waitUntilSynced(partner);

    expect(device.runtime.store.records.listRecords('moment')).toHaveLength(2);
    expect(partner.runtime.store.records.listRecords('moment')).toHaveLength(2);
  });

  it('runs the given task with the connection', async () => {
    const { device } = await createPairInBackground();
    const whileConnected = jest.fn();

    await device.runtime.sync.syncOnce(whileConnected);

    expect(whileConnected.mock.calls).toMatchObject([[{ uid: device.backend.session.uid }]]);
  });

  it('disconnects afterwards', async () => {
    const { device } = await createPairInBackground();

    await device.runtime.sync.syncOnce();

    expect(device.runtime.sync.status.getState().connection).toBeNull();
  });

  it('returns "timeout" when the server does not answer', async () => {
    const { device } = await createPairInBackground();
    device.backend.transport.channels.snapshots.setPaused(true);

    const outcome = device.runtime.sync.syncOnce();
    await jest.advanceTimersByTimeAsync(SYNC_ONCE_TIMEOUT_MS);

    expect(await outcome).toBe('timeout');
  });

  it('returns "offline" without a network', async () => {
    const { device } = await createPairInBackground();
    device.services.network.setOnline(false);

    expect(await device.runtime.sync.syncOnce()).toBe('offline');
  });

  it('returns "notPaired" when it learns that the partner unpaired', async () => {
    const { device, partner } = await createPairInBackground();
    await partner.runtime.sync.pairing.leavePair();
    await waitUntilSynced(partner);

    expect(await device.runtime.sync.syncOnce()).toBe('notPaired');
  });
});
