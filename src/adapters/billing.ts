import type { Billing } from '../services/Billing';

/** The app has no billing vendor, so it offers nothing. docs/release.md says how to add one. */
export const unavailableBilling: Billing = {
  listOfferings: () => Promise.resolve([]),
  purchasePlan: () => Promise.resolve('refused'),
  restoreEntitlement: () => Promise.resolve(null),
  getStatus: () => Promise.resolve(null),
  subscribeToStatus: () => () => undefined,
};
