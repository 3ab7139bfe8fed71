import type { KeyStore } from '../../services/KeyStore';
import type { Services } from '../../services/Services';
import type { PairCipher } from '../encryption';

// `encryption` is imported on demand, so that start-up and solo use evaluate no cipher code.

type SecretServices = Pick<Services, 'keyStore' | 'random'>;

/** Derives the pair key from `code`, stores it, and returns its cipher. */
export async function savePairKey(
  { keyStore, random }: SecretServices,
  code: string,
): Promise<PairCipher> {
  const { createPairCipher, derivePairKeyHex } = await import('../encryption');
  const keyHex = derivePairKeyHex(code);
  await keyStore.setSecret('pairKey', keyHex);
  return createPairCipher(keyHex, random);
}

/** Returns `null` when no key is stored. Rejects when the key store is locked or failing. */
export async function loadPairCipher({
  keyStore,
  random,
}: SecretServices): Promise<PairCipher | null> {
  const keyHex = await keyStore.getSecret('pairKey');
  if (keyHex === null) return null;
  const { createPairCipher } = await import('../encryption');
  return createPairCipher(keyHex, random);
}

export async function deletePairSecrets(keyStore: KeyStore): Promise<void> {
  await keyStore.deleteSecret('pairingCode');
  await keyStore.deleteSecret('pairKey');
}
