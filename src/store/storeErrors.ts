/** The device refused a write, for example because it is full. Memory is unchanged. */
export class StorageWriteError extends Error {
  override readonly name = 'StorageWriteError';
}

/** The payload exceeds `MAX_PAYLOAD_BYTES`. */
export class RecordTooLargeError extends RangeError {
  override readonly name = 'RecordTooLargeError';
}

/** The record to change does not exist, or has a tombstone that cannot be replaced. */
export class RecordNotFoundError extends Error {
  override readonly name = 'RecordNotFoundError';
}

/** The stored data has a format that this version of the app does not know. */
export class UnsupportedFormatError extends Error {
  override readonly name = 'UnsupportedFormatError';
}

export function throwStorageWriteError(cause: unknown): never {
  throw new StorageWriteError('Storage rejected a write', { cause });
}
