import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Firestore as LiteFirestore } from 'firebase/firestore/lite';
import type { Backend } from '../services/Backend';
import { createFirebaseSession } from './firebaseSession';
import { createFirestorePushGateway } from './firestorePushGateway';
import { createFirestoreTransport } from './firestoreTransport';
import { createFunctionsBlobStore } from './functionsBlobStore';
import { createFunctionsClient } from './functionsClient';
import { createPairingApi } from './pairingApi';

export interface FirebaseConnection {
  auth: Auth;
  firestore: Firestore;
  liteFirestore: LiteFirestore;
  /** A function's address is `<functionsUrl>/<name>`. */
  functionsUrl: string;
}

export function createFirebaseBackend({
  auth,
  firestore,
  liteFirestore,
  functionsUrl,
}: FirebaseConnection): Backend {
  const session = createFirebaseSession(auth);
  const functions = createFunctionsClient(functionsUrl, session);
  return {
    pairingApi: createPairingApi(functions, session),
    transport: createFirestoreTransport(firestore, liteFirestore, session),
    purchaseApi: {
      verifyPurchase: (receipt, options) =>
        functions.callFunction('verifyPurchase', { receipt, ...options }),
    },
    pushGateway: createFirestorePushGateway(firestore, functions, session),
    blobStore: createFunctionsBlobStore(functions),
  };
}
