import { browserLocalPersistence } from 'firebase/auth';
import { Platform } from 'react-native';
import { createDevicePersistence } from '../../src/api/devicePersistence';
import { createFirebaseBackend } from '../../src/api/firebaseBackend';
import type { Backend } from '../../src/services/Backend';
import { connectToEmulators } from './emulatorConnection';

export function createEmulatorBackend(host: string): Backend {
  const persistence = Platform.OS === 'web' ? browserLocalPersistence : createDevicePersistence();
  return createFirebaseBackend(connectToEmulators({ host, persistence }));
}
