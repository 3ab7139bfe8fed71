import { buildMomentData, createRecordId } from '../../../test/builders';
import {
  createPairedRuntimes,
  openInvitation,
  restartDevice,
  START_DATE,
  startDevice,
  waitUntilSynced,
  type FakeDevice,
} from '../../../test/devices/pairedRuntimes';
import { setOnline } from '../../../test/devices/partnerDevices';
import { createFakeServer } from '../../../test/fakes/fakeBackend';
import { FAKE_PAGE_SIZE } from '../../../test/fakes/fakeTransport';
import { MAX_RETRY_DELAY_MS } from '../../async/backoff';
import { waitForState } from '../../async/waitForState';
import { yieldToEventLoop } from '../../async/yieldToEventLoop';
import { DAY_MS, MINUTE_MS } from '../../domain/durations';
import { selectCouple } from '../../store/selectors';
import type { DownloadProgress } from '../syncStatus';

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

describe('a backlog of several pages', () => {
  const MOMENT_COUNT = 248;
  /** The moments, the `couple` record and the creator's profile. */
  const DOCUMENT_COUNT = MOMENT_COUNT + 2;

  async function setUpBacklog() {
    const server = createFakeServer();
    const creator = await startDevice(server);
    const joiner = await startDevice(server, { startDate: null });
    const code = await openInvitation(creator);
    await saveMoments(creator, MOMENT_COUNT);
    return { server, creator, joiner, joinPair: () => joiner.runtime.sync.pairing.joinPair(code) };
  }

  function recordProgress({ runtime }: FakeDevice) {
    const reports = new Set<DownloadProgress>();
    runtime.sync.status.subscribe(({ downloadProgress }) => {
      if (downloadProgress) reports.add(downloadProgress);
    });
    return reports;
  }

  function waitForStoredCount({ runtime }: FakeDevice, storedCount: number) {
    return waitForState(
      runtime.sync.status,
      ({ downloadProgress }) => downloadProgress?.storedCount === storedCount,
      MINUTE_MS,
    );
  }

  it('reports progress against the whole backlog, starting at zero', async () => {
    const { joiner, joinPair } = await setUpBacklog();
    const reports = recordProgress(joiner);

    await joinPair();
    await waitUntilSynced(joiner);

    expect([...reports]).toEqual(
      [0, 50, 100, 150, 200].map((storedCount) => ({ storedCount, totalCount: DOCUMENT_COUNT })),
    );
  });

  it('raises totalCount when the partner uploads during the download', async () => {
    const { creator, joiner, joinPair } = await setUpBacklog();
    const reports = recordProgress(joiner);
    await joinPair();
    await waitForStoredCount(joiner, FAKE_PAGE_SIZE);

    await saveMoments(creator, 100);
    await waitUntilSynced(joiner);

    expect([...reports].at(-1)?.totalCount).toBe(DOCUMENT_COUNT + 100);
  });

  it('is not caught up between pages', async () => {
    const { joiner, joinPair } = await setUpBacklog();

    await joinPair();
    const status = await waitForStoredCount(joiner, FAKE_PAGE_SIZE);

    expect(status.isCaughtUp).toBe(false);
  });

  it('starts the listener after the stored pages', async () => {
    const { joiner, joinPair } = await setUpBacklog();

    await joinPair();
    await waitUntilSynced(joiner);

    expect(joiner.backend.transport.documentReadCount).toBeLessThan(DOCUMENT_COUNT + 10);
  });

  it('starts after a count has failed', async () => {
    jest.useFakeTimers();
    const { joiner, joinPair } = await setUpBacklog();
    joiner.backend.transport.isCountUnavailable = true;
    await joinPair();
    await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

    joiner.backend.transport.isCountUnavailable = false;
    await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

    expect(countMoments(joiner)).toBe(MOMENT_COUNT);
  });

  it('continues after a page read has failed', async () => {
    jest.useFakeTimers();
    const { joiner, joinPair } = await setUpBacklog();
    joiner.backend.transport.isNextPageUnavailable = true;

    await joinPair();
    await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

    expect(countMoments(joiner)).toBe(MOMENT_COUNT);
  });

  it('reads no further page after disconnecting', async () => {
    const { joiner, joinPair } = await setUpBacklog();
    await joinPair();
    await waitForStoredCount(joiner, 50);
    joiner.backend.transport.documentReadCount = 0;

    joiner.runtime.stopRuntime();
    await yieldToEventLoop();

    expect(joiner.backend.transport.documentReadCount).toBe(0);
  });

  it('stores the rest of an interrupted page after a restart', async () => {
    const { joiner, joinPair } = await setUpBacklog();
    await joinPair();
    await waitForStoredCount(joiner, FAKE_PAGE_SIZE + 50);

    await restartDevice(joiner);

    expect(countMoments(joiner)).toBe(MOMENT_COUNT);
  });

  it('does not reread the stored pages after a restart', async () => {
    const { joiner, joinPair } = await setUpBacklog();
    await joinPair();
    await waitForStoredCount(joiner, 2 * FAKE_PAGE_SIZE);
    joiner.backend.transport.documentReadCount = 0;

    await restartDevice(joiner);

    expect(joiner.backend.transport.documentReadCount).toBeLessThan(FAKE_PAGE_SIZE);
  });

  it('loses no document when it restarts between pages of equal syncedAt', async () => {
    const { server, joiner, joinPair } = await setUpBacklog();
    for (const document of server.database.listDocuments()) {
      document.syncedAt = server.clock.getNowMs();
    }
    await joinPair();
    await waitForStoredCount(joiner, FAKE_PAGE_SIZE);

    await restartDevice(joiner);

    expect(countMoments(joiner)).toBe(MOMENT_COUNT);
  });

  it('adopts the start date of a page that was stored before a restart', async () => {
    const { joiner, joinPair } = await setUpBacklog();
    await joinPair();
    await waitForStoredCount(joiner, FAKE_PAGE_SIZE);

    await restartDevice(joiner);

    expect(selectCouple(joiner.runtime.store)?.startDate).toBe(START_DATE);
  });
});
