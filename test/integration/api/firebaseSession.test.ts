import { closeEmulatorClients, createEmulatorClient } from '../../emulator/emulatorClient';
import { createPairedClients } from '../../emulator/pairedClients';
import { createPairId, createReceipt } from '../../emulator/sampleValues';

afterEach(closeEmulatorClients);

it('does not sign in to answer getUid', async () => {
  expect(await createEmulatorClient().pairingApi.getUid()).toBeNull();
});

it('creates one uid for concurrent first calls', async () => {
  const { registerDevice } = createEmulatorClient().pushGateway;

  const [firstUid, secondUid] = await Promise.all([registerDevice(), registerDevice()]);

  expect(secondUid).toBe(firstUid);
});

it('keeps the uid of a purchase when pairing', async () => {
  const { pairingApi, purchaseApi } = createEmulatorClient();
  await purchaseApi.verifyPurchase(createReceipt());
  const uid = await pairingApi.getUid();

  expect(await pairingApi.createPair(createPairId())).toMatchObject({ uid });
});

it('keeps the uid when pairing again', async () => {
  const { creator, creatorUid } = await createPairedClients();

  expect(await creator.pairingApi.createPair(createPairId())).toMatchObject({ uid: creatorUid });
});

it('keeps the claim across a token refresh', async () => {
  const { pairId, joiner } = await createPairedClients();

  const { claims } = await joiner.connection.auth.currentUser!.getIdTokenResult(true);

  expect(claims.pairId).toBe(pairId);
});
