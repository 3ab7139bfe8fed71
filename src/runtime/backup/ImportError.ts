export type ImportErrorCode =
  | 'foreignFile'
  | 'damagedFile'
  | 'newerFormat'
  | 'encryptedArchive'
  | 'unsupportedArchive'
  | 'multipleExports'
  | 'unsafeEntryName'
  | 'invalidField'
  | 'tooManyRecords'
  | 'dataTooLarge'
  | 'mediaTooLarge'
  | 'archiveTooLarge';

/** The file cannot be imported. It is thrown before anything is written. */
export class ImportError extends Error {
  override readonly name = 'ImportError';
  readonly code: ImportErrorCode;
  /** The archive entry or the JSON path at fault, or empty. */
  readonly location: string;

  constructor(code: ImportErrorCode, location = '') {
    super(`Import was refused with code "${code}" at location "${location}"`);
    this.code = code;
    this.location = location;
  }
}
