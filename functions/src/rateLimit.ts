import { FieldValue } from 'firebase-admin/firestore';
import type { CallableName } from '../../contract/callables';
import { ServerError } from '../../contract/ServerError';
import type { CallContext } from './Dependencies';
import { getRateLimitCollection } from './documents';

export const RATE_LIMIT_WINDOW_MS = 60 * 1000;

export const MAX_CALLS_PER_WINDOW: Record<CallableName, number> = {
  createPair: 10,
  joinPair: 20,
  deletePair: 20,
  verifyPurchase: 20,
  sendEvent: 300,
  putBlob: 30,
  getBlob: 60,
  startBlobExpiry: 60,
  deleteBlob: 60,
};

/**
 * Counts the call in a fixed window. The increment is atomic without a transaction, so concurrent
 * calls do not abort each other, and reading after it never undercounts.
 */
export async function enforceRateLimit(
  { caller, clock, firestore }: CallContext,
  name: CallableName,
): Promise<void> {
  const windowIndex = Math.floor(clock.getNowMs() / RATE_LIMIT_WINDOW_MS);
  const expiresAt = (windowIndex + 1) * RATE_LIMIT_WINDOW_MS;
  const counter = getRateLimitCollection(firestore).doc(`${caller.uid}_${name}_${windowIndex}`);

  await counter.set({ callCount: FieldValue.increment(1), expiresAt }, { merge: true });
  const callCount = (await counter.get()).data()?.callCount ?? 0;

  const limit = MAX_CALLS_PER_WINDOW[name];
  if (callCount > limit) {
    throw new ServerError('resource-exhausted', `${name} callCount ${callCount} exceeds ${limit}`);
  }
}
