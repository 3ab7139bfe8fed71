import { subscribeWithRetry } from '../../async/subscribeWithRetry';
import { yieldToEventLoop } from '../../async/yieldToEventLoop';
import { isLiveRecord, type RecordVersion } from '../../domain/records';
import { splitIntoChunks } from '../../domain/splitIntoChunks';
import type { RecordDocument } from '../../services/SyncTransport';
import type { Unsubscribe } from '../../services/Unsubscribe';
import { isMemberOf, updateMembership } from '../membership';
import { mergeRecord } from '../merge';
import { applyPartnerProfile } from '../pairing/partnerIdentity';
import { adoptStartDateUnlessConflicting, holdPartnerCouple } from '../pairing/startDateChoice';
import type { SessionContext } from '../SyncContext';
import { advanceCursor, getResumeTimeMs } from './cursor';

/** Small enough that decrypting one chunk does not delay input noticeably. */
const CHUNK_SIZE = 50;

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

  function getCursor(): number[] {
    return store.pairing.getState().membership?.cursor ?? [];
  }

  /** The cursor moves only after the whole snapshot is stored, so a crash repeats the snapshot. */
  async function storeSnapshot(documents: RecordDocument[]): Promise<void> {
    for (const [index, chunk] of splitIntoChunks(documents, CHUNK_SIZE).entries()) {
      if (index > 0) {
        const downloadProgress = { storedCount: index * CHUNK_SIZE, totalCount: documents.length };
        status.setState({ downloadProgress });
        await yieldToEventLoop();
      }
      await storeDocuments(context, chunk);
      if (isStopped) return;
    }
    await adoptStartDateUnlessConflicting(context);
    const cursor = advanceCursor(
      getCursor(),
      documents.map(({ syncedAt }) => syncedAt),
    );
    await updateMembership(store, cipher.pairId, { cursor });
    if (!isStopped) status.setState({ isCaughtUp: true, downloadProgress: null });
  }

  const unsubscribe = subscribeWithRetry<RecordDocument[]>(
    services,
    (observer) => {
      const query = { ownerUid: partnerUid, sinceMs: getResumeTimeMs(getCursor()) };
      return backend.transport.subscribeToRecords(cipher.pairId, query, observer);
    },
    storeSnapshot,
  );

  return () => {
    isStopped = true;
    unsubscribe();
  };
}
