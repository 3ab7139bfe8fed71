import { INVITE_TTL_MS } from '../../../contract/limits';
import { closeAdminDatabases } from '../../emulator/adminDatabase';
import { createPairId } from '../../emulator/sampleValues';
import { createHandlerServer } from './handlerServer';

let server: ReturnType<typeof createHandlerServer>;

beforeEach(() => {
  server = createHandlerServer();
});
afterEach(closeAdminDatabases);

describe('createPair', () => {
  it('stores an invite that expires after 24 hours', async () => {
    const { pairId, creator } = await server.createInvite();

    expect(await server.readDocument(`pairs/${pairId}`)).toEqual({
      memberIds: [creator.uid],
      inviteExpiresAt: server.clock.getNowMs() + INVITE_TTL_MS,
      premiumExpiresAt: {},
    });
  });

  it("returns a token with the caller's uid and the pairId claim", async () => {
    const pairId = createPairId();
    const creator = server.createCaller();

    const { customToken } = await creator.callFunction('createPair', { pairId });

    expect(JSON.parse(customToken)).toEqual({ uid: creator.uid, pairId });
  });

  it('does not extend the invite when repeated', async () => {
    const { pairId, creator } = await server.createInvite();
    const inviteExpiresAt = server.clock.getNowMs() + INVITE_TTL_MS;
    server.clock.advanceTime(1000);

    expect(await creator.callFunction('createPair', { pairId })).toMatchObject({ inviteExpiresAt });
  });

  it("refuses another uid's pairId", async () => {
    const { pairId } = await server.createInvite();

    const call = server.createCaller().callFunction('createPair', { pairId });

    await expect(call).rejects.toMatchObject({ code: 'failed-precondition' });
  });

  it.each([null, {}, { pairId: 'short' }, { pairId: 'a/records/b' }])(
    'refuses the request %j',
    async (data) => {
      const call = server.createCaller().callFunction('createPair', data);

      await expect(call).rejects.toMatchObject({ code: 'invalid-argument' });
    },
  );
});

describe('joinPair', () => {
  const NOT_FOUND_ERROR = { code: 'not-found', message: 'pairId has no open invite' };

  function joinAsNewUser(pairId: string) {
    return server.createCaller().callFunction('joinPair', { pairId });
  }

  it('adds the second member and ends the invite', async () => {
    const { pairId, creator, joiner } = await server.createJoinedPair();

    expect(await server.readDocument(`pairs/${pairId}`)).toMatchObject({
      memberIds: [creator.uid, joiner.uid],
      inviteExpiresAt: null,
    });
  });

  it('returns a token to an existing member', async () => {
    const { pairId, joiner } = await server.createJoinedPair();

    const { customToken } = await joiner.callFunction('joinPair', { pairId });

    expect(JSON.parse(customToken)).toEqual({ uid: joiner.uid, pairId });
  });

  it('does not add the creator a second time', async () => {
    const { pairId, creator } = await server.createInvite();

    await creator.callFunction('joinPair', { pairId });

    expect(await server.readPairField(pairId, 'memberIds')).toEqual([creator.uid]);
  });

  it('refuses an unknown pair', async () => {
    await expect(joinAsNewUser(createPairId())).rejects.toMatchObject(NOT_FOUND_ERROR);
  });

  it('refuses an expired invite with the same error', async () => {
    const { pairId } = await server.createInvite();
    server.clock.advanceTime(INVITE_TTL_MS);

    await expect(joinAsNewUser(pairId)).rejects.toMatchObject(NOT_FOUND_ERROR);
  });

  it('refuses a full pair with the same error', async () => {
    const { pairId } = await server.createJoinedPair();

    await expect(joinAsNewUser(pairId)).rejects.toMatchObject(NOT_FOUND_ERROR);
  });

  it('accepts exactly one of two concurrent joiners', async () => {
    const { pairId } = await server.createInvite();

    const results = await Promise.allSettled([joinAsNewUser(pairId), joinAsNewUser(pairId)]);

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: NOT_FOUND_ERROR },
    ]);
  });

  it('leaves the invite open when token signing fails', async () => {
    const { pairId, creator } = await server.createInvite();
    server.auth.createCustomToken = () => Promise.reject(new Error('Signing failed'));

    await expect(joinAsNewUser(pairId)).rejects.toThrow('Signing failed');

    expect(await server.readPairField(pairId, 'memberIds')).toEqual([creator.uid]);
  });
});
