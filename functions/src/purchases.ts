import { FieldPath, FieldValue } from 'firebase-admin/firestore';
import type { CallableRequest } from '../../contract/callables';
import type { VerifiedPurchase } from '../../contract/entitlement';
import { ServerError } from '../../contract/ServerError';
import type { CallContext } from './Dependencies';
import { getEntitlementCollection, getPairCollection } from './documents';

export async function verifyPurchase(
  context: CallContext,
  { receipt }: CallableRequest<'verifyPurchase'>,
) {
  const purchase = await context.receiptVerifier.verifyReceipt(receipt);
  if (!purchase) throw new ServerError('invalid-argument', 'receipt failed verification');

  await assignPurchase(context, purchase);
  return { plan: purchase.plan, expiresAt: purchase.expiresAt, trialEnds: purchase.trialEnds };
}

/** Atomically makes the caller the only owner of `purchase`, in entitlements and in pairs. */
function assignPurchase({ caller, firestore }: CallContext, purchase: VerifiedPurchase) {
  const entitlements = getEntitlementCollection(firestore);

  return firestore.runTransaction(async (transaction) => {
    const owners = await transaction.get(
      entitlements.where('purchaseId', '==', purchase.purchaseId),
    );
    const formerOwnerIds = owners.docs.map(({ id }) => id).filter((uid) => uid !== caller.uid);
    const affectedIds = [caller.uid, ...formerOwnerIds];
    const pairs = await transaction.get(
      getPairCollection(firestore).where('memberIds', 'array-contains-any', affectedIds),
    );

    transaction.set(entitlements.doc(caller.uid), purchase);
    for (const uid of formerOwnerIds) transaction.delete(entitlements.doc(uid));
    for (const pair of pairs.docs) {
      const affectedMemberIds = pair.data().memberIds.filter((uid) => affectedIds.includes(uid));
      for (const uid of affectedMemberIds) {
        const expiresAt = uid === caller.uid ? purchase.expiresAt : FieldValue.delete();
        transaction.update(pair.ref, new FieldPath('premiumExpiresAt', uid), expiresAt);
      }
    }
  });
}
