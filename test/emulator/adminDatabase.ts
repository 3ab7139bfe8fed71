import { deleteApp, getApps, initializeApp } from 'firebase-admin/app';
import {
  FieldValue,
  getFirestore,
  type DocumentData,
  type DocumentReference,
} from 'firebase-admin/firestore';
import type { Envelope } from '../../contract/envelope';
import { EMULATOR_PORTS, EMULATOR_PROJECT_ID, LOOPBACK_HOST } from '../../dev/emulatorSettings';

// Confines the Admin SDK to the emulator, however the test process was started.
process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${EMULATOR_PORTS.firestore}`;
process.env.METADATA_SERVER_DETECTION = 'none';

/** Returns a database handle that bypasses the rules. Each `projectId` has separate data. */
export function getAdminFirestore(projectId = EMULATOR_PROJECT_ID) {
  const app = getApps().find(({ name }) => name === projectId);
  return getFirestore(app ?? initializeApp({ projectId }, projectId));
}

export async function closeAdminDatabases() {
  await Promise.all(
    getApps().map((app) =>
      getFirestore(app)
        .terminate()
        .then(() => deleteApp(app)),
    ),
  );
}

/** Returns the pair and every document below it, by path. Empty after a complete deletion. */
export async function readPairTree(pairId: string, firestore = getAdminFirestore()) {
  return Object.fromEntries(await readTree(firestore.doc(`pairs/${pairId}`)));
}

export async function readPairCollection(pairId: string, name: 'records' | 'events' | 'blobs') {
  const { docs } = await getAdminFirestore().collection(`pairs/${pairId}/${name}`).get();
  return docs.map((document): DocumentData => ({ documentId: document.id, ...document.data() }));
}

/** Writes the documents in one commit, which gives them the same `syncedAt`. */
export async function writeRecordBatch(ownerUid: string, envelopes: Envelope[]) {
  const firestore = getAdminFirestore();
  const batch = firestore.batch();
  for (const envelope of envelopes) {
    const reference = firestore.doc(`pairs/${envelope.pairId}/records/${ownerUid}_${envelope.id}`);
    batch.set(reference, { ...envelope, syncedAt: FieldValue.serverTimestamp() });
  }
  await batch.commit();
}

export async function expireBlob(pairId: string, blobRef: string) {
  await getAdminFirestore().doc(`pairs/${pairId}/blobs/${blobRef}`).update({ expiresAt: 1 });
}

/** `listDocuments` includes a deleted parent, so orphaned documents are found too. */
async function readTree(reference: DocumentReference): Promise<[string, DocumentData][]> {
  const [snapshot, collections] = await Promise.all([reference.get(), reference.listCollections()]);
  const children = await Promise.all(collections.map((collection) => collection.listDocuments()));
  const descendants = (await Promise.all(children.flat().map(readTree))).flat();
  return snapshot.exists ? [[reference.path, snapshot.data()!], ...descendants] : descendants;
}
