export interface RandomSource {
  /** Returns cryptographically secure random bytes. */
  getRandomBytes: (byteCount: number) => Uint8Array;
}
