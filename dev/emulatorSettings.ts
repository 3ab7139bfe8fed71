import firebaseConfig from '../firebase.dev.json';

const { auth, firestore, functions, hub } = firebaseConfig.emulators;

/** The `demo-` prefix tells the Firebase CLI that no hosted project exists. */
export const EMULATOR_PROJECT_ID = 'demo-twoglow';

export const LOOPBACK_HOST = '127.0.0.1';

export const EMULATOR_PORTS = {
  auth: auth.port,
  firestore: firestore.port,
  functions: functions.port,
  hub: hub.port,
};
