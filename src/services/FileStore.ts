/** `kept` is durable. `temporary` is emptied at each launch. */
export type DirectoryName = 'kept' | 'temporary';

/** Files in the app's private directories, addressed by URI. */
export interface FileStore {
  getUri: (directory: DirectoryName, fileName: string) => string;
  listFileNames: (directory: DirectoryName) => Promise<string[]>;
  /** Creates or replaces the file. Not atomic: write to another file, then call `moveFile`. */
  writeFile: (uri: string, bytes: Uint8Array) => Promise<void>;
  /** The file must exist. */
  appendToFile: (uri: string, bytes: Uint8Array) => Promise<void>;
  readFile: (uri: string) => Promise<Uint8Array>;
  /** Returns fewer than `byteCount` bytes at the end of the file. */
  readFileRange: (uri: string, offset: number, byteCount: number) => Promise<Uint8Array>;
  /** Replaces the file at `destinationUri`, if there is one. */
  moveFile: (sourceUri: string, destinationUri: string) => Promise<void>;
  /** Does nothing if the file does not exist. */
  deleteFile: (uri: string) => Promise<void>;
  emptyDirectory: (directory: DirectoryName) => Promise<void>;
}
