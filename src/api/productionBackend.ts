import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFirestore as getLiteFirestore } from 'firebase/firestore/lite';
import { FUNCTIONS_REGION } from '../../contract/callables';
import type { Backend } from '../services/Backend';
import { createDevicePersistence } from './devicePersistence';
import { createFirebaseBackend } from './firebaseBackend';
import type { FirebaseSettings } from './firebaseSettings';

export function createProductionBackend(settings: FirebaseSettings): Backend {
  const app = initializeApp(settings, { automaticDataCollectionEnabled: false });
  return createFirebaseBackend({
    auth: initializeAuth(app, { persistence: createDevicePersistence() }),
    firestore: getFirestore(app),
    liteFirestore: getLiteFirestore(app),
    functionsUrl: `https://${FUNCTIONS_REGION}-${settings.projectId}.cloudfunctions.net`,
  });
}
