import { randomUUID } from 'node:crypto';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { connectToEmulators } from '../../dev/backend/emulatorConnection';
import { EMULATOR_PORTS, LOOPBACK_HOST } from '../../dev/emulatorSettings';
import { createFirebaseBackend, type FirebaseConnection } from '../../src/api/firebaseBackend';

export type EmulatorClient = ReturnType<typeof createEmulatorClient>;

const openConnections: FirebaseConnection[] = [];

/** The production backend on the emulators, with a Firebase app and session of its own. */
export function createEmulatorClient(ports = EMULATOR_PORTS) {
  const connection = connectToEmulators({
    host: LOOPBACK_HOST,
    ports,
    persistence: inMemoryPersistence,
    appName: randomUUID(),
  });
  openConnections.push(connection);
  return { ...createFirebaseBackend(connection), connection };
}

export async function closeEmulatorClients() {
  await Promise.all(openConnections.splice(0).map(({ auth }) => deleteApp(auth.app)));
}
