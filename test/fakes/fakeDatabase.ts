import { getPairExpiresAt, type VerifiedPurchase } from '../../contract/entitlement';
import type { Envelope } from '../../contract/envelope';
import { INVITE_TTL_MS } from '../../contract/limits';
import type { PairDocument } from '../../contract/pair';
import { ServerError } from '../../contract/ServerError';
import type { Clock } from '../../src/services/Clock';
import type { RecordDocument } from '../../src/services/SyncTransport';
import { createEmitter } from './emitter';

export type StoredDocument = RecordDocument & { ownerUid: string };
export type FakeDatabase = ReturnType<typeof createFakeDatabase>;

interface StoredPair {
  memberIds: string[];
  inviteExpiresAt: number;
  documents: Map<string, StoredDocument>;
}

/** The server's pairs, records and purchases, with the checks of its rules and functions. */
export function createFakeDatabase(clock: Pick<Clock, 'getNowMs'>) {
  const pairs = new Map<string, StoredPair>();
  const purchasesByUid = new Map<string, VerifiedPurchase>();
  const pairChanges = createEmitter();
  const documentWrites = createEmitter<StoredDocument>();
  let latestSyncedAt = 0;

  const isMember = (uid: string, pairId: string) => !!pairs.get(pairId)?.memberIds.includes(uid);

  function getMemberDocuments(uid: string, pairId: string) {
    if (!isMember(uid, pairId))
      throw new ServerError('permission-denied', `${uid} is not a member`);
    return pairs.get(pairId)!.documents;
  }

  return {
    pairs,
    isMember,
    subscribeToPairChanges: pairChanges.subscribe,
    subscribeToDocumentWrites: documentWrites.subscribe,
    listDocuments: () => [...pairs.values()].flatMap(({ documents }) => [...documents.values()]),

    getPair(pairId: string): PairDocument | null {
      const memberIds = pairs.get(pairId)?.memberIds;
      if (!memberIds) return null;
      const expiries = [...purchasesByUid]
        .filter(([uid]) => memberIds.includes(uid))
        .map(([uid, purchase]) => [uid, getPairExpiresAt(purchase)]);
      return { memberIds: [...memberIds], premiumExpiresAt: Object.fromEntries(expiries) };
    },

    createPair(uid: string, pairId: string) {
      const inviteExpiresAt = clock.getNowMs() + INVITE_TTL_MS;
      pairs.set(pairId, { memberIds: [uid], inviteExpiresAt, documents: new Map() });
      return { uid, inviteExpiresAt };
    },

    joinPair(uid: string, pairId: string) {
      if (isMember(uid, pairId)) return { uid };
      const pair = pairs.get(pairId);
      if (pair?.memberIds.length !== 1 || pair.inviteExpiresAt <= clock.getNowMs()) {
        throw new ServerError('not-found', 'pairId has no open invitation');
      }
      pair.memberIds.push(uid);
      pairChanges.emit();
      return { uid };
    },

    deletePair(uid: string, pairId: string) {
      if (!pairs.has(pairId)) return;
      getMemberDocuments(uid, pairId).clear();
      pairs.delete(pairId);
      pairChanges.emit();
    },

    deleteExpiredInvitations() {
      for (const [pairId, { memberIds, inviteExpiresAt }] of pairs) {
        if (memberIds.length === 1 && inviteExpiresAt <= clock.getNowMs()) pairs.delete(pairId);
      }
      pairChanges.emit();
    },

    assignPurchase(uid: string, purchase: VerifiedPurchase, isRefresh: boolean) {
      for (const [ownerUid, { purchaseId }] of purchasesByUid) {
        if (ownerUid === uid || purchaseId !== purchase.purchaseId) continue;
        if (isRefresh) return false;
        purchasesByUid.delete(ownerUid);
      }
      purchasesByUid.set(uid, purchase);
      pairChanges.emit();
      return true;
    },

    writeDocument(ownerUid: string, envelope: Envelope) {
      const documents = getMemberDocuments(ownerUid, envelope.pairId);
      const documentId = `${ownerUid}_${envelope.id}`;
      if (envelope.updatedAt < (documents.get(documentId)?.envelope.updatedAt ?? 0)) {
        throw new ServerError('permission-denied', `updatedAt of ${documentId} decreased`);
      }
      latestSyncedAt = Math.max(clock.getNowMs(), latestSyncedAt + 1);
      const document = { ownerUid, syncedAt: latestSyncedAt, envelope };
      documents.set(documentId, document);
      documentWrites.emit(document);
    },

    deleteDocument(ownerUid: string, pairId: string, recordId: string) {
      getMemberDocuments(ownerUid, pairId).delete(`${ownerUid}_${recordId}`);
    },
  };
}
