import { buildMomentData, createRecordId } from '../../../test/builders';
import {
  createPairedRuntimes,
  restartDevice,
  waitUntilSynced,
  type FakeDevice,
} from '../../../test/devices/pairedRuntimes';
import { setOnline } from '../../../test/devices/partnerDevices';
import { MAX_RETRY_DELAY_MS } from '../../async/backoff';
import { DAY_MS, MINUTE_MS } from '../../domain/durations';

afterEach(() => jest.useRealTimers());

async function saveMoments(device: FakeDevice, momentCount: number) {
  for (let index = 0; index < momentCount; index += 1) {
    await device.runtime.store.createRecord('moment', buildMomentData());
  }
  await waitUntilSynced(device);
}

function countMoments({ runtime }: FakeDevice) {
  return runtime.store.records.listRecords('moment').length;
}

it('stores the documents that accompany an unreadable one', async () => {
  const { first, second } = await createPairedRuntimes();
  const { transport } = first.backend;
  second.services.network.setOnline(false);
  await transport.writeRecord({ ...transport.sentEnvelopes[0]!, id: createRecordId(1) });
  await saveMoments(first, 1);

  await setOnline(second, true);

  expect(countMoments(second)).toBe(1);
});

it('receives a snapshot again after storage refused it', async () => {
  jest.useFakeTimers();
  const { first, second } = await createPairedRuntimes();
  second.services.storage.isFull = true;
  await saveMoments(first, 10);
  second.services.storage.isFull = false;
  await saveMoments(first, 10);

  await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

  expect(countMoments(second)).toBe(20);
});

it('receives a document that committed late with an earlier syncedAt', async () => {
  const { server, first, second } = await createPairedRuntimes();
  second.services.network.setOnline(false);
  await saveMoments(first, 1);
  server.database.listDocuments().at(-1)!.syncedAt -= 4 * MINUTE_MS;

  await setOnline(second, true);

  expect(countMoments(second)).toBe(1);
});

it('reports progress while it stores a large snapshot', async () => {
  const { first, second } = await createPairedRuntimes();
  second.services.network.setOnline(false);
  await saveMoments(first, 120);
  const storedCounts = new Set();
  second.runtime.sync.status.subscribe(({ downloadProgress }) => {
    if (downloadProgress) storedCounts.add(downloadProgress.storedCount);
  });

  await setOnline(second, true);

  expect([...storedCounts]).toEqual([50, 100]);
});

it.each(['uploaded', 'downloaded'])('does not reread 100 documents that it %s', async (role) => {
  const { first, second, advanceTime } = await createPairedRuntimes();
  await saveMoments(role === 'uploaded' ? second : first, 100);
  second.runtime.stopRuntime();
  await advanceTime(DAY_MS);
  await saveMoments(first, 10);
  second.backend.transport.documentReadCount = 0;

  await restartDevice(second);

  expect(countMoments(second)).toBe(110);
  expect(second.backend.transport.documentReadCount).toBeLessThan(20);
});
