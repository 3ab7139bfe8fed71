/**
 * Pair membership. Each call signs in anonymously if no session exists, and rejects with a
 * `ServerError`. After `createPair` or `joinPair` resolves, the session has the `pairId` claim.
 */
export interface PairingApi {
  /** Returns the uid of the persisted session, without signing in. Works offline. */
  getUid: () => Promise<string | null>;
  createPair: (pairId: string) => Promise<{ uid: string; inviteExpiresAt: number }>;
  joinPair: (pairId: string) => Promise<{ uid: string }>;
  deletePair: (pairId: string) => Promise<void>;
}
