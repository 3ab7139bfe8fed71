import type { AppStore } from './appStore';
import { selectIsPremium } from './selectors';

export class PremiumRequiredError extends Error {
  override readonly name = 'PremiumRequiredError';
}

/** The server cannot see a record's type, so the actions enforce Premium. */
export function assertPremium(store: AppStore, featureName: string, nowMs: number): void {
  if (!selectIsPremium(store, nowMs)) {
    throw new PremiumRequiredError(`Feature ${featureName} requires Premium`);
  }
}
