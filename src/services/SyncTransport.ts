import type { Envelope } from '../../contract/envelope';
import type { PairDocument } from '../../contract/pair';
import type { ServerError } from '../../contract/ServerError';
import type { Unsubscribe } from './Unsubscribe';

/** Receives server snapshots only, never cached ones. `onError` ends the subscription. */
export interface SnapshotObserver<Snapshot> {
  onSnapshot: (snapshot: Snapshot) => void;
  onError: (error: ServerError) => void;
}

/** Selects the documents that `ownerUid` wrote with `syncedAt >= sinceMs`. */
export interface RecordQuery {
  ownerUid: string;
  sinceMs: number;
}

export interface RecordDocument {
  /** The server time of the write, in epoch milliseconds. */
  syncedAt: number;
  envelope: Envelope;
}

/** A position in a query's results. Only the transport that returned it can interpret it. */
export type PageToken = object;

export interface RecordPage {
  documents: RecordDocument[];
  /** `null` on the last page, which may be empty. */
  nextPageToken: PageToken | null;
}

export interface SyncTransport {
  /** The snapshot is `null` when the pair does not exist. */
  subscribeToPair: (pairId: string, observer: SnapshotObserver<PairDocument | null>) => Unsubscribe;
  /**
   * The first snapshot holds every document that matches `query` and may be empty. Later
   * snapshots hold added and modified documents. Removals are not reported.
   */
  subscribeToRecords: (
    pairId: string,
    query: RecordQuery,
    observer: SnapshotObserver<RecordDocument[]>,
  ) => Unsubscribe;
  /** Counts the server's documents that match `query`. Rejects while offline. */
  countRecords: (pairId: string, query: RecordQuery) => Promise<number>;
  /** Reads in `syncedAt` order, from the start if `pageToken` is `null`. Rejects while offline. */
  readRecordPage: (
    pairId: string,
    query: RecordQuery,
    pageToken: PageToken | null,
  ) => Promise<RecordPage>;
  /** Writes this uid's document. Resolves on acknowledgement; does not settle while offline. */
  writeRecord: (envelope: Envelope) => Promise<void>;
  /** Deletes this uid's document. Settles like `writeRecord`. */
  deleteRecord: (pairId: string, recordId: string) => Promise<void>;
  /** Reconnects now instead of waiting for the transport's own back-off. */
  restartConnection: () => Promise<void>;
}
