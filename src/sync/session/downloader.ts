import { createRetryingTask } from '../../async/retryingTask';
import { subscribeWithRetry } from '../../async/subscribeWithRetry';
import { yieldToEventLoop } from '../../async/yieldToEventLoop';
import { isLiveRecord, type RecordVersion } from '../../domain/records';
import { splitIntoChunks } from '../../domain/splitIntoChunks';
import type { PageToken, RecordDocument, RecordQuery } from '../../services/SyncTransport';
import type { Unsubscribe } from '../../services/Unsubscribe';
import { isMemberOf, updateMembership } from '../membership';
import { mergeRecord } from '../merge';
import { applyPartnerProfile } from '../pairing/partnerIdentity';
import { adoptStartDateUnlessConflicting, holdPartnerCouple } from '../pairing/startDateChoice';
import type { SessionContext } from '../SyncContext';
import type { DownloadProgress } from '../syncStatus';
import { advanceCursor, getResumeTimeMs } from './cursor';

/** Small enough that decrypting one chunk does not delay input noticeably. */
const CHUNK_SIZE = 50;

/** A larger backlog is read in pages, because a listener processes its whole result in one task. */
const MAX_LISTENER_BACKLOG_COUNT = 50;

/** An unreadable document is skipped, so that it blocks no other. */
function decryptDocuments(context: SessionContext, documents: RecordDocument[]): RecordVersion[] {
  return documents.flatMap(({ envelope }) => {
    const record = context.cipher.decryptRecord(envelope);
    if (!record) context.services.logger.logError(`Record ${envelope.id} is unreadable`);
    return record ?? [];
  });
}

function mergeRecords(context: SessionContext, remoteRecords: RecordVersion[]): Promise<void> {
  const { services, store, cipher } = context;
  return store.records.applyChanges(() => {
    // After unpairing, the rows may already belong to a new story.
    if (!isMemberOf(store, cipher.pairId)) return {};
    const nowMs = services.clock.getNowMs();
    return {
      rows: remoteRecords.flatMap(
        (record) => mergeRecord(store.records.getRow(record.id)?.record, record, nowMs) ?? [],
      ),
    };
  });
}

async function storeDocuments(context: SessionContext, documents: RecordDocument[]): Promise<void> {
  const { store, cipher } = context;
  const records = decryptDocuments(context, documents);
  const couple = records.find((record) => isLiveRecord(record, 'couple'));
  const profile = records.find((record) => isLiveRecord(record, 'profile'));

  const isCoupleHeld = couple && (await holdPartnerCouple(context, cipher.pairId, couple));
  await mergeRecords(
    context,
    isCoupleHeld ? records.filter((record) => record !== couple) : records,
  );
  if (profile) await applyPartnerProfile(store, cipher.pairId, profile);
}

/** Merges the documents of `partnerUid` into the store. This uid's own hold nothing newer. */
export function startDownloader(context: SessionContext, partnerUid: string): Unsubscribe {
  const { services, store, status, backend, cipher } = context;
  let isStopped = false;
  let stopListener: Unsubscribe | undefined;

  function getCursor(): number[] {
    return store.pairing.getState().membership?.cursor ?? [];
  }

  function getResumeQuery(): RecordQuery {
    return { ownerUid: partnerUid, sinceMs: getResumeTimeMs(getCursor()) };
  }

  /** The cursor moves only after all of `documents` are stored, so a crash repeats them. */
  async function storeInChunks(
    documents: RecordDocument[],
    initialProgress: DownloadProgress,
  ): Promise<void> {
    for (const [index, chunk] of splitIntoChunks(documents, CHUNK_SIZE).entries()) {
      const storedCount = initialProgress.storedCount + index * CHUNK_SIZE;
      if (storedCount > 0) {
        // The partner may have uploaded more documents since they were counted.
        const totalCount = Math.max(initialProgress.totalCount, storedCount + chunk.length);
        status.setState({ downloadProgress: { storedCount, totalCount } });
        await yieldToEventLoop();
      }
      await storeDocuments(context, chunk);
      if (isStopped) return;
    }
    const cursor = advanceCursor(
      getCursor(),
      documents.map(({ syncedAt }) => syncedAt),
    );
    await updateMembership(store, cipher.pairId, { cursor });
  }

  async function downloadLargeBacklog(): Promise<void> {
    const query = getResumeQuery();
    const totalCount = await backend.transport.countRecords(cipher.pairId, query);
    if (isStopped || totalCount <= MAX_LISTENER_BACKLOG_COUNT) return;

    let storedCount = 0;
    let pageToken: PageToken | null = null;
    status.setState({ downloadProgress: { storedCount, totalCount } });
    do {
      const page = await backend.transport.readRecordPage(cipher.pairId, query, pageToken);
      if (isStopped) return;
      await storeInChunks(page.documents, { storedCount, totalCount });
      storedCount += page.documents.length;
      pageToken = page.nextPageToken;
    } while (pageToken && !isStopped);
  }

  async function storeSnapshot(documents: RecordDocument[]): Promise<void> {
    await storeInChunks(documents, { storedCount: 0, totalCount: documents.length });
    if (isStopped) return;
    await adoptStartDateUnlessConflicting(context);
    if (!isStopped) status.setState({ isCaughtUp: true, downloadProgress: null });
  }

  function startListener(): Unsubscribe {
    return subscribeWithRetry<RecordDocument[]>(
      services,
      (observer) => backend.transport.subscribeToRecords(cipher.pairId, getResumeQuery(), observer),
      storeSnapshot,
    );
  }

  const backlogTask = createRetryingTask(services, 'download the backlog', async () => {
    await downloadLargeBacklog();
    if (!isStopped) stopListener = startListener();
  });
  backlogTask.requestRun();

  return () => {
    isStopped = true;
    backlogTask.stopTask();
    stopListener?.();
  };
}
