import { ServerError, type ServerErrorCode } from '../../contract/ServerError';

/** Rejects with a `ServerError` of `failureCode`, or resolves when it is `null`. */
export function simulateRequest(failureCode: ServerErrorCode | null): Promise<void> {
  if (failureCode === null) return Promise.resolve();
  return Promise.reject(new ServerError(failureCode, `Simulated failure with code ${failureCode}`));
}
