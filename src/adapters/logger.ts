import type { Logger } from '../services/Logger';

/** Writes to the device log only. The app reports to no service. */
export const logger: Logger = {
  logError: (message, error) => console.warn(message, error),
};
