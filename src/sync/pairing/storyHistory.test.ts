import { buildMomentData, DEVICE_ID } from '../../../test/builders';
import {
  createPairedRuntimes,
  openInvitation,
  pairDevices,
  restartDevice,
  startDevice,
  waitUntilSynced,
} from '../../../test/devices/pairedRuntimes';
import { createFakeServer } from '../../../test/fakes/fakeBackend';
import { COUPLE_RECORD_ID } from '../../domain/records';
import { selectOwnName } from '../../store/selectors';

const UNCONFIRMED = { ok: false, reason: 'partnerUnconfirmed' };

afterEach(() => jest.useRealTimers());

async function unpairWithSharedMoment() {
  const { server, first, second } = await createPairedRuntimes();
  await second.runtime.store.createRecord('moment', buildMomentData());
  await waitUntilSynced(first, second);
  await first.runtime.sync.pairing.leavePair();
  await waitUntilSynced(first, second);
  return { device: first, formerPartner: second, newPartner: await startDevice(server) };
}

describe('pairing again without confirming the partner', () => {
  it('refuses to create an invitation', async () => {
    const { device } = await unpairWithSharedMoment();

    expect(await device.runtime.sync.pairing.createInvitation()).toEqual(UNCONFIRMED);
  });

  it('refuses to join, even while a confirmed invitation is open', async () => {
    const { device, newPartner } = await unpairWithSharedMoment();
    await device.runtime.sync.pairing.createInvitation({ isSamePartner: true });

    const result = await device.runtime.sync.pairing.joinPair(await openInvitation(newPartner));

    expect(result).toEqual(UNCONFIRMED);
  });

  it('refuses even when the stored pairing state is corrupt', async () => {
    const { device } = await unpairWithSharedMoment();
    device.services.storage.items.set('pairing', '{');
    await restartDevice(device);

    expect(await device.runtime.sync.pairing.createInvitation()).toEqual(UNCONFIRMED);
  });
});

describe('startNewStory', () => {
  it("gives a new partner nothing but the user's profile", async () => {
    const { device, newPartner } = await unpairWithSharedMoment();
    const { store } = newPartner.runtime;

    await device.runtime.sync.pairing.startNewStory();
    await pairDevices(newPartner, device);

    expect(new Set(store.records.listRows().map(({ record }) => record.id))).toEqual(
      new Set([COUPLE_RECORD_ID, store.getDeviceId(), device.runtime.store.getDeviceId()]),
    );
  });

  it("removes the former partner's deviceId from storage", async () => {
    const { device, formerPartner } = await unpairWithSharedMoment();

    await device.runtime.sync.pairing.startNewStory();

    const storedText = [...device.services.storage.items].join();
    expect(storedText).not.toContain(formerPartner.runtime.store.getDeviceId());
  });

  it('discards the rest of a snapshot that was being stored', async () => {
    const { first, second } = await createPairedRuntimes();
    first.services.network.setOnline(false);
    for (let index = 0; index < 60; index += 1) {
      await second.runtime.store.createRecord('moment', buildMomentData());
    }
    await waitUntilSynced(second);
    jest.useFakeTimers();
    first.services.network.setOnline(true);
    await waitUntilSynced(second);
    expect(first.runtime.sync.status.getState().downloadProgress).not.toBeNull();

    await first.runtime.sync.pairing.startNewStory();
    await jest.advanceTimersByTimeAsync(1);

    expect(first.runtime.store.records.listRecords('moment')).toEqual([]);
  });

  it("keeps the user's own name", async () => {
    const { device } = await unpairWithSharedMoment();

    await device.runtime.sync.pairing.startNewStory();

    expect(selectOwnName(device.runtime.store)).toBe('Mia');
  });
});

describe('markStoryAsPaired', () => {
  it('makes pairing ask for confirmation', async () => {
    const { runtime } = await startDevice(createFakeServer());

    await runtime.sync.pairing.markStoryAsPaired(DEVICE_ID);

    expect(await runtime.sync.pairing.createInvitation()).toEqual(UNCONFIRMED);
  });

  it('cancels an open invitation', async () => {
    const server = createFakeServer();
    const device = await startDevice(server);
    await openInvitation(device);

    await device.runtime.sync.pairing.markStoryAsPaired(DEVICE_ID);
    await waitUntilSynced(device);

    expect(server.database.pairs.size).toBe(0);
  });
});
