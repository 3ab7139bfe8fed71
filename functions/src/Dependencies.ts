import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { VerifiedPurchase } from '../../contract/entitlement';

export interface ReceiptVerifier {
  /**
   * Returns the current state of the purchase, expired or not, or `null` for an invalid `receipt`.
   * Rejects when the billing vendor is unreachable, so that the client retries.
   */
  verifyReceipt: (receipt: string) => Promise<VerifiedPurchase | null>;
}

export interface Dependencies {
  auth: Pick<Auth, 'createCustomToken'>;
  clock: { getNowMs: () => number };
  firestore: Firestore;
  receiptVerifier: ReceiptVerifier;
}

export interface Caller {
  uid: string;
  /** The `pairId` claim of the ID token. It outlives membership. */
  claimedPairId: string | null;
}

export interface CallContext extends Dependencies {
  caller: Caller;
}
