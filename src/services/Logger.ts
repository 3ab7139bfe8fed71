export interface Logger {
  /** Records a failure that no caller awaits. `message` must not contain user content. */
  logError: (message: string, error?: unknown) => void;
}
