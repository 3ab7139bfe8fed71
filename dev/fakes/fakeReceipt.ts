import { verifiedPurchaseSchema, type VerifiedPurchase } from '../../contract/entitlement';
import { parseJson } from '../../src/domain/parseJson';

const RECEIPT_PREFIX = 'twoglow-fake-receipt:';

/** To simulate an expiry, encode the same `purchaseId` again with an `expiresAt` in the past. */
export function encodeFakeReceipt(purchase: VerifiedPurchase): string {
  return RECEIPT_PREFIX + JSON.stringify(purchase);
}

/** Returns `null` when `receipt` is not an output of `encodeFakeReceipt`. */
export function decodeFakeReceipt(receipt: string): VerifiedPurchase | null {
  if (!receipt.startsWith(RECEIPT_PREFIX)) return null;
  return parseJson(receipt.slice(RECEIPT_PREFIX.length), verifiedPurchaseSchema);
}
