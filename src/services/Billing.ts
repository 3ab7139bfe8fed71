import type { PremiumPlan } from '../../contract/entitlement';
import type { Unsubscribe } from './Unsubscribe';

export interface Offering {
  plan: PremiumPlan;
  /** Formatted by the store, in the account's currency. */
  priceText: string;
  /** 0 when the plan has no trial, or the account has used it. */
  trialDayCount: number;
}

/** The store's view of a purchase. It unlocks nothing until the server has verified `receipt`. */
export interface StoreEntitlement {
  premium: boolean;
  plan: PremiumPlan;
  trialEnds: number | null;
  receipt: string;
}

export type PurchaseOutcome = 'purchased' | 'cancelled' | 'refused';

/** The app store. An operation rejects when the store is unreachable. */
export interface Billing {
  /** Empty when purchases are unavailable. */
  listOfferings: () => Promise<Offering[]>;
  /** After `purchased`, `getStatus` returns the new entitlement. */
  purchasePlan: (plan: PremiumPlan) => Promise<PurchaseOutcome>;
  /** Copies the store account's purchase to this device. Returns `null` when there is none. */
  restoreEntitlement: () => Promise<StoreEntitlement | null>;
  /** Reads this device's copy of the purchase, without a request. */
  getStatus: () => Promise<StoreEntitlement | null>;
  /** Calls `listener` after a change made outside the app, such as a renewal or a refund. */
  subscribeToStatus: (listener: () => void) => Unsubscribe;
}
