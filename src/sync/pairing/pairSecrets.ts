import type { KeyStore } from '../../services/KeyStore';
import type { RandomSource } from '../../services/RandomSource';
import type { Services } from '../../services/Services';
import type { PairCipher } from '../encryption';

/** Imports the module on demand, so that start-up and solo use evaluate no cipher code. */
function loadEncryption() {
  return import('../encryption');
}

export async function derivePairCipher(code: string, random: RandomSource): Promise<PairCipher> {
  const { createPairCipher, derivePairKeyHex } = await loadEncryption();
  return createPairCipher(derivePairKeyHex(code), random);
}

export async function savePairKey(keyStore: KeyStore, code: string): Promise<void> {
  const { derivePairKeyHex } = await loadEncryption();
  await keyStore.setSecret('pairKey', derivePairKeyHex(code));
}

/** Returns `null` when no key is stored. Rejects when the key store is locked or failing. */
export async function loadPairCipher({
  keyStore,
  random,
}: Pick<Services, 'keyStore' | 'random'>): Promise<PairCipher | null> {
  const keyHex = await keyStore.getSecret('pairKey');
  if (keyHex === null) return null;
  const { createPairCipher } = await loadEncryption();
  return createPairCipher(keyHex, random);
}

export async function deletePairSecrets(keyStore: KeyStore): Promise<void> {
  await keyStore.deleteSecret('pairingCode');
  await keyStore.deleteSecret('pairKey');
}
