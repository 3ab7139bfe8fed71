import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { MAX_BLOB_BYTES, MAX_BLOB_TTL_MS, OPENED_BLOB_TTL_MS } from '../../contract/limits';
import { ServerError, type ServerErrorCode } from '../../contract/ServerError';
import type { BlobStore } from '../../src/services/BlobStore';
import type { Clock } from '../../src/services/Clock';
import { simulateRequest } from './simulateRequest';

interface StoredBlob {
  bytes: Uint8Array;
  expiresAt: number;
  isOpened: boolean;
}

export interface FakeBlobStore extends BlobStore {
  readonly blobs: Map<string, StoredBlob>;
  /** While set, every call rejects with this code. */
  failureCode: ServerErrorCode | null;
}

/** An in-memory `BlobStore`. It enforces size and expiry, but neither membership nor Premium. */
export function createFakeBlobStore(clock: Pick<Clock, 'getNowMs'>): FakeBlobStore {
  const blobs = new Map<string, StoredBlob>();

  function getUnexpiredBlob(blobRef: string): StoredBlob {
    const blob = blobs.get(blobRef);
    if (!blob || blob.expiresAt <= clock.getNowMs()) {
      throw new ServerError('not-found', `Blob ${blobRef} is missing or expired`);
    }
    return blob;
  }

  const blobStore: FakeBlobStore = {
    blobs,
    failureCode: null,

    async putBlob(bytes, { ttlMs, onProgress }) {
      await simulateRequest(blobStore.failureCode);
      if (bytes.length > MAX_BLOB_BYTES || ttlMs > MAX_BLOB_TTL_MS) {
        const message = `byteCount ${bytes.length} or ttlMs ${ttlMs} exceeds its limit`;
        throw new ServerError('invalid-argument', message);
      }
      const blobRef = bytesToHex(sha256(bytes));
      const blob = { bytes: bytes.slice(), expiresAt: clock.getNowMs() + ttlMs, isOpened: false };
      if (!blobs.has(blobRef)) blobs.set(blobRef, blob);
      onProgress?.(1);
      return blobRef;
    },

    async getBlob(blobRef) {
      await simulateRequest(blobStore.failureCode);
      return getUnexpiredBlob(blobRef).bytes.slice();
    },

    async startBlobExpiry(blobRef) {
      await simulateRequest(blobStore.failureCode);
      const blob = getUnexpiredBlob(blobRef);
      if (!blob.isOpened) {
        blob.isOpened = true;
        blob.expiresAt = clock.getNowMs() + OPENED_BLOB_TTL_MS;
      }
      return { expiresAt: blob.expiresAt };
    },

    async deleteBlob(blobRef) {
      await simulateRequest(blobStore.failureCode);
      blobs.delete(blobRef);
    },
  };
  return blobStore;
}
