import type { VerifiedEntitlement } from '../../contract/entitlement';

export interface PurchaseApi {
  /** Rejects with a `ServerError`, whose code is `invalid-argument` for a refused `receipt`. */
  verifyPurchase: (receipt: string) => Promise<VerifiedEntitlement>;
}
