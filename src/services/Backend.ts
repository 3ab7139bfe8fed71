import type { BlobStore } from './BlobStore';
import type { PairingApi } from './PairingApi';
import type { PurchaseApi } from './PurchaseApi';
import type { PushGateway } from './PushGateway';
import type { SyncTransport } from './SyncTransport';

export interface Backend {
  pairingApi: PairingApi;
  transport: SyncTransport;
  purchaseApi: PurchaseApi;
  pushGateway: PushGateway;
  blobStore: BlobStore;
}

/** Evaluates and initialises the backend on the first call, and returns the same one afterwards. */
export type BackendLoader = () => Promise<Backend>;
