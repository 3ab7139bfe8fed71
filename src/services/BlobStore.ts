export interface PutBlobOptions {
  ttlMs: number;
  /** Receives the uploaded fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Encrypted media of the session's pair. Each call rejects with a `ServerError`. */
export interface BlobStore {
  /** Returns the `blobRef`. */
  putBlob: (bytes: Uint8Array, options: PutBlobOptions) => Promise<string>;
  /** Rejects with `not-found` when the blob is expired or deleted. */
  getBlob: (blobRef: string) => Promise<Uint8Array>;
  /** Starts the viewing period, once, and returns the server's expiry time. */
  startBlobExpiry: (blobRef: string) => Promise<{ expiresAt: number }>;
  deleteBlob: (blobRef: string) => Promise<void>;
}
