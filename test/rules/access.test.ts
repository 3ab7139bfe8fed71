import {
  createRecordData,
  getAccessResult,
  PAIR_PATH,
  RECORD_PATH,
  ROLES,
  setUpRulesEnvironment,
  STORED_ENVELOPE,
  type Role,
} from './rulesEnvironment';

const { admin, getClient } = setUpRulesEnvironment();

const OPERATIONS = ['get', 'list', 'create', 'update', 'delete'] as const;
type Operation = (typeof OPERATIONS)[number];

interface PathCase {
  name: string;
  path: string;
  /** What the client tries to write. */
  data: object;
  /** Every other combination is denied. */
  allowedRoles: Partial<Record<Operation, Role[]>>;
}

const MEMBERS: Role[] = ['owner', 'partner'];

const PATH_CASES: PathCase[] = [
  {
    name: 'pair',
    path: PAIR_PATH,
    data: { premiumExpiresAt: { owner: Number.MAX_SAFE_INTEGER } },
    allowedRoles: { get: [...MEMBERS, 'formerMember'] },
  },
  {
    name: 'record',
    path: RECORD_PATH,
    data: createRecordData(),
    allowedRoles: {
      get: MEMBERS,
      list: MEMBERS,
      create: ['owner'],
      update: ['owner'],
      delete: ['owner'],
    },
  },
  {
    name: 'event',
    path: `${PAIR_PATH}/events/nudge_${STORED_ENVELOPE.id}`,
    data: { kind: 'nudge', recordId: STORED_ENVELOPE.id, recipientIds: ['partner'], createdAt: 1 },
    allowedRoles: { get: MEMBERS, list: MEMBERS },
  },
  { name: 'blob', path: `${PAIR_PATH}/blobs/a`, data: { expiresAt: 1 }, allowedRoles: {} },
  { name: 'chunk', path: `${PAIR_PATH}/blobs/a/chunks/0`, data: { bytes: '' }, allowedRoles: {} },
  { name: 'entitlement', path: 'entitlements/owner', data: { plan: 'lifetime' }, allowedRoles: {} },
  {
    name: 'rate limit',
    path: 'rateLimits/owner_putBlob_0',
    data: { callCount: 0 },
    allowedRoles: {},
  },
  {
    name: 'unknown collection',
    path: `${PAIR_PATH}/other/owner`,
    data: { value: 1 },
    allowedRoles: {},
  },
];

function runOperation(role: Role, operation: Operation, { path, data }: PathCase) {
  const reference = getClient(role).doc(path);
  const requests = {
    get: () => reference.get({ source: 'server' }),
    list: () => reference.parent.get({ source: 'server' }),
    create: () => reference.set(data),
    update: () => reference.update(data),
    delete: () => reference.delete(),
  };
  return requests[operation]();
}

describe.each(PATH_CASES)('$name', (pathCase) => {
  describe.each(OPERATIONS)('%s', (operation) => {
    const roleCases = ROLES.map((role) => ({
      role,
      expected: pathCase.allowedRoles[operation]?.includes(role) ? 'allowed' : 'denied',
    }));

    beforeEach(async () => {
      if (operation === 'create') await admin.doc(pathCase.path).delete();
      else await admin.doc(pathCase.path).set(STORED_ENVELOPE, { merge: true });
    });

    it.each(roleCases)('is $expected for $role', async ({ role, expected }) => {
      expect(await getAccessResult(runOperation(role, operation, pathCase))).toBe(expected);
    });
  });
});

it.each(['records', 'events', 'blobs', 'chunks'])(
  'denies a query for %s across pairs',
  async (name) => {
    const request = getClient('owner').collectionGroup(name).get({ source: 'server' });

    expect(await getAccessResult(request)).toBe('denied');
  },
);

it('denies a former member adding itself to memberIds', async () => {
  const request = getClient('formerMember')
    .doc(PAIR_PATH)
    .update({ memberIds: ['formerMember'] });

  expect(await getAccessResult(request)).toBe('denied');
});

describe('after the pair is deleted', () => {
  beforeEach(() => admin.doc(PAIR_PATH).delete());

  it('lets a holder of the claim observe that it is missing', async () => {
    const snapshot = await getClient('owner').doc(PAIR_PATH).get({ source: 'server' });

    expect(snapshot.exists).toBe(false);
  });

  it('denies a record write', async () => {
    const request = getClient('owner').doc(RECORD_PATH).set(createRecordData());

    expect(await getAccessResult(request)).toBe('denied');
  });
});
