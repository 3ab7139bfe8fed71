import { INVITE_TTL_MS } from '../../../contract/limits';
import { buildMomentData } from '../../../test/builders';
import {
  createPairedRuntimes,
  openInvitation,
  pairDevices,
  START_DATE,
  startDevice,
  waitUntilSynced,
} from '../../../test/devices/pairedRuntimes';
import { createFakeServer } from '../../../test/fakes/fakeBackend';
import { selectCouple, selectPartnerName } from '../../store/selectors';

async function startInvitation() {
  const server = createFakeServer();
  const creator = await startDevice(server, { name: 'Mia' });
  const joiner = await startDevice(server, { name: 'Ren' });
  const code = await openInvitation(creator);
  return { server, creator, joiner, code, joinPair: joiner.runtime.sync.pairing.joinPair };
}

describe('createInvitation', () => {
  it('invalidates the previous code', async () => {
    const { creator, code, joinPair } = await startInvitation();

    await creator.runtime.sync.pairing.createInvitation();
    await waitUntilSynced(creator);

    expect(await joinPair(code)).toEqual({ ok: false, reason: 'codeNotFound' });
  });

  it('ends the previous invitation once its claim is replaced, even if the upload fails', async () => {
    const { creator } = await startInvitation();
    creator.backend.transport.shouldRefuseWrite = () => true;

    await creator.runtime.sync.pairing.createInvitation();

    expect(creator.runtime.store.pairing.getState().status).toBe('none');
  });

  it('stores the code and the key in the key store only', async () => {
    const { creator, code } = await startInvitation();

    const storedText = [...creator.services.storage.items.values()].join();

    expect(storedText).not.toContain(code);
    expect(storedText).not.toContain(await creator.services.keyStore.getSecret('pairKey'));
  });

  it('returns to solo use when the server removes the expired invitation', async () => {
    const { server, creator } = await startInvitation();

    server.clock.advanceTime(INVITE_TTL_MS);
    server.database.deleteExpiredInvitations();
    await waitUntilSynced(creator);

    expect(creator.runtime.store.pairing.getState()).toMatchObject({
      status: 'none',
      notice: 'inviteExpired',
    });
  });

  it('fails with "noBackend" in a build without a backend', async () => {
    const { runtime } = await startDevice(createFakeServer(), { services: { loadBackend: null } });

    expect(await runtime.sync.pairing.createInvitation()).toEqual({
      ok: false,
      reason: 'noBackend',
    });
  });
});

describe('joinPair', () => {
  it('keeps the moments of both devices', async () => {
    const { creator, joiner } = await startInvitation();
    await creator.runtime.store.createRecord('moment', buildMomentData());
    await joiner.runtime.store.createRecord('moment', buildMomentData());

    await pairDevices(creator, joiner);

    expect(creator.runtime.store.records.listRecords('moment')).toHaveLength(2);
    expect(joiner.runtime.store.records.listRecords('moment')).toHaveLength(2);
  });

  it('sets up a fresh install even if the creator never connects again', async () => {
    const server = createFakeServer();
    const creator = await startDevice(server, { name: 'Mia' });
    creator.services.lifecycle.setForeground(false);
    const joiner = await startDevice(server, { startDate: null });

    await joiner.runtime.sync.pairing.joinPair(await openInvitation(creator));
    await waitUntilSynced(joiner);

    expect(selectCouple(joiner.runtime.store)?.startDate).toBe(START_DATE);
    expect(selectPartnerName(joiner.runtime.store)).toBe('Mia');
  });

  it("deletes the code from the creator's device", async () => {
    const { first } = await createPairedRuntimes();

    expect(await first.services.keyStore.getSecret('pairingCode')).toBeNull();
  });

  it("cancels the joiner's own invitation", async () => {
    const { server, joiner, code, joinPair } = await startInvitation();
    await openInvitation(joiner);

    await joinPair(code);
    await waitUntilSynced(joiner);

    expect(server.database.pairs.size).toBe(1);
  });

  it("keeps the joiner's own invitation after a mistyped code", async () => {
    const { joiner, code, joinPair } = await startInvitation();
    const ownCode = await openInvitation(joiner);

    await joinPair([...code].reverse().join(''));

    expect(await joiner.runtime.sync.pairing.getInvitationCode()).toBe(ownCode);
  });

  it('fails with "invalidCode" for incomplete input', async () => {
    const { code, joinPair } = await startInvitation();

    expect(await joinPair(code.slice(1))).toEqual({ ok: false, reason: 'invalidCode' });
  });

  it('fails with "ownCode" on the device that created it', async () => {
    const { creator, code } = await startInvitation();

    expect(await creator.runtime.sync.pairing.joinPair(code)).toEqual({
      ok: false,
      reason: 'ownCode',
    });
  });

  it('fails with "alreadyPaired" on a paired device', async () => {
    const { code, joinPair } = await startInvitation();
    await joinPair(code);

    expect(await joinPair(code)).toEqual({ ok: false, reason: 'alreadyPaired' });
  });

  it('fails with "offline" without a network', async () => {
    const { joiner, code, joinPair } = await startInvitation();
    joiner.services.network.setOnline(false);

    expect(await joinPair(code)).toEqual({ ok: false, reason: 'offline' });
  });

  it.each([
    ['codeNotFound', 'not-found'],
    ['offline', 'unavailable'],
    ['rateLimited', 'resource-exhausted'],
    ['unexpected', 'internal'],
  ] as const)('fails with "%s" when the server reports %s', async (reason, failureCode) => {
    const { joiner, code, joinPair } = await startInvitation();
    joiner.backend.session.failureCode = failureCode;

    expect(await joinPair(code)).toEqual({ ok: false, reason });
  });

  it('keeps no key after a failure', async () => {
    const { joiner, code, joinPair } = await startInvitation();
    joiner.services.storage.isFull = true;

    await joinPair(code);

    expect(joiner.services.keyStore.secrets.size).toBe(0);
  });

  it('can be repeated after storage refused the pairing', async () => {
    const { joiner, code, joinPair } = await startInvitation();
    joiner.services.storage.isFull = true;
    expect(await joinPair(code)).toEqual({ ok: false, reason: 'storageFailure' });

    joiner.services.storage.isFull = false;

    expect(await joinPair(code)).toEqual({ ok: true });
  });
});
