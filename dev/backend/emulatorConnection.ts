import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import {
  connectFirestoreEmulator as connectLiteFirestoreEmulator,
  getFirestore as getLiteFirestore,
} from 'firebase/firestore/lite';
import { FUNCTIONS_REGION } from '../../contract/callables';
import type { FirebaseConnection } from '../../src/api/firebaseBackend';
import { EMULATOR_PORTS, EMULATOR_PROJECT_ID } from '../emulatorSettings';

interface ConnectionOptions {
  host: string;
  ports?: typeof EMULATOR_PORTS;
  persistence: Persistence;
  /** Distinguishes several clients in one process. */
  appName?: string;
}

export function connectToEmulators({
  host,
  ports = EMULATOR_PORTS,
  persistence,
  appName,
}: ConnectionOptions): FirebaseConnection {
  const app = initializeApp({ projectId: EMULATOR_PROJECT_ID, apiKey: 'emulator' }, appName);

  const auth = initializeAuth(app, { persistence });
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });

  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, host, ports.firestore);

  const liteFirestore = getLiteFirestore(app);
  connectLiteFirestoreEmulator(liteFirestore, host, ports.firestore);

  const functionsOrigin = `http://${host}:${ports.functions}`;
  const functionsUrl = `${functionsOrigin}/${EMULATOR_PROJECT_ID}/${FUNCTIONS_REGION}`;
  return { auth, firestore, liteFirestore, functionsUrl };
}
