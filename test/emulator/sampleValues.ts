import { randomBytes, randomUUID } from 'node:crypto';
import { LIFETIME_EXPIRES_AT, type VerifiedPurchase } from '../../contract/entitlement';
import type { Envelope } from '../../contract/envelope';
import { encodeFakeReceipt } from '../../dev/fakes/fakeReceipt';

export function createPairId() {
  return randomBytes(32).toString('hex');
}

export function createEnvelope(pairId: string, overrides: Partial<Envelope> = {}): Envelope {
  return {
    id: randomUUID(),
    pairId,
    ciphertext: randomBytes(528).toString('base64'),
    nonce: randomBytes(24).toString('base64'),
    updatedAt: 1000,
    ...overrides,
  };
}

/** Returns the receipt of a new lifetime purchase, unless `overrides` differ. */
export function createReceipt(overrides: Partial<VerifiedPurchase> = {}) {
  return encodeFakeReceipt({
    plan: 'lifetime',
    purchaseId: randomUUID(),
    expiresAt: LIFETIME_EXPIRES_AT,
    trialEnds: null,
    ...overrides,
  });
}
