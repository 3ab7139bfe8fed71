import { createEmulatorClient } from './emulatorClient';
import { createPairId } from './sampleValues';

/** Pairs two clients through the real functions. */
export async function createPairedClients(creator = createEmulatorClient()) {
  const pairId = createPairId();
  const joiner = createEmulatorClient();
  const { uid: creatorUid } = await creator.pairingApi.createPair(pairId);
  const { uid: joinerUid } = await joiner.pairingApi.joinPair(pairId);
  return { pairId, creator, creatorUid, joiner, joinerUid };
}
