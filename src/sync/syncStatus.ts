import type { PairDocument } from '../../contract/pair';
import type { Backend } from '../services/Backend';

export interface PairConnection {
  pairId: string;
  uid: string;
  /** The latest server snapshot of the pair. */
  pair: PairDocument;
  backend: Backend;
}

export interface DownloadProgress {
  storedCount: number;
  totalCount: number;
}

export interface SyncStatus {
  /** The operating system's view. The server may still be unreachable. */
  isOnline: boolean;
  /** Whether a row or a call of the current pair awaits the server. */
  hasPendingChanges: boolean;
  /** `null` without a pair, offline, in the background, and until the server first answers. */
  connection: PairConnection | null;
  /** Whether this connection has stored its first snapshot of the partner's records. */
  isCaughtUp: boolean;
  /** Present while a backlog or snapshot of several chunks is being stored. */
  downloadProgress: DownloadProgress | null;
}

export const DISCONNECTED_STATUS = {
  connection: null,
  isCaughtUp: false,
  downloadProgress: null,
} satisfies Partial<SyncStatus>;

export const INITIAL_STATUS: SyncStatus = {
  ...DISCONNECTED_STATUS,
  isOnline: true,
  hasPendingChanges: false,
};
