import { ServerError, type ServerErrorCode } from '../../../contract/ServerError';
import type { Logger } from '../../services/Logger';
import { PremiumRequiredError } from '../../store/premiumGate';
import { StorageWriteError } from '../../store/storeErrors';

/** Each has a message of its own for the user. */
export type MediaFailure =
  | 'cameraDenied'
  | 'corrupt'
  | 'expired'
  | 'microphoneDenied'
  | 'missingFile'
  | 'offline'
  | 'premiumRequired'
  | 'storageFull'
  | 'tooLarge'
  | 'tooShort'
  | 'unknown'
  | 'unreachable'
  | 'unreadablePhoto';

const FAILURE_BY_SERVER_CODE: Partial<Record<ServerErrorCode, MediaFailure>> = {
  'failed-precondition': 'premiumRequired',
  'not-found': 'expired',
  unavailable: 'unreachable',
};

export class MediaError extends Error {
  override readonly name = 'MediaError';
  readonly failure: MediaFailure;

  constructor(failure: MediaFailure, cause?: unknown) {
    super(`A media operation failed with failure ${failure}`, { cause });
    this.failure = failure;
  }
}

export function getMediaFailure(error: unknown): MediaFailure {
  if (error instanceof MediaError) return error.failure;
  if (error instanceof ServerError) return FAILURE_BY_SERVER_CODE[error.code] ?? 'unknown';
  if (error instanceof PremiumRequiredError) return 'premiumRequired';
  return error instanceof StorageWriteError ? 'storageFull' : 'unknown';
}

/** Like `getMediaFailure`, and logs an error that has no known cause. */
export function reportMediaFailure(logger: Logger, error: unknown): MediaFailure {
  const failure = getMediaFailure(error);
  if (failure === 'unknown') logger.logError('A media operation failed', error);
  return failure;
}
