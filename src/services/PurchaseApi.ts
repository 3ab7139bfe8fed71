import type { CallableRequest } from '../../contract/callables';
import type { VerifiedEntitlement } from '../../contract/entitlement';

export type VerificationOptions = Omit<CallableRequest<'verifyPurchase'>, 'receipt'>;

export interface PurchaseApi {
  /** Rejects with a `ServerError`, whose code is `invalid-argument` for a refused `receipt`. */
  verifyPurchase: (receipt: string, options?: VerificationOptions) => Promise<VerifiedEntitlement>;
}
