import { buildMomentData } from '../../test/builders';
import {
  createPairedRuntimes,
  restartDevice,
  startDevice,
  waitUntilSynced,
} from '../../test/devices/pairedRuntimes';
import { createFakeServer } from '../../test/fakes/fakeBackend';
import { createFakeKeyStore } from '../../test/fakes/fakeKeyStore';

describe('leavePair', () => {
  it('notifies the partner', async () => {
    const { first, second } = await createPairedRuntimes();

    await first.runtime.sync.pairing.leavePair();
    await waitUntilSynced(first, second);

    expect(second.runtime.store.pairing.getState()).toMatchObject({
      status: 'unpaired',
      notice: 'partnerUnpaired',
    });
  });

  it('leaves the records on both devices', async () => {
    const { first, second } = await createPairedRuntimes();
    await first.runtime.store.createRecord('moment', buildMomentData());
    await waitUntilSynced(first, second);

    await first.runtime.sync.pairing.leavePair();
    await waitUntilSynced(first, second);

    expect(first.runtime.store.records.listRecords('moment')).toHaveLength(1);
    expect(second.runtime.store.records.listRecords('moment')).toHaveLength(1);
  });

  it('deletes the key at once while offline', async () => {
    const { first } = await createPairedRuntimes();
    first.services.network.setOnline(false);

    await first.runtime.sync.pairing.leavePair();

    expect(await first.services.keyStore.getSecret('pairKey')).toBeNull();
  });

  it('deletes the pair when the device is online after a restart', async () => {
    const { server, first } = await createPairedRuntimes();
    first.services.network.setOnline(false);
    await first.runtime.sync.pairing.leavePair();
    await restartDevice(first);
    expect(server.database.pairs.size).toBe(1);

    first.services.network.setOnline(true);
    await waitUntilSynced(first);

    expect(server.database.pairs.size).toBe(0);
  });

  it('deletes the pair before the next one is created', async () => {
    const { server, first } = await createPairedRuntimes();
    first.backend.session.failureCode = 'unavailable';
    await first.runtime.sync.pairing.leavePair();
    await waitUntilSynced(first);
    first.backend.session.failureCode = null;

    await first.runtime.sync.pairing.createInvitation({ isSamePartner: true });

    expect([...server.database.pairs.values()]).toMatchObject([
      { memberIds: [first.backend.session.uid] },
    ]);
  });
});

it('deletes the pair after all data was deleted offline', async () => {
  const { server, first } = await createPairedRuntimes();
  first.services.network.setOnline(false);
  await first.runtime.deleteAllData();

  first.services.network.setOnline(true);
  await waitUntilSynced(first);

  expect(server.database.pairs.size).toBe(0);
});

it('deletes the secrets of an earlier install', async () => {
  const keyStore = createFakeKeyStore();
  await keyStore.setSecret('pairKey', 'stale key');
  await keyStore.setSecret('pairingCode', 'stale code');

  await startDevice(createFakeServer(), { services: { keyStore } });

  expect(keyStore.secrets.size).toBe(0);
});
