export type ServerErrorCode =
  /** The request timed out or the server is unreachable. */
  | 'unavailable'
  | 'not-found'
  | 'permission-denied'
  | 'unauthenticated'
  | 'invalid-argument'
  | 'failed-precondition'
  /** The caller exceeded a rate limit. */
  | 'resource-exhausted'
  | 'internal';

/** The rejection reason of every failed backend operation. */
export class ServerError extends Error {
  override readonly name = 'ServerError';
  readonly code: ServerErrorCode;

  constructor(code: ServerErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}
