/** Asks the operating system to run the app's one background task periodically. Idempotent. */
export interface BackgroundScheduler {
  registerTask: () => Promise<void>;
  unregisterTask: () => Promise<void>;
}
