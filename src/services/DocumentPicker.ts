export interface PickedFile {
  /** A copy in the `temporary` directory, which the caller deletes. */
  uri: string;
  byteCount: number;
}

export interface DocumentPicker {
  /** Resolves with `null` when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
}
