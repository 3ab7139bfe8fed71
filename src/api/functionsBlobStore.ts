import { base64 } from '@scure/base';
import { MINUTE_MS } from '../domain/durations';
import type { BlobStore } from '../services/BlobStore';
import type { FunctionsClient } from './functionsClient';

/** Sufficient for the largest blob at 300 kbit/s. */
const TRANSFER_TIMEOUT_MS = 2 * MINUTE_MS;

export function createFunctionsBlobStore({ callFunction }: FunctionsClient): BlobStore {
  return {
    async putBlob(bytes, { ttlMs, onProgress }) {
      const request = { base64: base64.encode(bytes), ttlMs };
      const options = { timeoutMs: TRANSFER_TIMEOUT_MS, onProgress };
      return (await callFunction('putBlob', request, options)).blobRef;
    },

    async getBlob(blobRef) {
      const reply = await callFunction('getBlob', { blobRef }, { timeoutMs: TRANSFER_TIMEOUT_MS });
      return base64.decode(reply.base64);
    },

    startBlobExpiry: (blobRef) => callFunction('startBlobExpiry', { blobRef }),

    async deleteBlob(blobRef) {
      await callFunction('deleteBlob', { blobRef });
    },
  };
}
