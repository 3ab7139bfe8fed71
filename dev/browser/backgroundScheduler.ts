import type { BackgroundScheduler } from '../../src/services/BackgroundScheduler';

/** A browser runs no task for a closed page. */
export const backgroundScheduler: BackgroundScheduler = {
  registerTask: () => Promise.resolve(),
  unregisterTask: () => Promise.resolve(),
};
