import { readFileSync } from 'node:fs';
import path from 'node:path';
import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { serverTimestamp, setLogLevel } from 'firebase/firestore';
import { EMULATOR_PORTS, LOOPBACK_HOST } from '../../dev/emulatorSettings';
import { closeAdminDatabases, getAdminFirestore } from '../emulator/adminDatabase';
import { createEnvelope, createPairId } from '../emulator/sampleValues';

const PROJECT_ID = 'demo-twoglow-rules';

const PAIR_ID = createPairId();
export const STORED_ENVELOPE = createEnvelope(PAIR_ID);
export const PAIR_PATH = `pairs/${PAIR_ID}`;
export const RECORD_PATH = `${PAIR_PATH}/records/owner_${STORED_ENVELOPE.id}`;

/** By uid. Only `owner`, `partner` and `noClaim` are in `memberIds`. */
const TOKEN_CLAIMS = {
  signedOut: null,
  noClaim: {},
  otherPair: { pairId: createPairId() },
  formerMember: { pairId: PAIR_ID },
  partner: { pairId: PAIR_ID },
  owner: { pairId: PAIR_ID },
};

export type Role = keyof typeof TOKEN_CLAIMS;
export const ROLES = Object.keys(TOKEN_CLAIMS) as Role[];

export function createRecordData(overrides: Record<string, unknown> = {}) {
  return { ...STORED_ENVELOPE, syncedAt: serverTimestamp(), ...overrides };
}

/** Rethrows any failure other than a denial, so that it cannot pass for one. */
export async function getAccessResult(request: Promise<unknown>) {
  try {
    await request;
    return 'allowed';
  } catch (error) {
    if ((error as { code?: string }).code === 'permission-denied') return 'denied';
    throw error;
  }
}

/** Registers the Jest hooks that load firestore.rules and store the two pairs. */
export function setUpRulesEnvironment() {
  const admin = getAdminFirestore(PROJECT_ID);
  let environment: RulesTestEnvironment;
  let clients: Map<Role, ReturnType<typeof createClient>>;

  function createClient(role: Role) {
    const claims = TOKEN_CLAIMS[role];
    if (claims === null) return environment.unauthenticatedContext().firestore();
    return environment.authenticatedContext(role, claims).firestore();
  }

  beforeAll(async () => {
    setLogLevel('silent');
    const rules = readFileSync(path.join(__dirname, '../../firestore.rules'), 'utf8');
    environment = await initializeTestEnvironment({
      projectId: PROJECT_ID,
      firestore: { host: LOOPBACK_HOST, port: EMULATOR_PORTS.firestore, rules },
    });
    clients = new Map(ROLES.map((role) => [role, createClient(role)]));
    await admin.doc(`pairs/${TOKEN_CLAIMS.otherPair.pairId}`).set({ memberIds: ['otherPair'] });
  });

  beforeEach(() => admin.doc(PAIR_PATH).set({ memberIds: ['owner', 'partner', 'noClaim'] }));

  afterAll(() => Promise.all([environment.cleanup(), closeAdminDatabases()]));

  return { admin, getClient: (role: Role) => clients.get(role)! };
}
