import { FieldPath, FieldValue } from 'firebase-admin/firestore';
import type { CallableRequest } from '../../contract/callables';
import {
  ENDED_EXPIRES_AT,
  getPairExpiresAt,
  normalizeExpiry,
  type VerifiedPurchase,
} from '../../contract/entitlement';
import { ServerError } from '../../contract/ServerError';
import type { CallContext } from './Dependencies';
import { getEntitlementCollection, getPairCollection } from './documents';

export async function verifyPurchase(
  context: CallContext,
  { receipt, isRefresh = false }: CallableRequest<'verifyPurchase'>,
) {
  const vendorPurchase = await context.receiptVerifier.verifyReceipt(receipt);
  if (!vendorPurchase) throw new ServerError('invalid-argument', 'receipt failed verification');

  const purchase = normalizeExpiry(vendorPurchase, context.clock.getNowMs());
  const isOwner = await assignPurchase(context, purchase, isRefresh);
  const expiresAt = isOwner ? purchase.expiresAt : ENDED_EXPIRES_AT;
  return { plan: purchase.plan, expiresAt, trialEnds: purchase.trialEnds };
}

/**
 * Atomically makes the caller the only owner of `purchase`, in entitlements and in pairs. Returns
 * false and writes nothing when `isRefresh` is set and another uid owns it.
 */
function assignPurchase(
  { caller, firestore }: CallContext,
  purchase: VerifiedPurchase,
  isRefresh: boolean,
): Promise<boolean> {
  const entitlements = getEntitlementCollection(firestore);

  return firestore.runTransaction(async (transaction) => {
    const owners = await transaction.get(
      entitlements.where('purchaseId', '==', purchase.purchaseId),
    );
    const formerOwnerIds = owners.docs.map(({ id }) => id).filter((uid) => uid !== caller.uid);
    if (isRefresh && formerOwnerIds.length > 0) return false;
    const affectedIds = [caller.uid, ...formerOwnerIds];
    const pairs = await transaction.get(
      getPairCollection(firestore).where('memberIds', 'array-contains-any', affectedIds),
    );

    transaction.set(entitlements.doc(caller.uid), purchase);
    for (const uid of formerOwnerIds) transaction.delete(entitlements.doc(uid));
    for (const pair of pairs.docs) {
      const affectedMemberIds = pair.data().memberIds.filter((uid) => affectedIds.includes(uid));
      for (const uid of affectedMemberIds) {
        const expiresAt = uid === caller.uid ? getPairExpiresAt(purchase) : FieldValue.delete();
        transaction.update(pair.ref, new FieldPath('premiumExpiresAt', uid), expiresAt);
      }
    }
    return true;
  });
}
