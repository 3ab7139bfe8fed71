import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import {
  HttpsError,
  onCall,
  type CallableOptions,
  type CallableRequest,
} from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { FUNCTIONS_REGION, type CallableName } from '../../contract/callables';
import { pairIdSchema } from '../../contract/envelope';
import { ServerError } from '../../contract/ServerError';
import { deleteExpiredData } from './deleteExpiredData';
import type { Caller, Dependencies, ReceiptVerifier } from './Dependencies';
import { handleCall } from './handleCall';

/** A request holds several copies of a blob; the default of 80 requests in 256 MiB would not fit. */
const BLOB_TRANSFER_OPTIONS: CallableOptions = {
  memory: '512MiB',
  concurrency: 8,
  timeoutSeconds: 120,
};

/** Initialises the Admin SDK and returns every Cloud Function, by its deployed name. */
export function createFunctions(receiptVerifier: ReceiptVerifier) {
  const app = initializeApp();
  const dependencies: Dependencies = {
    auth: getAuth(app),
    clock: { getNowMs: () => Date.now() },
    firestore: getFirestore(app),
    receiptVerifier,
  };

  function createCallable(name: CallableName, options: CallableOptions = {}) {
    return onCall({ region: FUNCTIONS_REGION, ...options }, async (request) => {
      try {
        return await handleCall(
          { ...dependencies, caller: getCaller(request) },
          name,
          request.data,
        );
      } catch (error) {
        throw error instanceof ServerError ? new HttpsError(error.code, error.message) : error;
      }
    });
  }

  return {
    createPair: createCallable('createPair'),
    joinPair: createCallable('joinPair'),
    deletePair: createCallable('deletePair'),
    verifyPurchase: createCallable('verifyPurchase'),
    sendEvent: createCallable('sendEvent'),
    putBlob: createCallable('putBlob', BLOB_TRANSFER_OPTIONS),
    getBlob: createCallable('getBlob', BLOB_TRANSFER_OPTIONS),
    startBlobExpiry: createCallable('startBlobExpiry'),
    deleteBlob: createCallable('deleteBlob'),
    deleteExpiredData: onSchedule({ region: FUNCTIONS_REGION, schedule: 'every 1 minutes' }, () =>
      deleteExpiredData(dependencies),
    ),
  };
}

function getCaller({ auth }: CallableRequest<unknown>): Caller {
  if (!auth) throw new ServerError('unauthenticated', 'The request has no ID token');
  return { uid: auth.uid, claimedPairId: pairIdSchema.safeParse(auth.token.pairId).data ?? null };
}
