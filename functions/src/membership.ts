import type { Transaction } from 'firebase-admin/firestore';
import { ServerError } from '../../contract/ServerError';
import type { CallContext } from './Dependencies';
import { getPairCollection, type PairReference, type StoredPair } from './documents';

export function getClaimedPairReference({ firestore, caller }: CallContext): PairReference {
  if (caller.claimedPairId === null) {
    throw new ServerError('permission-denied', `uid ${caller.uid} has no pairId claim`);
  }
  return getPairCollection(firestore).doc(caller.claimedPairId);
}

/**
 * Runs `task` in a transaction that requires the caller to be a member of the claimed pair.
 * `deletePair` empties `memberIds` first, so no such transaction leaves an orphaned document.
 */
export function runMemberTransaction<Result>(
  context: CallContext,
  task: (transaction: Transaction, pair: StoredPair) => Result | Promise<Result>,
): Promise<Result> {
  const { firestore, caller } = context;
  const pairReference = getClaimedPairReference(context);
  return firestore.runTransaction(async (transaction) => {
    const pair = (await transaction.get(pairReference)).data();
    if (!pair?.memberIds.includes(caller.uid)) {
      throw new ServerError('permission-denied', `uid ${caller.uid} is not in memberIds`);
    }
    return task(transaction, pair);
  });
}
