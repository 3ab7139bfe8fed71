import { randomUUID } from 'node:crypto';
import { closeEmulatorClients, type EmulatorClient } from '../../emulator/emulatorClient';
import { createPairedClients } from '../../emulator/pairedClients';
import { createSnapshotQueue } from './snapshotQueue';

const recordId = randomUUID();

afterEach(closeEmulatorClients);

function observeEvents(client: EmulatorClient, pairId: string) {
  const snapshots = createSnapshotQueue();
  client.pushGateway.subscribeToEvents(pairId, snapshots);
  return snapshots;
}

it('delivers a new event to the partner', async () => {
  const { pairId, creator, joiner } = await createPairedClients();
  const snapshots = observeEvents(joiner, pairId);
  await snapshots.readNext();

  await creator.pushGateway.sendEvent(pairId, { kind: 'nudge', recordId });

  expect(await snapshots.readNext()).toEqual([
    { id: `nudge_${recordId}`, kind: 'nudge', recordId, createdAt: expect.any(Number) },
  ]);
});

it('delivers stored events oldest first', async () => {
  const { pairId, creator, joiner } = await createPairedClients();
  await creator.pushGateway.sendEvent(pairId, { kind: 'nudge', recordId });
  await creator.pushGateway.sendEvent(pairId, { kind: 'flower', recordId });

  expect(await observeEvents(joiner, pairId).readNext()).toMatchObject([
    { kind: 'nudge' },
    { kind: 'flower' },
  ]);
});

it('delivers only a match to its own sender', async () => {
  const { pairId, creator } = await createPairedClients();
  await creator.pushGateway.sendEvent(pairId, { kind: 'nudge', recordId });
  await creator.pushGateway.sendEvent(pairId, {
    kind: 'match',
    recordId,
    matchFlag: 'a'.repeat(32),
  });

  expect(await observeEvents(creator, pairId).readNext()).toMatchObject([{ kind: 'match' }]);
});
