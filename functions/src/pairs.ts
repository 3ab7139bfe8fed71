import type { Transaction } from 'firebase-admin/firestore';
import type { CallableRequest } from '../../contract/callables';
import { getPairExpiresAt } from '../../contract/entitlement';
import { INVITE_TTL_MS } from '../../contract/limits';
import { ServerError } from '../../contract/ServerError';
import type { CallContext } from './Dependencies';
import {
  getEntitlementCollection,
  getPairCollection,
  type PairReference,
  type StoredPair,
} from './documents';

/** Refuses every join and write. If the deletion is interrupted, `deleteExpiredData` resumes it. */
const CLOSED_PAIR: StoredPair = { memberIds: [], inviteExpiresAt: 0, premiumExpiresAt: {} };

export async function createPair(context: CallContext, { pairId }: CallableRequest<'createPair'>) {
  const { auth, caller, clock, firestore } = context;
  const pairReference = getPairCollection(firestore).doc(pairId);
  const customToken = await auth.createCustomToken(caller.uid, { pairId });

  return firestore.runTransaction(async (transaction) => {
    const pair = (await transaction.get(pairReference)).data();
    if (pair?.memberIds.includes(caller.uid) && pair.inviteExpiresAt !== null) {
      return { customToken, inviteExpiresAt: pair.inviteExpiresAt };
    }
    if (pair) throw new ServerError('failed-precondition', 'pairId is already in use');

    const inviteExpiresAt = clock.getNowMs() + INVITE_TTL_MS;
    const premiumExpiresAt = await readCallerPremium(context, transaction);
    transaction.create(pairReference, {
      memberIds: [caller.uid],
      inviteExpiresAt,
      premiumExpiresAt,
    });
    return { customToken, inviteExpiresAt };
  });
}

export async function joinPair(context: CallContext, { pairId }: CallableRequest<'joinPair'>) {
  const { auth, caller, clock, firestore } = context;
  const pairReference = getPairCollection(firestore).doc(pairId);
  // Signing is a remote call in production. It comes first so that its failure consumes no invite.
  const customToken = await auth.createCustomToken(caller.uid, { pairId });

  await firestore.runTransaction(async (transaction) => {
    const pair = (await transaction.get(pairReference)).data();
    if (pair?.memberIds.includes(caller.uid)) return;
    if (pair?.memberIds.length !== 1 || isInviteExpired(pair, clock.getNowMs())) {
      throw new ServerError('not-found', 'pairId has no open invite');
    }

    const callerPremium = await readCallerPremium(context, transaction);
    transaction.set(pairReference, {
      memberIds: [...pair.memberIds, caller.uid],
      inviteExpiresAt: null,
      premiumExpiresAt: { ...pair.premiumExpiresAt, ...callerPremium },
    });
  });
  return { customToken };
}

/** Accepts the claim or membership: joining another pair replaces a member's claim. */
export async function deletePair(context: CallContext, { pairId }: CallableRequest<'deletePair'>) {
  const { caller, firestore } = context;
  const pairReference = getPairCollection(firestore).doc(pairId);

  const isDeleted = await deletePairIf(
    pairReference,
    ({ memberIds }) =>
      caller.claimedPairId === pairId || memberIds.includes(caller.uid) || memberIds.length === 0,
  );
  if (!isDeleted) {
    throw new ServerError('permission-denied', `uid ${caller.uid} has no access to pairId`);
  }
  return {};
}

/**
 * Closes the pair in the transaction that evaluates `predicate`, then deletes its subcollections
 * and the pair itself. Returns false only when the pair exists and fails `predicate`.
 */
export async function deletePairIf(
  pairReference: PairReference,
  predicate: (pair: StoredPair) => boolean,
): Promise<boolean> {
  const { firestore } = pairReference;
  const outcome = await firestore.runTransaction(async (transaction) => {
    const pair = (await transaction.get(pairReference)).data();
    if (!pair) return 'missing';
    if (!predicate(pair)) return 'retained';
    transaction.set(pairReference, CLOSED_PAIR);
    return 'closed';
  });

  if (outcome === 'closed') {
    // `recursiveDelete(pairReference)` would delete the pair even if a descendant failed to delete.
    const subcollections = await pairReference.listCollections();
    await Promise.all(subcollections.map((collection) => firestore.recursiveDelete(collection)));
    await pairReference.delete();
  }
  return outcome !== 'retained';
}

export function isInviteExpired({ inviteExpiresAt }: StoredPair, nowMs: number): boolean {
  return inviteExpiresAt !== null && inviteExpiresAt <= nowMs;
}

/** Returns the caller's entry for `premiumExpiresAt`, or no entry without a purchase. */
async function readCallerPremium({ caller, firestore }: CallContext, transaction: Transaction) {
  const reference = getEntitlementCollection(firestore).doc(caller.uid);
  const entitlement = (await transaction.get(reference)).data();
  return entitlement ? { [caller.uid]: getPairExpiresAt(entitlement) } : {};
}
