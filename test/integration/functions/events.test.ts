import { randomUUID } from 'node:crypto';
import { closeAdminDatabases } from '../../emulator/adminDatabase';
import { createHandlerServer } from './handlerServer';

const recordId = randomUUID();
const NUDGE_EVENT = { kind: 'nudge', recordId };

let server: ReturnType<typeof createHandlerServer>;

beforeEach(() => {
  server = createHandlerServer();
});
afterEach(closeAdminDatabases);

async function readEvents(pairId: string) {
  const { docs } = await server.firestore.collection(`pairs/${pairId}/events`).get();
  return docs.map((document) => ({ id: document.id, ...document.data() }));
}

it.each(['nudge', 'flower', 'media', 'kept'])(
  'addresses a %s event to the partner',
  async (kind) => {
    const { pairId, creator, joiner } = await server.createJoinedPair();

    await creator.callFunction('sendEvent', { pairId, event: { kind, recordId } });

    const createdAt = server.clock.getNowMs();
    expect(await readEvents(pairId)).toEqual([
      { id: `${kind}_${recordId}`, kind, recordId, recipientIds: [joiner.uid], createdAt },
    ]);
  },
);

it('stores one event for a match that both members report concurrently', async () => {
  const { pairId, creator, joiner } = await server.createJoinedPair();
  const event = { kind: 'match', recordId, matchFlag: 'a'.repeat(32) };

  await Promise.all(
    [creator, joiner].map((member) => member.callFunction('sendEvent', { pairId, event })),
  );

  expect(await readEvents(pairId)).toMatchObject([
    { id: event.matchFlag, recipientIds: [creator.uid, joiner.uid] },
  ]);
});

it('leaves an event unchanged when it is sent again', async () => {
  const { pairId, creator } = await server.createJoinedPair();
  await creator.callFunction('sendEvent', { pairId, event: NUDGE_EVENT });
  const expectedEvents = await readEvents(pairId);
  server.clock.advanceTime(1000);

  await creator.callFunction('sendEvent', { pairId, event: NUDGE_EVENT });

  expect(await readEvents(pairId)).toEqual(expectedEvents);
});

it('stores 30 concurrent nudges', async () => {
  const { pairId, creator } = await server.createJoinedPair();
  const events = Array.from({ length: 30 }, () => ({ kind: 'nudge', recordId: randomUUID() }));

  await Promise.all(events.map((event) => creator.callFunction('sendEvent', { pairId, event })));

  expect(await readEvents(pairId)).toHaveLength(30);
});

it('refuses a holder of the claim who is not a member', async () => {
  const { pairId } = await server.createJoinedPair();

  const call = server
    .createCaller(pairId)
    .callFunction('sendEvent', { pairId, event: NUDGE_EVENT });

  await expect(call).rejects.toMatchObject({ code: 'permission-denied' });
});

it('refuses a member of another pair', async () => {
  const { pairId } = await server.createJoinedPair();
  const otherPair = await server.createJoinedPair();

  const call = otherPair.creator.callFunction('sendEvent', { pairId, event: NUDGE_EVENT });

  await expect(call).rejects.toMatchObject({ code: 'permission-denied' });
});

it.each([
  ['an unknown kind', { kind: 'message', recordId }],
  ['a recordId that is not a UUID', { kind: 'nudge', recordId: 'I miss you' }],
  ['a match without matchFlag', { kind: 'match', recordId }],
])('refuses %s', async (_, event) => {
  const { pairId, creator } = await server.createJoinedPair();

  const call = creator.callFunction('sendEvent', { pairId, event });

  await expect(call).rejects.toMatchObject({ code: 'invalid-argument' });
});
