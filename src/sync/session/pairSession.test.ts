import { ServerError } from '../../../contract/ServerError';
import { buildMomentData } from '../../../test/builders';
import {
  createPairedRuntimes,
  restartDevice,
  waitUntilSynced,
  type FakeDevice,
} from '../../../test/devices/pairedRuntimes';
import { MAX_RETRY_DELAY_MS } from '../../async/backoff';

beforeEach(() => jest.useFakeTimers());

it('exposes the pair document while connected', async () => {
  const { first, second } = await createPairedRuntimes();

  expect(first.runtime.sync.status.getState().connection).toMatchObject({
    uid: first.backend.session.uid,
    pair: { memberIds: [first.backend.session.uid, second.backend.session.uid] },
  });
});

it('stays paired and resubscribes after a permission error', async () => {
  const { first, second } = await createPairedRuntimes();
  second.backend.transport.failListeners(new ServerError('permission-denied', 'Simulated'));
  await waitUntilSynced(second);
  const id = await first.runtime.store.createRecord('moment', buildMomentData());

  await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

  expect(second.runtime.store.records.getRecord('moment', id)).not.toBeNull();
});

it('treats a failing key store as temporary', async () => {
  const { first } = await createPairedRuntimes();
  const getSecret = jest.spyOn(first.services.keyStore, 'getSecret');
  getSecret.mockRejectedValue(new Error('The device is locked'));
  await restartDevice(first);
  getSecret.mockRestore();

  await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

  expect(first.runtime.sync.status.getState().isCaughtUp).toBe(true);
});

describe.each([
  ['key', ({ services }: FakeDevice) => services.keyStore.secrets.delete('pairKey')],
  ['uid', ({ backend }: FakeDevice) => (backend.session.uid = null)],
])('when the %s of a paired device is missing', (_name, removeCredential) => {
  async function restartWithoutCredential() {
    const { first } = await createPairedRuntimes();
    await first.runtime.store.createRecord('moment', buildMomentData());
    await waitUntilSynced(first);
    removeCredential(first);
    await restartDevice(first);
    return first.runtime;
  }

  it('unpairs with a notice', async () => {
    const { store } = await restartWithoutCredential();

    expect(store.pairing.getState()).toMatchObject({
      status: 'unpaired',
      notice: 'credentialsMissing',
    });
  });

  it('keeps the records', async () => {
    const { store } = await restartWithoutCredential();

    expect(store.records.listRecords('moment')).toHaveLength(1);
  });

  it('can create a new invitation', async () => {
    const { sync } = await restartWithoutCredential();

    expect(await sync.pairing.createInvitation({ isSamePartner: true })).toEqual({ ok: true });
  });
});
